import { useRef } from "react";
import { View } from "react-native";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import type { Place } from "@/models/places/place";

export function SameSpotSheet({ places, onPick, ...sheet }: SheetControl & { places: Place[]; onPick: (id: string) => void }) {
  const picked = useRef<string>(null);

  function pick(id: string) {
    picked.current = id;
    sheet.onClose();
  }

  function finish() {
    if (picked.current) onPick(picked.current);
    picked.current = null;
  }

  return (
    <Sheet title="Places on this spot" {...sheet} onGone={finish}>
      <View className="-mx-4">
        {places.map((place) => (
          <PlaceRow key={place.id} testID="place-choice" place={place} onPress={() => pick(place.id)} />
        ))}
      </View>
    </Sheet>
  );
}
