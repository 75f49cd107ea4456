import { useState } from "react";
import { selectReadingPage, selectVisitWindow, selectYearCounts } from "@/db/visits/list";
import type { Period } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import { SEARCH_PAUSE_MS } from "@/models/search";
import { sumVisits, toSelectionKey, WHOLE_JOURNAL, type VisitSelection } from "@/models/visits/visitList";
import { parseSearchTerms } from "@/models/visits/visitSearch";
import { appQueryClient } from "@/query/client";
import { keepPreviousDataOf, personalQueryOptions } from "@/query/invalidation";
import { getPersonId, usePersonId } from "@/stores/peopleStore";
import { useVisitListStore } from "@/stores/visitListStore";
import { memoize } from "@/utils/memoize";
import { useUnlockedAchievements } from "../achievements/useAchievements";
import { usePlacesById, useVisitsPerPlace } from "../places/usePlaces";
import { useDebouncedSearch } from "../useDebouncedSearch";
import { hasNamesQuery } from "../useNames";
import { useRead } from "../useRead";

const shortLived = (personId: PersonId) => ({ placeholderData: keepPreviousDataOf(personId), gcTime: 0 });

/** The window moves by this many visits, and holds three times as many. */
const STEP = 20;

const windowQuery = (personId: PersonId, selection: VisitSelection, start: number) =>
  personalQueryOptions("visitList/window", selectVisitWindow, personId, selection, start, 3 * STEP);

export const readVisitsAhead = () =>
  Promise.all([
    appQueryClient.prefetchQuery(windowQuery(getPersonId(), WHOLE_JOURNAL, 0)),
    appQueryClient.prefetchQuery(hasNamesQuery(getPersonId())),
  ]);

/** What the Visits tab's search and filter select within a period. */
export function useVisitSelection(period: Period): VisitSelection {
  const personId = usePersonId();
  const { typed, filter } = useVisitListStore();
  const places = usePlacesById();
  const visited = useVisitsPerPlace();
  const achievements = useUnlockedAchievements();
  const selectionFor = memoize((search: string) => ({
    ...filter,
    period,
    terms: parseSearchTerms(
      search,
      [...(visited?.keys() ?? [])].flatMap((id) => places?.get(id) ?? []),
      achievements ?? []
    ),
  }));

  function readAhead(search: string) {
    // Not while SQLite is busy, or fast typing would queue a search for every letter.
    if (appQueryClient.isFetching({ queryKey: ["visitList"] }) > 0) return;
    void appQueryClient.prefetchQuery({ ...windowQuery(personId, selectionFor(search), 0), gcTime: 4 * SEARCH_PAUSE_MS });
  }

  return selectionFor(useDebouncedSearch(typed, readAhead));
}

/** The visits around the position last given to `moveTo`. So a save rereads the same few rows wherever the user has scrolled. */
export function useVisitWindow(selection: VisitSelection) {
  const personId = usePersonId();
  const key = toSelectionKey(selection) + personId;
  const [window, setWindow] = useState({ key, start: 0 });
  if (window.key !== key) setWindow({ key, start: 0 });
  const { data } = useRead({ ...windowQuery(personId, selection, window.start), ...shortLived(personId) });

  function moveTo(position: number) {
    const start = Math.max(0, Math.floor(position / STEP) - 1) * STEP;
    setWindow((current) => (current.start === start ? current : { ...current, start }));
  }

  return { window: data, moveTo };
}

/** The visit with that id, or else the one at that position. */
export interface WantedPage {
  id?: string;
  position: number;
}

export function useReadingPage(selection: VisitSelection, wanted: WantedPage, enabled = true) {
  const personId = usePersonId();
  return useRead({
    ...personalQueryOptions("visitList/page", selectReadingPage, personId, selection, wanted),
    ...shortLived(personId),
    enabled,
  }).data;
}

export function useVisitCount(selection: VisitSelection) {
  const personId = usePersonId();
  return useRead({
    ...personalQueryOptions("visitList/years", selectYearCounts, personId, selection),
    ...shortLived(personId),
    select: sumVisits,
  }).data;
}

export type ReadingPage = NonNullable<ReturnType<typeof useReadingPage>>;
