// A selection of visits runs newest first. Only a stretch of it is ever read.
import { getSpan, getYear, type Day } from "@/models/calendar";
import { sumVisits, type VisitSelection, type YearCount } from "@/models/visits/visitList";
import { mustStartWord } from "@/models/visits/visitSearch";
import type { Sql } from "../sql";
import { selectVisitsPerYear } from "./counts";
import { SELECT_VISITS, toVisit, type VisitRow } from "./visits";

function whereOf({ period, placeId, ordinance, starred, withPhoto, terms }: VisitSelection) {
  const conditions = [
    placeId !== null && ["placeId = ?", placeId],
    ordinance !== null && [`${ordinance} > 0`],
    starred && ["starred = 1"],
    withPhoto && ["photo IS NOT NULL"],
    ...terms.map(({ word, placeIds }) => [
      "(placeId IN (SELECT value FROM json_each(?)) OR instr(searchText, ?))",
      JSON.stringify(placeIds),
      mustStartWord(word) ? ` ${word}` : word,
    ]),
  ].filter((condition) => condition !== false);
  return {
    narrowed: conditions.length > 0,
    where: ["date BETWEEN ? AND ?", ...conditions.map(([source]) => source)].join(" AND "),
    parameters: [...getSpan(period), ...conditions.flatMap(([, ...values]) => values)],
  };
}

export async function selectYearCounts(sql: Sql, selection: VisitSelection) {
  const { narrowed, where, parameters } = whereOf(selection);
  if (!narrowed) return (await selectVisitsPerYear(sql)).filter(({ year }) => selection.period === "overall" || year === selection.period);
  const source = `SELECT CAST(date AS INTEGER) AS year, count(*) AS visits FROM visits WHERE ${where} GROUP BY year ORDER BY year DESC`;
  return sql.all<YearCount>(source, ...parameters);
}

export async function selectVisitRange(sql: Sql, selection: VisitSelection, start: number, count: number) {
  const { where, parameters } = whereOf(selection);
  const source = `${SELECT_VISITS} WHERE ${where} ORDER BY date DESC, seq DESC LIMIT ? OFFSET ?`;
  return (await sql.all<VisitRow>(source, ...parameters, count, start)).map(toVisit);
}

/** Read together, so that the headings always count what is shown. */
export async function selectVisitWindow(sql: Sql, selection: VisitSelection, start: number, count: number) {
  const years = await selectYearCounts(sql, selection);
  const wanted = Math.min(count, sumVisits(years) - start);
  return { selection, years, start, visits: wanted > 0 ? await selectVisitRange(sql, selection, start, wanted) : [] };
}

/** The visit with that id while the selection holds it, and otherwise the one nearest to that position. */
export async function selectReadingPage(sql: Sql, selection: VisitSelection, wanted: { id?: string; position: number }) {
  const { where, parameters } = whereOf(selection);
  const source = `SELECT (SELECT count(*) FROM visits WHERE ${where} AND (date, seq) > (page.date, page.seq)) AS position FROM visits AS page WHERE ${where} AND id = ?`;
  const [found] = wanted.id ? await sql.all<{ position: number }>(source, ...parameters, ...parameters, wanted.id) : [];
  const total = sumVisits(await selectYearCounts(sql, selection));
  const position = found?.position ?? Math.max(0, Math.min(wanted.position, total - 1));
  const [visit] = await selectVisitRange(sql, selection, position, 1);
  return visit ? { visit, position, total } : null;
}

const ON_THIS_DAY = `
  WITH RECURSIVE years (year) AS (
    SELECT CAST(?1 AS INTEGER) UNION ALL SELECT year - 1 FROM years WHERE year > (SELECT CAST(min(date) AS INTEGER) FROM visits)
  )
  ${SELECT_VISITS} WHERE date IN (SELECT year || ?2 FROM years)
  ORDER BY starred DESC, title <> '' DESC, photo IS NOT NULL DESC, notes <> '' DESC, date, seq LIMIT 1`;

/** The most memorable visit on this day of an earlier year. */
export const selectOnThisDay = async (sql: Sql, today: Day) =>
  (await sql.all<VisitRow>(ON_THIS_DAY, getYear(today) - 1, today.slice(4))).map(toVisit)[0] ?? null;
