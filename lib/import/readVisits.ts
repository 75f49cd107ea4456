import { t } from "@lingui/core/macro";
import type { Day } from "@/models/calendar";
import { readNames } from "@/models/names/names";
import type { Place } from "@/models/places/place";
import { readTimeServed } from "@/models/visits/timeServed";
import { byOrdinance, MOST_PER_ORDINANCE, nameOrdinances, type OrdinanceType } from "@/models/visits/ordinances";
import { visitSchema } from "@/models/visits/visit";
import { formatQuoted } from "@/models/wording";
import { memoize } from "@/utils/memoize";
import { forEachInTurns, mapInTurns, reportStage, type ReportProgress } from "@/utils/progress";
import { chooseDate, settleOrder, type DateOrder } from "./dateOrder";
import type { VisitContent, Wording } from "./importedIds";
import { readDate } from "./readDate";
import { indexPlaces, readPlace, type WrittenPlace } from "./readPlace";
import { FALSE_WORDS, TRUE_WORDS, type Field, type Row } from "./rows";
import type { Writer } from "./table/headings";

export interface ReadVisit {
  row: Row;
  place: WrittenPlace;
  content: VisitContent;
  /** With the name and notes as they stand in their cells. */
  wording: Wording;
  /** As version 2.0.0 read the row: by the usual headings alone, and in the order that any one date proved. Null if it could not. */
  formerWording: Wording | null;
}

export interface RowProblem {
  row: number;
  reason: string;
}

const YES = new RegExp(`^(${TRUE_WORDS}|yes|y|x|1|s[iíì]|sim|oui|ja|[*★⭐✓✔✅]\uFE0F?)$`, "i");
const NO = new RegExp(`^(${FALSE_WORDS}|no?|n[aã]o|non|nein|n/a|none|[-–—]?)$`, "i");

const isYes = (cell = "") => YES.test(cell.trim());

/** A tick counts as one. */
function readCount(cell = "") {
  const text = cell.normalize("NFKC").trim();
  if (NO.test(text)) return 0;
  return isYes(text) ? 1 : /^\d+([.,]00?)?$/.test(text) ? parseInt(text, 10) : NaN;
}

/** "Karen Hansen, Ole Hansen" is two names, and "Hansen, Karen" is one. The app's own spreadsheet parts them by semicolons alone. */
function readNamesCell({ names = "", id }: Row["cells"]) {
  const parts = names.split(",");
  const isList = !id && !/[;\n]/.test(names) && parts.every((part) => /\S\s+\S/.test(part));
  return readNames(isList ? parts.join(";") : names);
}

const contentSchema = visitSchema.omit({ id: true, placeId: true, photo: true });

const shown = (cell = "") => formatQuoted(cell.trim().slice(0, 60));

/** The row's content, or why it has none. */
function readContent(cells: Row["cells"], date: string | null, today: Day) {
  if (!cells.date?.trim()) return t`It has no date.`;
  if (!date) return t`Its date, ${{ cell: shown(cells.date) }}, could not be read.`;
  if (date > today) return t`Its date, ${{ cell: shown(cells.date) }}, is in the future.`;
  const { data, error } = contentSchema.safeParse({
    date,
    title: cells.title ?? "",
    starred: isYes(cells.starred),
    ordinances: byOrdinance((type) => readCount(cells[type])),
    minutesServed: readCount(cells.minutesServed) === 0 ? 0 : readTimeServed(cells.minutesServed ?? ""),
    names: readNamesCell(cells),
    notes: (cells.notes ?? "").replace(/\r\n?/g, "\n"),
  } satisfies ReadVisit["content"]);
  if (data) return data;
  const type = error.issues[0]?.path[1] as OrdinanceType | undefined;
  return type
    ? t`${{ ordinances: nameOrdinances(type) }}: ${{ cell: shown(cells[type]) }} is not a whole number from 0 to ${MOST_PER_ORDINANCE}.`
    : t`Its hours, ${{ cell: shown(cells.minutesServed) }}, are not a time of up to 24 hours.`;
}

/** Holy Places starts every new note with these words. */
const UNTOUCHED_NOTE = /^\s*Attended with(\.\.\.|…)\s*($|(?=Visit Recorded for:))/;

const areAlike = (a: Row["cells"], b: Row["cells"]) =>
  a === b || (Object.keys({ ...a, ...b }) as Field[]).every((field) => a[field] === b[field]);

/**
 * Accounts for every row: it is a visit, or is skipped for a reason. Without an `answer`, a file that does not settle
 * whether day or month comes first gives only a `question`: a date that could be either.
 */
export async function readVisits(
  { rows, writer }: { rows: Row[]; writer: Writer },
  { places, today, answer }: { places: Place[]; today: Day; answer?: DateOrder },
  report: ReportProgress
) {
  const visits: ReadVisit[] = [];
  const skipped: RowProblem[] = [];
  const readEitherWay = memoize((written: string) => ({ written: written.trim(), ...readDate(written, today) }));
  const dates = await mapInTurns(rows, reportStage(report, 0, 0.3), ({ cells }) => readEitherWay(cells.date ?? ""));
  const { proven, ...settled } = settleOrder(dates, writer === "person", answer);
  if (settled.question) return { ...settled, visits, skipped };

  const readCells = (cells: Row["cells"], order: DateOrder | null) =>
    readContent(cells, chooseDate(readEitherWay(cells.date ?? ""), order), today);

  function readAsFormerly({ cells, headedCells = cells }: Row, wording: Wording) {
    const order = proven ?? settled.order;
    if (!headedCells) return null;
    if (order === settled.order && areAlike(cells, headedCells) && !cells.names) return wording;
    const content = readCells(headedCells, order);
    return typeof content === "string" ? null : { name: headedCells.place ?? "", content: { ...content, names: [] } };
  }

  await report(0.3);
  const index = indexPlaces(places);
  const findPlace = memoize((written: string, type: string, id: string) => readPlace(index, written, type, id));
  await forEachInTurns(rows, reportStage(report, 0.3, 1), (row) => {
    const { place: name = "", category = "", placeId = "" } = row.cells;
    const content = readCells(row.cells, settled.order);
    if (typeof content === "string") return skipped.push({ row: row.number, reason: content });
    const findOnDate = findPlace(name, category, placeId.trim());
    if (typeof findOnDate === "string") return skipped.push({ row: row.number, reason: findOnDate });
    const place = findOnDate(content.date);
    const ownNotes = writer === "holyPlaces" ? content.notes.replace(UNTOUCHED_NOTE, "") : content.notes;
    const notes = [ownNotes, place.remark, ...(row.addedNotes ?? [])].filter(Boolean).join("\n");
    const wording = { name, content };
    return visits.push({ row, place, content: { ...content, notes }, wording, formerWording: readAsFormerly(row, wording) });
  });
  return { ...settled, visits, skipped };
}
