import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SwitchRow } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { Sheet } from "@/components/ui/Sheet";
import { StatRow } from "@/components/ui/StatRow";
import { useLastMerge } from "@/hooks/backup/useBackupStatus";
import { useUndoMerge } from "@/hooks/mutations/visits/useUndoMerge";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import { formatMoment } from "@/models/calendar";
import { formatCount } from "@/models/wording";
import { showToast } from "@/stores/toastStore";

export function UndoMergeButton() {
  const last = useLastMerge();
  const undoing = useUndoMerge();
  const [asking, setAsking] = useState(false);
  const [withEdited, setWithEdited] = useState(false);
  const { closeThen, onGone } = useAfterSheet(() => setAsking(false));
  if (!last) return null;

  const isRestore = last.kind === "restore";
  const moment = formatMoment(new Date(last.mergedAt));
  const spared = withEdited ? 0 : last.addedAndEdited;
  const removed = last.added - spared;
  const effects = [
    { name: t`Visits to remove`, count: removed },
    { name: t`Visits to put back as they were`, count: last.updated },
    { name: t`Edited by you since, to keep`, count: spared + last.updatedAndEdited },
  ];

  function ask() {
    setWithEdited(false);
    setAsking(true);
  }

  function undo() {
    const done = plural(removed, { 0: "The changes were undone.", one: "# visit removed.", other: "# visits removed." });
    undoing.mutateAsync({ withEdited }).then(() => showToast(done), console.warn);
  }

  const answers = (
    <>
      <Button label={isRestore ? t`Undo restore` : t`Undo import`} look="danger" onPress={() => closeThen(undo)} />
      <Button label={t({ message: "Keep it", context: "do not undo a restore or import" })} onPress={() => closeThen()} />
    </>
  );
  return (
    <>
      <Button
        label={isRestore ? t`Undo the last restore` : t`Undo the last import`}
        look="bare"
        disabled={undoing.isPending}
        onPress={ask}
      />
      <Sheet
        title={isRestore ? t`Undo the restore?` : t`Undo the import?`}
        open={asking}
        onClose={() => setAsking(false)}
        onGone={onGone}
        footer={answers}
      >
        <AppText>{t`This takes back what the file brought on ${moment}, with the achievements that only it earned.`}</AppText>
        {effects.map(({ name, count }, index) => count > 0 && <StatRow key={index} name={name} reading={formatCount(count)} />)}
        {last.addedAndEdited > 0 && (
          <SwitchRow label={t`Also remove the added visits that I edited`} on={withEdited} onChange={setWithEdited} />
        )}
      </Sheet>
      <InlineError text={undoing.problem} />
    </>
  );
}
