import type { ReactNode } from "react";
import { View } from "react-native";
import { CARD_SHADOW, CHOSEN_RING } from "@/config/palette";
import { useIsCramped } from "@/hooks/useRoom";
import { formatDistance, haversineKm, type Point } from "@/models/geo";
import type { Place } from "@/models/places/place";
import { formatCondition, formatLocality } from "@/models/places/wording";
import { useSettingsStore } from "@/stores/settingsStore";
import { Tappable } from "../ui/Tappable";
import { PlacePicture } from "./PlacePicture";
import { AppText } from "../ui/AppText";

interface Props {
  place: Place;
  /** Shows the distance from this point. */
  from?: Point | null;
  ownPhoto?: string;
  fact?: string | null | false;
  /** Under the lines. */
  children?: ReactNode;
  chosen?: boolean;
  testID: string;
  onPress: () => void;
}

/** A list row about a place. Large text gets the whole width, under the picture. */
export function PlaceRow({ place, from, ownPhoto, fact, children, chosen, testID, onPress }: Props) {
  const isCramped = useIsCramped();
  const units = useSettingsStore((settings) => settings.units);
  const facts = [from && !place.own && formatDistance(haversineKm(from, place), units), fact, formatCondition(place)];
  const caption = [formatLocality(place), facts.filter(Boolean).join(" · ")].filter(Boolean).join("\n");
  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      className={`mx-4 my-1 gap-3 rounded-card bg-card p-3 ${isCramped ? "" : "flex-row items-center"}`}
      aria-current={chosen}
      style={chosen ? CHOSEN_RING : CARD_SHADOW}
    >
      <PlacePicture place={place} ownPhoto={ownPhoto} className="h-16 w-16 rounded-field" />
      <View className={isCramped ? "" : "flex-1"}>
        <AppText kind="strong">{place.name}</AppText>
        {caption !== "" && (
          <AppText kind="caption" tone="muted">
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </Tappable>
  );
}
