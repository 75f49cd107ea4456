import { t } from "@lingui/core/macro";
import { z } from "zod";
import { METRIC_AMOUNTS } from "../achievements/wording";
import { nameOrdinances, ORDINANCE_COUNTS, ORDINANCE_TYPES } from "../visits/ordinances";
import { formatCount, formatPercent } from "../wording";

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

const TARGET_RULE = { error: () => t`A target is a whole number from 1 to 999.` };
export const goalTargetSchema = z.int(TARGET_RULE).min(1, TARGET_RULE).max(999, TARGET_RULE);

export const goalName = (type: GoalType) => (type === "visits" ? t`Temple visits` : nameOrdinances(type));

export function describeTarget({ type, target, year }: Goal) {
  const what = type === "visits" ? METRIC_AMOUNTS.visits(target) : ORDINANCE_COUNTS[type](target);
  return t`${what} in ${year}`;
}

/** Rounded, though never up to 100. */
export const getPercent = ({ progress, target }: TrackedGoal) =>
  Math.min(progress < target ? 99 : 100, Math.round((progress * 100) / target));

export const goalReading = (goal: TrackedGoal) => `${formatCount(goal.progress)}/${goal.target} (${formatPercent(getPercent(goal))})`;

/** Among one year's goals, in the order they were added. */
export const findPrimaryGoal = <Kind extends Goal>(goals: Kind[]): Kind | undefined =>
  goals.find(({ isPrimary }) => isPrimary) ?? goals.find(({ type }) => type === "visits") ?? goals[0];

export const isMet = ({ progress, target }: TrackedGoal) => progress >= target;
