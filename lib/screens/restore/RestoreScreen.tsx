import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { InlineError } from "@/components/ui/InlineError";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import { useIncomingFile, type AdditionResult } from "@/hooks/backup/useIncomingFile";
import { useLinkRequest } from "@/hooks/useLinkRequest";
import { useAnnounce } from "@/hooks/useAnnounce";
import { formatList } from "@/models/wording";
import { BackupPreview } from "./BackupPreview";
import { ImportPreview } from "./ImportPreview";
import { RestoreFrame } from "./RestoreFrame";

function Done({ added, updated, rowsWithoutPhoto = [] }: AdditionResult) {
  const title = added > 0 ? plural(added, { one: "# visit added", other: "# visits added" }) : t`Your journal was updated`;
  const [count, rows] = [rowsWithoutPhoto.length, formatList(rowsWithoutPhoto.map(String))];
  const lines = [
    updated > 0 && plural(updated, { one: "# visit updated.", other: "# visits updated." }),
    count > 0 && plural(count, { one: `A photo could not be read in row ${rows}.`, other: `A photo could not be read in rows ${rows}.` }),
  ];
  useAnnounce(title);
  return (
    <RestoreFrame>
      <EmptyState
        icon="checkmark-circle-outline"
        title={title}
        message={[...lines, t`If you change your mind, you can undo this in Settings.`].filter(Boolean).join(" ")}
      >
        <Button label={t`See your visits`} onPress={() => router.dismissTo("/visits")} />
      </EmptyState>
    </RestoreFrame>
  );
}

export function RestoreScreen() {
  const { reading, adding } = useIncomingFile();
  const pick = () => reading.mutate("picker");
  useLinkRequest("pick", pick);
  useLinkRequest("opened", () => reading.mutate("otherApp"));

  if (adding.data) return <Done {...adding.data} />;
  const found = reading.data;
  const shared = { name: found?.name ?? "", adding, onPickAnother: pick };
  if (found?.backup) return <BackupPreview {...shared} opened={found.backup} />;
  if (found?.table) return <ImportPreview {...shared} opened={found.table} />;

  return (
    <RestoreFrame footer={!reading.isPending && <Button label={t`Choose a file`} icon="folder-open-outline" onPress={pick} />}>
      {(reading.isPending || reading.problem) && (
        <Card>
          {reading.isPending ? <WorkInProgress label={t`Reading the file`} work={reading} /> : <InlineError text={reading.problem} />}
        </Card>
      )}
      <Card title={t`What you can bring in`}>
        <AppText>{t`A backup from this app, an export from Holy Places of the Lord, or an Excel or CSV spreadsheet with a date and a place for each visit.`}</AppText>
        <AppText tone="muted">{t`You will see what the file would add or change before it does. It never deletes a visit.`}</AppText>
      </Card>
    </RestoreFrame>
  );
}
