import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { PlaceSection } from "@/components/places/PlaceSection";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useTemple } from "@/hooks/places/useTemple";
import { formatDistance, type Point } from "@/models/geo";
import { findOnTheWay } from "@/models/places/onTheWay";
import type { Place } from "@/models/places/place";
import { NEAREST_HINTS } from "@/models/places/placeList";
import { useSettingsStore } from "@/stores/settingsStore";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";

function Stops({ places, from, to }: { places: Place[]; from: Point; to: Point }) {
  const units = useSettingsStore((settings) => settings.units);
  const { wholeKm, stops } = findOnTheWay(places, from, to);
  const rows = stops.map(({ place, addedKm }) => ({ place, fact: t`Adds ${{ distance: formatDistance(addedKm, units) }}` }));
  return (
    <>
      <AppText kind="caption" tone="muted" className="px-1">
        {t`${{ distance: formatDistance(wholeKm, units) }} in all. Distances are as the crow flies, not by road.`}
      </AppText>
      <PlaceSection rows={rows} from={from} />
      {rows.length === 0 && (
        <EmptyState icon="map-outline" title={t`Nothing on the way`} message={t`No other place lies near this line.`} />
      )}
    </>
  );
}

export function OnTheWayScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const places = usePlacesById();
  const own = useTemple()?.place;
  const location = useLocationStatus();
  const [chosen, setChosen] = useState<"here" | "temple">();
  if (!places) return <WaitingScreen title={t`On the way`} />;
  const place = places.get(id);
  if (!place || place.own) return <NotFoundScreen title={t`Place not found`} />;

  const temple = own && !own.own && own.id !== id ? own : undefined;
  const start = chosen ?? (location.here ? "here" : temple && "temple");
  const from = start === "temple" ? temple : location.here;
  const hint = start === "here" && NEAREST_HINTS[location.state];

  function startHere() {
    setChosen("here");
    void location.ask();
  }

  return (
    <ScreenFrame stacked title={t`On the way`}>
      <Page>
        <Card title={place.name}>
          <View role="radiogroup" aria-label={t`Starting point`}>
            <ChoiceRow label={t`From where I am`} chosen={start === "here"} onPress={startHere} />
            {temple && (
              <ChoiceRow label={t`From my temple`} hint={temple.name} chosen={start === "temple"} onPress={() => setChosen("temple")} />
            )}
          </View>
          {hint && (
            <AppText tone="muted">
              {location.state === "searching" ? t(hint) : t`Your location could not be found. Check that location is turned on.`}
            </AppText>
          )}
          {hint && location.state === "denied" && <SystemSettingsButton />}
        </Card>
        {from && <Stops places={[...places.values()]} from={from} to={place} />}
      </Page>
    </ScreenFrame>
  );
}
