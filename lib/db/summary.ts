import { spanOf, type Period } from "@/models/calendar";
import { CATEGORIES, type Category } from "@/models/places/place";
import { byOrdinance, ORDINANCE_TYPES, type Ordinances } from "@/models/visits/visit";
import type { Sql } from "./sql";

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
  WHERE (retired = 0 AND own = 0) OR EXISTS (SELECT 1 FROM visits WHERE placeId = places.id) GROUP BY category`;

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
