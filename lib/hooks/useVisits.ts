import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { read } from "@/db/connection";
import { selectVisitsPerYear } from "@/db/tallies";
import { selectLastEntered, selectVisit, selectVisitPage, type VisitCursor } from "@/db/visits";
import { locatePhoto } from "@/device/photoStore";
import type { Period } from "@/models/calendar";
import { keyFor, readOf } from "@/query/topics";

const VISITS_PER_PAGE = 60;

export function useVisitPages(period: Period) {
  const { data, isRefetching, fetchNextPage } = useInfiniteQuery({
    queryKey: keyFor("visitPages", period),
    queryFn: ({ pageParam }) => read((sql) => selectVisitPage(sql, period, pageParam, VISITS_PER_PAGE)),
    initialPageParam: null as VisitCursor | null,
    getNextPageParam: (page) => page[VISITS_PER_PAGE - 1],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  async function loadMore() {
    // The first call only joins a refresh in progress. Cancelling that would leave the earlier pages outdated.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { pages: data?.pages, loadMore };
}

export const useVisitsPerYear = () => useQuery(readOf("visitsPerYear", selectVisitsPerYear)).data;

export const useVisit = (id: string) => useQuery(readOf("visit", selectVisit, id)).data;

/** Read once for each opening of the form, so that its own save or delete does not replace it. */
export const useVisitToEdit = (id: string) => useQuery({ ...readOf("visitToEdit", selectVisit, id), gcTime: 0 }).data;

export const useLastEntered = () => useQuery(readOf("lastEntered", selectLastEntered)).data;

/** Undefined while looking; null when the file is missing. */
export const useStoredPhoto = (name: string) =>
  useQuery({ queryKey: ["photo", name], queryFn: () => locatePhoto(name).catch(() => null), gcTime: 0 }).data;
