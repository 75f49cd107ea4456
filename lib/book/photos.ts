import { locatePhoto, readPhoto } from "@/device/photos/photoStore";
import { convertForPrint } from "@/device/photos/scalePhoto";
import { isWebp, mayBeTransparent } from "@/models/visits/photo";
import type { ReportProgress } from "@/utils/progress";

export interface PhotoSize {
  width: number;
  height: number;
}

/** Of the photos that can be printed. */
export type PhotoSizes = Map<string, PhotoSize>;

/** A PDF holds a JPEG as it is, and no WebP. Null when the file is missing. */
export async function readForPrint(photo: string) {
  const bytes = await readPhoto(photo);
  if (!bytes || !isWebp(bytes)) return bytes;
  const uri = await locatePhoto(photo);
  return uri ? convertForPrint(uri, mayBeTransparent(bytes)) : null;
}

/** Exif's numbers for a photo that is stored on its side start here. */
const FIRST_SIDEWAYS = 5;

/** One at a time, so that a book never holds more than a page's photos. A damaged one counts as missing. */
export async function measurePhotos(document: PDFKit.PDFDocument, photos: string[], report: ReportProgress) {
  const sizes: PhotoSizes = new Map();
  for (const [index, photo] of photos.entries()) {
    await report(index / photos.length);
    const image = await readForPrint(photo)
      .then((bytes) => bytes && document.openImage(bytes))
      .catch(() => null);
    if (!image) continue;
    const { width, height, orientation = 1 } = image;
    sizes.set(photo, orientation < FIRST_SIDEWAYS ? { width, height } : { width: height, height: width });
  }
  return sizes;
}
