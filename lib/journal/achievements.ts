import { eraseAward, selectEvidence, selectStandings, storeAnnounced, storeLink } from "@/db/achievements";
import type { Sql } from "@/db/sql";
import { judgeMilestones } from "@/models/achievements/crossings";
import { Refusal } from "@/models/errors";
import { commit } from "./commit";

/** Brings the stored achievements in line with the journal, inside the caller's transaction. Returns the newly unlocked ids. */
export async function reevaluate(sql: Sql) {
  const { runs, awards } = await selectEvidence(sql);
  const { changed, unlocked } = judgeMilestones(runs, awards);
  for (const link of changed) await storeLink(sql, link);
  return unlocked;
}

export const acknowledgeUnlocks = (milestoneIds: string[]) => commit("achievements", (sql) => storeAnnounced(sql, milestoneIds));

export const resetMilestone = (milestoneId: string) =>
  commit("achievements", async (sql) => {
    const standing = (await selectStandings(sql)).find(({ id }) => id === milestoneId);
    if (standing?.award && !standing.kept) throw new Refusal("Your journal supports this achievement, so it cannot be reset.");
    await eraseAward(sql, milestoneId);
  });
