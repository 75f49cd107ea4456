import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { OutOfSpaceError } from "@/models/errors";
import { isWholePhoto, PHOTO_PIXELS, sizeWithin, type EncodedPhoto, type PhotoSource } from "@/models/visits/photo";

/** JPEG would turn their transparent parts black. */
const MAY_BE_TRANSPARENT = /(png|gif|webp|avif)$/i;

/** Encodes a picture anew: upright, within `mostPixels`, and without its GPS tags. It leaves no working copy behind. */
async function encode(uri: string, mostPixels: number, format: SaveFormat) {
  // Each holds a native bitmap, which would otherwise wait for the garbage collector.
  const held: { release: () => void }[] = [];
  const hold = <Native extends (typeof held)[number]>(native: Native) => {
    held.push(native);
    return native;
  };
  try {
    const original = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const size = sizeWithin(original, mostPixels);
    const image =
      size.width < original.width ? hold(await hold(ImageManipulator.manipulate(original)).resize(size).renderAsync()) : original;
    const saved = new File((await image.saveAsync({ format, compress: 0.85 })).uri);
    return await saved.bytes().finally(() => saved.delete());
  } finally {
    for (const native of held) native.release();
  }
}

export async function scalePhoto({ uri, mimeType }: PhotoSource, mostPixels: number) {
  const transparent = MAY_BE_TRANSPARENT.test(mimeType ?? uri.slice(-4));
  const bytes = await encode(uri, mostPixels, transparent ? SaveFormat.WEBP : SaveFormat.JPEG);
  const photo: EncodedPhoto = { bytes, extension: transparent ? "webp" : "jpg" };
  // A nearly full Android stops writing without throwing.
  if (!isWholePhoto(photo)) throw new OutOfSpaceError();
  return photo;
}

/** pdfkit takes a transparent PNG apart pixel by pixel. */
const PRINTED_PNG_PIXELS = 1024 * 768;

/** In a format that a PDF can hold. */
export const convertForPrint = (uri: string, transparent: boolean) =>
  transparent ? encode(uri, PRINTED_PNG_PIXELS, SaveFormat.PNG) : encode(uri, PHOTO_PIXELS, SaveFormat.JPEG);
