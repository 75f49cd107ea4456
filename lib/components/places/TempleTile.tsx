import { router } from "expo-router";
import { View } from "react-native";
import { CARD_SHADOW } from "@/config/palette";
import { useTextScale } from "@/device/textScale";
import { placeRoute } from "@/hooks/routes";
import { useRoomWidth } from "@/hooks/useRoom";
import { formatDate, type VisitDate } from "@/models/calendar";
import type { Place } from "@/models/places/place";
import { formatShortName } from "@/models/places/wording";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/Tappable";
import { PlaceDrawing } from "./PlaceDrawing";

export interface WallEntry {
  place: Place;
  date: VisitDate;
}

const NARROWEST_TILE = 140;
const MOST_COLUMNS = 4;

export function useWallColumns() {
  const fitting = Math.floor((useRoomWidth() - 24) / (NARROWEST_TILE * useTextScale()));
  return Math.max(1, Math.min(MOST_COLUMNS, fitting));
}

export const TempleTile = ({ place, date }: WallEntry) => (
  <Tappable
    testID="temple-tile"
    onPress={() => router.push(placeRoute(place.id))}
    className="m-1 grow rounded-card bg-card"
    style={CARD_SHADOW}
  >
    <View aria-hidden className="aspect-square overflow-hidden rounded-t-card">
      <PlaceDrawing place={place} format="square" />
    </View>
    <View className="px-3 py-2">
      <AppText kind="strong">{formatShortName(place)}</AppText>
      <AppText kind="caption" tone="muted">
        {formatDate(date)}
      </AppText>
    </View>
  </Tappable>
);
