import type { Page } from "../layout/paginate";
import { inset, moveDown, stack, type Mark } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";

/** From the text to the middle of the running head, and of the page number. */
const DISTANCE = 30;

/** Page 1 is a right-hand page. */
export const isRightHand = (number: number) => number % 2 === 1;

/** The page's number at its outer foot. Unless it opens a section, its head has that section at the outside and the book's title at the inside. */
export function setMargins({ set, measure, shorten, design }: Typesetter, { continues }: Page, number: number, title: string): Mark[] {
  const { styles, full, height, line } = design;
  const [inside, outside] = isRightHand(number) ? (["left", "right"] as const) : (["right", "left"] as const);
  const foot = moveDown(stack(set(String(number), styles.table, full, outside)).marks, height + DISTANCE - styles.table.leading / 2);
  if (!continues) return foot;
  const { width } = inset(full, measure(continues, styles.runningHead) + 2 * line);
  const head = [
    ...set(shorten(title, styles.runningHead, width), styles.runningHead, full, inside),
    ...set(continues, styles.runningHead, full, outside),
  ];
  return [
    ...moveDown(
      head.flatMap(({ marks }) => marks),
      -DISTANCE - styles.runningHead.leading / 2
    ),
    ...foot,
  ];
}
