import { groupIntoYears, type BookContents } from "@/models/book/contents";
import type { BookOptions } from "@/models/book/options";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { paginate, type Page, type Section } from "./layout/paginate";
import { inset, withGap } from "./layout/strips";
import { setAchievements } from "./parts/achievements";
import { setVisit } from "./parts/entry";
import { setNameIndex } from "./parts/nameIndex";
import { setPlacesVisited } from "./parts/placesVisited";
import { toSections } from "./parts/section";
import { setTableOfContents } from "./parts/tableOfContents";
import { setTitlePages } from "./parts/titlePages";
import { setYear } from "./parts/year";
import type { PhotoSizes } from "./photos";
import type { Typesetter } from "./type/typesetter";

export interface Layout {
  pages: Page[];
  /** How many pages at the start have no running head or number. */
  unnumbered: number;
}

export async function layOutBook(
  type: Typesetter,
  contents: BookContents,
  options: BookOptions,
  photoSizes: PhotoSizes,
  report: ReportProgress
): Promise<Layout> {
  const years = groupIntoYears(contents.visits);
  const sections: Section[] = [];
  for (const [index, year] of years.entries())
    sections.push(await setYear(type, year, photoSizes, reportStage(report, index / years.length, (index + 1) / years.length)));
  const yearPages = paginate(sections, type.design);
  await report(1);
  const lists = [...setPlacesVisited(type, contents.visits), ...setAchievements(type, contents.achievements)];
  const front = setTitlePages(type, contents, options);

  async function layOutFrom(firstNumber: number) {
    await report(1);
    const body = [...yearPages, ...paginate([...lists, ...setNameIndex(type, yearPages, firstNumber)], type.design)];
    return { body, tableOfContents: paginate(setTableOfContents(type, body, firstNumber), type.design) };
  }

  // The first try only tells how many pages the contents take.
  const { body, tableOfContents } = await layOutFrom(front.length + (await layOutFrom(0)).tableOfContents.length + 1);
  return { pages: [...front, ...tableOfContents, ...body], unnumbered: front.length };
}

/** One visit under its date, in the middle of a loose sheet. */
export function layOutPage(bookType: Typesetter, { visits, author }: BookContents, photoSizes: PhotoSizes): Layout {
  const { full, margins, line, styles } = bookType.design;
  const column = inset(full, line, line + margins.inner - margins.outer);
  const type = { ...bookType, design: { ...bookType.design, full: column, main: column } };
  const sections = visits.flatMap((visit) =>
    toSections(type, visit.description.date, [
      ...setVisit(type, visit, photoSizes, true),
      ...withGap(2 * line, type.set(author, styles.runningHead, column)),
    ])
  );
  return { pages: paginate(sections, type.design), unnumbered: 1 };
}
