import { router } from "expo-router";
import { useState } from "react";
import { placeRoute } from "../routes";
import { useHasTwoPanes } from "../useRoom";

/** A place opens beside the list or map where there is room, and otherwise over it. */
export function usePlaceChoice() {
  const hasTwoPanes = useHasTwoPanes();
  const [chosenId, setChosenId] = useState<string>();

  function open(id: string) {
    if (hasTwoPanes || chosenId) setChosenId(id);
    if (!hasTwoPanes) router.navigate(placeRoute(id));
  }

  return { chosenId, open };
}

export type PlaceChoice = ReturnType<typeof usePlaceChoice>;
