import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { findLocationStatus } from "@/device/location";
import type { LocationStatus, Point } from "@/models/geo";
import { appQueryClient } from "@/query/client";

const REFRESH_MS = 60_000;

const LOCATION_KEY = ["location"];

/** `lastPoint` outlives a failed fix, but not a withdrawn permission. */
type FoundLocation = LocationStatus & { lastPoint?: Point };

async function find(ask: boolean): Promise<FoundLocation> {
  const status = await findLocationStatus(ask).catch((): LocationStatus => ({ state: "no-fix" }));
  if (status.state === "known") return { ...status, lastPoint: status.point };
  return status.state === "no-fix" ? { ...status, lastPoint: appQueryClient.getQueryData<FoundLocation>(LOCATION_KEY)?.lastPoint } : status;
}

const locationQuery = queryOptions({
  queryKey: LOCATION_KEY,
  queryFn: () => find(false),
  staleTime: 0,
  refetchOnWindowFocus: true,
  refetchInterval: REFRESH_MS,
});

/** Takes a fresh position, prompting for permission if the user has not been asked. */
export async function askForLocation() {
  const location = await find(true);
  await appQueryClient.cancelQueries(locationQuery);
  appQueryClient.setQueryData(locationQuery.queryKey, location);
  return location;
}

/** Follows the user while the screen is in front. Never prompts by itself; `ask` does. */
export function useLocationStatus() {
  const { data } = useQuery({ ...locationQuery, enabled: useIsFocused() });
  const { mutateAsync, isPending } = useMutation({ mutationFn: askForLocation });
  const here = data?.state === "known" ? data.point : null;
  return {
    // The last position serves while a fresh one is on its way.
    state: !data || (isPending && !here) ? ("searching" as const) : data.state,
    here,
    lastPoint: data?.lastPoint ?? null,
    ask: () => mutateAsync(),
  };
}
