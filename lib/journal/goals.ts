import { eraseGoal, selectGoals, storeAnnouncedGoals, storeGoal, storeMissingGoals, storePrimaryGoal } from "@/db/goals";
import { newId } from "@/device/ids";
import { parseOrRefuse } from "@/models/errors";
import { goalTargetSchema, type Goal } from "@/models/goals/goal";
import type { PersonId } from "@/models/people/person";
import { commit } from "./commit";

/** Adds the goal for that year and type, or changes its target. */
export const setGoal = (personId: PersonId, { year, type, target }: Pick<Goal, "year" | "type" | "target">) =>
  commit({ kind: "goals", personIds: [personId] }, (sql) =>
    storeGoal(sql, personId, { id: newId(), year, type, target: parseOrRefuse(goalTargetSchema, target) })
  );

/** Gives the year the goals of the one before. */
export const repeatGoals = (personId: PersonId, year: number) =>
  commit({ kind: "goals", personIds: [personId] }, async (sql) =>
    storeMissingGoals(
      sql,
      personId,
      (await selectGoals(sql, personId, year - 1)).map(({ type, target, isPrimary }) => ({ id: newId(), year, type, target, isPrimary }))
    )
  );

export const setPrimaryGoal = (personId: PersonId, id: string) =>
  commit({ kind: "goals", personIds: [personId] }, (sql) => storePrimaryGoal(sql, personId, id));

export const acknowledgeGoals = (personId: PersonId, ids: string[]) =>
  commit({ kind: "goals", personIds: [personId] }, (sql) => storeAnnouncedGoals(sql, personId, ids));

export const removeGoal = (personId: PersonId, id: string) =>
  commit({ kind: "goals", personIds: [personId] }, (sql) => eraseGoal(sql, personId, id));
