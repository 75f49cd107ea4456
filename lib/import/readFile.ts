import { UserFacingError } from "@/models/errors";
import { SAVE_AS_CSV, type ReadableFile } from "@/models/files";
import type { Place } from "@/models/places/place";
import type { ReportProgress } from "@/utils/progress";
import { readTable } from "./readTable";
import { readXml } from "./readXml";
import type { Row } from "./rows";

const HEAD_BYTES = 256;

async function readRows(file: ReadableFile, places: Place[], report: ReportProgress) {
  const head = new TextDecoder().decode(await file.read(0, HEAD_BYTES)).trim();
  if (head === "" && file.size <= HEAD_BYTES) throw new UserFacingError("This file is empty.");
  if (!head.startsWith("<")) return readTable(file, places);
  if (!head.includes("<Document")) throw new UserFacingError(`This file is cut off, or is not a Holy Places export. ${SAVE_AS_CSV}`);
  const rows: Row[] = [];
  await readXml(file, report, (row) => rows.push(row));
  return { rows, ignoredColumns: [] };
}

/** Reads Holy Places' XML or any table, by its content, or refuses it with the cause. */
export async function readImportFile(file: ReadableFile, places: Place[], report: ReportProgress) {
  const read = await readRows(file, places, report);
  if (read.rows.length === 0) throw new UserFacingError("This file holds no visits.");
  return read;
}
