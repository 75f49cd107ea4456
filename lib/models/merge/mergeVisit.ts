import { readNames, writeNames } from "../names/names";
import type { Personal } from "../people/person";
import { byOrdinance } from "../visits/ordinances";
import { type Visit, type VisitRecord } from "../visits/visit";
import { recordEdit } from "./history";
import { changesPhone, mergeFields, type MergeTerms } from "./mergeFields";

export interface IncomingVisit extends Personal<VisitRecord> {
  /** For a table's row, the id that its content gives. A row of the app's own spreadsheet also has the visit's, as `id`. */
  rowId?: string;
  fromOwnSpreadsheet?: boolean;
  photoIsDamaged?: boolean;
}

/** Each count is a field by itself. */
export const toVisitValues = ({ placeId, date, title, starred, ordinances, minutesServed, notes, names, photo }: Visit) => ({
  placeId,
  date,
  title,
  starred,
  ...byOrdinance((type) => ordinances[type]),
  minutesServed,
  notes,
  names: writeNames(names),
  photo,
});

export type VisitField = keyof ReturnType<typeof toVisitValues>;

/** The stored visit with these values, and the edit that made them. */
export const editVisit = <Stored extends VisitRecord>(stored: Stored, visit: Visit, edit: { id: string; at: string }): Stored => ({
  ...stored,
  ...visit,
  editedAt: edit.at,
  edits: recordEdit(stored.edits, toVisitValues(stored), toVisitValues(visit), edit.id),
});

const toVersion = (visit: VisitRecord) => ({ values: toVisitValues(visit), edits: visit.edits });

export function mergeVisit(phone: Personal<VisitRecord>, file: IncomingVisit, terms: MergeTerms) {
  const sparesPhoto = file.photoIsDamaged && phone.photo !== null;
  const { values, edits, differences } = mergeFields(
    toVersion(phone),
    toVersion(sparesPhoto ? { ...file, photo: phone.photo } : file),
    terms
  );
  // Left unseen, so that a good copy of the file can still bring its photo.
  if (sparesPhoto)
    for (const [id, fields] of Object.entries(file.edits)) if (fields.includes("photo") && !phone.edits[id]) delete edits[id];
  const { baptism, confirmation, initiatory, endowment, sealing, names, ...rest } = values;
  const visit: Personal<VisitRecord> = {
    ...phone,
    ...rest,
    names: names === writeNames(phone.names) ? phone.names : readNames(names),
    ordinances: { baptism, confirmation, initiatory, endowment, sealing },
    editedAt: changesPhone(differences) ? file.editedAt : phone.editedAt,
    edits,
    sourceIds: [...new Set([...phone.sourceIds, ...file.sourceIds, ...(file.id === phone.id ? [] : [file.id])])],
  };
  return { visit, differences };
}
