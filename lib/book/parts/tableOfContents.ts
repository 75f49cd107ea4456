import { t } from "@lingui/core/macro";
import { findOnPages, type Page } from "../layout/paginate";
import { inset, sideBySide, type Bookmark, type Column, type Strip } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setInColumns } from "./columns";

/** Starred visits are always listed, and those with a title while they are few. */
const MOST_TITLED = 24;

function setLine({ set, measure, shorten, design: { styles, line } }: Typesetter, bookmark: Bookmark, page: number, whole: Column): Strip {
  const isSection = bookmark.level === "section";
  const style = isSection ? styles.body : styles.subheading;
  const column = inset(whole, isSection ? 0 : line);
  const words = inset(column, 0, measure("00000", style));
  const title = shorten(bookmark.title, style, words.width);
  const { height, marks } = sideBySide([...set(title, style, words), ...set(String(page), style, column, "right")]);
  const leader = inset(column, measure(title, style) + line / 3, measure(String(page), style) + line / 3);
  return {
    height,
    gap: isSection ? line / 8 : 0,
    marks: [...marks, { kind: "leader", ...leader, y: marks.at(-1)!.y }, { kind: "link", ...column, y: 0, height, page }],
  };
}

export function setTableOfContents(type: Typesetter, pages: Page[], firstNumber: number) {
  const { side, height, line } = type.design;
  const all = findOnPages(pages, firstNumber, ({ bookmark }) => (bookmark ? [bookmark] : []));
  const main = all.filter(({ found }) => found.level !== "titled");
  const listed = all.length - main.length > MOST_TITLED ? main : all;
  const columns = side && listed.length * 1.25 * line > 0.85 * height ? 2 : 1;
  return setInColumns(type, t`Contents`, columns, (column) => listed.map(({ found, page }) => setLine(type, found, page, column)));
}
