import { startTransition, useEffect, useRef } from "react";
import { View } from "react-native";
import { ChoiceRow } from "@/components/ui/Choices";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import type { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { ORDER_NAMES, ordersFor, type PlaceOrder } from "@/models/places/placeList";
import { arrangePlaces, usePlaceListStore } from "@/stores/placeListStore";

const ALLOW_LOCATION = "Allow location to sort by distance";

export const NEAREST_HINTS = {
  known: undefined,
  unasked: ALLOW_LOCATION,
  denied: ALLOW_LOCATION,
  searching: "Finding your location…",
  "no-fix": "Your location could not be found. Check that location is turned on, then choose Nearest again.",
};

interface Props extends SheetControl {
  order: PlaceOrder;
  location: ReturnType<typeof useLocationStatus>;
}

export function SortSheet({ order, location: { state, here, ask }, ...sheet }: Props) {
  const orders = usePlaceListStore(ordersFor);
  const wanted = useRef<PlaceOrder>(null);
  useEffect(() => {
    wanted.current = null;
  }, [sheet.open]);

  async function choose(next: PlaceOrder) {
    wanted.current = next;
    if (next === "nearest") {
      const finding = ask();
      // With a position already, sort at once and let the fresh one follow. Without, another choice or closing the sheet meanwhile wins.
      if (!here && ((await finding).state !== "known" || wanted.current !== next)) return;
    }
    arrangePlaces({ order: next });
    // The new order is drawn before the sheet starts to slide.
    startTransition(sheet.onClose);
  }

  return (
    <Sheet title="Sort places" {...sheet}>
      <View role="radiogroup" aria-label="Sort by">
        {orders.map((option) => (
          <ChoiceRow
            key={option}
            label={ORDER_NAMES[option]}
            chosen={option === order}
            disabled={option === "nearest" && state === "denied"}
            hint={option === "nearest" && state !== "unasked" ? NEAREST_HINTS[state] : undefined}
            onPress={() => void choose(option)}
          />
        ))}
      </View>
      {state === "denied" && <SystemSettingsButton />}
    </Sheet>
  );
}
