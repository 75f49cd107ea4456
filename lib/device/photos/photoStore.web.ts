import { createStore, del, get, keys, set } from "idb-keyval";

const photos = createStore("temple-visit-tracker", "photos");
const addresses = new Map<string, string>();

export const copyPhotoIn = async (uri: string, name: string) => set(name, await (await fetch(uri)).blob(), photos);

export async function erasePhoto(name: string) {
  await del(name, photos);
  URL.revokeObjectURL(addresses.get(name) ?? "");
  addresses.delete(name);
}

export const listPhotos = () => keys<string>(photos);

export async function locatePhoto(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, photos);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}
