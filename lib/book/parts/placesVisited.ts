import { plural, t } from "@lingui/core/macro";
import { groupByPlace, isAtTemple, type BookVisit, type VisitedPlace } from "@/models/book/contents";
import { formatDate } from "@/models/calendar";
import { keepTogether, setGrid, splitColumn, stack, withGap, type Column } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setInColumns } from "./columns";
import { toSections } from "./section";

/** Up to this many are drawn large. */
const FEW_TEMPLES = 4;

function setCaption({ set, design: { styles } }: Typesetter, { place, since, count }: VisitedPlace, column: Column) {
  const date = formatDate(since);
  const visits = count === 1 ? date : plural(count, { one: `# visit since ${date}`, other: `# visits since ${date}` });
  return [...set(place.name, styles.tableHeading, column), ...set(visits, styles.caption, column)];
}

/** The temples as a wall of pictures, then the other places as a list, each in the order of first visits. */
export function setPlacesVisited(type: Typesetter, visits: BookVisit[]) {
  const { side, full, line } = type.design;
  const places = groupByPlace(visits);
  const temples = places.filter(isAtTemple);
  const wall = setGrid(temples, splitColumn(full, side && temples.length > FEW_TEMPLES ? 3 : 2, line), line, (visited, column) => {
    const height = column.width / 2;
    return stack([
      { height, marks: [{ kind: "place", place: visited.place, shape: "wide", ...column, y: 0, height }] },
      ...withGap(line / 3, setCaption(type, visited, column)),
    ]);
  });
  return [
    ...toSections(type, t`Temples visited`, wall),
    ...setInColumns(type, t`Other places visited`, side ? 2 : 1, (column) =>
      places.flatMap((visited) => (isAtTemple(visited) ? [] : withGap(line / 2, keepTogether(setCaption(type, visited, column)))))
    ),
  ];
}
