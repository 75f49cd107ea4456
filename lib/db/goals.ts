import { isMet, type Goal, type TrackedGoal } from "@/models/goals/goal";
import type { Sql } from "./sql";
import { selectTally } from "./summary";

type GoalRow = Omit<Goal, "isPrimary" | "announced"> & { isPrimary: number; announced: number };

const SELECT_GOALS = "SELECT id, year, type, target, isPrimary, announced FROM goals";

const toGoal = ({ id, year, type, target, isPrimary, announced }: GoalRow): Goal => ({
  id,
  year,
  type,
  target,
  isPrimary: isPrimary === 1,
  announced: announced === 1,
});

async function addProgress(sql: Sql, goals: Goal[]) {
  const tallies = new Map<number, Awaited<ReturnType<typeof selectTally>>>();
  const tracked: TrackedGoal[] = [];
  for (const goal of goals) {
    const tally = tallies.get(goal.year) ?? (await selectTally(sql, goal.year));
    tallies.set(goal.year, tally);
    tracked.push({ ...goal, progress: goal.type === "visits" ? tally.templeVisits : tally.ordinances[goal.type] });
  }
  return tracked;
}

const selectTrackedGoals = async (sql: Sql, column: "year" | "announced", value: number) =>
  addProgress(sql, (await sql.all<GoalRow>(`${SELECT_GOALS} WHERE ${column} = ? ORDER BY year, seq`, value)).map(toGoal));

/** One year's goals with their progress, in the order they were added. */
export const selectGoals = (sql: Sql, year: number) => selectTrackedGoals(sql, "year", year);

export const selectGoalsToAnnounce = async (sql: Sql) => (await selectTrackedGoals(sql, "announced", 0)).filter(isMet);

export const storeAnnouncedGoals = (sql: Sql, ids: string[]) =>
  sql.run("UPDATE goals SET announced = 1 WHERE id IN (SELECT value FROM json_each(?))", JSON.stringify(ids));

/** A goal that is met as it arrives is no news, unless it says that it still waits to be announced. */
const serializeGoals = async (sql: Sql, goals: Goal[]) =>
  JSON.stringify((await addProgress(sql, goals)).map((goal) => ({ ...goal, announced: goal.announced ?? isMet(goal) })));

export const selectGoalYears = async (sql: Sql) =>
  (await sql.all<{ year: number }>("SELECT DISTINCT year FROM goals")).map(({ year }) => year);

const INTO_GOALS = `
  INTO goals (id, year, type, target, announced, isPrimary)
  SELECT value ->> 'id', value ->> 'year', value ->> 'type', value ->> 'target', value ->> 'announced',
    value ->> 'isPrimary' AND value ->> 'year' NOT IN (SELECT year FROM goals)
  FROM json_each(?) WHERE true`;

const UPSERT_GOAL = `INSERT ${INTO_GOALS}
  ON CONFLICT (year, type) DO UPDATE SET target = excluded.target, announced = excluded.announced WHERE target <> excluded.target`;

/** A changed target is a new goal to announce. */
export const storeGoal = async (sql: Sql, goal: Omit<Goal, "isPrimary" | "announced">) =>
  sql.run(UPSERT_GOAL, await serializeGoals(sql, [{ ...goal, isPrimary: false }]));

export async function storePrimaryGoal(sql: Sql, id: string) {
  await sql.run("UPDATE goals SET isPrimary = 0 WHERE year = (SELECT year FROM goals WHERE id = ?)", id);
  await sql.run("UPDATE goals SET isPrimary = 1 WHERE id = ?", id);
}

export const eraseGoal = (sql: Sql, id: string) => sql.run("DELETE FROM goals WHERE id = ?", id);

export const selectAllGoals = async (sql: Sql) => (await sql.all<GoalRow>(`${SELECT_GOALS} ORDER BY seq`)).map(toGoal);

const INSERT_MISSING = `INSERT OR IGNORE ${INTO_GOALS}
  ON CONFLICT (year, type) DO UPDATE SET announced = 1 WHERE excluded.announced AND excluded.target >= target`;

/**
 * Stored goals win: no target changes, and a year that has any keeps its primary one. One that was announced on either side stays
 * announced. Store the goals' visits first.
 */
export const storeMissingGoals = async (sql: Sql, goals: Goal[]) => sql.run(INSERT_MISSING, await serializeGoals(sql, goals));
