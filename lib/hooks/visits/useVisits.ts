import { useQuery } from "@tanstack/react-query";
import { selectPlace } from "@/db/places";
import { selectVisitsPerYear } from "@/db/visits/counts";
import { selectOnThisDay } from "@/db/visits/list";
import { selectRecentlyEntered, selectStarredVisits, selectUsualVisit, selectVisit } from "@/db/visits/visits";
import { locatePhoto } from "@/device/photos/photoStore";
import { locateThumbnail } from "@/device/photos/thumbnails";
import type { Day } from "@/models/calendar";
import { sqlQueryOptions } from "@/query/invalidation";

export const visitsPerYearQuery = sqlQueryOptions("visits/perYear", selectVisitsPerYear);

export const useVisitsPerYear = () => useQuery(visitsPerYearQuery).data;

export const useVisit = (id: string) => useQuery(sqlQueryOptions("visits/one", selectVisit, id)).data;

/** Read once for each opening of the form, so that its own save or delete does not replace it. */
export const useVisitToEdit = (id: string) => useQuery({ ...sqlQueryOptions("once/visitToEdit", selectVisit, id), gcTime: 0 }).data;

export const useRecentlyEntered = () => useQuery(sqlQueryOptions("visits/recentlyEntered", selectRecentlyEntered)).data;

export const useStarredVisits = () => useQuery(sqlQueryOptions("visits/starred", selectStarredVisits)).data;

export const usualVisitQuery = sqlQueryOptions("summary/usual", async (sql) => {
  const visit = await selectUsualVisit(sql);
  const place = visit && (await selectPlace(sql, visit.placeId));
  return visit && place ? { visit, place } : null;
});

export const useUsualVisit = () => useQuery(usualVisitQuery).data;

export const useOnThisDay = (today: Day) => useQuery(sqlQueryOptions("summary/onThisDay", selectOnThisDay, today)).data;

/** Undefined while looking; null when the file is missing. */
export const useStoredPhoto = (name: string) =>
  useQuery({ queryKey: ["photo", name], queryFn: () => locatePhoto(name).catch(() => null), gcTime: 0 }).data;

export const useThumbnail = (name: string) =>
  useQuery({ queryKey: ["thumbnail", name], queryFn: ({ signal }) => locateThumbnail(name, signal).catch(() => null), gcTime: 0 }).data;
