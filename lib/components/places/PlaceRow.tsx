import type { ReactNode } from "react";
import { View } from "react-native";
import { CARD_SHADOW } from "@/config/palette";
import { useLargeText } from "@/hooks/useAppearance";
import type { Place } from "@/models/places/place";
import { Tappable } from "../ui/Tappable";
import { PlacePicture } from "./PlacePicture";
import { AppText } from "../ui/AppText";

interface Props {
  place: Place;
  /** Lines under the name. Empty ones are left out. */
  lines: (string | null | false)[];
  /** Under the lines. */
  children?: ReactNode;
  testID: string;
  onPress: () => void;
}

/** A list row about a place, or about a visit to one. Large text gets the whole width, under the picture. */
export function PlaceRow({ place, lines, children, testID, onPress }: Props) {
  const largeText = useLargeText();
  const caption = [...lines, !place.own && place.retired && "Retired"].filter(Boolean).join("\n");
  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      className={`mx-4 my-1 gap-3 rounded-card bg-card p-3 ${largeText ? "" : "flex-row items-center"}`}
      style={CARD_SHADOW}
    >
      <PlacePicture place={place} className="h-16 w-16 rounded-field" />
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
