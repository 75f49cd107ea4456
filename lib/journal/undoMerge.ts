import { eraseUnlock, mergeUnlocks, selectAllUnlocks } from "@/db/achievements/unlocks";
import { eraseGoal, selectAllGoals } from "@/db/goals";
import { forgetLastMerge, selectMergeChanges, type MergeChanges } from "@/db/merge/lastMerge";
import { erasePerson, hasVisitsOrGoals, selectPeople, storePerson } from "@/db/people";
import { selectOwnPlaces, storeOwnPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { eraseVisits, selectVisitsById, storeVisits } from "@/db/visits/visits";
import { toPersonalKey } from "@/models/people/person";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";
import { discardPhotos } from "./photos";

/** Those that the journal reached only through the file. */
async function takeBackUnlocks(sql: Sql, merge: MergeChanges, keptBefore: string[]) {
  const isUnearned = (key: string) => merge.unlockKeys.includes(key) || !keptBefore.includes(key);
  const unearned = (await selectKept(sql)).filter((unlock) => isUnearned(toPersonalKey(unlock)));
  for (const { personId, id } of unearned) await eraseUnlock(sql, personId, id);
  const keys = unearned.map(toPersonalKey);
  await mergeUnlocks(
    sql,
    merge.unlocksBefore.filter((unlock) => keys.includes(toPersonalKey(unlock)))
  );
}

const selectKept = async (sql: Sql) => (await selectAllUnlocks(sql)).filter(({ kept }) => kept);

/** Someone that the file added goes again, unless anything of theirs is left. */
async function takeBackPeople(sql: Sql, changed: MergeChanges["people"]) {
  for (const { before, after } of [...changed].reverse()) {
    const people = await selectPeople(sql);
    const isUntouched = people.some((person) => JSON.stringify(person) === JSON.stringify(after));
    if (before && isUntouched) await storePerson(sql, before);
    if (!before && people.length > 1 && !(await hasVisitsOrGoals(sql, after.id))) await erasePerson(sql, after.id);
  }
}

/**
 * Takes back the last restore or import, with the achievements that only it earned. Whatever the user has changed since stays, but for
 * the visits that it added if `withEdited` is set.
 */
export async function undoMerge({ withEdited = false } = {}) {
  const photos = await commit({ kind: "all" }, async (sql) => {
    const merge = await selectMergeChanges(sql);
    if (!merge) return [];
    await forgetLastMerge(sql);
    const keptBefore = (await selectKept(sql)).map(toPersonalKey);

    const replaced = await selectVisitsById(
      sql,
      merge.earlierVisits.map(({ id }) => id)
    );
    await storeVisits(sql, merge.earlierVisits);
    const erased = await eraseVisits(
      sql,
      merge.added.flatMap(({ id, editedSince }) => (withEdited || !editedSince ? id : []))
    );
    for (const { personId, id, target } of await selectAllGoals(sql))
      if (merge.goals.some((added) => added.id === id && added.target === target)) await eraseGoal(sql, personId, id);
    const editsByPlace = new Map((await selectOwnPlaces(sql)).map(({ id, edits }) => [id, JSON.stringify(edits)]));
    await storeOwnPlaces(
      sql,
      merge.places.flatMap(({ before, after }) => (editsByPlace.get(after.id) === JSON.stringify(after.edits) ? before : []))
    );
    await takeBackUnlocks(sql, merge, keptBefore);
    await takeBackPeople(sql, merge.people);
    await reevaluateEveryone(sql);
    return [...erased, ...replaced.values()].map(({ photo }) => photo);
  });
  await discardPhotos(photos);
}
