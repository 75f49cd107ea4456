import type { ReactNode } from "react";
import { View } from "react-native";
import { CARD_SHADOW } from "@/config/palette";
import { useLargeText } from "@/hooks/useAppearance";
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
  testID: string;
  onPress: () => void;
}

/** A list row about a place. Large text gets the whole width, under the picture. */
export function PlaceRow({ place, from, ownPhoto, fact, children, testID, onPress }: Props) {
  const largeText = useLargeText();
  const units = useSettingsStore((settings) => settings.units);
  const facts = [from && !place.own && formatDistance(haversineKm(from, place), units), fact, formatCondition(place)];
  const caption = [formatLocality(place), facts.filter(Boolean).join(" · ")].filter(Boolean).join("\n");
  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      className={`mx-4 my-1 gap-3 rounded-card bg-card p-3 ${largeText ? "" : "flex-row items-center"}`}
      style={CARD_SHADOW}
    >
      <PlacePicture place={place} ownPhoto={ownPhoto} className="h-16 w-16 rounded-field" />
      <View className={largeText ? "" : "flex-1"}>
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
