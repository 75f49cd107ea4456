import { remeasure } from "@/db/achievements/measurements";
import { eraseUnlock, selectEvaluatedAchievements, selectCrossings, storeAnnounced, storeCrossings } from "@/db/achievements/unlocks";
import type { Sql } from "@/db/sql";
import { evaluateAchievements, type Scope } from "@/models/achievements/crossings";
import { UserFacingError } from "@/models/errors";
import { commit } from "./commit";

/** Brings the stored achievements in line with the journal, inside the caller's transaction. Returns the newly unlocked ids. */
export async function reevaluate(sql: Sql, scope?: Scope) {
  const { updates, unlocked } = evaluateAchievements(await remeasure(sql, scope), await selectCrossings(sql));
  await storeCrossings(sql, updates);
  return unlocked;
}

export const acknowledgeUnlocks = (achievementIds: string[]) => commit("achievements", (sql) => storeAnnounced(sql, achievementIds));

export const resetAchievements = (achievementIds: string[]) =>
  commit("achievements", async (sql) => {
    const supported = (await selectEvaluatedAchievements(sql)).some(
      ({ id, unlock, kept }) => achievementIds.includes(id) && unlock && !kept
    );
    if (supported) throw new UserFacingError("Your journal supports this achievement, so it cannot be reset.");
    for (const id of achievementIds) await eraseUnlock(sql, id);
  });
