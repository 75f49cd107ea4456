import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { selectVisitsPerYear } from "@/db/visits/counts";
import { selectNewestVisits } from "@/db/visits/list";
import { selectRecentlyEntered, selectUsualVisit, selectVisit } from "@/db/visits/visits";
import { locatePhoto } from "@/device/photos/photoStore";
import type { Period } from "@/models/calendar";
import { sqlQueryOptions } from "@/query/topics";

const FIRST_COUNT = 60;

/** One read that doubles as the user scrolls. Separate pages would each be read again, in turn, after every save. */
export function useNewestVisits(period: Period) {
  const [reach, setReach] = useState({ period, count: FIRST_COUNT });
  const count = reach.period === period ? reach.count : FIRST_COUNT;
  const { data } = useQuery({
    ...sqlQueryOptions("visitList/newest", selectNewestVisits, period, count),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function loadMore() {
    if (data?.length === count) setReach({ period, count: 2 * count });
  }

  return { visits: data, loadMore };
}

export const useVisitsPerYear = () => useQuery(sqlQueryOptions("visits/perYear", selectVisitsPerYear)).data;

export const useVisit = (id: string) => useQuery(sqlQueryOptions("visits/one", selectVisit, id)).data;

/** Read once for each opening of the form, so that its own save or delete does not replace it. */
export const useVisitToEdit = (id: string) => useQuery({ ...sqlQueryOptions("once/visitToEdit", selectVisit, id), gcTime: 0 }).data;

export const useRecentlyEntered = () => useQuery(sqlQueryOptions("visits/recentlyEntered", selectRecentlyEntered)).data;

export const useUsualVisit = () => useQuery(sqlQueryOptions("summary/usual", selectUsualVisit)).data;

/** Undefined while looking; null when the file is missing. */
export const useStoredPhoto = (name: string) =>
  useQuery({ queryKey: ["photo", name], queryFn: () => locatePhoto(name).catch(() => null), gcTime: 0 }).data;
