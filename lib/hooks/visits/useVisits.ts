import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { selectVisitsPerYear } from "@/db/visits/counts";
import { selectLastEntered, selectNewestVisits, selectVisit } from "@/db/visits/visits";
import { locatePhoto } from "@/device/photos/photoStore";
import type { Period } from "@/models/calendar";
import { readOf } from "@/query/topics";

const FIRST_COUNT = 60;

/** One read that doubles as the user scrolls. Separate pages would each be read again, in turn, after every save. */
export function useNewestVisits(period: Period) {
  const [reach, setReach] = useState({ period, count: FIRST_COUNT });
  const count = reach.period === period ? reach.count : FIRST_COUNT;
  const { data } = useQuery({ ...readOf("newestVisits", selectNewestVisits, period, count), placeholderData: keepPreviousData, gcTime: 0 });

  function loadMore() {
    if (data?.length === count) setReach({ period, count: 2 * count });
  }

  return { visits: data, loadMore };
}

export const useVisitsPerYear = () => useQuery(readOf("visitsPerYear", selectVisitsPerYear)).data;

export const useVisit = (id: string) => useQuery(readOf("visit", selectVisit, id)).data;

/** Read once for each opening of the form, so that its own save or delete does not replace it. */
export const useVisitToEdit = (id: string) => useQuery({ ...readOf("visitToEdit", selectVisit, id), gcTime: 0 }).data;

export const useLastEntered = () => useQuery(readOf("lastEntered", selectLastEntered)).data;

/** Undefined while looking; null when the file is missing. */
export const useStoredPhoto = (name: string) =>
  useQuery({ queryKey: ["photo", name], queryFn: () => locatePhoto(name).catch(() => null), gcTime: 0 }).data;
