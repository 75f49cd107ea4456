import type { OwnPlace } from "../places/place";
import { recordEdit } from "./history";
import { mergeFields, type MergeTerms } from "./mergeFields";

export const toPlaceVersion = ({ name, category, edits = {} }: OwnPlace) => ({ values: { name, category }, edits });

export function editPlace(stored: OwnPlace, place: OwnPlace, editId: string): OwnPlace {
  const { values, edits } = toPlaceVersion(stored);
  return { ...place, edits: recordEdit(edits, values, toPlaceVersion(place).values, editId) };
}

export function mergePlace(phone: OwnPlace, file: OwnPlace, terms: Omit<MergeTerms, "link">) {
  const { values, edits, differences } = mergeFields(toPlaceVersion(phone), toPlaceVersion(file), { ...terms, link: "copy" });
  return { place: { ...phone, ...values, edits }, differences };
}
