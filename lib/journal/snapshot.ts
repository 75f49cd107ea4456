import { selectAllUnlocks } from "@/db/achievements/unlocks";
import { read } from "@/db/connection";
import { selectAllGoals } from "@/db/goals";
import { selectPlaceAliases } from "@/db/merge/placeAliases";
import { selectPeople } from "@/db/people";
import { selectPlaces } from "@/db/places";
import { selectVisitsAfter } from "@/db/visits/visits";
import { dropUnusedPlaces, type SnapshotVisit } from "@/models/backup/snapshot";
import { ignoreProgress } from "@/utils/progress";

/** Everyone's, in their order of entry. Read in pages, so that a save never waits for them all. */
export async function readAllVisits(report = ignoreProgress) {
  const visits: SnapshotVisit[] = [];
  for (let after = 0; ;) {
    await report(0);
    const page = await read((sql) => selectVisitsAfter(sql, after));
    if (page.length === 0) return visits;
    for (const { seq, ...visit } of page) {
      visits.push(visit);
      after = seq;
    }
  }
}

export async function takeSnapshot(report = ignoreProgress) {
  const savedAt = new Date().toISOString();
  const visits = await readAllVisits(report);
  const people = await read(selectPeople);
  const achievements = await read(selectAllUnlocks);
  await report(1);
  const places = (await read(selectPlaces)).map((place) => (place.own ? { ...place, namedAt: undefined } : place));
  await report(1);
  const placeAliases = Object.fromEntries((await read(selectPlaceAliases)).map(({ alias, placeId }) => [alias, placeId]));
  return dropUnusedPlaces({ savedAt, people, visits, goals: await read(selectAllGoals), achievements, places, placeAliases });
}
