import { router, useLocalSearchParams } from "expo-router";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { PlacePicture } from "@/components/places/PlacePicture";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, AppText } from "@/components/ui/AppText";
import { openLink } from "@/device/links";
import { recordRoute } from "@/hooks/routes";
import { usePlacesById, useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { formatDate, onDate } from "@/models/calendar";
import { mapsLink, phoneLink, websiteLink } from "@/models/places/links";
import { addressOf, CATEGORY_NAMES, formatFloorArea, STATUS_NAMES, type CataloguePlace } from "@/models/places/place";
import { unlockedAtPlace } from "@/models/achievements/status";
import { countOf } from "@/models/wording";
import { showToast } from "@/stores/toastStore";
import { showOnlyVisits } from "@/stores/visitListStore";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { OwnPlaceCard } from "./OwnPlaceCard";

function QuickLinks({ place }: { place: CataloguePlace }) {
  const links = [
    { label: "Map", icon: "navigate-outline", url: mapsLink(place, Platform.OS), failure: "The maps app could not be opened." },
    { label: "Call", icon: "call-outline", url: phoneLink(place), failure: `The call was not placed. The number is ${place.phone}.` },
    { label: "Website", icon: "globe-outline", url: websiteLink(place), failure: "The website could not be opened." },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {links.map(
        ({ label, icon, url, failure }) =>
          url && (
            <Button
              key={label}
              label={label}
              icon={icon}
              look="tinted"
              className="grow"
              onPress={() => openLink(url).catch(() => showToast(failure))}
            />
          )
      )}
    </View>
  );
}

function Facts({ place }: { place: CataloguePlace }) {
  const isTemple = place.category === "temple";
  const facts = {
    Address: addressOf(place),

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

function showVisitsAt(placeId: string) {
  showOnlyVisits({ placeId });
  router.dismissTo("/visits");
}

export function PlaceDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const places = usePlacesById();
  const visits = useVisitsPerPlace();
  const achievements = unlockedAtPlace(useAchievements() ?? [], id);
  if (!places || !visits) return <WaitingScreen title="Place Details" />;
  const place = places.get(id);
  if (!place) return <NotFoundScreen what="Place" />;
  const tally = visits.get(id);

  return (
    <ScreenFrame
      stacked
      title="Place Details"
      footer={<Button label="Record Visit" icon="add" onPress={() => router.navigate(recordRoute({ place: id }))} />}
    >
      <Page>
        <Card>
          <PlacePicture place={place} className="-mx-4 -mt-4 aspect-[2/1] rounded-t-card" />
          <View>
            <Heading>{place.name}</Heading>
            <AppText tone="muted">{`${CATEGORY_NAMES[place.category].one} · ${place.own ? "Your own place" : STATUS_NAMES[place.status]}`}</AppText>
          </View>
          {!place.own && <QuickLinks place={place} />}
          {!place.own && <Facts place={place} />}
        </Card>
        <Card title="Your visits">
          <AppText>
            {tally ? `${countOf(tally.visits, "visit")}, most recently ${onDate(tally.lastDate)}` : "You have not recorded a visit here."}
          </AppText>
          {tally && <Button label="See your visits here" icon="book-outline" look="tinted" onPress={() => showVisitsAt(id)} />}
        </Card>
        {place.own && <OwnPlaceCard place={place} visits={tally?.visits ?? 0} />}
        {achievements.length > 0 && (
          <Card title="Reached here">
            {achievements.map((achievement) => (
              <AchievementRow key={achievement.id} achievement={achievement} caption={formatDate(achievement.unlock.date)} />
            ))}
          </Card>
        )}
      </Page>
    </ScreenFrame>
  );
}
