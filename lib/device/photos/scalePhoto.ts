import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { OutOfSpaceError } from "@/models/errors";
import { isWholePhoto, sizeWithin, type EncodedPhoto, type PhotoSource } from "@/models/visits/photo";

/** JPEG would turn their transparent parts black. */
const MAY_BE_TRANSPARENT = /(png|gif|webp|avif)$/i;

/** Encodes a picture anew: upright, within `mostPixels`, and without its GPS tags. It leaves no working copy behind. */
export async function scalePhoto({ uri, mimeType }: PhotoSource, mostPixels: number): Promise<EncodedPhoto> {
  const transparent = MAY_BE_TRANSPARENT.test(mimeType ?? uri.slice(-4));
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
    const saved = new File((await image.saveAsync({ format: transparent ? SaveFormat.WEBP : SaveFormat.JPEG, compress: 0.85 })).uri);
    const photo: EncodedPhoto = { bytes: await saved.bytes().finally(() => saved.delete()), extension: transparent ? "webp" : "jpg" };
    // A nearly full Android stops writing without throwing.
    if (!isWholePhoto(photo)) throw new OutOfSpaceError();
    return photo;
  } finally {
    for (const native of held) native.release();
  }
}
