import { useQueries } from "@tanstack/react-query";
import type { Sql } from "@/db/sql";
import { selectVisitsPerYear } from "@/db/visits/counts";
import { selectOnThisDay } from "@/db/visits/list";
import {
  selectOrdinanceHabits,
  selectPlacesOnDate,
  selectRecentlyEntered,
  selectStarredVisits,
  selectUnusedTitles,
  selectUsualVisit,
  selectVisit,
} from "@/db/visits/visits";
import { locatePhoto } from "@/device/photos/photoStore";
import { locateThumbnail } from "@/device/photos/thumbnails";
import type { Day, VisitDate } from "@/models/calendar";
import type { Person, PersonId } from "@/models/people/person";
import { personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";
import { selectShownPlace } from "../places/usePlaces";
import { useRead } from "../useRead";

export const visitsPerYearQuery = (personId: PersonId) => personalQueryOptions("visits/perYear", selectVisitsPerYear, personId);

export const useVisitsPerYear = () => useRead(visitsPerYearQuery(usePersonId())).data;

export const useVisit = (id: string) => useRead(personalQueryOptions("visits/one", selectVisit, usePersonId(), id)).data;

/** Read once for each opening of the form, so that its own save or delete does not replace it. */
export const useVisitToEdit = (id: string) =>
  useRead({ ...personalQueryOptions("once/visitToEdit", selectVisit, usePersonId(), id), gcTime: 0 }).data;

export const useRecentlyEntered = () => useRead(personalQueryOptions("visits/recentlyEntered", selectRecentlyEntered, usePersonId())).data;

const habitsQuery = (personId: PersonId) => ({ ...personalQueryOptions("once/habits", selectOrdinanceHabits, personId), gcTime: 0 });

/** By person. Read once for each opening of the form, and undefined until everyone's is known. */
export function useOrdinanceHabits(people: Person[]) {
  const results = useQueries({ queries: people.map(({ id }) => habitsQuery(id)) });
  return results.every(({ data }) => data) ? new Map(people.map(({ id }, index) => [id, results[index]?.data])) : undefined;
}

export const useUnusedTitles = (titles: string[]) =>
  useRead(personalQueryOptions("visits/unusedTitles", selectUnusedTitles, usePersonId(), titles)).data;

export const usePlacesOnDate = (date: VisitDate) =>
  useRead(personalQueryOptions("visits/placesOnDate", selectPlacesOnDate, usePersonId(), date)).data;

export const useStarredVisits = () => useRead(personalQueryOptions("visits/starred", selectStarredVisits, usePersonId())).data;

async function selectUsualVisitWithPlace(sql: Sql, personId: PersonId) {
  const visit = await selectUsualVisit(sql, personId);
  const place = visit && (await selectShownPlace(sql, visit.placeId));
  return visit && place ? { visit, place } : null;
}

export const usualVisitQuery = (personId: PersonId) => personalQueryOptions("summary/usual", selectUsualVisitWithPlace, personId);

export const useUsualVisit = () => useRead(usualVisitQuery(usePersonId())).data;

export const onThisDayQuery = (personId: PersonId, today: Day) =>
  personalQueryOptions("summary/onThisDay", selectOnThisDay, personId, today);

export const useOnThisDay = (today: Day) => useRead(onThisDayQuery(usePersonId(), today)).data;

/** Undefined while looking; null when the file is missing. */
export const useStoredPhoto = (name: string) =>
  useRead({ queryKey: ["photo", name], queryFn: () => locatePhoto(name).catch(() => null), gcTime: 0 }).data;

export const useThumbnail = (name: string) =>
  useRead({ queryKey: ["thumbnail", name], queryFn: ({ signal }) => locateThumbnail(name, signal).catch(() => null), gcTime: 0 }).data;
