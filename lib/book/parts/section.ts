import { INKS } from "../layout/design";
import type { Section } from "../layout/paginate";
import { drawRule, keepWithNext, withFirst, withGap, type Strip } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";

/** With the space under it. */
export const setSectionHeading = ({ set, design: { styles, full, line } }: Typesetter, title: string) =>
  keepWithNext([
    ...withFirst(set(title, styles.section, full), { bookmark: { title, level: "section" } }),
    { ...drawRule(full, INKS.accent, 0.75), gap: line / 2, height: 1.2 * line },
  ]);

/** A list under its heading. An empty one is left out of the book. */
export const toSections = (type: Typesetter, title: string, strips: Strip[]): Section[] =>
  strips.length > 0 ? [{ title, strips: [...setSectionHeading(type, title), ...withGap(0, strips)] }] : [];
