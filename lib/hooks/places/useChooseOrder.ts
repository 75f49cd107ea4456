import { useEffect, useRef } from "react";
import type { PlaceOrder } from "@/models/places/placeList";
import { arrangePlaces } from "@/stores/placeListStore";
import type { useLocationStatus } from "./useLocationStatus";

/** Applies an order and closes its menu. Nearest first needs a position; another choice, or closing the menu meanwhile, wins. */
export function useChooseOrder({ lastPoint, ask }: ReturnType<typeof useLocationStatus>, menu: { open: boolean; onClose: () => void }) {
  const wanted = useRef<PlaceOrder>(null);
  useEffect(() => {
    wanted.current = null;
  }, [menu.open]);

  return async (order: PlaceOrder) => {
    wanted.current = order;
    if (order === "nearest") {
      const finding = ask();
      // With a position already, sort at once and let the fresh one follow.
      if (!lastPoint && ((await finding).state !== "known" || wanted.current !== order)) return;
    }
    arrangePlaces({ order });
    menu.onClose();
  };
}
