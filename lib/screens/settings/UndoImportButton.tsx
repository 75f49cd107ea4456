import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { useLastImport } from "@/hooks/backup/useBackupStatus";
import { useUndoImport } from "@/hooks/mutations/visits/useUndoImport";
import { formatMoment } from "@/models/calendar";
import { pluralize, formatCount } from "@/models/wording";
import { showToast } from "@/stores/toastStore";

export function UndoImportButton() {
  const last = useLastImport();
  const undoing = useUndoImport();
  if (!last) return null;
  const visits = pluralize(last.visits, "visit");
  const edited = last.edited > 0 ? ` You have since edited ${formatCount(last.edited)} of them.` : "";
  return (
    <>
      <ConfirmButton
        label="Undo the last import"
        look="bare"
        disabled={undoing.isPending}
        question={{
          title: `Remove ${visits}?`,
          message: `The import of ${formatMoment(new Date(last.importedAt))} will be removed, with the achievements that only it earned.${edited}`,
          confirmLabel: "Undo import",
          cancelLabel: "Keep it",
        }}
        onConfirm={() => undoing.mutate(undefined, { onSuccess: () => showToast(`${visits} removed.`) })}
      />
      <InlineError text={undoing.problem} />
    </>
  );
}
