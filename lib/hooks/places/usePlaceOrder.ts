import { t } from "@lingui/core/macro";
import { LAST_POSITION_HINT, NEAREST_HINTS } from "@/models/places/placeList";
import { usePlaceListStore } from "@/stores/placeListStore";
import { useLocationStatus } from "./useLocationStatus";

/** The order in effect: the chosen one, unless that is Nearest and no position has been found. */
export function usePlaceOrder() {
  const chosen = usePlaceListStore(({ order }) => order);
  const location = useLocationStatus();
  const lacksPosition = chosen === "nearest" && !location.lastPoint;
  const isOutdated = chosen === "nearest" && location.state === "no-fix";
  const hint = lacksPosition ? NEAREST_HINTS[location.state] : isOutdated ? LAST_POSITION_HINT : undefined;
  return { order: lacksPosition ? ("alphabetical" as const) : chosen, hint: hint && t(hint), location };
}

export type PlaceOrdering = ReturnType<typeof usePlaceOrder>;
