// Turns the visits read from a table into what a merge takes: each with its id and its place.
import type { Snapshot, SnapshotVisit } from "@/models/backup/snapshot";
import type { IncomingJournal } from "@/models/merge/compareJournals";
import { startFromSpreadsheet } from "@/models/merge/history";
import { toPlaceVersion } from "@/models/merge/mergePlace";
import { mergeVisit, toVisitValues, type IncomingVisit } from "@/models/merge/mergeVisit";
import { indexVisits } from "@/models/merge/pairVisits";
import type { Person } from "@/models/people/person";
import type { OwnPlace, Place } from "@/models/places/place";
import { startRecord } from "@/models/visits/visit";
import { forEachInTurns, reportStage, type ReportProgress } from "@/utils/progress";
import { guessCategory } from "./readPlace";
import type { ReadVisit } from "./readVisits";

export type IdentifiedVisit = ReadVisit & { rowId: string };

/** A name with no sure match. Unless the user chooses a place for it, it becomes `ownPlace`. */
export interface UnmatchedName {
  ownPlace: OwnPlace;
  /** Its own id, or that of the place chosen now or in an earlier import. */
  placeId: string;
  doubtful: boolean;
  visits: IdentifiedVisit[];
}

/** A name as the file writes it, with a place that it stands for. A city may mean another temple at a later date. */
export interface MatchedName {
  name: string;
  placeId: string;
  visits: number;
}

/** For an unmatched name, by the id of its `ownPlace`, the id of the place that it means. */
export type PlaceAnswers = Record<string, string>;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Another table may have such a column too, with numbers that mean nothing here. */
const readId = (cell: string | null | undefined) => UUID.exec(cell?.trim().toLowerCase() ?? "")?.[0];

async function gatherUnmatched(visits: IdentifiedVisit[], places: Place[], answers: PlaceAnswers, report: ReportProgress) {
  const names = new Map<string, UnmatchedName>();
  const taken = new Set(places.map(({ id }) => id));

  function startName({ name, category, own, ownId, writtenId }: ReadVisit["place"]): UnmatchedName {
    const written = readId(writtenId);
    const id = written && !taken.has(written) ? written : ownId;
    taken.add(id);
    const ownPlace: OwnPlace = { own: true, id, name, category: category ?? "other" };
    if (id === written) ownPlace.edits = startFromSpreadsheet(toPlaceVersion(ownPlace).values);
    return { ownPlace, placeId: answers[id] ?? id, doubtful: !own, visits: [] };
  }

  await forEachInTurns(visits, report, (visit) => {
    if (visit.place.match) return;
    const entry = names.get(visit.place.ownId) ?? startName(visit.place);
    if (!visit.place.category && guessCategory(visit, places) === "temple") entry.ownPlace.category = "temple";
    entry.visits.push(visit);
    names.set(visit.place.ownId, entry);
  });
  return names;
}

/** Of the rows that carry one visit's id, the one that is that visit. The others were copied from it, and are new. */
function findOriginal(rows: IncomingVisit[], stored: SnapshotVisit | undefined, known: Map<string, SnapshotVisit>) {
  if (!stored) return rows.length === 1 ? rows[0] : undefined;
  const countDifferences = (row: IncomingVisit) => mergeVisit(stored, row, { link: "exportedRow", editId: "" }).differences.length;
  // One that was imported before as a visit of its own stays that.
  const candidates = rows.filter((row) => (known.get(row.id) ?? stored) === stored || countDifferences(row) === 0);
  return candidates.sort((one, other) => countDifferences(one) - countDifferences(other))[0];
}

export async function toIncoming(
  visits: IdentifiedVisit[],
  person: Person,
  { journal, places, answers }: { journal: Snapshot; places: Place[]; answers: PlaceAnswers },
  report: ReportProgress
) {
  const now = new Date().toISOString();
  const known = indexVisits(journal.visits);
  const names = await gatherUnmatched(visits, places, { ...journal.placeAliases, ...answers }, reportStage(report, 0, 0));
  const matches = new Map<string, MatchedName>();

  const rows = new Map<IdentifiedVisit, IncomingVisit>();
  const byWrittenId = new Map<string, IncomingVisit[]>();
  for (const visit of visits) {
    await report(rows.size / visits.length / 2);
    const { row, place, content, rowId } = visit;
    const placeId = place.match?.id ?? names.get(place.ownId)?.placeId ?? "";
    const match = `${placeId}|${place.name}`;
    matches.set(match, { name: place.name, placeId, visits: (matches.get(match)?.visits ?? 0) + 1 });
    const photo = row.photo === "readable" ? String(row.number) : null;
    const incoming = { personId: person.id, rowId, ...startRecord({ id: rowId, placeId, photo, ...content }, now), sourceIds: [rowId] };
    rows.set(visit, incoming);
    const id = readId(row.cells.id);
    if (id && !byWrittenId.get(id)?.push(incoming)) byWrittenId.set(id, [incoming]);
  }
  for (const [id, copies] of byWrittenId) {
    await report(0.5);
    const original = findOriginal(copies, known.get(id), known);
    if (original) Object.assign(original, { id, sourceIds: [], fromOwnSpreadsheet: true });
    if (original && !known.has(id)) original.edits = startFromSpreadsheet(toVisitValues(original));
  }

  const unmatched = [...names.values()];
  const incoming: IncomingJournal = {
    people: [person],
    visits: [...rows.values()],
    places: unmatched.flatMap(({ ownPlace, placeId }) => (placeId === ownPlace.id ? ownPlace : [])),
    placeAliases: Object.fromEntries(unmatched.map(({ ownPlace, placeId }) => [ownPlace.id, placeId])),
    goals: [],
    achievements: [],
  };
  // A name whose visits are all here already needs no answer.
  return {
    incoming,
    names: [...matches.values()],
    unmatched: unmatched.filter((name) => name.visits.some((visit) => !known.has(rows.get(visit)?.id ?? ""))),
  };
}
