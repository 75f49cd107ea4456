// The one rule for two copies of a visit or place, whether the other comes from a backup, a table or an Undo.
import { NAME_SEPARATOR } from "../names/names";
import { LONGEST_PLACE_NAME } from "../places/place";
import { hasChanged, UNKNOWN_FIELDS, type Edits, type Value, type Values } from "./history";
import { collapseSpaces, joinTexts } from "./joinTexts";

export interface Version<Fields extends Values = Values> {
  values: Fields;
  edits: Edits;
}

/**
 * What the file's version is to the phone's:
 * - `copy`: the same record, with its edits
 * - `importedRow`: the very row that it was once imported from
 * - `exportedRow`: its row in the app's own spreadsheet, which may be older or newer
 * - `lookalike`: entered separately, so they share no past
 */
export type Link = "copy" | "importedRow" | "exportedRow" | "lookalike";

export type Side = "phone" | "file" | "both";

export interface Difference {
  field: string;
  /** `both` is there for texts, unless one holds the other. */
  values: { phone: Value; file: Value; both?: string };
  /** Whether the edits cannot tell which is newer. */
  doubtful: boolean;
  kept: Side;
}

const hasEdited = ({ edits }: Version, field: string, others?: Edits) =>
  hasChanged(edits, field, others) || hasChanged(edits, UNKNOWN_FIELDS, others);

/** Null if the two values are not really different. */
function findNewer(field: string, phone: Version, file: Version, link: Link): Side | "doubtful" | null {
  if (link === "exportedRow") return field === "photo" ? null : "doubtful";
  // Not every file holds these, and a side that never had one has not removed it.
  if (field === "photo" || field === "starred" || field === "names") {
    if (!file.values[field] && !hasEdited(file, field)) return null;
    if (!phone.values[field] && !hasEdited(phone, field)) return "file";
  }
  if (link === "importedRow") return null;
  if (link === "lookalike" || hasChanged(file.edits, UNKNOWN_FIELDS, phone.edits)) return "doubtful";
  const [here, there] = [hasEdited(phone, field, file.edits), hasEdited(file, field, phone.edits)];
  if (here !== there) return here ? "phone" : "file";
  // Each phone has its own name for one photo.
  return !here && field === "photo" ? null : "doubtful";
}

const SEPARATORS: Record<string, string> = { notes: "\n", title: " / ", name: " / ", names: NAME_SEPARATOR };

/** What loses nothing, where that can be had, and otherwise the phone's. */
function suggest(field: string, phone: Version, file: Version) {
  const [ours = null, theirs = null] = [phone.values[field], file.values[field]];
  const separator = SEPARATORS[field];
  if (!separator) return field === "photo" && !hasChanged(phone.edits, field) ? (ours ?? theirs) : ours;
  const joined = joinTexts(String(ours), String(theirs), separator);
  return field === "name" && joined.length > LONGEST_PLACE_NAME ? ours : joined;
}

export interface MergeTerms {
  link: Link;
  /** For the edit that settles what was doubtful, so that it is not asked again on any phone. */
  editId: string;
  /** The user's answers, by field. */
  sides?: Record<string, Side>;
}

export function mergeFields<Fields extends Values>(phone: Version<Fields>, file: Version<Fields>, { link, editId, sides }: MergeTerms) {
  const merged: Values = { ...phone.values };
  const differences: Difference[] = [];
  const settled: string[] = [];
  for (const [field, theirs] of Object.entries(file.values)) {
    const ours = phone.values[field] ?? null;
    const newer = ours === theirs ? null : findNewer(field, phone, file, link);
    if (!newer) continue;
    const doubtful = newer === "doubtful";
    const suggested = suggest(field, phone, file);
    const suggestedSide = suggested === ours ? "phone" : suggested === theirs ? "file" : "both";
    const values = { phone: ours, file: theirs, ...(suggestedSide === "both" && { both: String(suggested) }) };
    const chosen = sides?.[field] ?? (!doubtful ? newer : link === "exportedRow" ? "phone" : "both");
    const kept = chosen === "both" ? suggestedSide : chosen;
    merged[field] = values[kept] ?? null;
    if (kept !== (link === "exportedRow" ? "phone" : newer)) settled.push(field);
    const isOnlySpacing = doubtful && collapseSpaces(String(ours)) === collapseSpaces(String(theirs));
    if (!isOnlySpacing) differences.push({ field, values, doubtful, kept });
  }
  // The phone's come first, so that a merge that brings nothing leaves the very same JSON.
  const edits = link === "exportedRow" ? { ...phone.edits } : { ...phone.edits, ...file.edits, ...phone.edits };
  if (settled.length > 0) edits[editId] = settled;
  return { values: merged as Fields, edits, differences };
}

export const changesPhone = (differences: Difference[]) => differences.some(({ kept }) => kept !== "phone");
