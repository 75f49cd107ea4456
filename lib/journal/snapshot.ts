import { selectUnlocks } from "@/db/achievements/unlocks";
import { read } from "@/db/connection";
import { selectAllGoals } from "@/db/goals";
import { selectPlaceAliases } from "@/db/merge/placeAliases";
import { selectFirstPersonId } from "@/db/people";
import { selectPlaces } from "@/db/places";
import { selectVisitsAfter } from "@/db/visits/visits";
import { placeIdsIn, type Snapshot, type SnapshotVisit } from "@/models/backup/snapshot";

/** In their order of entry. Read in pages, so that a save never waits for them all. */
export async function readAllVisits() {
  const visits: SnapshotVisit[] = [];
  for (let after = 0; ;) {
    const page = await read((sql) => selectVisitsAfter(sql, after));
    if (page.length === 0) return visits;
    for (const { seq, personId, ...visit } of page) {
      visits.push(visit);
      after = seq;
    }
  }
}

export async function takeSnapshot(): Promise<Snapshot> {
  const savedAt = new Date().toISOString();
  const visits = await readAllVisits();
  const achievements = await read(async (sql) => selectUnlocks(sql, await selectFirstPersonId(sql)));
  const named = placeIdsIn({ visits, achievements });
  const places = (await read(selectPlaces))
    .filter(({ id }) => named.has(id))
    .map((place) => (place.own ? { ...place, namedAt: undefined } : place));
  const aliases = (await read(selectPlaceAliases)).filter(({ placeId }) => named.has(placeId));
  const placeAliases = Object.fromEntries(aliases.map(({ alias, placeId }) => [alias, placeId]));
  return { savedAt, visits, goals: await read(selectAllGoals), achievements, places, placeAliases };
}
