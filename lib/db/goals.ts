import type { Goal, TrackedGoal } from "@/models/goals/goal";
import type { Sql } from "./sql";
import { selectTally } from "./summary";

type GoalRow = Omit<Goal, "isPrimary"> & { isPrimary: number };

const SELECT_GOALS = "SELECT id, year, type, target, isPrimary FROM goals";

const toGoal = (row: GoalRow): Goal => ({ ...row, isPrimary: row.isPrimary === 1 });

/** One year's goals with their progress, in the order they were added. */
export async function selectGoals(sql: Sql, year: number): Promise<TrackedGoal[]> {
  const rows = await sql.all<GoalRow>(`${SELECT_GOALS} WHERE year = ? ORDER BY seq`, year);
  if (rows.length === 0) return [];
  const { templeVisits, ordinances } = await selectTally(sql, year);
  return rows.map((row) => ({
    ...toGoal(row),
    progress: row.type === "visits" ? templeVisits : ordinances[row.type],
  }));
}

export const selectGoalYears = async (sql: Sql) =>
  (await sql.all<{ year: number }>("SELECT DISTINCT year FROM goals")).map(({ year }) => year);

export const storeGoal = (sql: Sql, { id, year, type, target }: Omit<Goal, "isPrimary">) =>
  sql.run(
    "INSERT INTO goals (id, year, type, target) VALUES (?, ?, ?, ?) ON CONFLICT (year, type) DO UPDATE SET target = excluded.target",
    id,
    year,
    type,
    target
  );

export async function storePrimaryGoal(sql: Sql, id: string) {
  await sql.run("UPDATE goals SET isPrimary = 0 WHERE year = (SELECT year FROM goals WHERE id = ?)", id);
  await sql.run("UPDATE goals SET isPrimary = 1 WHERE id = ?", id);
}

export const eraseGoal = (sql: Sql, id: string) => sql.run("DELETE FROM goals WHERE id = ?", id);

export const selectAllGoals = async (sql: Sql) => (await sql.all<GoalRow>(`${SELECT_GOALS} ORDER BY seq`)).map(toGoal);

const INSERT_MISSING = `
  INSERT OR IGNORE INTO goals (id, year, type, target, isPrimary)
  SELECT value ->> 'id', value ->> 'year', value ->> 'type', value ->> 'target',
    value ->> 'isPrimary' AND value ->> 'year' NOT IN (SELECT year FROM goals)
  FROM json_each(?)`;

/** Stored goals win: none changes, and a year that has any keeps its primary one. */
export const storeMissingGoals = (sql: Sql, goals: Goal[]) => sql.run(INSERT_MISSING, JSON.stringify(goals));
