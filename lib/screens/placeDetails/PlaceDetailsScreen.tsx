import { plural, t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { PlacePicture } from "@/components/places/PlacePicture";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, AppText } from "@/components/ui/AppText";
import { recordRoute } from "@/hooks/routes";
import { usePlacesById, useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { formatDate, formatWhen, type VisitDate } from "@/models/calendar";
import { describeKind } from "@/models/places/wording";
import { unlockedAtPlace } from "@/models/achievements/status";
import { showOnlyVisits } from "@/stores/visitListStore";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { NearbyPlaces } from "./NearbyPlaces";
import { OwnPlaceCard } from "./OwnPlaceCard";
import { PlaceFacts } from "./PlaceFacts";
import { QuickLinks } from "./QuickLinks";
import { StoryCard } from "./StoryCard";

function showVisitsAt(placeId: string) {
  showOnlyVisits({ placeId });
  router.dismissTo("/visits");
}

function describeTally({ visits, lastDate }: { visits: number; lastDate: VisitDate }) {
  const when = formatWhen(lastDate);
  return plural(visits, { one: `# visit, most recently ${when}`, other: `# visits, most recently ${when}` });
}

export function PlaceDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const places = usePlacesById();
  const visits = useVisitsPerPlace();
  const achievements = unlockedAtPlace(useAchievements() ?? [], id);
  if (!places || !visits) return <WaitingScreen title={t`Place Details`} />;
  const place = places.get(id);
  if (!place) return <NotFoundScreen title={t`Place not found`} />;
  const tally = visits.get(id);
  const closed = !place.own && place.closed;

  return (
    <ScreenFrame
      stacked
      title={t`Place Details`}
      footer={<Button label={t`Record Visit`} icon="add" onPress={() => router.navigate(recordRoute({ place: id }))} />}
    >
      <Page>
        <Card>
          <PlacePicture large place={place} ownPhoto={tally?.photo} className="-mx-4 -mt-4 aspect-[2/1] rounded-t-card" />
          <View>
            <Heading>{place.name}</Heading>
            <AppText kind={closed ? "strong" : "body"} tone={closed ? "danger" : "muted"}>
              {describeKind(place)}
            </AppText>
          </View>
          {!place.own && <QuickLinks place={place} />}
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
        <Card title={t`Your visits`}>
          <AppText>{tally ? describeTally(tally) : t`You have not recorded a visit here.`}</AppText>
          {tally && <Button label={t`See your visits here`} icon="book-outline" look="tinted" onPress={() => showVisitsAt(id)} />}
        </Card>
        {place.own && <OwnPlaceCard place={place} visits={tally?.visits ?? 0} />}
        {achievements.length > 0 && (
          <Card title={t`Reached here`}>
            {achievements.map((achievement) => (
              <AchievementRow key={achievement.id} achievement={achievement} caption={formatDate(achievement.unlock.date)} />
            ))}
          </Card>
        )}
        {!place.own && <StoryCard place={place} />}
        {!place.own && <NearbyPlaces place={place} />}
      </Page>
    </ScreenFrame>
  );
}
