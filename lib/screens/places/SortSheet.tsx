import { View } from "react-native";
import { ChoiceRow } from "@/components/ui/Choices";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { useChooseOrder } from "@/hooks/places/useChooseOrder";
import type { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { NEAREST_HINTS, ORDER_NAMES, ordersFor, type PlaceOrder } from "@/models/places/placeList";
import { usePlaceListStore } from "@/stores/placeListStore";

interface Props extends SheetControl {
  order: PlaceOrder;
  location: ReturnType<typeof useLocationStatus>;
}

export function SortSheet({ order, location, ...sheet }: Props) {
  const { state } = location;
  const orders = usePlaceListStore(ordersFor);
  const choose = useChooseOrder(location, sheet);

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
