import { create } from "zustand";
import { NO_FILTER, type VisitFilter } from "@/models/visits/visitList";

export const useVisitListStore = create(() => ({
  typed: "",
  filter: NO_FILTER,
  /** How often the list was started afresh, which also forgets its year. */
  resets: 0,
}));

export const filterVisits = (change: Partial<VisitFilter>) =>
  useVisitListStore.setState(({ filter }) => ({ filter: { ...filter, ...change } }));

/** Clears the search, the year and all of the filter but this. */
export const showOnlyVisits = (only: Partial<VisitFilter> = {}) =>
  useVisitListStore.setState(({ resets }) => ({ typed: "", filter: { ...NO_FILTER, ...only }, resets: resets + 1 }));
