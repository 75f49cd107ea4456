import { today } from "@/models/calendar";
import { unguardCell } from "@/models/visits/spreadsheet";
import { mapInTurns, type ReportProgress } from "@/utils/progress";
import { isReadable, readDate } from "../readDate";
import { checkRowCount, isTrueOrFalse, type Row } from "../rows";
import type { Column, ColumnUse } from "./columns";
import type { Table } from "./findTable";
import { findWriter } from "./headings";
import { mendThaiYears } from "./holyPlacesCsv";
import { readOrdinanceCell } from "./ordinanceCell";
import { isFilled, type Line } from "./sheet";

type Cells = Partial<Record<ColumnUse, string>>;

const DITTO = /^\s*(["“”„〃]|''|ditto)\s*$/i;
/** Counts and notes that are merged over several rows belong to the first alone. */
const SHARED_WHEN_MERGED: (ColumnUse | undefined)[] = ["date", "year", "month", "day", "place", "category", "title"];

/** Returns the function that gives each line's cells in turn, with what its ditto marks and merged cells stand for. */
function startRepeating(uses: Map<number, ColumnUse>) {
  let above: string[] = [];
  return ({ cells, merged = [] }: Line) => {
    const whole = cells.map((cell, column) => (DITTO.test(cell) && isFilled(above[column]) ? (above[column] ?? "") : cell));
    for (const column of merged) if (SHARED_WHEN_MERGED.includes(uses.get(column))) whole[column] = above[column] ?? "";
    return (above = whole);
  };
}

/** Returns the function that files a line's cells under their uses. */
function startPicking(uses: Map<number, ColumnUse>, headings: string[]) {
  const yearFirst = headings.some((heading) => /^(日付|日期|날짜)$/.test(heading.trim()));
  const inMinutes = headings.some(
    (heading, column) => uses.get(column) === "minutesServed" && /\bmin/i.test(heading) && !/\(.*\bh/i.test(heading)
  );
  return (written: string[]) => {
    const cells: Cells = {};
    for (const [column, use] of uses) if (written[column]) cells[use] = unguardCell(written[column]);
    // Under a Chinese, Japanese or Korean heading, even a year of two digits comes first.
    if (yearFirst) cells.date = cells.date?.replace(/^(\d\d)[/.-](?=\d+[/.-]\d\d?$)/, "$1年");
    if (inMinutes) cells.minutesServed = cells.minutesServed?.replace(/^\s*\d+\s*$/, (minutes) => String(Number(minutes) / 60));
    // In Holy Places' short rows, the favorite stands under the hours.
    if (isTrueOrFalse(cells.minutesServed)) Object.assign(cells, { starred: cells.minutesServed, minutesServed: "" });
    return cells;
  };
}

/** One date, from the columns that hold its parts. */
function joinDate({ date = "", ...parts }: Cells, { readSerial }: Table) {
  // A workbook's date that has lost its format.
  if (readSerial && /^\d{5}(\.\d+)?$/.test(date)) return readSerial(Number(date));
  const [year = "", month = "", day = ""] = [parts.year, parts.month, parts.day].map((part) => part?.trim());
  if (!year) return isFilled(date) ? date : `${month} ${day}`.trim();
  // Excel gives "March 9" the year in which it was typed, and hides that year.
  const shown = date.replace(/ \(\d{4}\)$/, "").trim();
  if (/\d{4}/.test(shown) || isReadable(readDate(shown, today()))) return shown;
  if (/[月월]/.test(shown + month)) return `${year}年${shown || month + day}`;
  if (/^\d+[/.-]\d+\.?$/.test(shown)) return `${shown.replace(/\.$/, "")}/${year}`;
  // A bare number, or a day without its month, would be taken for a month.
  if (/^\d+$/.test(shown) || (day && !month)) return shown || day;
  if (!shown && /^\d+$/.test(month))
    return [year.length === 4 ? year : `${year}年`, month, /^\d+/.exec(day)?.[0] ?? day].filter(Boolean).join("-");
  return [shown || month, shown ? "" : day, year].filter(Boolean).join(" ");
}

/** Writes the counts that an "Ordinance" cell names. Returns what it could not count, for the notes. */
function countOrdinances(cells: Row["cells"], ordinance: string, amount: string) {
  const named = readOrdinanceCell(ordinance);
  const amountIsCount = named?.length === 1 && named[0]?.count === null && isFilled(amount);
  for (const { type, count } of named ?? []) if (!isFilled(cells[type])) cells[type] = amountIsCount ? amount : (count ?? "1");
  return named && (amountIsCount || !isFilled(amount)) ? "" : [ordinance, amount].filter(isFilled).join(": ");
}

/** The table's lines as visits are written, with each column read as `columns` say. */
export async function toRows(table: Table, columns: Column[], report: ReportProgress) {
  checkRowCount(table.lines.length);
  const headings = table.header?.cells ?? [];
  const writer = findWriter(headings);
  const uses = new Map(columns.flatMap(({ index, use }) => (use && use !== "addedNotes" ? [[index, use] as const] : [])));
  const addedToNotes = columns.filter(({ use }) => use === "addedNotes");
  const repeatAbove = startRepeating(uses);
  const pick = startPicking(uses, headings);
  const pickByHeadings = table.headedFields && startPicking(table.headedFields, headings);

  const rows = await mapInTurns(table.lines, report, (line): Row => {
    const written = writer === "person" ? repeatAbove(line) : line.cells;
    const { year, month, day, ordinance = "", amount = "", ...cells } = pick(written);
    cells.date = joinDate({ date: cells.date, year, month, day }, table);
    const addedNotes = [
      countOrdinances(cells, ordinance, amount),
      ...addedToNotes.map(({ index, heading }) =>
        isFilled(written[index]) ? [heading, written[index]?.trim()].filter(isFilled).join(": ") : ""
      ),
    ].filter(isFilled);
    const headedCells = writer === "person" ? (pickByHeadings?.(line.cells) ?? null) : undefined;
    return { number: line.number, cells, addedNotes, headedCells };
  });
  if (writer === "holyPlaces") mendThaiYears(rows);
  return { rows, writer };
}
