// Finds a sheet's header, and what each column holds: by its heading, or else by its cells.
import { isDay, today } from "@/models/calendar";
import type { Place } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import type { ReportProgress } from "@/utils/progress";
import { matchPlace, seemsTemple } from "../matchPlace";
import { readDate } from "../readDate";
import { splitRemark } from "../readPlace";
import { readCategory, type Field } from "../rows";
import type { Column, ColumnUse } from "./columns";
import { findFields, findHeaded, findNamedHeader, rankDateHeading } from "./headings";
import { readOrdinanceCell } from "./ordinanceCell";
import { isFilled, LAST_HEADER_LINE, type Line, type Sheet } from "./sheet";

export interface Table extends Sheet {
  header: Line | null;
  /** Those that hold anything. */
  columns: Column[];
  /** What the usual headings say by themselves, where they name both the date and the place. */
  headedFields: Map<number, Field> | null;
}

const SAMPLE_LINES = 200;
const LONGEST_NAME = 100;
/** The least share of a column's cells that must be known places, or be dates or ordinances. */
const [LEAST_PLACES, LEAST_OTHERS] = [0.25, 0.5];

/** The filled cells of the first lines, by column. */
function sampleColumns(lines: Line[]) {
  const sample = lines.slice(0, SAMPLE_LINES);
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => sample.map(({ cells }) => cells[column] ?? "").filter(isFilled));
}

/** 0 for a cell that is not of the kind, and more for a surer one. */
type Score = (cell: string) => number;

const scoreDate: Score = (cell) => {
  const { dmy, mdy } = readDate(cell, today());
  const date = dmy ?? mdy;
  return date ? 1 + Number(isDay(date)) : 0;
};

const scorePlace = (places: Place[], cell: string) => {
  if (cell.length > LONGEST_NAME) return 0;
  const match = matchPlace(places, cell, null) ?? matchPlace(places, splitRemark(cell).name, null);
  return match ? 1 + Number(toSortKey(match.name) === toSortKey(cell)) : Number(seemsTemple(cell, places)) / 2;
};

/** Of these columns, those with enough cells of the kind, the best first. */
async function rankColumns(samples: string[][], columns: number[], score: Score, least: number, report: ReportProgress) {
  const ranked: { column: number; total: number }[] = [];
  for (const column of columns) {
    await report(0);
    const scores = (samples[column] ?? []).map(score);
    if (scores.filter(Boolean).length >= least * Math.max(1, scores.length))
      ranked.push({ column, total: scores.reduce((sum, one) => sum + one, 0) });
  }
  return ranked.sort((a, b) => b.total - a.total).map(({ column }) => column);
}

/** For a header with unusual words: the fullest line above the first date. Null where the visits start at once. */
function guessHeader(lines: Line[], places: Place[]) {
  const countFilled = ({ cells }: Line) => cells.filter(isFilled).length;
  const top = lines.slice(0, LAST_HEADER_LINE).filter((line) => countFilled(line) > 1);
  const isPlace = (cell: string) => scorePlace(places, cell) >= 1;
  const firstVisit = top.findIndex(({ cells }) => cells.some(scoreDate) && cells.some((cell) => scorePlace(places, cell)));
  const above = top.slice(0, firstVisit < 0 ? 1 : firstVisit).filter(({ cells }) => !cells.some(scoreDate) && !cells.some(isPlace));
  return above.reverse().sort((a, b) => findFields(b.cells).size - findFields(a.cells).size || countFilled(b) - countFilled(a))[0] ?? null;
}

