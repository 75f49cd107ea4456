import { plural, t } from "@lingui/core/macro";
import { addUpVisits, findMostVisited, isAtTemple, type BookYear } from "@/models/book/contents";
import { describeVisitCounts } from "@/models/book/wording";
import { describeWork } from "@/models/visits/visit";
import { formatList } from "@/models/wording";
import { mapInTurns, type ReportProgress } from "@/utils/progress";
import { INKS } from "../layout/design";
import type { Section } from "../layout/paginate";
import { drawRule, inset, keepEnds, keepWithNext, sideBySide, stack, withFirst, withGap, type Strip } from "../layout/strips";
import type { PhotoSizes } from "../photos";
import type { Typesetter } from "../type/typesetter";
import { setEntry } from "./entry";
import { setRoutineTable } from "./routineTable";

const WINDOW = { width: 60, height: 74 };

/** The year and its totals, beside a window on a temple that was new that year, or else on the most visited. */
function setOpening({ set, design: { styles, side, main, full, line } }: Typesetter, { year, visits }: BookYear): Strip[] {
  const totals = addUpVisits(visits);
  const firsts = visits.filter((visit) => visit.isFirst && isAtTemple(visit));
  const place = findMostVisited(firsts.length > 0 ? firsts : visits)!;
  const x = (side ?? full).width - WINDOW.width;
  const column = side ? main : inset(main, 0, WINDOW.width + line);
  const heading = stack([
    ...set(String(year), styles.year, column),
    ...withGap(line / 4, set(describeVisitCounts(totals), styles.body, column)),
    ...set(describeWork(totals), styles.subheading, column),
  ]);
  const [count, temples] = [firsts.length, formatList(firsts.map((first) => first.place.name))];
  const news = count > 0 ? plural(count, { one: `First visit: ${temples}`, other: `First visits: ${temples}` }) : "";
  return [
    ...keepWithNext([
      sideBySide([{ height: WINDOW.height, marks: [{ kind: "place", place, shape: "arch", x, y: 0, ...WINDOW }] }, heading]),
    ]),
    ...keepWithNext(withGap(line / 4, keepEnds(set(news, styles.detail, main)))),
    { ...drawRule(full, INKS.accent, 0.75), gap: 0.6 * line, keepWithNext: true },
  ];
}

export async function setYear(type: Typesetter, year: BookYear, photoSizes: PhotoSizes, report: ReportProgress): Promise<Section> {
  const title = String(year.year);
  const entries = await mapInTurns(year.memorable, report, (entry) => setEntry(type, entry, photoSizes));
  const tableTitle = entries.length > 0 ? t`Other visits in ${{ year: title }}` : t`Visits in ${{ year: title }}`;
  await report(1);
  const strips = [
    ...setOpening(type, year),
    ...entries.flat(),
    ...withGap((entries.length > 0 ? 1.8 : 0.7) * type.design.line, setRoutineTable(type, tableTitle, year.routine)),
  ];
  return { title, strips: withFirst(strips, { bookmark: { title, level: "section" } }) };
}
