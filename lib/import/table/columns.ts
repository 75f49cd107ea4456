import type { Field } from "../rows";

/** What a column can be read as: a field, a part of the date, the name of an ordinance and its count, or more for the notes. */
export type ColumnUse = Field | "year" | "month" | "day" | "ordinance" | "amount" | "addedNotes";

export interface Column {
  index: number;
  heading: string;
  /** Its first value. */
  example: string;
  /** Null if it is left out. */
  use: ColumnUse | null;
  /** Its heading is none of the usual ones. */
  guessed: boolean;
}

/** Two columns cannot be one field. The one that had this use is left out, but notes are never dropped that way. */
export const changeUse = (columns: Column[], changed: Column, use: Column["use"]) =>
  columns.map((column): Column => {
    if (column === changed) return { ...column, use };
    if (column.use !== use || use === "addedNotes") return column;
    return { ...column, use: use === "notes" ? "addedNotes" : null };
  });
