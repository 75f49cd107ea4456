import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText, Heading } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Page } from "@/components/ui/ScreenFrame";
import { useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { isInCatalogue, type Place } from "@/models/places/place";
import { describeKind } from "@/models/places/wording";
import { NearbyPlaces } from "./NearbyPlaces";
import { OwnPlaceCard } from "./OwnPlaceCard";
import { OwnTempleButton } from "./OwnTempleButton";
import { PlaceFacts } from "./PlaceFacts";
import { PlanButtons } from "./PlanButtons";
import { QuickLinks } from "./QuickLinks";
import { StoryCard } from "./StoryCard";
import { YourVisitsCard } from "./YourVisitsCard";

export function PlacePage({ place }: { place: Place }) {
  const tally = useVisitsPerPlace()?.get(place.id);
  const closed = !place.own && place.closed;
  return (
    <Page>
      <Card>
        <PlacePicture format="wide" place={place} ownPhoto={tally?.photo} className="-mx-4 -mt-4 aspect-[2/1] rounded-t-card" />
        <View>
          <Heading>{place.name}</Heading>
          <AppText kind={closed ? "strong" : "body"} tone={closed ? "danger" : "muted"}>
            {describeKind(place)}
          </AppText>
        </View>
        {!place.own && <QuickLinks place={place} />}
        {isInCatalogue(place) && <PlanButtons place={place} />}
        {!place.own && place.about && (
          <View className="gap-1">
            <AppText selectable>{place.about}</AppText>
            <AppText kind="caption" tone="muted">
              {t`Written by a language model from published histories. No historian has checked it.`}
            </AppText>
          </View>
        )}
        {!place.own && <PlaceFacts place={place} />}
      </Card>
      <YourVisitsCard placeId={place.id} />
      {place.own ? <OwnPlaceCard place={place} /> : <StoryCard place={place} />}
      {place.category === "temple" && <OwnTempleButton placeId={place.id} />}
      {!place.own && <NearbyPlaces place={place} />}
    </Page>
  );
}
