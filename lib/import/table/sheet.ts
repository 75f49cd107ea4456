// The cells of a CSV file or of one sheet in a workbook, before anything is known of their meaning.
import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { formatCount } from "@/models/wording";
import { checkRowCount } from "../rows";

/** A row that is not empty. It may be a title, the header or a visit. */
export interface Line {
  /** As a spreadsheet program shows it. */
  number: number;
  cells: string[];
  /** The columns in which it shares a merged cell with the row above. */
  merged?: number[];
}

export interface Sheet {
  name: string;
  lines: Line[];
  /** In a workbook, turns its count of days into a date. */
  readSerial?: (serial: number) => string;
}

/** How far down the header may stand, under a title. */
export const LAST_HEADER_LINE = 50;

const MOST_COLUMNS = 200;
const MOST_CELLS = 5_000_000;

export const isFilled = (cell = "") => cell.trim() !== "";

export function checkCellCount(count: number) {
  if (count > MOST_CELLS) throw new UserFacingError(t`This file has more than ${{ limit: formatCount(MOST_CELLS) }} cells.`);
}

export function checkColumnCount(count: number) {
  if (count > MOST_COLUMNS) throw new UserFacingError(t`This file has more than ${{ limit: formatCount(MOST_COLUMNS) }} columns.`);
}

/** Returns the function that adds a row to a sheet's lines, and refuses the file as soon as it passes a limit. */
export function startCollecting() {
  let cellCount = 0;
  return (lines: Line[], number: number, cells: string[]) => {
    let width = cells.length;
    while (width > 0 && !isFilled(cells[width - 1])) width--;
    if (width === 0) return;
    checkColumnCount(width);
    checkCellCount((cellCount += width));
    checkRowCount(lines.push({ number, cells: cells.slice(0, width) }) - LAST_HEADER_LINE);
  };
}
