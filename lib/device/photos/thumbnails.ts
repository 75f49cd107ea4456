import { getThumbnailName } from "@/models/visits/photo";
import { createQueue } from "@/utils/queue";
import { hasPhoto, locatePhoto, writePhoto } from "./photoStore";
import { scalePhoto } from "./scalePhoto";

const THUMBNAIL_PIXELS = 360 * 270;

const enqueue = createQueue();

/** A thumbnail is made when it is first shown, one at a time, and not at all if its row has scrolled away by its turn. */
export async function locateThumbnail(photo: string, signal: AbortSignal) {
  const name = getThumbnailName(photo);
  return (
    (await locatePhoto(name)) ??
    enqueue(async () => {
      const uri = signal.aborted ? null : await locatePhoto(photo);
      if (!uri) return null;
      const { bytes } = await scalePhoto({ uri }, THUMBNAIL_PIXELS);
      // The photo may have been erased meanwhile.
      if (await hasPhoto(photo)) await writePhoto(name, bytes);
      return locatePhoto(name);
    })
  );
}
