// Whose journal each part of a file goes to.
import { forEachInTurns, type ReportProgress } from "@/utils/progress";
import type { Snapshot, SnapshotVisit } from "../backup/snapshot";
import { belongingTo, isSameName, personIdSchema, UNKNOWN_PERSON, type Person, type PersonId } from "../people/person";
import type { IncomingJournal } from "./compareJournals";
import type { IncomingVisit } from "./mergeVisit";
import { indexVisits } from "./pairVisits";

export type Destination = PersonId | "new";

/** The user's answers, by the id that a person has in the file. */
export type Destinations = Record<string, Destination>;

/** One person's share of a file. */
export interface Part {
  person: Person;
  visits: number;
  destination: Destination;
  /** The id that its visits get here. */
  personId: PersonId;
  /** It may be someone's who is here, or a spouse's. Nothing is written until the user says. */
  isUndecided: boolean;
}

const cameFromRow = ({ id, sourceIds }: SnapshotVisit) => sourceIds.includes(id);

/** Two people who import the same outing get the same id for it, but not at the same moment. */
const isSameRecord = (phone: SnapshotVisit, file: SnapshotVisit) =>
  phone.createdAt === file.createdAt || !cameFromRow(phone) || !cameFromRow(file);

interface Candidate {
  person: Person;
  isEmpty: boolean;
  isNamesake: boolean;
  /** How many of the part's visits this journal holds. */
  shared: number;
}

/** A phone that has only ever been opened. */
const findNewcomer = (candidates: Candidate[], ours: Snapshot) =>
  candidates.find(({ person, isEmpty }) => ours.people.length === 1 && isEmpty && person.name === "");

type Guess = Candidate | "new" | "ask";

function guessForBackup(person: Person, candidates: Candidate[], ours: Snapshot, hasVisits: boolean): Guess {
  const isSelf = (candidate: Candidate) => candidate.person.id === person.id;
  const possible = candidates.filter((one) => isSelf(one) || one.isNamesake || one.person.name === "" || person.name === "");
  const sharing = possible.filter(({ shared }) => shared > 0);
  const sure =
    sharing.find(isSelf) ??
    sharing.find(({ isNamesake }) => isNamesake) ??
    sharing[0] ??
    possible.find((one) => (isSelf(one) || one.isNamesake) && (one.isEmpty || !hasVisits)) ??
    findNewcomer(candidates, ours);
  return sure ?? (possible.some((one) => isSelf(one) || one.isNamesake || person.name === "") ? "ask" : "new");
}

function guessForProfile(candidates: Candidate[], ours: Snapshot, rows: number): Guess {
  // Brothers and sisters share most of their rows, so only someone without a name may be this profile.
  const unnamed = candidates.find(({ person }) => person.name === "");
  const sure = candidates.find(({ isNamesake }) => isNamesake) ?? findNewcomer(candidates, ours);
  return sure ?? (unnamed?.shared === rows ? unnamed : unnamed && unnamed.shared > rows / 2 ? "ask" : "new");
}

interface Terms {
  answers: Destinations;
  /** For a table: who gets it unless it says whose it is. */
  currentId?: PersonId;
  newId: () => string;
}

export async function findParts(ours: Snapshot, theirs: IncomingJournal, { answers, currentId, newId }: Terms, report: ReportProgress) {
  await report(0);
  const journals = ours.people.map((person) => ({ person, byId: indexVisits(belongingTo(person.id, ours.visits)) }));
  const parts: Part[] = [];

  async function guess(person: Person, visits: IncomingVisit[]) {
    const isPlainTable = currentId && person.name === "";
    const telling = isPlainTable ? visits.filter(({ fromOwnSpreadsheet }) => fromOwnSpreadsheet) : visits;
    const isFree = ({ id }: Person) =>
      id === person.id || ![...theirs.people.map((one) => one.id), ...parts.map((part) => part.personId)].includes(id);
    const candidates: Candidate[] = [];
    for (const { person: here, byId } of journals.filter((journal) => isFree(journal.person))) {
      let shared = 0;
      await forEachInTurns(telling, report, (file) => {
        const phone = byId.get(file.id) ?? byId.get(file.sourceIds.find((id) => byId.has(id)) ?? "");
        shared += Number(
          phone !== undefined && (isPlainTable ? phone.id === file.id : currentId !== undefined || isSameRecord(phone, file))
        );
      });
      candidates.push({
        person: here,
        shared,
        isEmpty: byId.size === 0,
        isNamesake: person.name !== "" && isSameName(here.name, person.name),
      });
    }
    candidates.sort((a, b) => b.shared - a.shared);
    if (isPlainTable) return candidates.find((one) => one.shared > 0 || one.person.id === currentId) ?? "ask";
    return currentId ? guessForProfile(candidates, ours, visits.length) : guessForBackup(person, candidates, ours, visits.length > 0);
  }

  for (const person of theirs.people) {
    await report(0);
    const visits = belongingTo(person.id, theirs.visits);
    const found = answers[person.id] ?? (await guess(person, visits));
    const destination = typeof found === "object" ? found.person.id : found === "ask" ? "new" : found;
    const isIdFree = person.id !== UNKNOWN_PERSON.id && !ours.people.some(({ id }) => id === person.id);
    const personId = destination !== "new" ? destination : isIdFree ? person.id : personIdSchema.parse(newId());
    parts.push({ person, visits: visits.length, destination, personId, isUndecided: found === "ask" });
  }
  return parts;
}
