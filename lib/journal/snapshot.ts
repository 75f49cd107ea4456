import { selectAllUnlocks } from "@/db/achievements/unlocks";
import { read } from "@/db/connection";
import { selectAllGoals } from "@/db/goals";
import { selectPlaceAliases } from "@/db/merge/placeAliases";
import { selectPeople } from "@/db/people";
import { selectPlacesFrom } from "@/db/places";
import { selectVisitsAfter } from "@/db/visits/visits";
import { dropUnusedPlaces, type SnapshotVisit } from "@/models/backup/snapshot";
import type { Place } from "@/models/places/place";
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

/** In pages too. None is ever deleted, so no page can miss one. */
export async function readAllPlaces(report = ignoreProgress) {
  const places: Place[] = [];
  for (;;) {
    await report(0);
    const page = await read((sql) => selectPlacesFrom(sql, places.length));
    if (page.length === 0) return places;
    places.push(...page);
  }
}

export async function takeSnapshot(report = ignoreProgress) {
  const savedAt = new Date().toISOString();
  const visits = await readAllVisits(report);
  const people = await read(selectPeople);
  const achievements = await read(selectAllUnlocks);
  const places = (await readAllPlaces(report)).map((place) => (place.own ? { ...place, namedAt: undefined } : place));
  await report(1);
  const placeAliases = Object.fromEntries((await read(selectPlaceAliases)).map(({ alias, placeId }) => [alias, placeId]));
  return dropUnusedPlaces({ savedAt, people, visits, goals: await read(selectAllGoals), achievements, places, placeAliases });
}
