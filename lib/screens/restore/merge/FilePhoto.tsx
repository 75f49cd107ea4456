import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import type { FilePreview } from "@/hooks/backup/useIncomingFile";
import { useLongWrite } from "@/hooks/mutations/useLongWrite";
import { discardPhotos } from "@/journal/photos";
import { UserFacingError } from "@/models/errors";
import type { IncomingVisit } from "@/models/merge/mergeVisit";
import type { ReportProgress } from "@/utils/progress";

interface Props {
  preview: FilePreview;
  visit: IncomingVisit;
}

async function copyPhoto({ preview, visit }: Props, report: ReportProgress) {
  const names: string[] = [];
  await preview.copyPhotos([visit], (_, name) => names.push(name), report);
  if (!names[0]) throw new UserFacingError(t`It could not be read from the file.`);
  return names[0];
}

/** Shown on request, since finding it can mean reading the whole file again. */
export function FilePhoto(props: Props) {
  const copying = useLongWrite(copyPhoto, t`The photo cannot be shown.`);
  const photo = copying.data;
  useEffect(() => () => void discardPhotos([photo]), [photo]);
  if (photo) return <VisitPhoto photo={photo} />;
  return (
    <>
      <Button label={t`Show the file’s photo`} look="tinted" disabled={copying.isPending} onPress={() => copying.mutate(props)} />
      <InlineError text={copying.problem} />
    </>
  );
}
