import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { Card } from "@/components/ui/Card";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText } from "@/components/ui/AppText";
import { useLargeText } from "@/hooks/useAppearance";
import { PlacePicker } from "@/components/places/PlacePicker";
import type { FormProps } from "./useVisitForm";

export function PlaceCard({ form: { place, change } }: FormProps) {
  const [picking, setPicking] = useState(!place);
  const largeText = useLargeText();
  return (
    <Card>
      {place ? (
        <Tappable aria-label={`${place.name}. Change place`} onPress={() => setPicking(true)} className="flex-row items-center gap-3">
          {!largeText && <PlacePicture place={place} className="h-16 w-16 rounded-field" />}
          <View className="flex-1">
            <AppText kind="strong">{place.name}</AppText>
            <AppText kind="label" tone="emphasis" className="underline">
              Change place
            </AppText>
          </View>
        </Tappable>
      ) : (
        <Button label="Choose a place" icon="search" look="tinted" onPress={() => setPicking(true)} />
      )}
      <PlacePicker open={picking} onClose={() => setPicking(false)} onPick={(placeId) => change({ placeId })} />
    </Card>
  );
}
