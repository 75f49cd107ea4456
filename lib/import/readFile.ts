import { t } from "@lingui/core/macro";
import type { Day } from "@/models/calendar";
import { UserFacingError } from "@/models/errors";
import { SAVE_AS_CSV, UNREADABLE_WORKBOOK, type ReadableFile } from "@/models/files";
import type { Place } from "@/models/places/place";
import { reportStage, type ReportProgress } from "@/utils/progress";
import type { DateOrder } from "./dateOrder";
import { prepareMatching } from "./matchPlace";
import { readVisits } from "./readVisits";
import { readXml } from "./readXml";
import type { Row } from "./rows";
import type { Column } from "./table/columns";
import { findTable, type Table } from "./table/findTable";
import { readCsv } from "./table/readCsv";
import { toRows } from "./table/toRows";
import { isWorkbook, readWorkbook } from "./workbook/readWorkbook";

/** What the user has said, where the reader would otherwise guess or ask. */
export interface TableAnswers {
  /** Its position among the sheets that hold visits. */
  sheet?: number;
  columns?: Column[];
  dateOrder?: DateOrder;
}

const HEAD_BYTES = 256;
/** Of Excel's older files, and of any workbook with a password. */
const COMPOUND_FILE_START = "208,207,17,224";
const UTF_16_STARTS = ["255,254", "254,255"];
const TAB = 9;

async function findKind(file: ReadableFile) {
  if (await isWorkbook(file)) return "workbook";
  const bytes = await file.read(0, HEAD_BYTES);
  const head = new TextDecoder().decode(bytes).trim();
  if (head === "" && file.size <= HEAD_BYTES) throw new UserFacingError(t`This file is empty.`);
  if (String(bytes.subarray(0, 4)) === COMPOUND_FILE_START) throw new UserFacingError(t(UNREADABLE_WORKBOOK));
  if (head.startsWith("%PDF") || (bytes.some((byte) => byte < TAB) && !UTF_16_STARTS.includes(String(bytes.subarray(0, 2)))))
    throw new UserFacingError(t`This is not a journal file. Choose a backup, a Holy Places export, an Excel workbook or a UTF-8 CSV file.`);
  if (!head.startsWith("<")) return "csv";
  if (!head.includes("<Document"))
    throw new UserFacingError(`${t`This file is cut off, or is not a Holy Places export.`} ${t(SAVE_AS_CSV)}`);
  return "xml";
}

/** The sheets that hold visits. */
async function readTables(file: ReadableFile, kind: "csv" | "workbook", places: Place[], report: ReportProgress) {
  const tables: Table[] = [];
  for (const sheet of kind === "csv" ? [await readCsv(file, places, report)] : await readWorkbook(file, report)) {
    const table = sheet && (await findTable(sheet, places, reportStage(report, 1, 1)));
    if (table) tables.push(table);
  }
  if (tables.length === 0)
    throw new UserFacingError(
      t`No table of visits was found in this file. It needs a column of dates and one of places, under headings such as “Date” and “Place”.`
    );
  return tables.filter(({ lines }) => lines.length > 0);
}

/**
 * Reads Holy Places' XML, a workbook or a CSV, by its content, or refuses it with the cause.
 * Returns the function that gives its visits, as often as the user's answers change.
 */
export async function readImportFile(file: ReadableFile, places: Place[], today: Day, reportReading: ReportProgress) {
  const kind = await findKind(file);
  await prepareMatching(places, reportStage(reportReading, 0, 0));
  const xmlRows: Row[] = [];
  const profile = kind === "xml" ? await readXml(file, reportReading, (row) => xmlRows.push(row)) : "";
  const tables = kind === "xml" ? [] : await readTables(file, kind, places, reportReading);
  if (tables.length + xmlRows.length === 0) throw new UserFacingError(t`This file holds no visits.`);
  const sheets = tables.map(({ name, lines }) => ({ name, rows: lines.length }));

  return async ({ sheet = 0, dateOrder, ...answers }: TableAnswers, report: ReportProgress) => {
    const table = tables[sheet];
    const columns = answers.columns ?? table?.columns ?? [];
    const written = table ? await toRows(table, columns, reportStage(report, 0, 0.2)) : { rows: xmlRows, writer: "holyPlaces" as const };
    const read = await readVisits(written, { places, today, answer: dateOrder }, reportStage(report, 0.2, 1));
    return { ...read, rows: written.rows.length, writer: written.writer, sheets, sheet, columns, profile };
  };
}

export type Reading = Awaited<ReturnType<Awaited<ReturnType<typeof readImportFile>>>>;
