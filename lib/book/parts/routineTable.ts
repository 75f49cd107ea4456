// The visits of a year that have nothing written about them.
import { t } from "@lingui/core/macro";
import type { BookVisit, Entry } from "@/models/book/contents";
import { formatMonth, isDay } from "@/models/calendar";
import { listGroups } from "@/utils/groupBy";
import { INKS } from "../layout/design";
import { drawRule, joinCells, keepEnds, keepWithNext, stack, withFirst, withGap, withMarks, type Strip } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setNames, setReached } from "./visitDetails";

const GUTTER = 10;

function getColumns({ design: { side, full, main } }: Typesetter) {
  const month = side ?? { x: 0, width: 42 };
  const days = { x: side ? main.x : month.width + GUTTER, width: side ? 70 : 66 };
  const start = days.x + days.width + GUTTER;
  const rest = { x: start, width: full.width - start };
  const place = { x: start, width: 0.54 * rest.width - GUTTER };
  return { month, days, place, work: { x: start + 0.54 * rest.width, width: 0.46 * rest.width }, rest };
}

const hasDetails = ({ visit, achievements }: BookVisit) => achievements.length + visit.names.length > 0;

/** Days of one month that went the same way share a row, as a temple worker's do. */
const getRowKey = ({ date, visits }: Entry) =>
  isDay(date) && !visits.some(hasDetails)
    ? JSON.stringify(visits.map(({ place, description }) => [place.id, description.work]))
    : visits[0]!.visit.id;

function setRow(type: Typesetter, entries: [Entry, ...Entry[]]) {
  const { styles } = type.design;
  const columns = getColumns(type);
  const lines = entries[0].visits.flatMap((visit) => {
    const { work } = visit.description;
    const done = work && entries.length > 1 ? t({ message: `${work} each day`, comment: "work is, say, “5 hours served”" }) : work;
    return [
      ...joinCells([
        type.set(visit.place.name, styles.table, work ? columns.place : columns.rest),
        type.set(done, styles.table, columns.work),
      ]),
      ...setNames(type, visit, columns.rest),
      ...setReached(type, visit, columns.rest),
    ];
  });
  const days = type.set(entries.map(({ date }) => (isDay(date) ? Number(date.slice(8)) : "–")).join(", "), styles.table, columns.days);
  return keepEnds(joinCells([days, lines]).map((strip, index) => ({ ...lines[index], ...strip })));
}

export function setRoutineTable(type: Typesetter, title: string, entries: Entry[]): Strip[] {
  const { styles, side, main, line } = type.design;
  const columns = getColumns(type);
  const setHead = (text: string) =>
    keepWithNext([...type.set(text, styles.label, main), ...withGap(line / 5, [drawRule(main, INKS.rule)])]);

  const rows = listGroups(entries, ({ date }) => date.slice(0, 7)).flatMap((inMonth, monthIndex) => {
    const month = inMonth[0].date.slice(5, 7);
    const name = month ? formatMonth(month, side ? "name" : "abbreviation") : inMonth[0].date;
    const label = stack(
      type.set(
        name,
        { ...styles.label, leading: styles.table.leading + 1.4 * Number(side !== null) },
        columns.month,
        side ? "right" : "left"
      )
    ).marks;
    const rule = monthIndex > 0 ? drawRule(main, INKS.faint).marks.map((mark) => ({ ...mark, y: -line / 8 })) : [];
    return listGroups(inMonth, getRowKey).flatMap((alike, index) => {
      const row = setRow(type, alike);
      const atTop = () => [...setHead(t`${title}, continued`), ...withGap(line / 5, withMarks(label, row.slice(0, 1)))];
      return index > 0 ? withFirst(row, { atTop }) : withFirst(withMarks([...rule, ...label], row), { atTop, gap: line / 4 });
    });
  });
  return rows.length > 0 ? [...setHead(title), ...withGap(line / 5, keepEnds(rows))] : [];
}
