// A visit or a place of one's own carries its edits, so that two copies can tell which has changed a field without asking a clock.
import { z } from "zod";
import { deriveId } from "../../utils/deriveId";

/** By each edit's id, the fields that it changed. */
export const editsSchema = z.record(z.string(), z.array(z.string()));
export type Edits = z.infer<typeof editsSchema>;

export type Value = string | number | boolean | null;
export type Values = Record<string, Value>;

/** Stands for the fields of an edit that was stored with only its time, which is then its id. */
export const UNKNOWN_FIELDS = "?";

const SPREADSHEET_MARK = "spreadsheet";

const fingerprint = (values: Values) => deriveId(JSON.stringify({ ...values, photo: null })).slice(0, 8);

/** A row of the app's own spreadsheet may have been changed anywhere, so it is an edit of all that it holds. */
export const startFromSpreadsheet = (values: Values): Edits => ({
  [fingerprint(values)]: [SPREADSHEET_MARK, ...Object.keys(values).filter((field) => field !== "photo")],
});

export const startedFromSpreadsheet = (edits: Edits) => hasChanged(edits, SPREADSHEET_MARK);

export function recordEdit(edits: Edits, before: Values, after: Values, editId: string): Edits {
  const changed = Object.keys(after).filter((field) => after[field] !== before[field]);
  // The fingerprint says that an unchanged row of an earlier spreadsheet has been seen here.
  return changed.length > 0 ? { [fingerprint(before)]: [], ...edits, [editId]: changed } : edits;
}

/** Whether these edits hold a change of the field that the others lack. */
export const hasChanged = (edits: Edits, field: string, others: Edits = {}) =>
  Object.entries(edits).some(([id, fields]) => fields.includes(field) && !others[id]);
