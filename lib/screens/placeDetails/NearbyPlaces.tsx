import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { CatalogueRow } from "@/components/places/CatalogueRow";
import { Heading } from "@/components/ui/AppText";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { placesNear } from "@/models/places/nearby";
import type { CataloguePlace } from "@/models/places/place";

const MOST_SHOWN = 6;

export function NearbyPlaces({ place }: { place: CataloguePlace }) {
  const listed = useListedPlaces();
  const nearby = placesNear(listed?.places.filter(({ id }) => id !== place.id) ?? [], place).slice(0, MOST_SHOWN);
  if (nearby.length === 0) return null;
  return (
    <View className="-mx-4">
      <Heading className="px-5 pb-1">{t`Nearby`}</Heading>
      {nearby.map((other) => (
        <CatalogueRow key={other.id} place={other} visited={listed?.visits.get(other.id)} here={place} />
      ))}
    </View>
  );
}
