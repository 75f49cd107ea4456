import type { Face } from "@/device/files/bookFonts";
import type { Design, TextStyle } from "../layout/design";
import type { Column, Mark, Strip } from "../layout/strips";
import { breakLines } from "./breakLines";
import type { Fonts } from "./fonts";
import { splitIntoRuns, toPrintable } from "./runs";

/** How much of a line's spare width lies to its left. */
const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };

export type Alignment = keyof typeof ALIGNMENTS;

/** Capitals are this share of the type's size, and stand in the middle of their line. */
const CAPITAL_HEIGHT = 0.71;

export const findBaseline = ({ size, leading }: Pick<TextStyle, "size" | "leading">) => (leading + size * CAPITAL_HEIGHT) / 2;

/** Noto Emoji is drawn larger than the letters beside it. */
const getScale = (face: Face) => (face === "emoji" ? 0.88 : 1);

/** Turns text into lines. It measures with the document's own fonts, so each word is shaped once for measuring and printing. */
export function createTypesetter(document: PDFKit.PDFDocument, fonts: Fonts, design: Design) {
  const widths: Record<Face, Map<string, number>> = { regular: new Map(), italic: new Map(), bold: new Map(), emoji: new Map() };

  /** At a size of one point. */
  const measureRun = (face: Face, text: string) => document.font(face, getScale(face)).widthOfString(text);

  function measureWord(text: string, { face, size, tracking = 0 }: TextStyle) {
    const width = widths[face].get(text) ?? splitIntoRuns(fonts, text, face).reduce((sum, run) => sum + measureRun(run.face, run.text), 0);
    widths[face].set(text, width);
    return (width + tracking * text.length) * size;
  }

  function setLine(
    line: string,
    { face: wanted, size, leading, colour, tracking = 0 }: TextStyle,
    column: Column,
    alignment: Alignment
  ): Strip {
    const runs = splitIntoRuns(fonts, line, wanted);
    const isMeasured = runs.length > 1 || alignment !== "left";
    const advances = runs.map(({ face, text }) => (isMeasured ? (measureRun(face, text) + tracking * text.length) * size : 0));
    const width = advances.reduce((sum, advance) => sum + advance, -tracking * size);
    let next = column.x + (column.width - width) * ALIGNMENTS[alignment];
    const y = findBaseline({ size, leading });
    const marks = runs.map(({ face, text }, index): Mark => {
      const x = next;
      next += advances[index]!;
      return { kind: "text", x, y, text, face, size: size * getScale(face), colour, spacing: tracking * size };
    });
    return { height: leading, marks };
  }

  function prepare(typed: string, style: TextStyle) {
    const { text } = toPrintable(fonts, style.capitals ? typed.toUpperCase() : typed);
    return text;
  }

  const wrap = (text: string, style: TextStyle, width: number) =>
    text.split("\n").flatMap((paragraph) => breakLines(paragraph, width, (word) => measureWord(word, style)));

  return {
    design,

    toPrintable: (typed: string) => toPrintable(fonts, typed),

    measure: (typed: string, style: TextStyle) => measureWord(prepare(typed, style), style),

    /** One strip a line, and none for no text. */
    set: (typed: string, style: TextStyle, column: Column, alignment: Alignment = "left") =>
      wrap(prepare(typed, style), style, column.width).map((line) => setLine(line, style, column, alignment)),

    /** As much as one line holds, of a text that stands whole elsewhere in the book. */
    shorten(typed: string, style: TextStyle, width: number) {
      const text = prepare(typed, style).replaceAll("\n", " ");
      return wrap(text, style, width).length > 1 ? `${wrap(text, style, width - measureWord("…", style) - 1)[0]}…` : text;
    },
  };
}

export type Typesetter = ReturnType<typeof createTypesetter>;
