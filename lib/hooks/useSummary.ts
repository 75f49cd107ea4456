import { getLanguage } from "@/config/i18n";
import { selectGoals, selectGoalYears } from "@/db/goals";
import { selectQuotes } from "@/db/quotes";
import type { Sql } from "@/db/sql";
import { selectSummary } from "@/db/summary";
import { loadTranslation } from "@/locales";
import { today, type Period } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import { appQueryClient } from "@/query/client";
import { keepPreviousDataOf, personalQueryOptions, sqlQueryOptions } from "@/query/invalidation";
import { useBackupStore } from "@/stores/backupStore";
import { getCurrentPerson, getPersonId, usePersonId } from "@/stores/peopleStore";
import { achievementsQuery } from "./achievements/useAchievements";
import { backupStatusQuery } from "./backup/useBackupStatus";
import { templeQuery } from "./places/useTemple";
import { useRead } from "./useRead";
import { useThisYear } from "./useToday";
import { onThisDayQuery, useVisitsPerYear, usualVisitQuery, visitsPerYearQuery } from "./visits/useVisits";

const summaryQuery = (personId: PersonId, period: Period) => personalQueryOptions("summary/period", selectSummary, personId, period);
const goalsQuery = (personId: PersonId, year: number) => personalQueryOptions("goals/ofYear", selectGoals, personId, year);

/** Another language has only the verses of which there is a free edition. */
async function selectShownQuotes(sql: Sql) {
  const language = getLanguage();
  return language === "en" ? selectQuotes(sql) : (await loadTranslation(language)).quotes;
}

const quotesQuery = sqlQueryOptions("once/quotes", selectShownQuotes);

export function useSummary(period: Period) {
  const personId = usePersonId();
  return useRead({ ...summaryQuery(personId, period), placeholderData: keepPreviousDataOf(personId) }).data;
}

export const useGoals = (year: number) => useRead(goalsQuery(usePersonId(), year)).data;

/** Reads the periods while the user chooses among them. One at a time, so that no other read or write waits for them all. */
export async function readPeriodsAhead(periods: Period[]) {
  const personId = getPersonId();
  for (const period of periods) {
    await appQueryClient.prefetchQuery(summaryQuery(personId, period));
    if (period !== "overall") await appQueryClient.prefetchQuery(goalsQuery(personId, period));
  }
}

export const useQuotes = () => useRead(quotesQuery).data;

/** Lets Summary be drawn once at launch, and not again as each read arrives. */
export const readSummaryAhead = (year: number) =>
  Promise.all([
    readPeriodsAhead([year]),
    appQueryClient.prefetchQuery(quotesQuery),
    appQueryClient.prefetchQuery(backupStatusQuery(useBackupStore.getState(), today())),
    appQueryClient.prefetchQuery(templeQuery(getCurrentPerson())),
    appQueryClient.prefetchQuery(goalsQuery(getPersonId(), year - 1)),
    appQueryClient.prefetchQuery(usualVisitQuery(getPersonId())),
    appQueryClient.prefetchQuery(visitsPerYearQuery(getPersonId())),
    appQueryClient.prefetchQuery(onThisDayQuery(getPersonId(), today())),
    appQueryClient.prefetchQuery(achievementsQuery(getPersonId())),
  ]);

/** This year and last, every year with a visit or a goal, and any others given, newest first. */
export function useJournalYears(others?: number[]) {
  const thisYear = useThisYear();
  const withVisits = useVisitsPerYear();
  const withGoals = useRead(personalQueryOptions("goals/years", selectGoalYears, usePersonId())).data;
  const years = [thisYear, thisYear - 1, withVisits?.map(({ year }) => year), withGoals, others].flatMap((some) => some ?? []);
  return [...new Set(years)].sort((a, b) => b - a);
}
