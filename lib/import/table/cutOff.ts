// This app and Holy Places end every row with a line break, so their files show when a copy stopped short.
// Some spreadsheet programs leave the last one off, so a file that one has saved again is cut off only if its last row is short.
import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { isTrueOrFalse } from "../rows";
import { isFilled } from "./sheet";

/** The last row of a file that has no line break after it. */
interface Ending {
  headings: string[];
  cells: string[];
  /** The text as it was stored. */
  text: string;
  hasByteOrderMark: boolean;
}

const ID_LENGTH = 36;

export function isOwnCsvCutOff({ headings, cells, text, hasByteOrderMark }: Ending) {
  if (cells.length < headings.length) return true;
  const asExported = hasByteOrderMark && text.includes("\r\n");
  const id = headings.at(-1) === "Visit ID" ? cells.at(-1) : "";
  return id ? id.length < ID_LENGTH : asExported;
}

const CELLS_UP_TO_NOTES = 4;

export function isHolyPlacesCsvCutOff({ headings, cells, text }: Ending) {
  const isTemple = cells[1] === "T";
  if (cells.length < (isTemple ? headings.length : CELLS_UP_TO_NOTES)) return true;
  if (text.includes("\r")) return false;
  if (headings.includes("isFavorite")) return !isTrueOrFalse(cells.filter(isFilled).at(-1));
  // No larger count starts with a zero.
  return isTemple ? cells.at(-1) !== "0" : !text.endsWith('"');
}

export const explainCutOff = (row: number) =>
  new UserFacingError(t`This file is cut off, in row ${row}. Export it again, or copy it again.`);
