import Papa from "papaparse";
import type { ReportProgress } from "@/utils/progress";
import { splitIntoTrueCsv, type Dialect } from "./quotes";
import { startCollecting, type Line } from "./sheet";

/** Hands over each row's cells until `take` returns false. Returns the number of the row whose quotes make no sense, if one does. */
async function parseRows(text: string, dialect: Dialect, report: ReportProgress, take: (cells: string[], number: number) => boolean) {
  let [number, done] = [0, 0];
  for (const piece of splitIntoTrueCsv(text, dialect)) {
    // Left to guess the line ending, the parser takes seconds on a phone.
    const { data, errors } = Papa.parse<string[]>(`${piece}\n`, { delimiter: dialect.delimiter, newline: "\n" });
    for (const cells of data.slice(0, errors[0]?.row ?? -1)) if (!take(cells, ++number)) return null;
    if (errors.length > 0) return number + 1;
    await report(Math.min(1, (done += piece.length) / text.length));
  }
  return null;
}

export async function parseCsv(text: string, dialect: Dialect, report: ReportProgress) {
  const addLine = startCollecting();
  const lines: Line[] = [];
  let lastCells: string[] = [];
  const brokenRow = await parseRows(text, dialect, report, (cells, number) => {
    addLine(lines, number, (lastCells = cells));
    return true;
  });
  return { lines, lastCells, brokenRow };
}

export type ParsedCsv = Awaited<ReturnType<typeof parseCsv>>;

const OPENING_LINES = 100;
const OPENING_LENGTH = 200_000;
const OPENING_COLUMNS = 200;

/** The first lines, as they would be with this delimiter. */
export async function parseOpening(text: string, delimiter: string, report: ReportProgress) {
  const lines: Line[] = [];
  await parseRows(
    text.slice(0, OPENING_LENGTH),
    { delimiter, typed: true },
    report,
    (cells, number) => cells.join("").trim() === "" || lines.push({ number, cells: cells.slice(0, OPENING_COLUMNS) }) < OPENING_LINES
  );
  return lines;
}
