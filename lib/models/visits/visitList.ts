import type { Period } from "../calendar";
import type { OrdinanceType } from "./visit";
import type { SearchTerm } from "./visitSearch";

export interface VisitFilter {
  placeId: string | null;
  ordinance: OrdinanceType | null;
  starred: boolean;
  withPhoto: boolean;
}

export const NO_FILTER: VisitFilter = { placeId: null, ordinance: null, starred: false, withPhoto: false };

/** Which visits are listed or read. */
export interface VisitSelection extends VisitFilter {
  period: Period;
  terms: SearchTerm[];
}

export const WHOLE_JOURNAL: VisitSelection = { ...NO_FILTER, period: "overall", terms: [] };

export interface YearCount {
  year: number;
  visits: number;
}

/** The list's rows: each year's heading, then its visits as their positions in the selection. */
export function buildVisitRows(years: YearCount[]) {
  const rows: (YearCount | number)[] = [];
  let position = 0;
  for (const year of years) {
    rows.push(year);
    for (let left = year.visits; left > 0; left--) rows.push(position++);
  }
  return rows;
}

export const sumVisits = (years: YearCount[]) => years.reduce((sum, { visits }) => sum + visits, 0);
