// A day that gets room.
import { t } from "@lingui/core/macro";
import { isAtTemple, isMemorable, listTexts, type BookVisit, type Entry } from "@/models/book/contents";
import { formatMonth, formatWeekday, isDay, type VisitDate } from "@/models/calendar";
import {
  inset,
  keepEnds,
  keepJoined,
  keepTogether,
  keepWithNext,
  moveDown,
  stack,
  withFirst,
  withGap,
  withMarks,
  type Column,
  type Mark,
  type Strip,
} from "../layout/strips";
import type { PhotoSizes } from "../photos";
import { UNPRINTABLE_MARK } from "../type/runs";
import type { Typesetter } from "../type/typesetter";
import { setDrawing, setPhoto } from "./pictures";
import { setNames, setReached } from "./visitDetails";

/** An entry of up to this many strips stays on one page. */
const SHORT_ENTRY = 7;

/** The day's number, with its month and weekday to the left. */
function hangDate({ set, measure, design: { styles } }: Typesetter, date: VisitDate, side: Column): Mark[] {
  const [year = "", month, day] = date.split("-");
  const column = day ? inset(side, -12, measure(String(Number(day)), styles.dayNumber) + 5) : side;
  const words = stack([
    ...set(month ? formatMonth(month) : year, styles.label, column, "right"),
    ...set(isDay(date) ? formatWeekday(date) : "", styles.caption, column, "right"),
  ]);
  const number = stack(set(day ? String(Number(day)) : "", styles.dayNumber, side, "right"));
  return [...moveDown(number.marks, 0.4), ...moveDown(words.marks, day ? 1.6 : 4.6)];
}

function setHeading({ set, measure, design: { styles, main } }: Typesetter, { visit, description }: BookVisit) {
  const { size, leading } = styles.heading;
  const column = inset(main, 0, visit.starred ? 1.5 * size : 0);
  const lines = set(description.heading, styles.heading, column);
  const end = column.x + (lines.length === 1 ? measure(description.heading, styles.heading) : column.width);
  const star: Mark = { kind: "star", x: end + size / 2, y: (leading - 0.8 * size) / 2, size: 0.85 * size };
  const strips = [...withMarks(visit.starred ? [star] : [], lines), ...set(description.subheading, styles.subheading, main)];
  if (!visit.starred && !visit.title) return strips;
  return withFirst(strips, { bookmark: { title: description.heading, level: visit.starred ? "starred" : "titled" } });
}

/** Empty lines part paragraphs. Any other line break is kept as it was typed. */
function setNotes({ set, toPrintable, design: { styles, main, line } }: Typesetter, notes: string) {
  const paragraphs = toPrintable(notes).text.split(/\n\s*\n/);
  return withGap(
    line / 4,
    paragraphs.flatMap((paragraph) => withGap(line / 2, keepEnds(set(paragraph, styles.body, main))))
  );
}

function setRemarks(type: Typesetter, bookVisit: BookVisit, lacksPhoto: boolean) {
  const { styles, main, line } = type.design;
  const mark = UNPRINTABLE_MARK;
  const remarks = [
    listTexts(bookVisit).some((text) => !type.toPrintable(text).isWhole) &&
      t`${mark} marks writing that this book cannot print. The journal still has it.`,
    lacksPhoto && t`This visit’s photo was missing when the book was made.`,
  ];
  return withGap(line / 4, type.set(remarks.filter(Boolean).join("\n"), styles.caption, main));
}

const isNewTemple = (visit: BookVisit) => visit.isFirst && isAtTemple(visit) && !visit.place.own;

/** Where the visit has no photo, `drawsPlace` gives it a drawing. */
export function setVisit(type: Typesetter, bookVisit: BookVisit, photoSizes: PhotoSizes, drawsPlace = isNewTemple(bookVisit)) {
  const { styles, main, line } = type.design;
  const { visit, place, description } = bookVisit;
  const size = visit.photo ? photoSizes.get(visit.photo) : undefined;
  const drawing = drawsPlace ? [setDrawing(type.design, place)] : [];
  const picture = visit.photo && size ? [setPhoto(type.design, visit.photo, size)] : drawing;
  const details = [
    ...withGap(line / 3, keepEnds([...type.set(description.work, styles.detail, main), ...setNames(type, bookVisit, main)])),
    ...setRemarks(type, bookVisit, visit.photo !== null && !size),
  ];
  const story = [...setNotes(type, description.notes), ...withGap(line / 2, picture)];
  return [keepTogether(setHeading(type, bookVisit)), story, details, keepTogether(setReached(type, bookVisit, main))].reduce(keepJoined);
}

/** The day's visits that have nothing written about them. */
function setOtherVisits(type: Typesetter, visits: BookVisit[]) {
  const { styles, main, line } = type.design;
  if (visits.length === 0) return [];
  const lines = visits.flatMap((visit) => [
    ...type.set([visit.place.name, visit.description.work].filter(Boolean).join(" · "), styles.table, main),
    ...setNames(type, visit, main),
    ...setReached(type, visit, main),
  ]);
  return [...withGap(line / 2, keepWithNext(type.set(t`Also that day`, styles.label, main))), ...keepEnds(lines)];
}

export function setEntry(type: Typesetter, { date, visits }: Entry, photoSizes: PhotoSizes): Strip[] {
  const { styles, side, main, line } = type.design;
  const told = visits.filter(isMemorable).flatMap((visit) => withGap(line, setVisit(type, visit, photoSizes)));
  const strips = keepJoined(
    told,
    setOtherVisits(
      type,
      visits.filter((visit) => !isMemorable(visit))
    )
  );
  const dated = side
    ? withMarks(hangDate(type, date, side), strips)
    : [...keepWithNext(type.set(visits[0]!.description.date, styles.label, main)), ...withGap(0, strips)];
  return withGap(1.6 * line, dated.length <= SHORT_ENTRY ? keepTogether(dated) : dated);
}
