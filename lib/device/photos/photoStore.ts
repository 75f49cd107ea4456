import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.document, "photos");

export async function copyPhotoIn(uri: string, name: string) {
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), name));
}

export async function erasePhoto(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function listPhotos(): Promise<string[]> {
  const photos = folder();
  return photos.exists ? photos.list().map(({ name }) => name) : [];
}

/** An address that an image can load, or null when the file is missing. */
export async function locatePhoto(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}
