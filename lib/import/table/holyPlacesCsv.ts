// Holy Places' CSV is not quite CSV: a name's commas are never quoted, and older versions do not double the quotes in a note.
import { forEachInTurns, mapInTurns, reportStage, type ReportProgress } from "@/utils/progress";
import type { Row } from "../rows";
import { explainCutOff } from "./cutOff";
import { parseCsv, type ParsedCsv } from "./parseCsv";
import { quote } from "./quotes";

const HEADER = /^\s*holyPlace,type,dateVisited,comments,[\w,]*baptisms(,isFavorite)?\n/;
const START = /^(.*?),([A-Z]|(?=,[^,\n]*,")),([^,\n]*),/;
const AFTER_NOTE = /"((?:,(?:-?[\d.]*|true|false))*)\s*$/i;

/** No note has this many lines that look like the start of a row. */
const MOST_FALSE_STARTS = 100;

export const isHolyPlacesCsv = (text: string) => HEADER.test(text);

/** The parts of a whole row, or null while its note is still open. */
function splitRow(row: string) {
  const [start = "", name = "", type, date] = START.exec(row) ?? [];
  if (!start || row[start.length] !== '"') return { before: row, note: null, after: "" };
  const rest = row.slice(start.length + 1);
  const end = AFTER_NOTE.exec(rest);
  // A temple's row always has its counts, so a note's line that merely ends in a quote does not close it.
  if (!end || (type === "T" && end[1] === "")) return null;
  return { before: `${/^".*"$/.test(name) ? name : quote(name)},${type},${date},`, note: rest.slice(0, end.index), after: end[1] };
}

/** As it is once a spreadsheet program has saved it. */
const isTrueCsv = ({ lines: [header, ...lines], brokenRow }: ParsedCsv) =>
  !brokenRow && lines.every(({ cells }) => (cells[1] ?? "").length <= 1 && cells.length <= Number(header?.cells.length));

async function toTrueCsv(text: string, report: ReportProgress) {
  const lines = text.split("\n");
  const rows: NonNullable<ReturnType<typeof splitRow>>[] = [];
  let [first, falseStarts] = [0, 0];
  let doubled = true;
  await forEachInTurns(lines, reportStage(report, 0, 0.8), (_, index) => {
    const next = index + 1;
    if (next < lines.length && !START.test(lines[next] ?? "")) return;
    const parts = splitRow(lines.slice(first, next).join("\n"));
    if (!parts && (next === lines.length || ++falseStarts > MOST_FALSE_STARTS)) throw explainCutOff(rows.length + 1);
    if (!parts) return;
    rows.push(parts);
    doubled &&= !parts.note?.replaceAll('""', "").includes('"');
    [first, falseStarts] = [next, 0];
  });
  const mended = await mapInTurns(
    rows,
    reportStage(report, 0.8, 1),
    ({ before, note, after }) => `${before}${note === null ? "" : doubled ? `"${note}"` : quote(note)}${after}`
  );
  return mended.join("\n");
}

export async function parseHolyPlacesCsv(text: string, report: ReportProgress) {
  const dialect = { delimiter: ",", typed: false };
  const asWritten = await parseCsv(text, dialect, reportStage(report, 0, 0.4));
  return isTrueCsv(asWritten)
    ? asWritten
    : parseCsv(await toTrueCsv(text, reportStage(report, 0.4, 0.6)), dialect, reportStage(report, 0.6, 1));
}

const THAI_SHORT_DATE = /^(\d\d?)\/(\d\d?)\/([0-7]\d)$/;

/** A Thai phone writes 2026, the Buddhist 2569, as "69". No journal kept on a phone lies wholly between 1940 and 1979. */
export function mendThaiYears(rows: Row[]) {
  const years = rows.map(({ cells }) => Number(THAI_SHORT_DATE.exec(cells.date ?? "")?.[3]));
  if (!years.every((year) => year >= 40)) return;
  for (const { cells } of rows) cells.date = cells.date?.replace(THAI_SHORT_DATE, "25$3-$2-$1");
}
