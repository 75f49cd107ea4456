import { Directory, File, Paths } from "expo-file-system";
import { writeWhole } from "../files/writeWhole";

const folder = () => new Directory(Paths.document, "photos");

export async function writePhoto(name: string, bytes: Uint8Array<ArrayBuffer>) {
  folder().create({ idempotent: true });
  writeWhole(new File(folder(), name), bytes);
}

/** Null when the file is missing. */
export async function readPhoto(name: string) {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

export const hasPhoto = async (name: string) => new File(folder(), name).exists;

/** In bytes. A missing file has none. */
export async function measurePhoto(name: string) {
  const file = new File(folder(), name);
  return file.exists ? file.size : 0;
}

/** Thumbnails too. */
export const listPhotos = async () => (folder().exists ? folder().list() : []).map(({ name }) => name);

export async function erasePhoto(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

/** An address that an image can load, or null when the file is missing. */
export async function locatePhoto(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}
