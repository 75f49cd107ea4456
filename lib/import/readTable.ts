import Papa from "papaparse";
import { UserFacingError } from "@/models/errors";
import { refuseOver, SAVE_AS_CSV, type ReadableFile } from "@/models/files";
import type { Place } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import { unguardCell } from "@/models/visits/spreadsheet";
import { mendHolyPlacesCsv, mendThaiYears, quoted } from "./holyPlacesCsv";
import { matchPlace } from "./matchPlace";
import { checkRowCount, createDecoder, FALSE_WORDS, fieldsUnder, placeColumnsUnder, readCategory, TRUE_WORDS, type Row } from "./rows";

const LARGEST_TABLE_MB = 100;
const DELIMITERS = [",", ";", "\t", "|"];
/** How far down the header may stand, under a title or empty rows. */
const LAST_HEADER_ROW = 50;

function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: LAST_HEADER_ROW });
    for (const [index, headings] of data.entries()) {
      const fields = fieldsUnder(headings);
      const found = [...fields.values()];
      if (found.includes("date") && found.includes("place")) return { delimiter, index, headings, fields };
    }
  }
  throw new UserFacingError(
    `This is not a backup, a Holy Places export, or a table with headings such as “Date” and “Place”. ${SAVE_AS_CSV}`
  );
}

/** Tab-separated text is often saved with no quoting, so a cell there may just begin with a quotation. */
const quoteQuotations = (text: string) =>
  text.replace(/(^|\t)("[^"\t\n]+"[^"\t\n][^\t\n]*)/gm, (_, before: string, cell: string) => before + quoted(cell));

const TRUE_OR_FALSE = new RegExp(`^(${TRUE_WORDS}|${FALSE_WORDS})$`, "i");

const SAMPLE_ROWS = 200;

/** "Name" may hold the place and "Location" its town, or an ancestor and the temple. The column that names places best is the place. */
function choosePlaceColumn(columns: number[], sample: string[][], places: Place[]) {
  function scoreOf(cell = "") {
    const match = matchPlace(places, cell, null);
    return match ? 1 + Number(toSortKey(match.name) === toSortKey(cell)) : 0;
  }
  const scores = columns.map((column) => sample.reduce((sum, row) => sum + scoreOf(row[column]), 0));
  return columns[scores.indexOf(Math.max(...scores))];
}

/** Reads a CSV or tab-separated table. */
export async function readTable(file: ReadableFile, places: Place[]) {
  refuseOver(LARGEST_TABLE_MB, file.size, "This file");
  const text = mendHolyPlacesCsv(createDecoder()(await file.read(0, file.size)).replace(/\r\n?/g, "\n"));
  const { delimiter, index: headerIndex, headings, fields } = findHeader(text);
  // Typed by hand, a table may have a space after each delimiter, which would hide a quote that follows.
  const spaced = headings.slice(1).every((heading) => heading.startsWith(" "));
  const tidy = spaced ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  const { data, errors } = Papa.parse<string[]>(`${delimiter === "\t" ? quoteQuotations(tidy) : tidy}\n`, { delimiter, newline: "\n" });
  // A stray quote swallows the rows after it.
  if (errors[0])
    throw new UserFacingError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed, or the file is cut off there.`);

  const [surest = 0, ...others] = placeColumnsUnder(headings);
  if (others.length > 0) {
    fields.delete(surest);
    fields.set(choosePlaceColumn([surest, ...others], data.slice(headerIndex + 1, SAMPLE_ROWS), places) ?? surest, "place");
  }

  const yearFirst = headings.some((heading) => /^(日付|日期|날짜)$/.test(heading.trim()));
  const inMinutes = headings.some(
    (heading, column) => fields.get(column) === "minutesServed" && /\(.*\bmin/i.test(heading) && !/\(.*\bh/i.test(heading)
  );
  const rows: Row[] = [];
  const ignoredColumns = new Set<string>();
  for (const [index, written] of data.entries()) {
    if (index <= headerIndex || written.every((cell) => cell.trim() === "")) continue;
    const cells: Row["cells"] = {};
    for (const [column, cell] of written.entries()) {
      const field = fields.get(column);
      if (field && (field !== "category" || cell.length === 1 || readCategory(cell)))
        cells[field] = unguardCell(spaced ? cell.trimStart() : cell);
      else if (cell.trim() === "") continue;
      // Typed by hand, a last column of notes may have commas and no quotes.
      else if (column >= headings.length && fields.get(headings.length - 1) === "notes") cells.notes += delimiter + cell;
      else ignoredColumns.add(headings[column]?.trim() || `column ${column + 1}`);
    }
    // Under a Chinese, Japanese or Korean heading, even a year of two digits comes first.
    if (yearFirst) cells.date = cells.date?.replace(/^(\d\d)[/.-](?=\d+[/.-]\d\d?$)/, "$1年");
    if (inMinutes) cells.minutesServed = cells.minutesServed?.replace(/^\s*\d+\s*$/, (minutes) => String(Number(minutes) / 60));
    // In Holy Places' short rows, the favorite stands under the hours.
    if (TRUE_OR_FALSE.test(cells.minutesServed?.trim() ?? "")) Object.assign(cells, { starred: cells.minutesServed, minutesServed: "" });
    checkRowCount(rows.push({ number: index + 1, cells }));
  }
  if (headings[0] === "holyPlace") mendThaiYears(rows);
  return { rows, ignoredColumns: [...ignoredColumns] };
}
