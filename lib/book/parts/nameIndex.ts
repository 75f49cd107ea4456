import { t } from "@lingui/core/macro";
import { toNameKey } from "@/models/names/names";
import { toSortKey } from "@/models/search";
import { listGroups } from "@/utils/groupBy";
import { findOnPages, type Page } from "../layout/paginate";
import { inset, keepEnds, keepWithNext, withGap, type Column } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setInColumns } from "./columns";

/** A shorter index needs no letters to find one's way by. */
const LEAST_FOR_LETTERS = 40;

/** "4, 7–9, 12". */
function formatPages(pages: number[]) {
  const runs: number[][] = [];
  for (const page of new Set(pages)) {
    if (runs.at(-1)?.at(-1) === page - 1) runs.at(-1)!.push(page);
    else runs.push([page]);
  }
  return runs.map((run) => (run.length > 1 ? `${run[0]}–${run.at(-1)}` : run[0])).join(", ");
}

/** Lines after the first are indented. */
function setName({ set, design: { styles, line } }: Typesetter, text: string, column: Column) {
  const [first, ...rest] = set(text, styles.table, inset(column, line));
  return first ? keepEnds([{ ...first, marks: first.marks.map((mark) => ({ ...mark, x: mark.x - line })) }, ...rest]) : [];
}

/** Names stand as they were written, since which part is the surname differs from one people to another. */
export function setNameIndex(type: Typesetter, pages: Page[], firstNumber: number) {
  const { styles, line } = type.design;
  const mentions = findOnPages(pages, firstNumber, ({ names = [] }) => names);
  const names = listGroups(mentions, ({ found }) => toNameKey(found))
    .map((ofName) => ({ key: toSortKey(ofName[0].found), text: `${ofName[0].found}, ${formatPages(ofName.map(({ page }) => page))}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const getLetter = ({ key }: { key: string }) => (names.length < LEAST_FOR_LETTERS ? "" : (Array.from(key)[0] ?? "").toUpperCase());
  return setInColumns(type, t`Index of names`, 2, (column) =>
    listGroups(names, getLetter).flatMap((group) => [
      ...withGap(0.7 * line, keepWithNext(type.set(getLetter(group[0]), styles.heading, column))),
      ...group.flatMap(({ text }) => setName(type, text, column)),
    ])
  );
}
