import { eraseGoal, selectGoals, storeAnnouncedGoals, storeGoal, storeMissingGoals, storePrimaryGoal } from "@/db/goals";
import { newId } from "@/device/ids";
import { parseOrRefuse } from "@/models/errors";
import { goalTargetSchema, type Goal } from "@/models/goals/goal";
import { commit } from "./commit";

/** Adds the goal for that year and type, or changes its target. */
export const setGoal = ({ year, type, target }: Pick<Goal, "year" | "type" | "target">) =>
  commit("goals", (sql) => storeGoal(sql, { id: newId(), year, type, target: parseOrRefuse(goalTargetSchema, target) }));

/** Gives the year the goals of the one before. */
export const repeatGoals = (year: number) =>
  commit("goals", async (sql) =>
    storeMissingGoals(
      sql,
      (await selectGoals(sql, year - 1)).map(({ type, target, isPrimary }) => ({ id: newId(), year, type, target, isPrimary }))
    )
  );

export const setPrimaryGoal = (id: string) => commit("goals", (sql) => storePrimaryGoal(sql, id));

export const acknowledgeGoals = (ids: string[]) => commit("goals", (sql) => storeAnnouncedGoals(sql, ids));

export const removeGoal = (id: string) => commit("goals", (sql) => eraseGoal(sql, id));
