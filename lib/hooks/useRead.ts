import { useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { createContext, use } from "react";

/** A function, so that changing tabs draws nothing anew. */
export const IsTabChosen = createContext<() => boolean>(() => true);

/** A query that, in a hidden tab, is neither run nor refreshed until that tab is chosen. */
export function useRead<Stored, Data = Stored, Key extends QueryKey = QueryKey>(options: UseQueryOptions<Stored, Error, Data, Key>) {
  const isTabChosen = use(IsTabChosen);
  return useQuery({ ...options, enabled: options.enabled === false ? false : isTabChosen });
}
