import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { ChoiceRow } from "@/components/ui/Choices";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { useChooseOrder } from "@/hooks/places/useChooseOrder";
import type { PlaceOrdering } from "@/hooks/places/usePlaceOrder";
import { NEAREST_HINTS, ORDER_NAMES, ordersFor } from "@/models/places/placeList";
import { usePlaceListStore } from "@/stores/placeListStore";

export function SortSheet({ ordering: { order, location }, ...sheet }: SheetControl & { ordering: PlaceOrdering }) {
  const { state } = location;
  const orders = usePlaceListStore(ordersFor);
  const choose = useChooseOrder(location, sheet);

  return (
    <Sheet title={t`Sort places`} {...sheet}>
      <View role="radiogroup" aria-label={t`Sort by`}>
        {orders.map((option) => (
          <ChoiceRow
            key={option}
            label={t(ORDER_NAMES[option])}
            chosen={option === order}
            disabled={option === "nearest" && state === "denied"}
            hint={option === "nearest" && state !== "unasked" && state !== "known" ? t(NEAREST_HINTS[state]) : undefined}
            onPress={() => void choose(option)}
          />
        ))}
      </View>
      {state === "denied" && <SystemSettingsButton />}
    </Sheet>
  );
}
