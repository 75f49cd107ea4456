import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useVisitSelection } from "@/hooks/visits/useVisitList";
import { useVisitsPerYear } from "@/hooks/visits/useVisits";
import { isNarrowed, WHOLE_JOURNAL, type VisitSelection } from "@/models/visits/visitList";

export type Extent = "all" | "year" | "selection";

/** How much of the journal the book holds. A choice that another person's journal lacks gives way to one that it has. */
export function useExtent() {
  const params = useLocalSearchParams<{ year?: string; period?: string }>();
  const inVisitsTab = useVisitSelection(Number(params.period) || "overall");
  const years = useVisitsPerYear()?.map(({ year }) => year) ?? [];
  const [chosenYear, chooseYear] = useState(Number(params.year ?? params.period));
  const [chosen, choose] = useState<Extent>(params.period && isNarrowed(inVisitsTab) ? "selection" : chosenYear ? "year" : "all");
  const year = years.includes(chosenYear) ? chosenYear : years[0];
  const selections = new Map<Extent, VisitSelection>([["all", WHOLE_JOURNAL]]);
  if (year) selections.set("year", { ...WHOLE_JOURNAL, period: year });
  if (isNarrowed(inVisitsTab)) selections.set("selection", inVisitsTab);
  return {
    extents: [...selections.keys()],
    extent: selections.has(chosen) ? chosen : "all",
    selection: selections.get(chosen) ?? WHOLE_JOURNAL,
    years,
    year,
    choose,
    chooseYear,
  };
}
