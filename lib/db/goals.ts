import { isMet, type Goal, type TrackedGoal } from "@/models/goals/goal";
import type { Personal, PersonId } from "@/models/people/person";
import type { Sql } from "./sql";
import { selectTally } from "./summary";

type GoalRow = Omit<Personal<Goal>, "isPrimary" | "announced"> & { isPrimary: number; announced: number };

const SELECT_GOALS = "SELECT id, year, type, target, isPrimary, announced, personId FROM goals";

const toGoal = (row: GoalRow): Personal<Goal> => ({ ...row, isPrimary: row.isPrimary === 1, announced: row.announced === 1 });

async function addProgress(sql: Sql, personId: PersonId, goals: Goal[]) {
  const tallies = new Map<number, Awaited<ReturnType<typeof selectTally>>>();
  const tracked: TrackedGoal[] = [];
  for (const goal of goals) {
    const tally = tallies.get(goal.year) ?? (await selectTally(sql, personId, goal.year));
    tallies.set(goal.year, tally);
    tracked.push({ ...goal, progress: goal.type === "visits" ? tally.templeVisits : tally.ordinances[goal.type] });
  }
  return tracked;
}

const selectTrackedGoals = async (sql: Sql, personId: PersonId, column: "year" | "announced", value: number) =>
  addProgress(
    sql,
    personId,
    (await sql.all<GoalRow>(`${SELECT_GOALS} WHERE personId = ? AND ${column} = ? ORDER BY year, seq`, personId, value)).map(toGoal)
  );

/** One year's goals with their progress, in the order they were added. */
export const selectGoals = (sql: Sql, personId: PersonId, year: number) => selectTrackedGoals(sql, personId, "year", year);

export const selectGoalsToAnnounce = async (sql: Sql, personId: PersonId) =>
  (await selectTrackedGoals(sql, personId, "announced", 0)).filter(isMet);

export const storeAnnouncedGoals = (sql: Sql, personId: PersonId, ids: string[]) =>
  sql.run("UPDATE goals SET announced = 1 WHERE personId = ? AND id IN (SELECT value FROM json_each(?))", personId, JSON.stringify(ids));

/** A goal that is met as it arrives is no news, unless it says that it still waits to be announced. */
const serializeGoals = async (sql: Sql, personId: PersonId, goals: Goal[]) =>
  JSON.stringify((await addProgress(sql, personId, goals)).map((goal) => ({ ...goal, announced: goal.announced ?? isMet(goal) })));

export const selectGoalYears = async (sql: Sql, personId: PersonId) =>
  (await sql.all<{ year: number }>("SELECT DISTINCT year FROM goals WHERE personId = ?", personId)).map(({ year }) => year);

const INTO_GOALS = `
  INTO goals (personId, id, year, type, target, announced, isPrimary)
  SELECT ?1, value ->> 'id', value ->> 'year', value ->> 'type', value ->> 'target', value ->> 'announced',
    value ->> 'isPrimary' AND value ->> 'year' NOT IN (SELECT year FROM goals WHERE personId = ?1)
  FROM json_each(?2) WHERE true`;

const UPSERT_GOAL = `INSERT ${INTO_GOALS}
  ON CONFLICT (personId, year, type) DO UPDATE SET target = excluded.target, announced = excluded.announced WHERE target <> excluded.target`;

/** A changed target is a new goal to announce. */
export const storeGoal = async (sql: Sql, personId: PersonId, goal: Omit<Goal, "isPrimary" | "announced">) =>
  sql.run(UPSERT_GOAL, personId, await serializeGoals(sql, personId, [{ ...goal, isPrimary: false }]));

export async function storePrimaryGoal(sql: Sql, personId: PersonId, id: string) {
  await sql.run(
    "UPDATE goals SET isPrimary = 0 WHERE personId = ?1 AND year = (SELECT year FROM goals WHERE personId = ?1 AND id = ?2)",
    personId,
    id
  );
  await sql.run("UPDATE goals SET isPrimary = 1 WHERE personId = ? AND id = ?", personId, id);
}

export const eraseGoal = (sql: Sql, personId: PersonId, id: string) =>
  sql.run("DELETE FROM goals WHERE personId = ? AND id = ?", personId, id);

/** Everyone's. */
export const selectAllGoals = async (sql: Sql) => (await sql.all<GoalRow>(`${SELECT_GOALS} ORDER BY seq`)).map(toGoal);

const INSERT_MISSING = `INSERT OR IGNORE ${INTO_GOALS}
  ON CONFLICT (personId, year, type) DO UPDATE SET announced = 1 WHERE excluded.announced AND excluded.target >= target`;

/**
 * Stored goals win: no target changes, and a year that has any keeps its primary one. One that was announced on either side stays
 * announced. Store the goals' visits first.
 */
export const storeMissingGoals = async (sql: Sql, personId: PersonId, goals: Goal[]) =>
  sql.run(INSERT_MISSING, personId, await serializeGoals(sql, personId, goals));
