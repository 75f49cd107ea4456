import { t } from "@lingui/core/macro";
import { remeasure } from "@/db/achievements/measurements";
import { eraseUnlock, selectEvaluatedAchievements, selectCrossings, storeAnnounced, storeCrossings } from "@/db/achievements/unlocks";
import { selectPeople } from "@/db/people";
import type { Sql } from "@/db/sql";
import { evaluateAchievements, type Scope } from "@/models/achievements/crossings";
import { UserFacingError } from "@/models/errors";
import type { PersonId } from "@/models/people/person";
import { commit } from "./commit";

/** Brings the stored achievements in line with the journal, inside the caller's transaction. Returns the newly unlocked ids. */
export async function reevaluate(sql: Sql, personId: PersonId, scope?: Scope) {
  const { updates, unlocked } = evaluateAchievements(
    ...(await Promise.all([remeasure(sql, personId, scope), selectCrossings(sql, personId)]))
  );
  await storeCrossings(sql, personId, updates);
  return unlocked;
}

/** For a change to what they share: the places. */
export async function reevaluateEveryone(sql: Sql) {
  const unlocked: string[] = [];
  for (const { id } of await selectPeople(sql)) unlocked.push(...(await reevaluate(sql, id)));
  return unlocked;
}

export const acknowledgeUnlocks = (personId: PersonId, achievementIds: string[]) =>
  commit({ kind: "achievements", personIds: [personId] }, (sql) => storeAnnounced(sql, personId, achievementIds));

export const resetAchievements = (personId: PersonId, achievementIds: string[]) =>
  commit({ kind: "achievements", personIds: [personId] }, async (sql) => {
    const supported = (await selectEvaluatedAchievements(sql, personId)).some(
      ({ id, unlock, kept }) => achievementIds.includes(id) && unlock && !kept
    );
    if (supported) throw new UserFacingError(t`Your journal supports this achievement, so it cannot be reset.`);
    for (const id of achievementIds) await eraseUnlock(sql, personId, id);
  });
