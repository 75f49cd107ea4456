// How the database and its rescue copy may differ, and what to keep of each when they differ otherwise.
import { t } from "@lingui/core/macro";
import type { ZodType } from "zod";
import { personSchema, startPerson, toPersonalKey, UNKNOWN_PERSON, type Person, type Personal } from "../people/person";
import { placeIdsIn, snapshotSchema, type Snapshot, type SnapshotUnlock, type SnapshotVisit } from "./snapshot";

export interface ChangeLog {
  /** By its id, what was last done since the copy to a person, visit, goal, unlock or place of one's own. */
  changes: ReadonlyMap<string | null, "written" | "deleted">;
  /** False if the copy is older than the log. */
  isComplete: boolean;
}

export const NO_CHANGE_LOG: ChangeLog = { changes: new Map(), isComplete: false };

export interface RescueCopy extends Snapshot {
  /** The log goes back only to the latest. */
  isLatest: boolean;
}

type Contents = Omit<Snapshot, "savedAt">;

/** What could be read of a damaged database. Any of it may be garbled. */
export interface Salvage extends Contents {
  /** The visits that have lost some of their text. */
  cutIds: ReadonlySet<string>;
  changeLog: ChangeLog;
}

const NOTHING: Contents = { people: [], visits: [], goals: [], achievements: [], places: [], placeAliases: {} };

export const NOTHING_SALVAGED: Salvage = { ...NOTHING, cutIds: new Set(), changeLog: NO_CHANGE_LOG };

interface Identified {
  id: string;
}

/** As the log names it. */
const getKey = (item: Identified | SnapshotUnlock) => ("kept" in item ? toPersonalKey(item) : item.id);

const indexById = <Item extends Identified>(items: Item[]) => new Map(items.map((item) => [getKey(item), item]));

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Whether the journal holds all that the copy does, but for what the user has changed since. */
export function agreesWithCopy(journal: Snapshot, copy: RescueCopy, { changes, isComplete }: ChangeLog) {
  function holds<Item extends Identified>(now: Item[], copied: Item[], isIntact: (before: Item, after?: Item) => boolean) {
    const current = indexById(now);
    return copied.every((item) => changes.has(getKey(item)) || isIntact(item, current.get(getKey(item))));
  }

  if (!isComplete || !copy.isLatest)
    return holds(journal.visits, copy.visits, (before, after) =>
      after
        ? after.editedAt !== before.editedAt || (after.title === before.title && after.notes === before.notes)
        : journal.visits.length > 0
    );
  return (
    holds(journal.people, copy.people, isSame) &&
    holds(journal.visits, copy.visits, isSame) &&
    holds(journal.goals, copy.goals, isSame) &&
    holds(journal.achievements, copy.achievements, (_, after) => after !== undefined) &&
    holds(journal.places, copy.places, (before, after) => !before.own || !after || isSame(before, after))
  );
}

const keepValid = <Item>(items: unknown[], schema: ZodType<Item>) => items.flatMap((item) => schema.safeParse(item).data ?? []);

/** For when the log is damaged too. */
const hasLaterEdit = (visit: SnapshotVisit, other: SnapshotVisit) =>
  visit.editedAt !== other.editedAt && Object.keys(visit.edits).some((id) => !other.edits[id]);

/** A copy of format 1 does not say whose it is. */
function giveOwner(copy: Contents, owner: Person | undefined): Contents {
  if (!owner || copy.people[0]?.id !== UNKNOWN_PERSON.id) return copy;
  const give = <Item>(item: Item) => ({ ...item, personId: owner.id });
  return {
    ...copy,
    people: [owner],
    visits: copy.visits.map(give),
    goals: copy.goals.map(give),
    achievements: copy.achievements.map(give),
  };
}

export interface Rescue {
  /** Its `savedAt` is the copy's, if there is one. */
  snapshot: Snapshot;
  source: "file" | "copy" | "both";
}

/** Each part from the database if the user changed it since the copy, and from the copy otherwise. Null if neither holds anything. */
export function takeBestOfBoth(salvaged: Salvage, copy: RescueCopy | null, bundledPlaces: Snapshot["places"]): Rescue | null {
  const { changes, isComplete } = salvaged.changeLog;
  const copied = copy ? giveOwner(copy, salvaged.people[0]) : NOTHING;
  const { shape } = snapshotSchema;

  function join<Item extends Identified>(found: Item[], older: Item[], isNewer: (item: Item, other: Item) => boolean) {
    const joined = indexById(older);
    for (const item of found) {
      const other = joined.get(getKey(item));
      if (!other || isNewer(item, other)) joined.set(getKey(item), item);
    }
    const foundIds = new Set(found.map(getKey));
    return [...joined.values()].filter((item) => foundIds.has(getKey(item)) || changes.get(getKey(item)) !== "deleted");
  }

  const mayBeChanged = (item: Identified) => changes.has(getKey(item)) || !isComplete || !copy?.isLatest;
  const isEdited = (visit: SnapshotVisit, other: SnapshotVisit) =>
    !salvaged.cutIds.has(visit.id) && (changes.has(visit.id) || hasLaterEdit(visit, other));

  const visits = join(keepValid(salvaged.visits, shape.visits.element), copied.visits, isEdited);
  // A database that was made anew has a first person of its own, who has nothing.
  const isReal = ({ id, name }: Person) =>
    name !== "" || !copy || [...copied.people.map((one) => one.id), ...visits.map(({ personId }) => personId)].includes(id);
  const owners = indexById(join(keepValid(salvaged.people, personSchema).filter(isReal), copied.people, mayBeChanged));
  for (const { personId } of visits)
    if (!owners.has(personId)) owners.set(personId, startPerson(personId, owners.size > 0 ? t`Name lost` : ""));
  const people = [...owners.values()];
  const hasOwner = ({ personId }: Personal<Identified>) => owners.has(personId);
  const goals = join(keepValid(salvaged.goals, shape.goals.element), copied.goals, mayBeChanged).filter(hasOwner);
  // A damaged index can unlock what the journal never reached. What it does reach is unlocked again by the rebuild.
  const isSure = (unlock: SnapshotUnlock) => unlock.announced || !copy || copied.achievements.some((one) => getKey(one) === getKey(unlock));
  const achievements = join(
    keepValid(salvaged.achievements, shape.achievements.element).filter(isSure),
    copied.achievements,
    mayBeChanged
  ).filter(hasOwner);
  const known = indexById([...bundledPlaces, ...join(keepValid(salvaged.places, shape.places.element), copied.places, mayBeChanged)]);
  const named = placeIdsIn({ people, visits, achievements });
  const aliases = Object.entries({ ...copied.placeAliases, ...salvaged.placeAliases });
  const placeAliases = Object.fromEntries(aliases.filter(([, id]) => named.has(id)));
  const places = [...named].map(
    (id) => known.get(id) ?? ({ own: true, id, name: t`A place whose name was lost`, category: "other" } as const)
  );
  if (visits.length + goals.length + achievements.length === 0) return null;
  const snapshot = { savedAt: copy?.savedAt ?? new Date().toISOString(), people, visits, goals, achievements, places, placeAliases };
  if (copied.visits.length === 0) return { snapshot, source: "file" };
  return { snapshot, source: salvaged.visits.length > 0 ? "both" : "copy" };
}
