import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatDate } from "@/models/calendar";
import type { CataloguePlace } from "@/models/places/place";
import { formatAddress, formatFloorArea } from "@/models/places/wording";

export function PlaceFacts({ place }: { place: CataloguePlace }) {
  const isTemple = place.category === "temple";
  const facts = {
    "In the scriptures": place.scripture,
    Address: formatAddress(place),
    Dedicated: isTemple && place.dedicationDate && formatDate(place.dedicationDate),
    "Floor area": isTemple && place.sizeSqFt !== null && formatFloorArea(place.sizeSqFt),
    Progress: place.progressNote,
    "On the map": place.locationApproximate && "The position is approximate.",
    Retired: place.retired && "This place is no longer in the catalogue. Your visits to it are kept.",
  };
  return Object.entries(facts).map(
    ([name, fact]) =>
      !!fact && (
        <View key={name}>
          <AppText kind="label" tone="muted">
            {name}
          </AppText>
          <AppText selectable>{fact}</AppText>
        </View>
      )
  );
}
