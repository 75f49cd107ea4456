// The book's measures, in points.
import { PALETTES } from "@/config/palette";
import type { Face } from "@/device/files/bookFonts";
import type { BookOptions } from "@/models/book/options";

export interface TextStyle {
  face: Face;
  size: number;
  leading: number;
  colour: string;
  capitals?: boolean;
  /** Space between letters, as a share of the size. */
  tracking?: number;
}

const { emphasis, muted, edge, line, "gold-ink": gold } = PALETTES.light;

/** Text is pure black, which a printer makes from one ink and so keeps sharp. */
export const INKS = { text: "#000000", accent: emphasis, muted, rule: edge, faint: line, gold };

const SHEETS = { letter: { width: 612, height: 792 }, a4: { width: 595.28, height: 841.89 } };

/** The inner margin is the wider, for a binding or a ring binder's holes. */
const MARGINS = { top: 80, bottom: 72, inner: 81, outer: 63 };

const DATE_COLUMN = 88;
const GUTTER = 18;

const SPACED_CAPITALS = { capitals: true, tracking: 0.08 };

export function createDesign({ paper, printSize }: Pick<BookOptions, "paper" | "printSize">) {
  const isLarge = printSize === "large";
  const sheet = SHEETS[paper];
  const width = sheet.width - MARGINS.inner - MARGINS.outer;
  const indent = isLarge ? 0 : DATE_COLUMN + GUTTER;

  /** Large print has no italics and no words in capitals, which weak eyes find hard, and nothing under 14 points. */
  function style(face: Face, sizes: [ordinary: number, large: number], colour: string, lineHeight = 1.45, more = {}): TextStyle {
    const size = sizes[isLarge ? 1 : 0];
    return { face: isLarge && face === "italic" ? "regular" : face, size, leading: size * lineHeight, colour, ...(!isLarge && more) };
  }

  const styles = {
    title: style("regular", [32, 36], INKS.accent, 1.22),
    author: style("regular", [13, 22], INKS.text, 1.45, SPACED_CAPITALS),
    dedication: style("italic", [13, 18], INKS.text, 1.55),
    year: style("regular", [40, 48], INKS.accent, 1.1),
    section: style("regular", [22, 28], INKS.accent, 1.3),
    dayNumber: style("regular", [24, 24], INKS.accent, 1),
    heading: style("bold", [12, 19], INKS.accent, 1.35),
    subheading: style("italic", [10, 16], INKS.muted),
    body: style("regular", [10.5, 17], INKS.text, 1.5),
    detail: style("italic", [9, 15], INKS.muted),
    table: style("regular", [9, 14], INKS.text),
    tableHeading: style("bold", [9, 14], INKS.accent),
    achievement: style("bold", [9, 15], INKS.gold),
    label: style("bold", [7, 14], INKS.accent, 1.5, SPACED_CAPITALS),
    caption: style("italic", [8, 14], INKS.muted, 1.4),
    runningHead: style("regular", [7.5, 14], INKS.muted, 1.45, SPACED_CAPITALS),
  };

  return {
    sheet,
    margins: MARGINS,
    height: sheet.height - MARGINS.top - MARGINS.bottom,
    styles,
    /** Spaces are counted in lines of text. */
    line: styles.body.leading,
    full: { x: 0, width },
    /** Where dates hang beside the text. Large print needs the whole width. */
    side: isLarge ? null : { x: 0, width: DATE_COLUMN },
    main: { x: indent, width: width - indent },
  };
}

export type Design = ReturnType<typeof createDesign>;
