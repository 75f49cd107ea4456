import { router, useLocalSearchParams } from "expo-router";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MilestoneRow } from "@/components/achievements/AchievementRow";
import { PlacePicture } from "@/components/places/PlacePicture";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, Words } from "@/components/ui/AppText";
import { openLink } from "@/device/links";
import { recordRoute } from "@/hooks/routes";
import { usePlacesById, useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { useStandings } from "@/hooks/achievements/useAchievements";
import { formatDay } from "@/models/calendar";
import { mapsLink, phoneLink, websiteLink } from "@/models/places/links";
import { addressOf, CATEGORY_NAMES, formatFloorArea, STATUS_NAMES, type Place } from "@/models/places/place";
import { earnedAtPlace } from "@/models/achievements/status";
import { countOf } from "@/models/wording";
import { notify } from "@/stores/toastStore";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";

function QuickLinks({ place }: { place: Place }) {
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
              onPress={() => openLink(url).catch(() => notify(failure))}
            />
          )
      )}
    </View>
  );
}

function Facts({ place }: { place: Place }) {
  const isTemple = place.category === "temple";
  const facts = {
    Address: addressOf(place),

    Dedicated: isTemple && place.dedicationDate && formatDay(place.dedicationDate),
    "Floor area": isTemple && place.sizeSqFt !== null && formatFloorArea(place.sizeSqFt),
    Progress: place.progressNote,
    "On the map": place.locationApproximate && "The position is approximate.",
    Retired: place.retired && "This place is no longer in the catalogue. Your visits to it are kept.",
  };
  return Object.entries(facts).map(
    ([name, fact]) =>
      !!fact && (
        <View key={name}>
          <Words kind="label" tone="muted">
            {name}
          </Words>
          <Words selectable>{fact}</Words>
        </View>
      )
  );
}

export function PlaceDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const places = usePlacesById();
  const visits = useVisitsPerPlace();
  const milestones = earnedAtPlace(useStandings() ?? [], id);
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
            <Words tone="muted">{`${CATEGORY_NAMES[place.category].one} · ${STATUS_NAMES[place.status]}`}</Words>
          </View>
          <QuickLinks place={place} />
          <Facts place={place} />
        </Card>
        <Card title="Your visits">
          <Words>
            {tally
              ? `${countOf(tally.visits, "visit")}, most recently on ${formatDay(tally.lastDate)}`
              : "You have not recorded a visit here."}
          </Words>
        </Card>
        {milestones.length > 0 && (
          <Card title="Reached here">
            {milestones.map((milestone) => (
              <MilestoneRow key={milestone.id} standing={milestone} caption={formatDay(milestone.award.date)} />
            ))}
          </Card>
        )}
      </Page>
    </ScreenFrame>
  );
}
