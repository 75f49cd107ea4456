import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { PaneFooter } from "@/components/ui/Panes";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { RecordHereButton } from "./PlaceDetailsScreen";
import { PlacePage } from "./PlacePage";

export function PlacePane({ id }: { id?: string }) {
  const place = usePlacesById()?.get(id ?? "");
  if (!place) return <EmptyState icon="location-outline" title={t`Choose a place`} message={t`Its page opens here.`} />;
  return (
    <>
      <View className="flex-1">
        <PlacePage key={place.id} place={place} />
      </View>
      <PaneFooter>
        <RecordHereButton placeId={place.id} />
      </PaneFooter>
    </>
  );
}
