import { plural, t } from "@lingui/core/macro";
import type { RestorePreview } from "@/backup/restore";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { formatMoment } from "@/models/calendar";
import { countDamagedPhotos } from "@/models/merge/countChanges";
import { PreviewFrame, type PreviewProps } from "./PreviewFrame";
import { useAnswers, type OpenedFile } from "./useAnswers";

export function BackupPreview({ opened, ...frame }: PreviewProps & { opened: OpenedFile<RestorePreview> }) {
  const reading = useAnswers(opened);
  const { snapshot, comparison } = reading.preview;
  const [count, moment] = [snapshot.visits.length, formatMoment(new Date(snapshot.savedAt))];
  const damagedPhotos = countDamagedPhotos(comparison);
  return (
    <PreviewFrame
      {...frame}
      reading={reading}
      title={plural(count, { one: `A backup of # visit, from ${moment}`, other: `A backup of # visits, from ${moment}` })}
    >
      {damagedPhotos > 0 && (
        <Card title={plural(damagedPhotos, { one: "# photo damaged or missing", other: "# photos damaged or missing" })}>
          <AppText>{t`Everything else can be restored. If you have another copy of this backup, restoring it later fills in the photos.`}</AppText>
        </Card>
      )}
    </PreviewFrame>
  );
}
