import { splitIntoBlocks } from "../layout/paginate";
import { sideBySide, splitColumn, stack, sumHeights, withGap, type Column, type Strip } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setSectionHeading, toSections } from "./section";

/** A section that runs down one column after another. Those of its last page are made level. */
export function setInColumns(type: Typesetter, title: string, count: number, setList: (column: Column) => Strip[]) {
  const { full, height, line } = type.design;
  const columns = splitColumn(full, count, 2 * line);
  const blocks = splitIntoBlocks(setList(columns[0]!));
  if (count === 1) return toSections(type, title, blocks.flat());
  let [next, left] = [0, sumHeights(blocks.flat())];

  function fillColumn({ x }: Column, enough: number, room: number) {
    const taken: Strip[] = [];
    for (let used = 0; next < blocks.length && used < enough; next++) {
      const block = blocks[next]!;
      used += sumHeights(block);
      if (used > room && taken.length > 0) break;
      taken.push(...block);
    }
    left -= sumHeights(taken);
    const { marks, ...strip } = stack(withGap(0, taken));
    return { ...strip, marks: marks.map((mark) => ({ ...mark, x: mark.x + x })) };
  }

  // A section that needs more than a page opens one, so the room on each is known.
  const pages: Strip[] = [];
  for (let room = height - sumHeights(setSectionHeading(type, title)) - 1; next < blocks.length; room = height - 1) {
    pages.push(sideBySide(columns.map((column, index) => fillColumn(column, index < count - 1 ? left / (count - index) : room, room))));
  }
  return toSections(type, title, pages);
}
