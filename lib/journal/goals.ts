import { eraseGoal, storeGoal, storeGoalMark } from "@/db/goals";
import { newId } from "@/device/ids";
import { parseOrRefuse } from "@/models/errors";
import { goalTargetSchema, type Goal } from "@/models/goals/goal";
import { commit } from "./commit";

/** Adds the goal for that year and type, or changes its target. */
export const setGoal = ({ year, type, target }: Pick<Goal, "year" | "type" | "target">) =>
  commit("goals", (sql) => storeGoal(sql, { id: newId(), year, type, target: parseOrRefuse(goalTargetSchema, target) }));

export const markGoalPrimary = (id: string) => commit("goals", (sql) => storeGoalMark(sql, id));

export const removeGoal = (id: string) => commit("goals", (sql) => eraseGoal(sql, id));
