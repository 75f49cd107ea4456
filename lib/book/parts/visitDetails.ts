// What stands under a visit, in an entry and in a table alike.
import { formatTitle } from "@/models/achievements/wording";
import type { BookVisit } from "@/models/book/contents";
import { centreIn, inset, keepTogether, setGrid, splitColumn, stack, withFirst, type Column } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";

export const setNames = ({ set, design: { styles } }: Typesetter, { visit, description }: BookVisit, column: Column) =>
  withFirst(keepTogether(set(description.names, styles.detail, column)), { names: visit.names.map(({ name }) => name) });

export function setReached({ set, design: { styles, line, side } }: Typesetter, { achievements }: BookVisit, column: Column) {
  const size = 1.7 * line;
  return setGrid(achievements, splitColumn(column, side && achievements.length > 1 ? 2 : 1, line / 2), line / 4, (achievement, cell) => {
    const title = centreIn(size, stack(set(formatTitle(achievement), styles.achievement, inset(cell, size + line / 4))));
    return {
      ...title,
      marks: [{ kind: "emblem", x: cell.x - size / 15, y: (title.height - size) / 2, size, achievement }, ...title.marks],
    };
  });
}
