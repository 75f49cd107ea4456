import { useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { createContext, use } from "react";

/** False in a hidden tab, and in a form that is about to close. A function, so that a change draws nothing anew. */
export const NeedsReads = createContext<() => boolean>(() => true);

/** A query that is neither run nor refreshed while its screen has no need of it. `refreshOutdated` catches up. */
export function useRead<Stored, Data = Stored, Key extends QueryKey = QueryKey>(options: UseQueryOptions<Stored, Error, Data, Key>) {
  const needsReads = use(NeedsReads);
  return useQuery({ ...options, enabled: options.enabled === false ? false : needsReads });
}
