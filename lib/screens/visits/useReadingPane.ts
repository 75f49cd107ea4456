import { router } from "expo-router";
import { useState } from "react";
import { visitRoute } from "@/hooks/routes";
import { useHasTwoPanes } from "@/hooks/useRoom";
import { useReadingPage, type WantedPage } from "@/hooks/visits/useVisitList";
import { toSelectionKey, type VisitSelection } from "@/models/visits/visitList";
import { usePersonId } from "@/stores/peopleStore";

/** Where there is room, a visit opens as a page beside the list, which starts on its first. Otherwise it opens in its form. */
export function useReadingPane(selection: VisitSelection) {
  const hasTwoPanes = useHasTwoPanes();
  const key = toSelectionKey(selection) + usePersonId();
  const [chosen, setChosen] = useState<{ key: string; wanted: WantedPage }>();
  const wanted = chosen?.key === key ? chosen.wanted : undefined;
  const isReading = hasTwoPanes || wanted !== undefined;
  const page = useReadingPage(selection, wanted ?? { position: 0 }, isReading);
  const onTurn = (next: WantedPage) => setChosen({ key, wanted: next });

  function open(id: string, position: number) {
    if (isReading) onTurn({ id, position });
    if (!hasTwoPanes) router.navigate(visitRoute(id));
  }

  return { page: isReading ? page : undefined, onTurn, open };
}
