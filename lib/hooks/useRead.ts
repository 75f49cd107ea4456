import { useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { createContext, use } from "react";

/** A function, so that changing tabs draws nothing anew. */
export const IsTabChosen = createContext<() => boolean>(() => true);

/** A query on the journal. A write leaves a hidden tab's alone, until that tab is chosen again. */
export function useRead<Stored, Data = Stored, Key extends QueryKey = QueryKey>(options: UseQueryOptions<Stored, Error, Data, Key>) {
  const isTabChosen = use(IsTabChosen);
  return useQuery({ ...options, enabled: options.enabled === false ? false : isTabChosen });
}
