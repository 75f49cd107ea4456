// Holy Places' CSV is not quite CSV: a name's commas are never quoted, and older versions do not double the quotes in a note.
import Papa from "papaparse";
import { UserFacingError } from "@/models/errors";
import type { Row } from "./rows";

const HEADER = /^\s*holyPlace,type,dateVisited,comments,[\w,]*baptisms(,isFavorite)?\n/;
const START = /^(.*?),([A-Z]|(?=,[^,\n]*,")),([^,\n]*),/;
const AFTER_NOTE = /"((?:,(?:-?[\d.]*|true|false))*)\s*$/i;

export const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

/** The parts of a whole row, or null while its note is still open. */
function partsOf(row: string) {
  const [start = "", name = "", type, date] = START.exec(row) ?? [];
  if (!start || row[start.length] !== '"') return { before: row, note: null, after: "" };
  const rest = row.slice(start.length + 1);
  const end = AFTER_NOTE.exec(rest);
  // A temple's row always has its counts, so a note's line that merely ends in a quote does not close it.
  if (!end || (type === "T" && end[1] === "")) return null;
  return { before: `${/^".*"$/.test(name) ? name : quoted(name)},${type},${date},`, note: rest.slice(0, end.index), after: end[1] };
}

/** As it is once a spreadsheet program has saved it. */
function isTrueCsv(text: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: "," });
  return errors.length === 0 && data.slice(1).every((row) => (row[1] ?? "").length <= 1 && row.length <= Number(data[0]?.length));
}

/** Turns that app's CSV into true CSV. Any other text comes back as it is. */
export function mendHolyPlacesCsv(text: string) {
  if (!HEADER.test(text) || isTrueCsv(text)) return text;
  const lines = text.split("\n");
  const rows: NonNullable<ReturnType<typeof partsOf>>[] = [];
  for (let first = 0, next = 1; next <= lines.length; next++) {
    if (next < lines.length && !START.test(lines[next] ?? "")) continue;
    const parts = partsOf(lines.slice(first, next).join("\n"));
    if (!parts && next === lines.length) throw new UserFacingError(`This file is cut off, in row ${rows.length + 1}. Export it again.`);
    if (!parts) continue;
    rows.push(parts);
    first = next;
  }
  const doubled = rows.every(({ note }) => !note?.replaceAll('""', "").includes('"'));
  return rows.map(({ before, note, after }) => `${before}${note === null ? "" : doubled ? `"${note}"` : quoted(note)}${after}`).join("\n");
}

const THAI_SHORT_DATE = /^(\d\d?)\/(\d\d?)\/([0-7]\d)$/;

/** A Thai phone writes 2026, the Buddhist 2569, as "69". No journal kept on a phone lies wholly between 1940 and 1979. */
export function mendThaiYears(rows: Row[]) {
  const years = rows.map(({ cells }) => Number(THAI_SHORT_DATE.exec(cells.date ?? "")?.[3]));
  if (!years.every((year) => year >= 40)) return;
  for (const { cells } of rows) cells.date = cells.date?.replace(THAI_SHORT_DATE, "25$3-$2-$1");
}
