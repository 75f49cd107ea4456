import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { CHUNK_BYTES, refuseOver, type ReadableFile } from "@/models/files";
import type { Place } from "@/models/places/place";
import { formatCount } from "@/models/wording";
import { forEachInTurns, reportStage, type ReportProgress } from "@/utils/progress";
import { createDecoder, MOST_ROWS } from "../rows";
import { explainCutOff, isHolyPlacesCsvCutOff, isOwnCsvCutOff } from "./cutOff";
import { findTable } from "./findTable";
import { findFields, findNamedHeader, findWriter } from "./headings";
import { isHolyPlacesCsv, parseHolyPlacesCsv } from "./holyPlacesCsv";
import { parseCsv, parseOpening } from "./parseCsv";
import { isFilled, type Sheet } from "./sheet";

const LARGEST_CSV_MB = 100;
/** With room for notes of many lines, and for the million empty rows that Excel can leave. */
const MOST_LINES = 2_000_000;
const DELIMITERS = [",", ";", "\t", "|"];
const BYTE_ORDER_MARK = "239,187,191";

async function readText(file: ReadableFile, report: ReportProgress) {
  refuseOver(LARGEST_CSV_MB, file.size);
  const decode = createDecoder();
  const pieces: string[] = [];
  for (let offset = 0, lineCount = 0; offset < file.size; offset += CHUNK_BYTES) {
    await report(offset / file.size);
    const piece = decode(await file.read(offset, CHUNK_BYTES));
    pieces.push(piece);
    lineCount += piece.match(/\r\n?|\n/g)?.length ?? 0;
    if (lineCount > MOST_LINES)
      throw new UserFacingError(
        t`This file has more than ${{ lines: formatCount(MOST_LINES) }} lines. The app reads up to ${{ limit: formatCount(MOST_ROWS) }} visits at a time.`
      );
  }
  return pieces.join("");
}

/** The delimiter that shows a header, or failing that, columns of dates and places. */
async function findDelimiter(text: string, places: Place[], report: ReportProgress) {
  const openings = [];
  for (const delimiter of DELIMITERS) {
    const lines = await parseOpening(text, delimiter, report);
    const header = findNamedHeader(lines);
    if (header) return { delimiter, header };
    // Commas are tried last, since dates and names hold them too.
    openings.unshift({ delimiter, lines });
  }
  for (const { delimiter, lines } of openings) {
    const table = await findTable({ name: "", lines }, places, report);
    if (table) return { delimiter, header: table.header };
  }
  return null;
}

/** Reads text with commas, semicolons or tabs between its cells. Null if it shows no table of visits. */
export async function readCsv(file: ReadableFile, places: Place[], report: ReportProgress): Promise<Sheet | null> {
  const stored = await readText(file, reportStage(report, 0, 0.2));
  const text = stored.replace(/\r\n?/g, "\n");
  const found = await findDelimiter(text, places, reportStage(report, 0.2, 0.2));
  if (!found) return null;
  const { delimiter, header } = found;
  const headings = header?.cells ?? [];
  const writer = findWriter(headings);

  // Typed by hand, a table may have a space after each delimiter, which would hide a quote that follows.
  const spaced = headings.length > 1 && headings.slice(1).every((heading) => heading.startsWith(" "));
  const tidy = spaced ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  const parsing = reportStage(report, 0.2, 0.9);
  const { lines, lastCells, brokenRow } = isHolyPlacesCsv(text)
    ? await parseHolyPlacesCsv(text, parsing)
    : await parseCsv(tidy, { delimiter, typed: writer === "person", width: header?.cells.length }, parsing);

  if (writer !== "person" && delimiter === "," && (brokenRow || !text.endsWith("\n"))) {
    const hasByteOrderMark = String(await file.read(0, 3)) === BYTE_ORDER_MARK;
    const isCutOff = writer === "app" ? isOwnCsvCutOff : isHolyPlacesCsvCutOff;
    if (brokenRow || isCutOff({ headings, cells: lastCells, text: stored, hasByteOrderMark }))
      throw explainCutOff(brokenRow ?? lines.at(-1)?.number ?? 1);
  }
  if (brokenRow) throw new UserFacingError(t`Row ${brokenRow} has a quotation mark that is not closed, or the file is cut off there.`);

  // Typed by hand, a last column of notes may have commas and no quotes.
  const last = headings.length - 1;
  const endsInNotes = findFields(headings).get(last) === "notes";
  await forEachInTurns(lines, reportStage(report, 0.9, 1), (line) => {
    if (endsInNotes && line.cells.length > headings.length)
      line.cells[last] = [line.cells[last], ...line.cells.splice(last + 1).filter(isFilled)].join(delimiter);
    if (spaced) line.cells = line.cells.map((cell) => cell.trimStart());
  });
  return { name: file.name, lines };
}
