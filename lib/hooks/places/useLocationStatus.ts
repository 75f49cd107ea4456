import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { findWhereabouts } from "@/device/location";
import type { Whereabouts } from "@/models/geo";
import { readCache } from "@/query/client";

const find = (ask: boolean) => findWhereabouts(ask).catch((): Whereabouts => ({ state: "no-fix" }));

const whereaboutsRead = queryOptions({ queryKey: ["whereabouts"], queryFn: () => find(false), staleTime: 0, refetchOnWindowFocus: true });

/** Takes a fresh position, prompting for permission if the user has not been asked. */
export async function askWhereabouts() {
  const whereabouts = await find(true);
  await readCache.cancelQueries(whereaboutsRead);
  readCache.setQueryData(whereaboutsRead.queryKey, whereabouts);
  return whereabouts;
}

/** Never prompts by itself; `ask` does. */
export function useWhereabouts() {
  const { data } = useQuery(whereaboutsRead);
  const { mutateAsync, isPending } = useMutation({ mutationFn: askWhereabouts });
  const here = data?.state === "known" ? data.point : null;
  return {
    // The last position serves while a fresh one is on its way.
    state: !data || (isPending && !here) ? ("searching" as const) : data.state,
    here,
    ask: () => mutateAsync(),
  };
}
