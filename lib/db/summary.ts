import { MONTH_NUMBERS, getSpan, getYear, type Period, type VisitDate } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import { CATEGORIES, type Category } from "@/models/places/place";
import { byOrdinance, ORDINANCE_TYPES, type Ordinances } from "@/models/visits/ordinances";
import { shownName } from "./places";
import type { Sql } from "./sql";

type TallyRow = Ordinances & { category: Category; visits: number; visited: number; minutesServed: number };

// A place of one's own in the category "other" counts toward nothing.
const COUNTED = `category IN (${CATEGORIES.map((category) => `'${category}'`).join(", ")})`;

// One index range per category, so nothing is sorted for the grouping.
const TALLY = `
  SELECT category, count(*) AS visits, count(DISTINCT placeId) AS visited, sum(minutesServed) AS minutesServed,
    ${ORDINANCE_TYPES.map((type) => `sum(${type}) AS ${type}`).join(", ")}
  FROM visits WHERE personId = ? AND ${COUNTED} AND date BETWEEN ? AND ?
  GROUP BY category`;

export async function selectTally(sql: Sql, personId: PersonId, period: Period) {
  const rows = await sql.all<TallyRow>(TALLY, personId, ...getSpan(period));
  const sumOf = (column: Exclude<keyof TallyRow, "category">, category?: Category) =>
    rows.reduce((sum, row) => sum + (!category || row.category === category ? row[column] : 0), 0);
  return {
    visits: sumOf("visits"),
    minutesServed: sumOf("minutesServed"),
    templeVisits: sumOf("visits", "temple"),
    visitedIn: (category: Category) => sumOf("visited", category),
    ordinances: byOrdinance((type) => sumOf(type)),
  };
}

const LISTED_PER_CATEGORY = `
  SELECT category, count(*) AS total, count(dedicationDate) AS dedicated FROM places
  WHERE (retired = 0 AND own = 0) OR EXISTS (SELECT 1 FROM visits WHERE personId = ? AND placeId = places.id) GROUP BY category`;

const FROM_MOST_VISITED = `
  FROM (
    SELECT placeId, count(*) AS visits FROM visits WHERE personId = ? AND ${COUNTED} AND date BETWEEN ? AND ? GROUP BY +placeId
  ) JOIN places ON id = placeId ORDER BY visits DESC, name LIMIT 3`;

const VISITS_WITHIN = `
  SELECT value AS date, (SELECT count(*) FROM visits WHERE personId = ? AND category = 'temple' AND date BETWEEN value AND value || '~') AS visits
  FROM json_each(?)`;

/** A year's months, or the journal's years from its first to its last. */
async function listParts(sql: Sql, personId: PersonId, period: Period) {
  if (period !== "overall") return MONTH_NUMBERS.map((month) => `${period}-${month}`);
  const [span] = await sql.all<{ first: string | null; last: string }>(
    "SELECT (SELECT min(date) FROM visits WHERE personId = ?1 AND category = 'temple') AS first, (SELECT max(date) FROM visits WHERE personId = ?1 AND category = 'temple') AS last",
    personId
  );
  if (!span?.first) return [];
  const first = getYear(span.first);
  return Array.from({ length: getYear(span.last) - first + 1 }, (_, index) => String(first + index));
}

const selectMostVisited = (sql: Sql, personId: PersonId, period: Period) =>
  sql.all<{ id: string; name: string; visits: number }>(
    `SELECT id, ${shownName()} AS name, visits ${FROM_MOST_VISITED}`,
    personId,
    ...getSpan(period)
  );

const selectOverTime = async (sql: Sql, personId: PersonId, period: Period) =>
  sql.all<{ date: VisitDate; visits: number }>(VISITS_WITHIN, personId, JSON.stringify(await listParts(sql, personId, period)));

export async function selectSummary(sql: Sql, personId: PersonId, period: Period) {
  const [{ visitedIn, ...tally }, totals, mostVisited, overTime] = await Promise.all([
    selectTally(sql, personId, period),
    sql.all<{ category: Category; total: number; dedicated: number }>(LISTED_PER_CATEGORY, personId),
    selectMostVisited(sql, personId, period),
    selectOverTime(sql, personId, period),
  ]);
  const places = CATEGORIES.map((category) => ({
    category,
    visited: visitedIn(category),
    total: 0,
    dedicated: 0,
    ...totals.find((row) => row.category === category),
  }));
  return { period, ...tally, places, mostVisited, overTime };
}

export type Summary = Awaited<ReturnType<typeof selectSummary>>;
