import { eraseUnlock, mergeUnlocks, selectAchievements } from "@/db/achievements/unlocks";
import { eraseGoal, selectAllGoals } from "@/db/goals";
import { forgetLastMerge, selectMergeChanges } from "@/db/merge/lastMerge";
import { selectFirstPersonId } from "@/db/people";
import { selectOwnPlaces, storeOwnPlaces } from "@/db/places";
import { eraseVisits, selectVisitsById, storeVisits } from "@/db/visits/visits";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";
import { discardPhotos } from "./photos";

/**
 * Takes back the last restore or import, with the achievements that only it earned. Whatever the user has changed since stays, but for
 * the visits that it added if `withEdited` is set.
 */
export async function undoMerge({ withEdited = false } = {}) {
  const photos = await commit({ kind: "all" }, async (sql) => {
    const merge = await selectMergeChanges(sql);
    if (!merge) return [];
    await forgetLastMerge(sql);
    const personId = await selectFirstPersonId(sql);
    const keptBefore = (await selectAchievements(sql, personId)).flatMap(({ id, kept }) => (kept ? id : []));

    const replaced = await selectVisitsById(
      sql,
      merge.earlierVisits.map(({ id }) => id)
    );
    await storeVisits(
      sql,
      merge.earlierVisits.map((visit) => ({ ...visit, personId }))
    );
    const erased = await eraseVisits(
      sql,
      merge.added.flatMap(({ id, editedSince }) => (withEdited || !editedSince ? id : []))
    );
    for (const { id, target } of await selectAllGoals(sql))
      if (merge.goals.some((added) => added.id === id && added.target === target)) await eraseGoal(sql, personId, id);
    const editsByPlace = new Map((await selectOwnPlaces(sql)).map(({ id, edits }) => [id, JSON.stringify(edits)]));
    await storeOwnPlaces(
      sql,
      merge.places.flatMap(({ before, after }) => (editsByPlace.get(after.id) === JSON.stringify(after.edits) ? before : []))
    );

    const unearned = (await selectAchievements(sql, personId)).flatMap(({ id, kept }) =>
      kept && (merge.unlockIds.includes(id) || !keptBefore.includes(id)) ? id : []
    );
    for (const id of unearned) await eraseUnlock(sql, personId, id);
    await mergeUnlocks(
      sql,
      personId,
      merge.unlocksBefore.filter(({ id }) => unearned.includes(id))
    );
    await reevaluateEveryone(sql);
    return [...erased, ...replaced.values()].map(({ photo }) => photo);
  });
  await discardPhotos(photos);
}
