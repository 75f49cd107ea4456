import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { CataloguePlace } from "@/models/places/place";
import { formatAddress, formatCondition, formatFloorArea } from "@/models/places/wording";

export function PlaceFacts({ place }: { place: CataloguePlace }) {
  const isTemple = place.category === "temple";
  const facts = [
    [t`In the scriptures`, place.scripture],
    [t`Address`, formatAddress(place)],
    [t`Floor area`, isTemple && place.sizeSqFt !== null && formatFloorArea(place.sizeSqFt)],
    [t`On the map`, place.locationApproximate && t`The position is approximate.`],
    [formatCondition(place), place.retired && t`This place is no longer in the catalogue. Your visits to it are kept.`],
  ];
  return facts.map(
    ([name, fact], index) =>
      !!fact && (
        <View key={index}>
          <AppText kind="label" tone="muted">
            {name}
          </AppText>
          <AppText selectable>{fact}</AppText>
        </View>
      )
  );
}
