// A rescue sets the old journal aside. Its photos stay among the others, and nothing erases them until it is erased.
import { selectUnknownPhotos } from "@/db/backup/setAside";
import { read } from "@/db/connection";
import { eraseSetAsideFiles, listSetAside } from "@/device/files/rescueFiles";
import { listPhotos } from "@/device/photos/photoStore";
import { discardPhotos, expectPhotos } from "@/journal/photos";
import { getThumbnailName } from "@/models/visits/photo";
import { findRescue } from "./rebuild";
import { checkJournal } from "./rescueCopy";

const listNamedPhotos = async (setAsideAt: number) =>
  (await findRescue(setAsideAt))?.snapshot.visits.flatMap(({ photo }) => photo ?? []) ?? [];

/** Damage may have taken a photo's name. So the last journal to go takes every photo that is left over. */
async function findPhotosToErase(setAsideAt: number) {
  const others = (await listSetAside()).filter((other) => other !== setAsideAt);
  const names = new Set(others.length > 0 ? await listNamedPhotos(setAsideAt) : await listPhotos());
  for (const name of [...names]) names.delete(getThumbnailName(name));
  for (const other of others) for (const name of await listNamedPhotos(other)) names.delete(name);
  return read((sql) => selectUnknownPhotos(sql, [...names]));
}

/** Erases its files, and the photos that only it has. */
export async function eraseSetAside(setAsideAt: number) {
  // A damaged journal could disown its own photos.
  await checkJournal();
  const photos = await findPhotosToErase(setAsideAt);
  await expectPhotos(photos);
  await discardPhotos(photos);
  await eraseSetAsideFiles(setAsideAt);
}
