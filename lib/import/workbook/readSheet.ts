import { t } from "@lingui/core/macro";
import type { ZipEntry } from "@/device/files/zip";
import { UserFacingError } from "@/models/errors";
import { forEachInTurns, reportStage, type ReportProgress } from "@/utils/progress";
import { checkCellCount, checkColumnCount, isFilled, type Line, type startCollecting } from "../table/sheet";
import { writeNumber, type DateSystem, type NumberKind } from "./numbers";
import { DAMAGED_WORKBOOK, readPart } from "./readPart";

/** What a workbook's sheets have in common. */
export interface Shared {
  strings: string[];
  /** By the index of a cell's style. */
  kinds: NumberKind[];
  system: DateSystem;
  addLine: ReturnType<typeof startCollecting>;
}

/** A string comes in runs, one for each change of font. Japanese text is followed by its reading, which is left out. */
export const readRun = (tag: string, text: string, parent?: string) =>
  tag === "t" && parent !== "rPh" ? text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))) : "";

/** "C7" is in column 2. */
const findColumn = (reference: string) =>
  [...reference.replace(/\d+$/, "")].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;

async function markMerged(lines: Line[], ranges: string[], report: ReportProgress) {
  if (ranges.length === 0) return;
  const positions = new Map(lines.map(({ number }, position) => [number, position]));
  let marked = 0;
  await forEachInTurns(ranges, report, (range) => {
    const [, corner = "", top, bottom] = /^([A-Z]+(\d+)):[A-Z]+(\d+)$/.exec(range) ?? [];
    const first = positions.get(Number(top)) ?? lines.length;
    for (const line of lines.slice(first + 1, first + 1 + Number(bottom) - Number(top))) {
      checkCellCount(++marked);
      if (line.number <= Number(bottom)) (line.merged ??= []).push(findColumn(corner));
    }
  });
}

export async function readSheet(entry: ZipEntry, { strings, kinds, system, addLine }: Shared, report: ReportProgress) {
  const lines: Line[] = [];
  const mergedRanges: string[] = [];
  let cells: string[] = [];
  let [number, column] = [0, -1];
  let cell = { type: "n", style: 0, value: "", formula: "" };

  function writeCell({ type, style, value, formula }: typeof cell) {
    if (type === "b") return value === "1" || value === "true" ? "TRUE" : "FALSE";
    // A formula that no program has worked out must not pass for an empty cell.
    if (type === "n") return value === "" && formula ? `=${formula}` : writeNumber(value, kinds[style] ?? "plain", system);
    const text = type === "s" && value !== "" ? strings[Number(value)] : value;
    if (text === undefined) throw new UserFacingError(t(DAMAGED_WORKBOOK));
    return text;
  }

  function addCell(text: string) {
    if (!isFilled(text)) return;
    checkColumnCount(column + 1);
    while (cells.length < column) cells.push("");
    cells[column] = text;
  }

  await readPart(entry, report, {
    // A row or cell that does not say where it is follows the last.
    open(tag, { r, t, s, ref }) {
      if (tag === "row") [cells, number, column] = [[], r ? Number(r) : number + 1, -1];
      else if (tag === "c") {
        column = r ? findColumn(r) : column + 1;
        cell = { type: t ?? "n", style: Number(s ?? 0), value: "", formula: "" };
      } else if (tag === "mergeCell" && ref) checkCellCount(mergedRanges.push(ref));
    },
    close(tag, text, parent) {
      if (tag === "v") cell.value = text;
      else if (tag === "f") cell.formula = text;
      else if (tag === "c") addCell(writeCell(cell));
      else if (tag === "row" && parent === "sheetData") addLine(lines, number, cells);
      else cell.value += readRun(tag, text, parent);
    },
  });
  await markMerged(lines, mergedRanges, reportStage(report, 1, 1));
  return lines;
}
