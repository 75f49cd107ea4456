import { PHOTO_PIXELS, sizeWithin, type EncodedPhoto, type PhotoSource } from "@/models/visits/photo";

// expo-image-manipulator's web build keeps a full-size PNG of every step, for the life of the page.
export async function scalePhoto({ uri }: PhotoSource, mostPixels: number): Promise<EncodedPhoto> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = sizeWithin(original, mostPixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  // JPEG would turn transparent parts black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(original, 0, 0, width, height);
  original.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), extension: "jpg" };
}

export const convertForPrint = async (uri: string) => (await scalePhoto({ uri }, PHOTO_PIXELS)).bytes;
