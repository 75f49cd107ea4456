import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import type { Place } from "@/models/places/place";

export function SameSpotSheet({ places, onPick, ...sheet }: SheetControl & { places: Place[]; onPick: (id: string) => void }) {
  const { closeThen, onGone } = useAfterSheet(sheet.onClose);
  return (
    <Sheet title={t`Places on this spot`} {...sheet} onGone={onGone}>
      <View className="-mx-4">
        {places.map((place) => (
          <PlaceRow key={place.id} testID="place-choice" place={place} onPress={() => closeThen(() => onPick(place.id))} />
        ))}
      </View>
    </Sheet>
  );
}
