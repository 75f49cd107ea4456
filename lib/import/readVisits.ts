import type { Day, VisitDate } from "@/models/calendar";
import { problemWith } from "@/models/errors";
import { ownPlaceSchema, type OwnCategory, type Place } from "@/models/places/place";
import { OWN_PLACE_MARK } from "@/models/visits/spreadsheet";
import { readTimeServed } from "@/models/visits/timeServed";
import { byOrdinance, MOST_PER_ORDINANCE, visitSchema, type OrdinanceType } from "@/models/visits/visit";
import { memoize } from "@/utils/memoize";
import { deriveOwnPlaceId, type VisitContent } from "./importedIds";
import { matchPlace } from "./matchPlace";
import { isAmbiguous, readDate, settleOrder, type DateOrder, type DateReadings } from "./readDate";
import { FALSE_WORDS, readCategory, TRUE_WORDS, type Row } from "./rows";

/** A place as a row writes it. */
export interface WrittenPlace {
  name: string;
  category: OwnCategory | null;
  /** Null unless the name surely means one place on the row's date. */
  match: Place | null;
  /** The file itself says that it is a place of one's own. */
  own: boolean;
  /** The id that the file gives a place of one's own. */
  writtenId: string | null;
  /** Its id, should it become a place of one's own. */
  ownId: string;
}

export interface ReadVisit {
  row: Row;
  place: WrittenPlace;
  content: VisitContent;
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

const contentSchema = visitSchema.omit({ id: true, placeId: true, photo: true });

const shown = (cell = "") => `“${cell.trim().slice(0, 60)}”`;

/** The row's content, or why it has none. */
function contentOf({ cells }: Row, date: string | null, today: Day) {
  if (!cells.date?.trim()) return "It has no date.";
  if (!date) return `Its date, ${shown(cells.date)}, could not be read.`;
  if (date > today) return `Its date, ${shown(cells.date)}, is in the future.`;
  const { data, error } = contentSchema.safeParse({
    date,
    title: cells.title ?? "",
    starred: isYes(cells.starred),
    ordinances: byOrdinance((type) => readCount(cells[type])),
    minutesServed: readCount(cells.minutesServed) === 0 ? 0 : readTimeServed(cells.minutesServed ?? ""),
    notes: (cells.notes ?? "").replace(/\r\n?/g, "\n"),
  } satisfies ReadVisit["content"]);
  if (data) return data;
  const type = error.issues[0]?.path[1] as OrdinanceType | undefined;
  return type
    ? `Its ${type} count, ${shown(cells[type])}, is not a whole number from 0 to ${MOST_PER_ORDINANCE}.`
    : `Its hours, ${shown(cells.minutesServed)}, are not a time of up to 24 hours.`;
}

function indexPlaces(places: Place[]) {
  const byName = new Map(places.map(({ name }): [string, Place[]] => [name, []]));
  for (const place of places) byName.get(place.name)?.push(place);
  return { places, byName, byId: new Map(places.map((place) => [place.id, place])) };
}

/** The place as it reads on a date, or why the row has none. */
function readPlace({ places, byId, byName }: ReturnType<typeof indexPlaces>, written: string, type: string, id: string) {
  const name = ownPlaceSchema.shape.name.safeParse(written).data;
  if (!name) return written.trim() ? String(problemWith(ownPlaceSchema.shape.name, written)) : "It has no place.";
  const category = readCategory(type);
  const own = id.split(":")[0] === OWN_PLACE_MARK;
  const writtenId = (own && id.slice(OWN_PLACE_MARK.length + 1)) || null;
  const namesakes = (byName.get(name) ?? []).filter((place) => (own ? place.own && place.category === category : place.id === id));
  const named = namesakes.find((place) => place.id === writtenId) ?? namesakes[0];
  const ownId = deriveOwnPlaceId({ own, name, category });
  return (date: VisitDate): WrittenPlace => {
    const match = named ?? (own ? null : matchPlace(places, name, category, date)) ?? byId.get(ownId) ?? null;
    return { name, category, own, writtenId, ownId, match };
  };
}

/**
 * Accounts for every row: it is a visit, or is skipped for a reason. Without an `answer`, a file that does not settle
 * whether day or month comes first gives only a `question`: a date that could be either.
 */
export function readVisits(rows: Row[], places: Place[], today: Day, answer?: DateOrder) {
  const visits: ReadVisit[] = [];
  const skipped: RowProblem[] = [];
  const datesOf = memoize((written: string) => ({ written, ...readDate(written, today) }));
  const dates = rows.map(({ cells }) => datesOf(cells.date ?? ""));
  const order = settleOrder(dates) ?? answer;
  const question: (DateReadings & { written: string }) | undefined = order ? undefined : dates.find(isAmbiguous);
  if (question) return { question, visits, skipped };

  const index = indexPlaces(places);
  const findPlace = memoize((written: string, type: string, id: string) => readPlace(index, written, type, id));
  for (const row of rows) {
    const readings = datesOf(row.cells.date ?? "");
    const content = contentOf(row, (order && readings[order]) ?? readings.dmy ?? readings.mdy, today);
    const place = findPlace(row.cells.place ?? "", row.cells.category ?? "", row.cells.placeId?.trim() ?? "");
    if (typeof content === "string") skipped.push({ row: row.number, reason: content });
    else if (typeof place === "string") skipped.push({ row: row.number, reason: place });
    else visits.push({ row, place: place(content.date), content });
  }
  return { question, visits, skipped };
}
