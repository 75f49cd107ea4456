import { read } from "@/db/connection";
import { selectUnlocks } from "@/db/achievements/unlocks";
import { selectAllGoals } from "@/db/goals";
import { selectOwnPlaces } from "@/db/places";
import { selectVisitStamps } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { hasPhoto, writePhoto } from "@/device/photos/photoStore";
import { wasImported } from "@/import/importedIds";
import { discardPhotos, expectPhotos } from "@/journal/photos";
import { mergeSnapshot } from "@/journal/snapshot";
import { compareVisits, type SnapshotVisit } from "@/models/backup/snapshot";
import type { ReadableFile } from "@/models/files";
import { useBackupStore } from "@/stores/backupStore";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { openBackup } from "./openBackup";
import { joinTwins } from "./twins";
import { checkEntry, readEntry, type ZipEntry } from "./zip";

/** Works out what restoring this file would change, and checks every photo that it would take. Writes nothing. */
export async function previewRestore(file: ReadableFile, report: ReportProgress) {
  const backup = await openBackup(file);
  const stored = await read(selectVisitStamps);
  const ownPlaces = await read(selectOwnPlaces);
  const { snapshot, aliases } = await joinTwins(backup.snapshot, new Set(stored.keys()), ownPlaces);
  const visits = compareVisits(snapshot.visits, stored);
  // A visit that is here without its photo, as after restoring a damaged copy, gets it back.
  const lackingPhoto = new Set<SnapshotVisit>();
  for (const visit of [...visits.same, ...visits.older]) {
    const photo = stored.get(visit.id)?.photo;
    if (photo && !(await hasPhoto(photo))) lackingPhoto.add(visit);
  }

  const wanted = [...visits.added, ...visits.newer, ...lackingPhoto];
  /** By visit id. No name from the file is used, since it would become a path. */
  const photos = new Map<string, { name: string; entry: ZipEntry | null }>();
  for (const [index, visit] of wanted.entries()) {
    const { id, photo } = visit;
    if (!photo) continue;
    await report(index / wanted.length);
    const found = backup.findPhoto(photo);
    const entry = found
      ? await checkEntry(found).then(
          () => found,
          () => null
        )
      : null;
    // A damaged photo never replaces one that is here.
    const kept = entry && !lackingPhoto.has(visit) ? null : stored.get(id)?.photo;
    photos.set(id, { name: kept ?? `${newId()}.${photo.endsWith(".webp") ? "webp" : "jpg"}`, entry });
  }

  const [goals, unlocks] = [await read(selectAllGoals), await read(selectUnlocks)];
  const placeEdits = new Map(ownPlaces.map(({ id, editedAt = "" }) => [id, editedAt]));
  const intactPhotos = [...photos.values()].filter(({ entry }) => entry).length;
  const counts = {
    added: visits.added.length,
    newer: visits.newer.length,
    older: visits.older.length,
    same: visits.same.length,
    photos: intactPhotos,
    damagedPhotos: photos.size - intactPhotos,
    renamedPlaces: snapshot.places.filter(
      (place) => place.own && place.editedAt && place.editedAt > (placeEdits.get(place.id) ?? place.editedAt)
    ).length,
    goals: snapshot.goals.filter(({ year, type }) => !goals.some((goal) => goal.year === year && goal.type === type)).length,
    achievements: snapshot.achievements.filter(({ id }) => !unlocks.some((unlock) => unlock.id === id)).length,
  };
  return { snapshot, aliases, photos, counts, stored };
}

export type RestorePreview = Awaited<ReturnType<typeof previewRestore>>;

/** All or nothing: the photos are strays until the one commit names them. */
export async function restore({ snapshot, aliases, photos, stored }: RestorePreview, report: ReportProgress) {
  const incoming = [...photos.values()];
  const names = incoming.map(({ name }) => name);
  await expectPhotos(names);
  try {
    for (const [index, { name, entry }] of incoming.entries()) {
      await report(index / incoming.length);
      if (entry) await writePhoto(name, await readEntry(entry));
    }
    await report(1);
    // The other phone may never have had the photo of a visit that came by an import.
    const twins = new Set(aliases.values());
    const keptPhotoOf = (visit: SnapshotVisit) => (twins.has(visit.id) || wasImported(visit) ? stored.get(visit.id)?.photo : null);
    const visits = snapshot.visits.map((visit) => ({ ...visit, photo: photos.get(visit.id)?.name ?? keptPhotoOf(visit) ?? null }));
    const merged = await mergeSnapshot({ ...snapshot, visits }, aliases);
    // On a new phone, this file is the backup of all that is here.
    if (stored.size === 0) await runIgnoringErrors(() => useBackupStore.save({ lastBackupAt: snapshot.savedAt }));
    return merged;
  } finally {
    await discardPhotos([...names, ...[...stored.values()].map(({ photo }) => photo)]);
  }
}
