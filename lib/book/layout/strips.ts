// A book is laid out as plain data before any of it is printed, so the contents and the index know their page numbers.
import type { Face } from "@/device/files/bookFonts";
import type { AchievementRule } from "@/models/achievements/rules";
import type { Place } from "@/models/places/place";

export interface Column {
  x: number;
  width: number;
}

export interface Box extends Column {
  y: number;
  height: number;
}

/** Something on the page. Text stands on its `y`, and all else hangs from it. */
export type Mark = { x: number; y: number } & (
  | { kind: "text"; text: string; face: Face; size: number; colour: string; spacing: number }
  | { kind: "rule"; width: number; weight: number; colour: string }
  | { kind: "leader"; width: number }
  | { kind: "star"; size: number }
  | { kind: "emblem"; size: number; achievement: AchievementRule }
  | ({ kind: "place"; place: Place; shape: "wide" | "arch" } & Box)
  | ({ kind: "photo"; photo: string } & Box)
  | ({ kind: "link"; page: number } & Box)
);

export interface Bookmark {
  title: string;
  level: "section" | "starred" | "titled";
}

/** A line of text, a picture or a row: what a page can end after. */
export interface Strip {
  height: number;
  marks: Mark[];
  /** The space above it, except at the top of a page. */
  gap?: number;
  keepWithNext?: boolean;
  /** A picture takes up the room that its page has left. */
  growth?: { most: number; marksAt: (height: number) => Mark[] };
  /** What it becomes at the top of a page, where a table repeats its heading. */
  atTop?: () => Strip[];
  bookmark?: Bookmark;
  /** For the index. */
  names?: string[];
}

export const sumHeights = (strips: Strip[]) => strips.reduce((sum, { height, gap = 0 }) => sum + gap + height, 0);

export const moveDown = (marks: Mark[], distance: number) => marks.map((mark) => ({ ...mark, y: mark.y + distance }));

export const withFirst = ([first, ...rest]: Strip[], change: Partial<Strip>) => (first ? [{ ...first, ...change }, ...rest] : []);

export const withGap = (gap: number, strips: Strip[]) => withFirst(strips, { gap });

/** Adds marks to the first strip, without making room for them. */
export const withMarks = (marks: Mark[], strips: Strip[]) => withFirst(strips, { marks: [...marks, ...(strips[0]?.marks ?? [])] });

/** As a heading is. */
export const keepWithNext = (strips: Strip[]) => strips.map((strip) => ({ ...strip, keepWithNext: true }));

export const keepTogether = (strips: Strip[]) => [...keepWithNext(strips.slice(0, -1)), ...strips.slice(-1)];

/** Leaves no first line alone at the foot of a page, and no last line alone at the top. */
export const keepEnds = (lines: Strip[]) =>
  lines.map((line, index) => (lines.length > 1 && [0, lines.length - 2].includes(index) ? { ...line, keepWithNext: true } : line));

/** No page ends between the two. */
export const keepJoined = (above: Strip[], below: Strip[]) =>
  below.length > 0 ? [...above.slice(0, -1), ...keepWithNext(above.slice(-1)), ...below] : above;

/** One strip of these, one under another. */
export function stack(strips: Strip[]): Strip {
  let height = 0;
  const marks = strips.flatMap((strip) => {
    const top = height + (strip.gap ?? 0);
    height = top + strip.height;
    return moveDown(strip.marks, top);
  });
  return { height, marks };
}

/** One strip of these, with their tops level. */
export const sideBySide = (strips: Strip[]): Strip => ({
  height: Math.max(0, ...strips.map(({ height }) => height)),
  marks: strips.flatMap(({ marks }) => marks),
});

/** A table's row from its cells' lines, which a page may end between. */
export const joinCells = (cells: Strip[][]) =>
  Array.from({ length: Math.max(...cells.map(({ length }) => length)) }, (_, line) =>
    sideBySide(cells.flatMap((cell) => cell[line] ?? []))
  );

/** Centres the strip in that height, if it is less tall. */
export const centreIn = (height: number, strip: Strip): Strip =>
  strip.height < height ? { ...strip, height, marks: moveDown(strip.marks, (height - strip.height) / 2) } : strip;

export const drawRule = (column: Column, colour: string, weight = 0.5): Strip => ({
  height: weight,
  marks: [{ kind: "rule", ...column, y: 0, weight, colour }],
});

export const inset = ({ x, width }: Column, left: number, right = 0): Column => ({ x: x + left, width: width - left - right });

export function splitColumn({ x, width }: Column, count: number, gutter: number) {
  const each = (width - gutter * (count - 1)) / count;
  return Array.from({ length: count }, (_, index): Column => ({ x: x + index * (each + gutter), width: each }));
}

/** Fills the columns row by row. */
export const setGrid = <Item>(items: Item[], columns: Column[], gap: number, setCell: (item: Item, column: Column) => Strip) =>
  Array.from({ length: Math.ceil(items.length / columns.length) }, (_, row): Strip => {
    const cells = items.slice(row * columns.length, (row + 1) * columns.length).map((item, index) => setCell(item, columns[index]!));
    return { ...sideBySide(cells), gap };
  });
