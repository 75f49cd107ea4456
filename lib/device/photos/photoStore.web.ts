import { createStore, del, get, keys, set } from "idb-keyval";

const photos = createStore("temple-visit-tracker", "photos");
const addresses = new Map<string, string>();

export const writePhoto = (name: string, bytes: Uint8Array<ArrayBuffer>) => set(name, new Blob([bytes]), photos);

export async function readPhoto(name: string) {
  const blob = await get<Blob>(name, photos);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export const hasPhoto = async (name: string) => (await get(name, photos)) !== undefined;

export const measurePhoto = async (name: string) => (await get<Blob>(name, photos))?.size ?? 0;

export const listPhotos = () => keys<string>(photos);

export async function erasePhoto(name: string) {
  await del(name, photos);
  URL.revokeObjectURL(addresses.get(name) ?? "");
  addresses.delete(name);
}

export async function locatePhoto(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, photos);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}
