import { mergeUnlocks, selectUnlocks } from "@/db/achievements/unlocks";
import { storeAliases } from "@/db/aliases";
import { read } from "@/db/connection";
import { selectAllGoals, storeMissingGoals } from "@/db/goals";
import { spareFromUndo } from "@/db/lastImport";
import { mergeOwnPlaces, selectPlaces, storeMissingPlaces } from "@/db/places";
import { selectVisitsAfter, selectVisitStamps, storeVisits } from "@/db/visits/visits";
import { compareVisits, placeIdsIn, type Snapshot, type SnapshotVisit } from "@/models/backup/snapshot";
import { reevaluate } from "./achievements";
import { commit } from "./commit";

/** In their order of entry. Read in pages, so that a save never waits for them all. */
export async function readAllVisits() {
  const visits: SnapshotVisit[] = [];
  for (let after = 0; ;) {
    const page = await read((sql) => selectVisitsAfter(sql, after));
    if (page.length === 0) return visits;
    for (const { seq, ...visit } of page) {
      visits.push(visit);
      after = seq;
    }
  }
}

export async function takeSnapshot(): Promise<Snapshot> {
  const savedAt = new Date().toISOString();
  const visits = await readAllVisits();
  const achievements = await read(selectUnlocks);
  const named = placeIdsIn({ visits, achievements });
  const places = (await read(selectPlaces)).filter(({ id }) => named.has(id));
  return { savedAt, visits, goals: await read(selectAllGoals), achievements, places };
}

/** Adds what the journal lacks, in one commit, and deletes nothing. The visits' photos must be in the store already. */
export const mergeSnapshot = ({ visits, goals, achievements, places }: Snapshot, aliases = new Map<string, string>()) =>
  commit("all", async (sql) => {
    const { added, newer } = compareVisits(visits, await selectVisitStamps(sql));
    await mergeOwnPlaces(
      sql,
      places.filter((place) => place.own)
    );
    await storeMissingPlaces(
      sql,
      places.filter((place) => !place.own)
    );
    await storeVisits(sql, [...newer, ...added]);
    await storeAliases(sql, aliases);
    await spareFromUndo(sql, [...aliases.values(), ...newer.map(({ id }) => id)]);
    await storeMissingGoals(sql, goals);
    await mergeUnlocks(sql, achievements);
    await reevaluate(sql);
    return { added: added.length, updated: newer.length };
  });
