import { msg, plural, t } from "@lingui/core/macro";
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
import type { Trouble } from "@/stores/troubleStore";

const TITLES = { damaged: msg`Your journal’s file is damaged`, lost: msg`Your journal’s file is missing or empty` };

const wordBackupQuestion = () => ({
  title: t`Start from a backup?`,
  message: t`The app will open with an empty journal. Then choose “Restore or import”, and pick your backup.`,
  confirmLabel: t`Start empty`,
  cancelLabel: t`Go back`,
});

function describeRescue({ snapshot, source }: Rescue) {
  const count = snapshot.visits.length;
  const moment = formatMoment(new Date(snapshot.savedAt));
  return {
    file: plural(count, {
      one: "# visit can still be read, and moved to a new file.",
      other: "# visits can still be read, and moved to a new file.",
    }),
    copy: plural(count, {
      one: `The app kept its own copy, with # visit, on ${moment}.`,
      other: `The app kept its own copy, with # visits, on ${moment}.`,
    }),
    both: plural(count, {
      one: `# visit can be recovered, from what is left of the file and from the copy that the app kept on ${moment}.`,
      other: `# visits can be recovered, from what is left of the file and from the copy that the app kept on ${moment}.`,
    }),
  }[source];
}

export function RescueScreen({ trouble }: { trouble: Trouble }) {
  const { found, rebuilding } = useRescue();
  return (
    <ScreenFrame title={t`Temple Visit Tracker`}>
      <Page>
        <Card title={t(TITLES[trouble])}>
          {found === undefined && <Placeholder blocks={1} />}
          {found === null && <AppText>{t`The app has no copy of its own to rebuild it from.`}</AppText>}
          {found && (
            <>
              <AppText>{describeRescue(found)}</AppText>
              <Button label={t`Rebuild my journal`} disabled={rebuilding.isPending} onPress={() => rebuilding.mutate(found.snapshot)} />
            </>
          )}
          <ConfirmButton
            label={t`Use a backup instead`}
            look="tinted"
            disabled={found === undefined || rebuilding.isPending}
            question={wordBackupQuestion()}
            onConfirm={() => rebuilding.mutate(null)}
          />
          <InlineError text={rebuilding.problem} />
          <AppText tone="muted">{t`Either way, the old journal is set aside with its photos, and you will find it in Settings.`}</AppText>
        </Card>
      </Page>
    </ScreenFrame>
  );
}
