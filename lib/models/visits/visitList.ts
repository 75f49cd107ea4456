import { t } from "@lingui/core/macro";
import type { Day, Period } from "../calendar";
import { nameOrdinances, type OrdinanceType } from "./ordinances";
import type { SearchTerm } from "./visitSearch";

export interface VisitFilter {
  placeId: string | null;
  ordinance: OrdinanceType | null;
  starred: boolean;
  withPhoto: boolean;
  withNotes: boolean;
}

export const NO_FILTER: VisitFilter = { placeId: null, ordinance: null, starred: false, withPhoto: false, withNotes: false };

export const describeVisitFilter = ({ period, ordinance, starred, withPhoto, withNotes }: VisitSelection, placeName: string | undefined) =>
  [
    period !== "overall" && String(period),
    placeName,
    ordinance && nameOrdinances(ordinance),
    starred && t`Starred`,
    withPhoto && t`With a photo`,
    withNotes && t`With notes`,
  ].filter((name) => typeof name === "string");

/** Which visits are listed or read. */
export interface VisitSelection extends VisitFilter {
  period: Period;
  terms: SearchTerm[];
  /** Only the visits on this day of earlier years. */
  onThisDay?: Day;
}

export const WHOLE_JOURNAL: VisitSelection = { ...NO_FILTER, period: "overall", terms: [] };

/** Whether a search or filter leaves out some of its period's visits. */
export const isNarrowed = (selection: VisitSelection) =>
  selection.terms.length > 0 || describeVisitFilter({ ...selection, period: "overall" }, selection.placeId ?? undefined).length > 0;

/** The same for as long as the user asks for the same, whatever a save changes about what the words find. */
export const toSelectionKey = (selection: VisitSelection) =>
  JSON.stringify({ ...selection, terms: selection.terms.map(({ word }) => word) });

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
