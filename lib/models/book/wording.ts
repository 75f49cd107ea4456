import { plural } from "@lingui/core/macro";
import { getYear } from "../calendar";
import type { BookVisit, Totals } from "./contents";

/** "24 temple visits · 3 temples · 2 visits to other places". */
export const describeVisitCounts = ({ templeVisits, temples, otherVisits }: Totals) =>
  [
    templeVisits > 0 && plural(templeVisits, { one: "# temple visit", other: "# temple visits" }),
    temples > 1 && plural(temples, { one: "# temple", other: "# temples" }),
    otherVisits > 0 && plural(otherVisits, { one: "# visit to another place", other: "# visits to other places" }),
  ]
    .filter(Boolean)
    .join(" · ");

/** "1974–2026", or the one year. */
export const formatYears = (visits: BookVisit[]) =>
  [...new Set([visits[0], visits.at(-1)].map((end) => end && getYear(end.visit.date)))].join("–");
