import { spanOf, type Day, type Period } from "@/models/calendar";
import { CATEGORIES, type Category } from "@/models/places/place";
import { byOrdinance, ORDINANCE_TYPES, type Ordinances } from "@/models/visits/visit";
import type { Sql } from "../sql";

type TallyRow = Ordinances & { category: Category; visits: number; visited: number };

// One index range per category, so nothing is sorted for the grouping.
const TALLY = `
  SELECT category, count(*) AS visits, count(DISTINCT placeId) AS visited,
    ${ORDINANCE_TYPES.map((type) => `sum(${type}) AS ${type}`).join(", ")}
  FROM visits WHERE category IN (${CATEGORIES.map((category) => `'${category}'`).join(", ")}) AND date BETWEEN ? AND ?
  GROUP BY category`;

export async function selectTally(sql: Sql, period: Period) {
  const rows = await sql.all<TallyRow>(TALLY, ...spanOf(period));
  const sumOf = (column: Exclude<keyof TallyRow, "category">, category?: Category) =>
    rows.reduce((sum, row) => sum + (!category || row.category === category ? row[column] : 0), 0);
  return {
    visits: sumOf("visits"),
    templeVisits: sumOf("visits", "temple"),
    visitedIn: (category: Category) => sumOf("visited", category),
    ordinances: byOrdinance((type) => sumOf(type)),
  };
}

const LISTED_PER_CATEGORY = `
  SELECT category, count(*) AS total FROM places
  WHERE retired = 0 OR EXISTS (SELECT 1 FROM visits WHERE placeId = places.id) GROUP BY category`;

export async function selectSummary(sql: Sql, period: Period) {
  const { visits, visitedIn, ordinances } = await selectTally(sql, period);
  const totals = await sql.all<{ category: Category; total: number }>(LISTED_PER_CATEGORY);
  const places = CATEGORIES.map((category) => ({
    category,
    visited: visitedIn(category),
    total: totals.find((row) => row.category === category)?.total ?? 0,
  }));
  return { period, visits, places, ordinances };
}

// Hops from year to year along the date index.
const VISITS_PER_YEAR = `
  WITH RECURSIVE years (year) AS (
    SELECT substr(max(date), 1, 4) FROM visits
    UNION ALL
    SELECT (SELECT substr(max(date), 1, 4) FROM visits WHERE date < year) FROM years WHERE year IS NOT NULL
  )
  SELECT CAST(year AS INTEGER) AS year,
    (SELECT count(*) FROM visits WHERE date BETWEEN years.year || '-01-01' AND years.year || '-12-31') AS visits
  FROM years WHERE year IS NOT NULL`;

/** Newest first. */
export const selectVisitsPerYear = (sql: Sql) => sql.all<{ year: number; visits: number }>(VISITS_PER_YEAR);

export async function selectVisitsPerPlace(sql: Sql) {
  const source = "SELECT placeId, count(*) AS visits, max(date) AS lastDate FROM visits GROUP BY placeId";
  const rows = await sql.all<{ placeId: string; visits: number; lastDate: Day }>(source);
  return new Map(rows.map((row) => [row.placeId, row]));
}

const LAST_TEMPLE = `
  SELECT p.name, v.date FROM visits v JOIN places p ON p.id = v.placeId
  WHERE v.category = 'temple' ORDER BY v.date DESC, v.seq DESC LIMIT 1`;

export const selectLastTemple = async (sql: Sql) => (await sql.all<{ name: string; date: Day }>(LAST_TEMPLE))[0] ?? null;
