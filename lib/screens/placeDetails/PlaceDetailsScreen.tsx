import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { Button } from "@/components/ui/Button";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { recordRoute } from "@/hooks/routes";
import { usePlacesById, useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { PlacePage } from "./PlacePage";

export const RecordHereButton = ({ placeId }: { placeId: string }) => (
  <Button label={t`Record Visit`} icon="add" onPress={() => router.navigate(recordRoute({ place: placeId }))} />
);

export function PlaceDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const places = usePlacesById();
  const visits = useVisitsPerPlace();
  if (!places || !visits) return <WaitingScreen title={t`Place Details`} />;
  const place = places.get(id);
  if (!place) return <NotFoundScreen title={t`Place not found`} />;
  return (
    <ScreenFrame stacked title={t`Place Details`} footer={<RecordHereButton placeId={id} />}>
      <PlacePage place={place} />
    </ScreenFrame>
  );
}
