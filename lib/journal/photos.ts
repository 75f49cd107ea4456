// A photo file is written before its first visit and erased after its last. In between it is a stray, and only strays are ever erased.
import { read, write } from "@/db/connection";
import { forgetStrayPhotos, selectStrayPhotos, storeStrayPhotos } from "@/db/visits/strayPhotos";
import { newId } from "@/device/ids";
import { erasePhoto, writePhoto } from "@/device/photos/photoStore";
import { getThumbnailName, type EncodedPhoto } from "@/models/visits/photo";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

/** Call before writing files of these names, so that they are swept up if their visits are never stored. */
export const expectPhotos = (names: string[]) => write((sql) => storeStrayPhotos(sql, names));

const holds = new Set<Set<string | null>>();

/** Keeps these for an Undo until the returned function is called, even if another visit that shared one gives it up meanwhile. */
export function holdPhotos(names: (string | null)[]) {
  const hold = new Set(names);
  holds.add(hold);
  return () => void holds.delete(hold);
}

const isHeld = (name: string) => [...holds].some((hold) => hold.has(name));

const eraseStrays = (isDue: (name: string) => boolean) =>
  runIgnoringErrors(() =>
    read(async (sql) => {
      const names = (await selectStrayPhotos(sql)).filter((name) => isDue(name) && !isHeld(name));
      for (const name of names) await Promise.all([erasePhoto(name), erasePhoto(getThumbnailName(name))]);
      if (names.length > 0) await forgetStrayPhotos(sql, names);
    })
  );

/** Erases those of these photos that are strays. One that cannot be erased now is left for `sweepPhotos`. */
export async function discardPhotos(names: (string | null | undefined)[]) {
  const due = new Set(names.filter(Boolean));
  if (due.size > 0) await eraseStrays((name) => due.has(name));
}

/** Erases the strays that an earlier run of the app left, but for those that are still wanted. */
export const sweepPhotos = (spared: (string | null)[] = []) => eraseStrays((name) => !spared.includes(name));

/** Puts a photo in the store, as a stray until a visit names it. Returns its name. */
export async function addPhoto({ bytes, extension }: EncodedPhoto) {
  const name = `${newId()}.${extension}`;
  await expectPhotos([name]);
  try {
    await writePhoto(name, bytes);
    return name;
  } catch (error) {
    await discardPhotos([name]);
    throw error;
  }
}
