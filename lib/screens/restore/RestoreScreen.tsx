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
import { pluralize, formatList } from "@/models/wording";
import { BackupPreview } from "./BackupPreview";
import { ImportPreview } from "./ImportPreview";
import { RestoreFrame } from "./PreviewFrame";

function Done({ added, updated = 0, rowsWithoutPhoto = [] }: AdditionResult) {
  const title = added > 0 ? `${pluralize(added, "visit")} added` : "Your journal was updated";
  const lines = [
    updated > 0 && `${pluralize(updated, "visit")} updated.`,
    rowsWithoutPhoto.length > 0 &&
      `A photo could not be read in ${rowsWithoutPhoto.length === 1 ? "row" : "rows"} ${formatList(rowsWithoutPhoto.map(String))}.`,
  ];
  useAnnounce(title);
  return (
    <RestoreFrame>
      <EmptyState
        icon="checkmark-circle-outline"
        title={title}
        message={lines.filter(Boolean).join(" ") || "Nothing that was here before was removed."}
      >
        <Button label="See your visits" onPress={() => router.dismissTo("/visits")} />
      </EmptyState>
    </RestoreFrame>
  );
}

export function RestoreScreen() {
  const { reading, adding } = useIncomingFile();
  useLinkRequest("pick", () => reading.mutate());

  if (adding.data) return <Done {...adding.data} />;
  const found = reading.data;
  const shared = { name: found?.name ?? "", adding, onPickAnother: () => reading.mutate() };
  if (found?.backup) return <BackupPreview {...shared} preview={found.backup} />;
  if (found?.previewWith) return <ImportPreview {...shared} previewWith={found.previewWith} />;

  return (
    <RestoreFrame
      footer={!reading.isPending && <Button label="Choose a file" icon="folder-open-outline" onPress={() => reading.mutate()} />}
    >
      {(reading.isPending || reading.problem) && (
        <Card>
          {reading.isPending ? <WorkInProgress label="Reading the file" work={reading} /> : <InlineError text={reading.problem} />}
        </Card>
      )}
      <Card title="What you can bring in">
        <AppText>
          A backup from this app, an export from Holy Places of the Lord, or a spreadsheet saved as CSV with a date and a place for each
          visit.
        </AppText>
        <AppText tone="muted">You will see what the file holds before anything is added. Nothing here is ever deleted.</AppText>
      </Card>
    </RestoreFrame>
  );
}
