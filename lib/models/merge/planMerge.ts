import type { SnapshotVisit } from "../backup/snapshot";
import { hasLongerHistory, type Comparison } from "./compareJournals";
import { changesPhone, type Difference, type Side } from "./mergeFields";
import { mergePlace } from "./mergePlace";
import { mergeVisit, type IncomingVisit } from "./mergeVisit";
import type { Pair } from "./pairVisits";

/** The user's answers, by the id that a visit, place or person has in the file. */
export interface MergeChoices {
  isSameVisit: Record<string, boolean>;
  sides: Record<string, Record<string, Side>>;
  /** What to call a new person, where it is not as in the file. */
  names: Record<string, string>;
}

export const LEFT_ALONE: MergeChoices = { isSameVisit: {}, sides: {}, names: {} };

export const isTakenAsSame = ({ file, onlyResembles }: Pair, { isSameVisit }: MergeChoices) => isSameVisit[file.id] ?? !onlyResembles;

export interface MergedPair extends Pair {
  visit: SnapshotVisit;
  differences: Difference[];
}

/** A row of the app's own spreadsheet that the user has typed over. */
const asNewVisit = (row: IncomingVisit, id = row.rowId ?? row.id): IncomingVisit => ({ ...row, id, sourceIds: [id], edits: {} });

/** What a merge does with these answers. The preview shows it, and the commit works it out again from the visits as they are by then. */
export function planMerge(comparison: Comparison, choices: MergeChoices, editId = "", current?: Map<string, SnapshotVisit>) {
  const added: IncomingVisit[] = [];
  const merged: MergedPair[] = [];
  // Two of the file's visits may be one here.
  const latest = new Map(current);
  for (const entry of comparison.visits) {
    const { file } = entry;
    if (entry.phone && !isTakenAsSame(entry, choices)) {
      added.push(entry.link === "exportedRow" ? asNewVisit(file) : file);
      continue;
    }
    const phone = latest.get((entry.phone ?? file).id) ?? (current ? undefined : entry.phone);
    if (!phone || (!entry.phone && phone.personId !== file.personId)) {
      if (!entry.phone) added.push(file);
      continue;
    }
    const pair: Pair = { link: "copy", onlyResembles: false, ...entry, phone };
    const sides = choices.sides[file.id];
    const isLeftAlone = entry.phone === phone && !sides && !file.photoIsDamaged;
    const result = isLeftAlone ? entry.leftAlone : mergeVisit(phone, file, { link: pair.link, editId, sides });
    latest.set(phone.id, result.visit);
    merged.push({ ...pair, ...result });
  }

  const places = comparison.placePairs.map(({ phone, file }) => ({
    phone,
    file,
    ...mergePlace(phone, file, { editId, sides: choices.sides[file.id] }),
  }));

  return {
    added,
    merged,
    /** Those that have anything new to store, if only an id or an edit. */
    changed: merged.filter(({ visit, phone, differences }) => changesPhone(differences) || hasLongerHistory(visit, phone)),
    /** The file's visits whose photo is taken. */
    withPhoto: [...added, ...merged.flatMap(({ visit, phone, file }) => (visit.photo === phone.photo ? [] : file))].filter(
      ({ photo }) => photo
    ),
    places,
  };
}

export type MergePlan = ReturnType<typeof planMerge>;

/** Whether the user can see that the visit changed, or decided about it. */
export const isUpdate = ({ differences, onlyResembles }: MergedPair) =>
  onlyResembles || differences.some(({ kept, doubtful }) => doubtful || kept !== "phone");
