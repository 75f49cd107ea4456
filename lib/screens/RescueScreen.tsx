import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { useRescue } from "@/hooks/backup/useRescue";
import type { Rescue } from "@/models/backup/rescue";
import { formatMoment } from "@/models/calendar";
import { pluralize } from "@/models/wording";
import type { Trouble } from "@/stores/troubleStore";

const TITLES: Record<Trouble, string> = { damaged: "Your journal’s file is damaged", lost: "Your journal’s file is missing or empty" };

const BACKUP_QUESTION = {
  title: "Start from a backup?",
  message: "The app will open with an empty journal. Then choose “Restore or import”, and pick your backup.",
  confirmLabel: "Start empty",
  cancelLabel: "Go back",
};

function describeRescue({ snapshot, source }: Rescue) {
  const visits = pluralize(snapshot.visits.length, "visit");
  const moment = formatMoment(new Date(snapshot.savedAt));
  return {
    file: `${visits} can still be read, and moved to a new file.`,
    copy: `The app kept its own copy, with ${visits}, on ${moment}.`,
    both: `${visits} can be recovered, from what is left of the file and from the copy that the app kept on ${moment}.`,
  }[source];
}

export function RescueScreen({ trouble }: { trouble: Trouble }) {
  const { found, rebuilding } = useRescue();
  return (
    <ScreenFrame title="Temple Visit Tracker">
      <Page>
        <Card title={TITLES[trouble]}>
          {found === undefined && <Placeholder blocks={1} />}
          {found === null && <AppText>The app has no copy of its own to rebuild it from.</AppText>}
          {found && (
            <>
              <AppText>{describeRescue(found)}</AppText>
              <Button label="Rebuild my journal" disabled={rebuilding.isPending} onPress={() => rebuilding.mutate(found.snapshot)} />
            </>
          )}
          <ConfirmButton
            label="Use a backup instead"
            look="tinted"
            disabled={found === undefined || rebuilding.isPending}
            question={BACKUP_QUESTION}
            onConfirm={() => rebuilding.mutate(null)}
          />
          <InlineError text={rebuilding.problem} />
          <AppText tone="muted">Either way, the old journal is set aside with its photos, and you will find it in Settings.</AppText>
        </Card>
      </Page>
    </ScreenFrame>
  );
}
