import { z } from "zod";
import { ORDINANCE_NAMES, ORDINANCE_TYPES } from "../visits/visit";
import { formatCount } from "../wording";

export const GOAL_TYPES = ["visits", ...ORDINANCE_TYPES] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export interface Goal {
  id: string;
  year: number;
  type: GoalType;
  target: number;
  /** Chosen by the user as the year's primary goal. */
  isPrimary: boolean;
  /** The user has been told that it was met. Older backups and databases do not say. */
  announced?: boolean;
}

export type TrackedGoal = Goal & { progress: number };

const TARGET_RULE = "A target is a whole number from 1 to 999.";
export const goalTargetSchema = z.int(TARGET_RULE).min(1, TARGET_RULE).max(999, TARGET_RULE);

const GOAL_NAMES = { visits: { one: "Temple visit", many: "Temple visits" }, ...ORDINANCE_NAMES };

export const goalName = (type: GoalType) => GOAL_NAMES[type].many;

export const describeTarget = ({ type, target, year }: Goal) =>
  `${target} ${GOAL_NAMES[type][target === 1 ? "one" : "many"].toLowerCase()} in ${year}`;

/** Rounded, though never up to 100. */
export const getPercent = ({ progress, target }: TrackedGoal) =>
  Math.min(progress < target ? 99 : 100, Math.round((progress * 100) / target));

export const goalReading = (goal: TrackedGoal) => `${formatCount(goal.progress)}/${goal.target} (${getPercent(goal)}%)`;

/** Among one year's goals, in the order they were added. */
export const findPrimaryGoal = <Kind extends Goal>(goals: Kind[]): Kind | undefined =>
  goals.find(({ isPrimary }) => isPrimary) ?? goals.find(({ type }) => type === "visits") ?? goals[0];

export const isMet = ({ progress, target }: TrackedGoal) => progress >= target;
