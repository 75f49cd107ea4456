import type { RestorePreview } from "@/backup/restore";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { formatMoment } from "@/models/calendar";
import { pluralize } from "@/models/wording";
import { PreviewFrame, type PreviewProps } from "./PreviewFrame";

export function BackupPreview({ preview, ...frame }: PreviewProps & { preview: RestorePreview }) {
  const { added, newer, older, same, photos, damagedPhotos, renamedPlaces, goals, achievements } = preview.counts;
  const label = added > 0 ? `Add ${pluralize(added, "visit")}` : "Update my journal";
  return (
    <PreviewFrame
      {...frame}
      title={`A backup of ${pluralize(preview.snapshot.visits.length, "visit")}, from ${formatMoment(new Date(preview.snapshot.savedAt))}`}
      counts={{
        "Visits to add": added,
        "Already here": same,
        "Edited later in the backup, to update": newer,
        "Edited later here, to keep": older,
        "Photos to add": photos,
        "Places of your own to update": renamedPlaces,
        "Goals to add": goals,
        "Achievements to add": achievements,
      }}
      action={added + newer + photos + renamedPlaces + goals + achievements > 0 ? { label, addition: { backup: preview } } : null}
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
