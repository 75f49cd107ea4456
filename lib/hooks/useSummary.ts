import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { selectGoals, selectGoalYears } from "@/db/goals";
import { selectQuotes } from "@/db/quotes";
import { selectSummary } from "@/db/tallies";
import type { Period } from "@/models/calendar";
import { readOf } from "@/query/topics";
import { useThisYear } from "./useToday";
import { useVisitsPerYear } from "./useVisits";

export const useSummary = (period: Period) =>
  useQuery({ ...readOf("summary", selectSummary, period), placeholderData: keepPreviousData }).data;

export const useGoals = (year: number) => useQuery(readOf("goals", selectGoals, year)).data;

export const useQuotes = () => useQuery(readOf("quotes", selectQuotes)).data;

/** This year, every year with a visit or a goal, and any others given, newest first. */
export function useJournalYears(...others: number[]) {
  const thisYear = useThisYear();
  const withVisits = useVisitsPerYear()?.map(({ year }) => year) ?? [];
  const withGoals = useQuery(readOf("goalYears", selectGoalYears)).data ?? [];
  return [...new Set([thisYear, ...withVisits, ...withGoals, ...others])].sort((a, b) => b - a);
}
