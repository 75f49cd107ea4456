import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { selectGoals, selectGoalYears } from "@/db/goals";
import { selectQuotes } from "@/db/quotes";
import { selectSummary } from "@/db/summary";
import type { Period } from "@/models/calendar";
import { appQueryClient } from "@/query/client";
import { sqlQueryOptions } from "@/query/invalidation";
import { useThisYear } from "./useToday";
import { useVisitsPerYear, usualVisitQuery, visitsPerYearQuery } from "./visits/useVisits";

const summaryQuery = (period: Period) => sqlQueryOptions("summary/period", selectSummary, period);
const goalsQuery = (year: number) => sqlQueryOptions("goals/ofYear", selectGoals, year);
const quotesQuery = sqlQueryOptions("once/quotes", selectQuotes);

export const useSummary = (period: Period) => useQuery({ ...summaryQuery(period), placeholderData: keepPreviousData }).data;

export const useGoals = (year: number) => useQuery(goalsQuery(year)).data;

/** Reads the periods while the user chooses among them. One at a time, so that no other read or write waits for them all. */
export async function readPeriodsAhead(periods: Period[]) {
  for (const period of periods) {
    await appQueryClient.prefetchQuery(summaryQuery(period));
    if (period !== "overall") await appQueryClient.prefetchQuery(goalsQuery(period));
  }
}

export const useQuotes = () => useQuery(quotesQuery).data;

/** Lets Summary be drawn once at launch, and not again as each read arrives. */
export const readSummaryAhead = (year: number) =>
  Promise.all([
    readPeriodsAhead([year]),
    appQueryClient.prefetchQuery(quotesQuery),
    appQueryClient.prefetchQuery(goalsQuery(year - 1)),
    appQueryClient.prefetchQuery(usualVisitQuery),
    appQueryClient.prefetchQuery(visitsPerYearQuery),
  ]);

/** This year and last, every year with a visit or a goal, and any others given, newest first. */
export function useJournalYears(others?: number[]) {
  const thisYear = useThisYear();
  const withVisits = useVisitsPerYear();
  const withGoals = useQuery(sqlQueryOptions("goals/years", selectGoalYears)).data;
  const years = [thisYear, thisYear - 1, withVisits?.map(({ year }) => year), withGoals, others].flatMap((some) => some ?? []);
  return [...new Set(years)].sort((a, b) => b - a);
}
