import { usePlaceListStore } from "@/stores/placeListStore";
import { useLocationStatus } from "./useLocationStatus";

/** The order in effect: the chosen one, unless that is Nearest and there is no position. */
export function usePlaceOrder() {
  const chosen = usePlaceListStore(({ order }) => order);
  const location = useLocationStatus();
  const lacksPosition = chosen === "nearest" && !location.here;
  return { order: lacksPosition ? ("alphabetical" as const) : chosen, lacksPosition, location };
}

export type PlaceOrdering = ReturnType<typeof usePlaceOrder>;
