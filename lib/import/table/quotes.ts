// Where a CSV's quoted cells end, and which of its quotation marks a person meant as text.
import { t } from "@lingui/core/macro";
import Papa from "papaparse";
import { refuseOver } from "@/models/files";

export interface Dialect {
  delimiter: string;
  /** A person may have typed it, and quoted nothing. */
  typed: boolean;
  /** How many cells the header has, once that is known. */
  width?: number;
}

const PIECE_LENGTH = 20_000;
const LARGEST_ROW_MB = 10;

export const quote = (text: string) => `"${text.replaceAll('"', '""')}"`;

const countSigns = (text: string, sign: string) => text.split(sign).length - 1;

/** The mark that would close a cell opened at `start`, or -1. */
function findClosingMark(text: string, start: number) {
  let mark = text.indexOf('"', start + 1);
  while (mark >= 0 && text[mark + 1] === '"') mark = text.indexOf('"', mark + 2);
  return mark;
}

const NUMERIC_DATE = /\d[-/.]\d\d?[-/.]\d/;

/** Gives the text as true CSV, in short pieces of whole rows. A quotation mark that makes no sense is left for the parser to report. */
export function* splitIntoTrueCsv(text: string, { delimiter, typed, width = Infinity }: Dialect) {
  const find = (sign: string, from: number) => (text.indexOf(sign, from) + 1 || text.length + 1) - 1;
  const isEdge = (position: number) => [delimiter, "\n", undefined].includes(text[position]);
  function endsCell(mark: number) {
    let next = mark + 1;
    while (text[next] === " ") next++;
    return isEdge(next);
  }

  let [lineStart, lineEnd] = [0, 0];
  let lineIsWhole: boolean | undefined;

  /** A mark alone in its cell. In true CSV, it would open a cell that starts with a delimiter or a new line. */
  function isDitto(mark: number, closing: number) {
    if (!endsCell(mark)) return false;
    if (closing < 0 || !endsCell(closing)) return true;
    if (closing < lineEnd) {
      lineIsWhole ??= Number(Papa.parse<string[]>(text.slice(lineStart, lineEnd), { delimiter, newline: "\n" }).data[0]?.length) >= width;
      return !lineIsWhole && isEdge(closing - 1);
    }
    const isAsWideAsRow = (line: string) => countSigns(line, delimiter) >= width - 1;
    // The mark that would close it may be another ditto mark.
    if (text[closing - 1] === delimiter) return true;
    if (text[closing - 1] === "\n") return mark === lineStart || isAsWideAsRow(text.slice(closing, find("\n", closing)));
    const nextLine = text.slice(lineEnd + 1, Math.min(closing, find("\n", lineEnd + 1)));
    return isAsWideAsRow(nextLine) && NUMERIC_DATE.test(nextLine);
  }

  /** The end of a cell such as `"Lovely" she said`, or -1 if its line leaves a mark unpaired. */
  function findEndOfQuotation(mark: number) {
    let open = false;
    for (let position = mark; position < lineEnd; position++) {
      if (text[position] === '"') open = !open;
      else if (text[position] === delimiter && !open) return position;
    }
    return open ? -1 : lineEnd;
  }

  let piece = "";
  let copied = 0;
  let mark = find('"', 0);
  for (; lineStart < text.length; lineStart = lineEnd + 1) {
    lineEnd = find("\n", lineStart);
    lineIsWhole = undefined;
    let broken = false;
    const checkLength = () =>
      refuseOver(LARGEST_ROW_MB, lineEnd - lineStart, (limit) => t`One row in this file is larger than ${limit} MB.`);
    for (checkLength(); mark < lineEnd; checkLength()) {
      let end = mark + 1;
      if (isEdge(mark - 1)) {
        const closing = findClosingMark(text, mark);
        const ditto = typed && isDitto(mark, closing);
        if (!ditto && closing >= 0 && endsCell(closing)) {
          end = closing + 1;
          if (end > lineEnd) lineEnd = find("\n", end);
        } else {
          if (!ditto) end = typed ? findEndOfQuotation(mark) : -1;
          broken = end < 0;
          if (broken) end = lineEnd;
          else [piece, copied] = [piece + text.slice(copied, mark) + quote(text.slice(mark, end)), end];
        }
      }
      mark = find('"', end);
    }
    if (broken || piece.length + lineEnd - copied > PIECE_LENGTH || lineEnd + 1 >= text.length) {
      yield piece + text.slice(copied, lineEnd);
      [piece, copied] = ["", lineEnd + 1];
    }
  }
}
