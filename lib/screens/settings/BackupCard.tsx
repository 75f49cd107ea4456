import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { MadeFileNote } from "@/components/backup/MadeFileNote";
import { RestoreButton } from "@/components/backup/RestoreButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import { useBackupStatus, type BackupStatus } from "@/hooks/backup/useBackupStatus";
import { useMakeFile } from "@/hooks/backup/useMakeFile";
import { bookRoute } from "@/hooks/routes";
import { useLinkRequest } from "@/hooks/useLinkRequest";
import { formatMoment } from "@/models/calendar";
import { formatPerson } from "@/models/people/person";
import { useCurrentPerson, useIsFamily } from "@/stores/peopleStore";
import { UndoMergeButton } from "./UndoMergeButton";

function describeStatus({ lastBackupAt, changed, isCountSure }: BackupStatus) {
  if (!lastBackupAt)
    return t`No backup yet. A backup is one file with your whole journal and its photos, which you keep wherever you choose.`;
  const moment = formatMoment(new Date(lastBackupAt));
  return isCountSure
    ? t`Last backup: ${moment}. ${plural(changed, { one: "# visit added or changed since.", other: "# visits added or changed since." })}`
    : t`Last backup: ${moment}. It may lack some of your visits.`;
}

export function BackupCard() {
  const status = useBackupStatus();
  const person = useCurrentPerson();
  const isFamily = useIsFamily();
  const maker = useMakeFile();
  const { start, making } = maker;

  // Summary's reminder leads here.
  useLinkRequest("backup", () => making.isPending || start({ kind: "backup" }));

  return (
    <Card title={t`Backup`}>
      {making.isPending ? (
        <WorkInProgress label={making.variables.order.kind === "backup" ? t`Making the backup` : t`Making the spreadsheet`} work={making} />
      ) : (
        <Button label={t`Back up now`} icon="archive-outline" onPress={() => start({ kind: "backup" })} />
      )}
      <MadeFileNote {...maker} />
      <InlineError text={maker.problem} />
      {status && <AppText tone="muted">{describeStatus(status)}</AppText>}
      <RestoreButton />
      <Button
        label={isFamily ? t`Export as a spreadsheet: ${{ name: formatPerson(person) }}` : t`Export as a spreadsheet`}
        icon="grid-outline"
        look="tinted"
        disabled={making.isPending}
        onPress={() => start({ kind: "spreadsheet", personId: person.id })}
      />
      <Button label={t`Make a book`} icon="book-outline" look="tinted" onPress={() => router.navigate(bookRoute())} />
      <UndoMergeButton />
    </Card>
  );
}
