import { selectUnlockRows } from "@/db/achievements/unlocks";
import { openUnmigrated, read, setDatabaseAside } from "@/db/connection";
import { selectAllGoals } from "@/db/goals";
import { selectPlaces } from "@/db/places";
import { writeRescueCopy } from "@/device/files/rescueFiles";
import { bundledPlaces, openJournal } from "@/journal/open";
import { mergeSnapshot } from "@/journal/merge";
import { readAllVisits } from "@/journal/snapshot";
import { parseSnapshot, placeIdsIn, serializeSnapshot, type Snapshot } from "@/models/backup/snapshot";
import { findRescueCopy } from "./rescueCopy";

/** The damaged database's own visits, if all can still be read. Any other part that cannot is taken from the copy. */
async function salvage(copy: Snapshot | null) {
  await openUnmigrated();
  const visits = await readAllVisits();
  const goals = await read(selectAllGoals).catch(() => copy?.goals ?? []);
  const achievements = await read(selectUnlockRows).catch(() => copy?.achievements ?? []);
  const known = await read(selectPlaces).catch(() => [...(copy?.places ?? []), ...bundledPlaces()]);
  const places = [...placeIdsIn({ visits, achievements })].map(
    (id) => known.find((place) => place.id === id) ?? ({ own: true, id, name: "A place whose name was lost", category: "other" } as const)
  );
  return visits.length > 0
    ? parseSnapshot(
        serializeSnapshot({
          savedAt: new Date().toISOString(),
          visits,
          goals,
          achievements,
          places,
          placeAliases: copy?.placeAliases ?? {},
        })
      )
    : null;
}

/** The best that the journal can be rebuilt from, or null. */
export async function findRescue() {
  const copy = await findRescueCopy();
  const salvaged = await salvage(copy).catch(() => null);
  const snapshot = salvaged ?? copy;
  return snapshot && { snapshot, fromCopy: !salvaged };
}

/** Sets the database aside and starts a new one, from the snapshot if there is one. The photos stay where they are. */
export async function rebuildJournal(snapshot: Snapshot | null) {
  await setDatabaseAside();
  // If the rebuild is interrupted, the next launch offers it again.
  if (snapshot) await writeRescueCopy(serializeSnapshot(snapshot));
  await openJournal();
  if (snapshot) await mergeSnapshot(snapshot);
}
