import { t } from "@lingui/core/macro";
import { PlaceSection } from "@/components/places/PlaceSection";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { placesNear } from "@/models/places/nearby";
import type { CataloguePlace } from "@/models/places/place";

const MOST_SHOWN = 6;

export function NearbyPlaces({ place }: { place: CataloguePlace }) {
  const listed = useListedPlaces();
  const nearby = placesNear(listed?.places.filter(({ id }) => id !== place.id) ?? [], place).slice(0, MOST_SHOWN);
  return <PlaceSection title={t`Nearby`} rows={nearby.map((other) => ({ place: other }))} from={place} />;
}
