import type { Design } from "./design";
import { sumHeights, withGap, type Strip } from "./strips";

/** A year, or one of the lists at the end. */
export interface Section {
  title: string;
  strips: Strip[];
}

export interface Page {
  strips: Strip[];
  /** The section that runs on from the page before. */
  continues?: string;
}

/** The space above a section that shares a page, in lines. */
const SECTION_GAP = 2.2;

/** Runs of strips that no page should end within. */
export function splitIntoBlocks(strips: Strip[]) {
  const blocks: Strip[][] = [[]];
  for (const strip of strips) {
    blocks.at(-1)!.push(strip);
    if (!strip.keepWithNext) blocks.push([]);
  }
  return blocks.filter(({ length }) => length > 0);
}

function growPictures({ strips, ...page }: Page, height: number): Page {
  const wanted = strips.reduce((sum, strip) => sum + (strip.growth ? strip.growth.most - strip.height : 0), 0);
  const share = wanted > 0 ? Math.max(0, Math.min(1, (height - sumHeights(strips)) / wanted)) : 0;
  function grow(strip: Strip) {
    if (!strip.growth) return strip;
    const grown = strip.height + share * (strip.growth.most - strip.height);
    return { ...strip, height: grown, marks: strip.growth.marksAt(grown) };
  }
  return { ...page, strips: strips.map(grow) };
}

/** A section opens a page, unless all of it fits in what is left of the last: a year with two visits should not cost a sheet. */
export function paginate(sections: Section[], { height, line }: Design) {
  const pages: Page[] = [];
  let left = 0;

  function turnPage(continues?: string) {
    pages.push({ strips: [], continues });
    left = height;
  }

  function place(strip: Strip) {
    const { strips } = pages.at(-1)!;
    const placed = strips.length > 0 ? [strip] : withGap(0, strip.atTop?.() ?? [strip]);
    strips.push(...placed);
    left -= sumHeights(placed);
  }

  for (const section of sections) {
    const strips = withGap(SECTION_GAP * line, section.strips);
    const needsNewPage = (coming: Strip[]) => left < height && sumHeights(coming) > left;
    if (needsNewPage(strips)) turnPage();
    for (const block of splitIntoBlocks(strips)) {
      if (needsNewPage(block)) turnPage(section.title);
      for (const strip of block) {
        // Only within a block that is taller than a page.
        if (needsNewPage([strip])) turnPage(section.title);
        place(strip);
      }
    }
  }
  return pages.map((page) => growPictures(page, height));
}

/** What the strips hold of something, each with the number of its page. */
export const findOnPages = <Found>(pages: Page[], firstNumber: number, find: (strip: Strip) => Found[]) =>
  pages.flatMap(({ strips }, index) => strips.flatMap(find).map((found) => ({ found, page: firstNumber + index })));
