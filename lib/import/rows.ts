import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { SAVE_AS_CSV } from "@/models/files";
import type { OwnCategory } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import type { OrdinanceType } from "@/models/visits/ordinances";
import type { Visit } from "@/models/visits/visit";
import { formatCount } from "@/models/wording";

export type Field = Exclude<keyof Visit, "ordinances" | "photo"> | OrdinanceType | "place" | "category";

/** One visit as a file writes it. */
export interface Row {
  /** As a spreadsheet program shows it. In XML, the visit's place in the file. */
  number: number;
  cells: Partial<Record<Field, string>>;
  /** Lines for the end of the notes, from other columns. */
  addedNotes?: string[];
  /** In a table that a person typed, the cells by their usual headings alone. Null if those do not name the date and place. */
  headedCells?: Row["cells"] | null;
  photo?: "readable" | "unreadable";
}

const CATEGORY_WORDS = Object.entries({
  temple: /^(t|c|a|templ[eo]s?|tempel|tempio)$/,
  historic: /^h$|\bhistori[cq]/,
  visitors_center: /^v$|\bvisit(or|ante|eur)|accueil/,
  other: /^(o|other|otros?|outros?|autres?)$/,
} satisfies Record<OwnCategory, RegExp>);

export const readCategory = (cell: string) =>
  (CATEGORY_WORDS.find(([, words]) => words.test(toSortKey(cell)))?.[0] ?? null) as OwnCategory | null;

/** As spreadsheet programs write them. */
export const TRUE_WORDS = "true|wahr|vrai|vero|verdadero|verdadeiro";
export const FALSE_WORDS = "false|falsch|faux|falso";

const TRUE_OR_FALSE = new RegExp(`^(${TRUE_WORDS}|${FALSE_WORDS})$`, "i");

export const isTrueOrFalse = (cell = "") => TRUE_OR_FALSE.test(cell.trim());

export const MOST_ROWS = 200_000;

export function checkRowCount(count: number) {
  if (count > MOST_ROWS) throw new UserFacingError(t`This file has more than ${{ limit: formatCount(MOST_ROWS) }} visits.`);
}

/** Returns a function that turns a file's pieces, in order, into text. */
export function createDecoder() {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes: Uint8Array) => {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new UserFacingError(`${t`This file is not UTF-8 text.`} ${t(SAVE_AS_CSV)}`);
    }
  };
}
