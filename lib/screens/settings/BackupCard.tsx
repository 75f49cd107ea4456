import { RestoreButton } from "@/components/backup/RestoreButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import { useBackupStatus, type BackupStatus } from "@/hooks/backup/useBackupStatus";
import { useMakeFile } from "@/hooks/backup/useMakeFile";
import { useLinkRequest } from "@/hooks/useLinkRequest";
import { formatMoment } from "@/models/calendar";
import { pluralize } from "@/models/wording";
import { MadeFileNote } from "./MadeFileNote";
import { UndoMergeButton } from "./UndoMergeButton";

function describeStatus({ lastBackupAt, changed, isCountSure }: BackupStatus) {
  if (!lastBackupAt)
    return "No backup yet. A backup is one file with your whole journal and its photos, which you keep wherever you choose.";
  const moment = formatMoment(new Date(lastBackupAt));
  return isCountSure
    ? `Last backup: ${moment}. ${pluralize(changed, "visit")} added or changed since.`
    : `Last backup: ${moment}. It may lack some of your visits.`;
}

export function BackupCard() {
  const status = useBackupStatus();
  const maker = useMakeFile();
  const { start, making } = maker;

  // Summary's reminder leads here.
  useLinkRequest("backup", () => making.isPending || start("backup"));

  return (
    <Card title="Backup">
      {making.isPending ? (
        <WorkInProgress label={making.variables.kind === "backup" ? "Making the backup" : "Making the spreadsheet"} work={making} />
      ) : (
        <Button label="Back up now" icon="archive-outline" onPress={() => start("backup")} />
      )}
      <MadeFileNote {...maker} />
      <InlineError text={maker.problem} />
      {status && <AppText tone="muted">{describeStatus(status)}</AppText>}
      <RestoreButton />
      <Button
        label="Export as a spreadsheet"
        icon="grid-outline"
        look="tinted"
        disabled={making.isPending}
        onPress={() => start("spreadsheet")}
      />
      <UndoMergeButton />
    </Card>
  );
}
