import type { RestorePreview } from "@/backup/restore";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { formatMoment } from "@/models/calendar";
import { countDamagedPhotos } from "@/models/merge/countChanges";
import { pluralize } from "@/models/wording";
import { PreviewFrame, type PreviewProps } from "./PreviewFrame";

export function BackupPreview({ preview, ...frame }: PreviewProps & { preview: RestorePreview }) {
  const { visits, savedAt } = preview.snapshot;
  const damagedPhotos = countDamagedPhotos(preview.comparison);
  return (
    <PreviewFrame
      {...frame}
      preview={preview}
      title={`A backup of ${pluralize(visits.length, "visit")}, from ${formatMoment(new Date(savedAt))}`}
    >
      {damagedPhotos > 0 && (
        <Card title={`${pluralize(damagedPhotos, "photo")} damaged or missing`}>
          <AppText>
            Everything else can be restored. If you have another copy of this backup, restoring it later fills in the photos.
          </AppText>
        </Card>
      )}
    </PreviewFrame>
  );
}
