import { t } from "@lingui/core/macro";
import { addUpVisits, listTexts, type BookContents } from "@/models/book/contents";
import type { BookOptions } from "@/models/book/options";
import { describeVisitCounts, formatYears } from "@/models/book/wording";
import { formatDate, today } from "@/models/calendar";
import { describeWork } from "@/models/visits/visit";
import { INKS } from "../layout/design";
import { paginate, type Page } from "../layout/paginate";
import { drawRule, inset, keepTogether, sumHeights, withGap, type Strip } from "../layout/strips";
import { UNPRINTABLE_MARK } from "../type/runs";
import type { Typesetter } from "../type/typesetter";

const WINDOW_HEIGHT = 330;
const WINDOW_ASPECT = 0.8;

const leaveSpace = (height: number): Strip => ({ height: Math.max(0, height), marks: [] });

function setTitlePage(
  { set, design: { styles, full, height } }: Typesetter,
  { author, temple, visits }: BookContents,
  title: string
): Page {
  const words = [
    ...withGap(9, set(temple?.name ?? "", styles.caption, full, "centre")),
    ...withGap(40, set(title, styles.title, full, "centre")),
    { ...drawRule({ x: full.width / 2 - 24, width: 48 }, INKS.accent, 0.75), gap: 20, height: 20 },
    ...set(author, styles.author, full, "centre"),
    ...withGap(4, set(formatYears(visits), { ...styles.dedication, colour: INKS.muted }, full, "centre")),
  ];
  // A long title takes its room from the picture.
  const tall = Math.max(0, Math.min(WINDOW_HEIGHT, height - sumHeights(words)));
  const box = { x: (full.width - tall * WINDOW_ASPECT) / 2, y: 0, width: tall * WINDOW_ASPECT, height: tall };
  const strips: Strip[] = [{ height: tall, marks: temple ? [{ kind: "place", place: temple, shape: "arch", ...box }] : [] }, ...words];
  return { strips: [leaveSpace(0.4 * (height - sumHeights(strips))), ...strips] };
}

/** The back of the title page: the dedication, and at its foot what the book holds and how it was made. */
function setImprintPage({ set, design }: Typesetter, { visits, isExcerpt }: BookContents, dedication: string, isWhole: boolean) {
  const { styles, full, height, line } = design;
  const column = inset(full, full.width / 8, full.width / 8);
  const [totals, mark] = [addUpVisits(visits), UNPRINTABLE_MARK];
  const paragraphs = [
    [isExcerpt && t`This book holds a selection from the journal, and its totals count only those visits.`],
    [describeVisitCounts(totals), describeWork(totals)],
    [!isWhole && t`${mark} marks writing that this book cannot print. The journal still has it.`],
    [t`Made with Temple Visit Tracker on ${{ date: formatDate(today()) }}.`, t`Set in Noto Serif.`],
  ];
  const imprint = paragraphs.flatMap((lines) => withGap(line / 2, set(lines.filter(Boolean).join("\n"), styles.caption, column, "centre")));
  const words = dedication.split(/\n\s*\n/).flatMap((paragraph) => withGap(line, set(paragraph, styles.dedication, column, "centre")));
  const spare = height - sumHeights([...words, ...imprint]) - 1;
  const strips = [leaveSpace(0.3 * spare), ...words, leaveSpace(0.7 * spare), ...keepTogether(imprint)];
  return paginate([{ title: "", strips }], design);
}

export function setTitlePages(type: Typesetter, contents: BookContents, { title, dedication }: BookOptions) {
  const isWhole = [title, dedication, contents.author, ...contents.visits.flatMap(listTexts)].every(
    (text) => type.toPrintable(text).isWhole
  );
  return [setTitlePage(type, contents, title), ...setImprintPage(type, contents, dedication, isWhole)];
}
