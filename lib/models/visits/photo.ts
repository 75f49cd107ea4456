/** A stored photo's largest area: 2,048 by 1,536 for a camera's. A limit on the side would turn a long screenshot into a thread. */
export const PHOTO_PIXELS = 2048 * 1536;

/** WebP can hold no more. */
const LONGEST_SIDE = 16_383;

/** A picture that has not been stored yet. Without a type, it is taken for a camera's. */
export interface PhotoSource {
  uri: string;
  mimeType?: string;
}

export interface EncodedPhoto {
  bytes: Uint8Array<ArrayBuffer>;
  extension: "jpg" | "webp";
}

const RIFF_HEADER_BYTES = 8;

/** For a photo that the app has just encoded: a JPEG ends with its closing marker, and a WebP starts with its length. */
export function isWholePhoto({ bytes, extension }: EncodedPhoto) {
  if (bytes.length <= RIFF_HEADER_BYTES) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return extension === "jpg" ? view.getUint16(bytes.length - 2) === 0xffd9 : view.getUint32(4, true) + RIFF_HEADER_BYTES === bytes.length;
}

const readTag = (bytes: Uint8Array, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

export const isWebp = (bytes: Uint8Array) => readTag(bytes, 0) === "RIFF";

/** An encoder writes a WebP in its simple form unless some of it is transparent. */
export const mayBeTransparent = (webp: Uint8Array) => readTag(webp, 12) !== "VP8 ";

/** The same shape with at most that many pixels. Never larger. */
export function sizeWithin({ width, height }: { width: number; height: number }, mostPixels: number) {
  const scale = Math.min(1, Math.sqrt(mostPixels / (width * height)), LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const getThumbnailName = (photo: string) => `small-${photo}`;