async function guessUses(headings: string[], samples: string[][], places: Place[], report: ReportProgress) {
  const fields = findFields(headings);
  const rankPlaces = (columns: number[], least: number) => rankColumns(samples, columns, (cell) => scorePlace(places, cell), least, report);
  // "Name" may hold the place and "Location" its town, or an ancestor and the temple.
  const [surest, ...others] = findHeaded(headings, "place");
  if (surest !== undefined && others.length > 0) {
    fields.delete(surest);
    fields.set((await rankPlaces([surest, ...others], 0))[0] ?? surest, "place");
  }

  const uses = new Map<number, ColumnUse>(fields);
  const findColumn = (use: ColumnUse) => [...uses].find(([, one]) => one === use)?.[0];
  const listUnused = () => [...samples.keys()].filter((column) => !uses.has(column));
  function assign(use: ColumnUse, column: number | undefined) {
    if (column === undefined) return;
    uses.delete(findColumn(use) ?? -1);
    uses.set(column, use);
  }

  assign("category", findColumn("category") ?? findHeaded(headings, "category")[0]);
  const category = findColumn("category");
  if (category !== undefined && !samples[category]?.some(readCategory)) uses.delete(category);

  const place = findColumn("place");
  const namesPeople =
    place !== undefined && /^names?$/.test(toSortKey(headings[place] ?? "")) && !(await rankPlaces([place], LEAST_PLACES)).length;
  if (place === undefined || namesPeople) assign("place", (await rankPlaces(listUnused(), LEAST_PLACES))[0]);

  const [year, month, day] = (["year", "month", "day"] as const).map((part) => findHeaded(headings, part)[0]);
  assign("year", year);
  if (year !== undefined) assign("month", month);
  if (findColumn("month") !== undefined && findColumn("date") === undefined) assign("date", day);
  const date = findColumn("date");
  const dateCells = samples[date ?? -1] ?? [];
  if (!dateCells.some(scoreDate)) {
    const rank = (column: number) => rankDateHeading(headings[column] ?? "");
    const dated = (await rankColumns(samples, listUnused(), scoreDate, LEAST_OTHERS, report)).sort((a, b) => rank(b) - rank(a));
    // "Day" may be the day of the week.
    if (date !== undefined && date === day && !dateCells.some((cell) => /\d/.test(cell))) uses.delete(date);
    else if (date !== undefined && findColumn("month") !== undefined) uses.set(date, "day");
    // Beside a column of years, only a heading that speaks of the visit says that its dates are the visit's.
    if (findColumn("date") === undefined || (date === day && year === undefined))
      assign(
        "date",
        dated.find((column) => year === undefined || rank(column) > 0)
      );
  }

  const holdsCounts = (column: number) => !uses.has(column) && samples[column]?.some((cell) => /^\s*\d+\s*$/.test(cell));
  const isOrdinance = (cell: string) => Number(readOrdinanceCell(cell) !== null);
  assign("ordinance", (await rankColumns(samples, listUnused(), isOrdinance, LEAST_OTHERS, report))[0]);
  if (findColumn("ordinance") !== undefined) assign("amount", findHeaded(headings, "amount").find(holdsCounts));

  const isPlural = (column: number) => toSortKey(headings[column] ?? "") === "names";
  if (findColumn("names") === undefined)
    assign(
      "names",
      listUnused().find((column) => isPlural(column) && !holdsCounts(column))
    );

  const isDated = (findColumn("date") ?? findColumn("year")) !== undefined;
  return isDated && findColumn("place") !== undefined ? { fields, uses } : null;
}

/** Null if the sheet has no column of dates, or none of places. */
export async function findTable(sheet: Sheet, places: Place[], report: ReportProgress): Promise<Table | null> {
  const namedHeader = findNamedHeader(sheet.lines);
  const header = namedHeader ?? guessHeader(sheet.lines, places);
  const headings = header?.cells ?? [];
  const lines = header ? sheet.lines.slice(sheet.lines.indexOf(header) + 1) : sheet.lines;
  const guess = await guessUses(headings, sampleColumns(lines), places, report);
  if (!guess) return null;

  const examples = new Map<number, string>();
  for (const { cells } of lines)
    cells.forEach((cell, index) => examples.has(index) || (isFilled(cell) && examples.set(index, cell.trim())));
  const columns = [...examples]
    .sort(([a], [b]) => a - b)
    .map(([index, example]) => ({
      index,
      example,
      heading: headings[index]?.trim() ?? "",
      use: guess.uses.get(index) ?? null,
      guessed: !guess.fields.has(index),
    }));
  return { ...sheet, header, lines, columns, headedFields: namedHeader ? guess.fields : null };
}
