// A selection of visits runs newest first. Only a stretch of it is ever read.
import { getSpan, getYear, type Day } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import { isShortNumber, mustStartWord } from "@/models/visits/searchText";
import { byOrdinance } from "@/models/visits/ordinances";
import { sumVisits, WHOLE_JOURNAL, type VisitSelection, type YearCount } from "@/models/visits/visitList";
import type { SearchTerm, WorkUnit } from "@/models/visits/visitSearch";
import type { Sql } from "../sql";
import { selectVisitsPerYear } from "./counts";
import { SELECT_VISITS, selectVisit, toVisit, type VisitRow } from "./visits";

/** Some SQL, then its parameters. */
type Condition = (string | number)[];

const joinConditions = (operator: "AND" | "OR", conditions: Condition[]): Condition => [
  `(${conditions.map(([source]) => source).join(` ${operator} `)})`,
  ...conditions.flatMap(([, ...parameters]) => parameters),
];

const WORK_AMOUNTS: Record<WorkUnit, string> = { ...byOrdinance(String), hours: "minutesServed / 60", minutes: "minutesServed % 60" };

const matchAny = (column: string, values: string[]) =>
  values.length > 0 ? [[`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values)]] : [];

// The notes come last, since they take longest to look through.
const matchTerm = ({ word, placeIds, visitIds, dates, work }: SearchTerm) =>
  joinConditions("OR", [
    ...dates.map((start) => ["date GLOB ?", `${start}*`]),
    ...work.map(({ unit, count }) => (count === undefined ? [`${WORK_AMOUNTS[unit]} > 0`] : [`${WORK_AMOUNTS[unit]} = ?`, count])),
    ...matchAny("placeId", placeIds),
    ...matchAny("id", visitIds),
    isShortNumber(word)
      ? ["searchText || ' ' GLOB ?", `* ${word}[^0-9]*`]
      : ["instr(searchText, ?)", mustStartWord(word) ? ` ${word}` : word],
  ]);

const SAME_DAY_EACH_YEAR = `
  WITH RECURSIVE years (year) AS (
    SELECT CAST(? AS INTEGER) UNION ALL SELECT year - 1 FROM years
    WHERE year > (SELECT CAST(min(date) AS INTEGER) FROM visits WHERE personId = ?)
  )
  SELECT year || ? FROM years`;

function buildWhere(personId: PersonId, { period, placeId, ordinance, starred, withPhoto, withNotes, onThisDay, terms }: VisitSelection) {
  const conditions = [
    placeId !== null && ["placeId = ?", placeId],
    ordinance !== null && [`${ordinance} > 0`],
    starred && ["starred = 1"],
    withPhoto && ["photo IS NOT NULL"],
    // Word for word as in the index visitsWithNotes.
    withNotes && ["trim(notes, char(9, 10, 13, 32)) <> ''"],
    onThisDay !== undefined && [`date IN (${SAME_DAY_EACH_YEAR})`, getYear(onThisDay) - 1, personId, onThisDay.slice(4)],
    ...terms.map(matchTerm),
  ].filter((condition) => condition !== false);
  const [where, ...parameters] = joinConditions("AND", [
    ["personId = ? AND date BETWEEN ? AND ?", personId, ...getSpan(period)],
    ...conditions,
  ]);
  return { narrowed: conditions.length > 0, where, parameters };
}

export async function selectYearCounts(sql: Sql, personId: PersonId, selection: VisitSelection) {
  const { narrowed, where, parameters } = buildWhere(personId, selection);
  if (!narrowed)
    return (await selectVisitsPerYear(sql, personId)).filter(({ year }) => selection.period === "overall" || year === selection.period);
  const source = `SELECT CAST(date AS INTEGER) AS year, count(*) AS visits FROM visits WHERE ${where} GROUP BY year ORDER BY year DESC`;
  return sql.all<YearCount>(source, ...parameters);
}

export async function selectVisitRange(sql: Sql, personId: PersonId, selection: VisitSelection, start: number, count: number) {
  const { where, parameters } = buildWhere(personId, selection);
  const source = `${SELECT_VISITS} WHERE ${where} ORDER BY date DESC, seq DESC LIMIT ? OFFSET ?`;
  return (await sql.all<VisitRow>(source, ...parameters, count, start)).map(toVisit);
}

/** Oldest first, the visits at these places, and those whose writing has a character outside `characters`, which may hold ranges. */
export async function selectUnusualVisits(sql: Sql, personId: PersonId, selection: VisitSelection, placeIds: string[], characters: string) {
  const { where, parameters } = buildWhere(personId, selection);
  const [unusual, ...more] = joinConditions("OR", [
    ...matchAny("placeId", placeIds),
    ["title || notes || names GLOB ?", `*[^${characters}]*`],
  ]);
  return (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE ${where} AND ${unusual} ORDER BY date, seq`, ...parameters, ...more)).map(
    toVisit
  );
}

/** Read together, so that the headings always count what is shown. */
export async function selectVisitWindow(sql: Sql, personId: PersonId, selection: VisitSelection, start: number, count: number) {
  const years = await selectYearCounts(sql, personId, selection);
  const wanted = Math.min(count, sumVisits(years) - start);
  return { selection, years, start, visits: wanted > 0 ? await selectVisitRange(sql, personId, selection, start, wanted) : [] };
}

/**
 * The visit with that id, or if there is none, the one nearest to that position. A visit that has left the selection is not `listed`,
 * and lies just before the one that took its position.
 */
export async function selectReadingPage(
  sql: Sql,
  personId: PersonId,
  selection: VisitSelection,
  wanted: { id?: string; position: number }
) {
  const total = sumVisits(await selectYearCounts(sql, personId, selection));
  const named = wanted.id ? await selectVisit(sql, personId, wanted.id) : null;
  if (named) {
    const { where, parameters } = buildWhere(personId, selection);
    const source = `SELECT (SELECT count(*) FROM visits WHERE ${where} AND (date, seq) > (page.date, page.seq)) AS position FROM visits AS page WHERE ${where} AND id = ?`;
    const [found] = await sql.all<{ position: number }>(source, ...parameters, ...parameters, named.id);
    return { visit: named, listed: found !== undefined, position: found?.position ?? Math.min(wanted.position, total), total };
  }
  const position = Math.max(0, Math.min(wanted.position, total - 1));
  const [visit] = await selectVisitRange(sql, personId, selection, position, 1);
  return visit ? { visit, listed: true, position, total } : null;
}

/** The most memorable visit on this day of an earlier year, and how many there are. */
export async function selectOnThisDay(sql: Sql, personId: PersonId, today: Day) {
  const selection = { ...WHOLE_JOURNAL, onThisDay: today };
  const { where, parameters } = buildWhere(personId, selection);
  const order = "starred DESC, title <> '' DESC, photo IS NOT NULL DESC, notes <> '' DESC, date, seq";
  const [row] = await sql.all<VisitRow>(`${SELECT_VISITS} WHERE ${where} ORDER BY ${order} LIMIT 1`, ...parameters);
  return row ? { visit: toVisit(row), total: sumVisits(await selectYearCounts(sql, personId, selection)) } : null;
}
