import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { PlaceDrawing } from "@/components/places/PlaceDrawing";
import { PlacePicker } from "@/components/places/PlacePicker";
import { AppText, Heading } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { useChooseTemple } from "@/hooks/mutations/people/useChooseTemple";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { nearestFirst, type Point } from "@/models/geo";
import { CHURCH_SITE } from "@/models/places/links";
import { isDedicatedTemple, type OwnPlace, type Place } from "@/models/places/place";
import { useSettingsStore } from "@/stores/settingsStore";

const ANY_TEMPLE: OwnPlace = { own: true, id: "", name: "", category: "temple" };

function NearestButton({ here, onChoose }: { here: Point; onChoose: (placeId: string) => void }) {
  const places: Place[] = [...(usePlacesById()?.values() ?? [])];
  const [nearest] = nearestFirst(places.filter(isDedicatedTemple), here);
  return nearest && <Button label={nearest.name} icon="location" onPress={() => onChoose(nearest.id)} />;
}

export function TempleQuestion({ onSkip }: { onSkip: () => void }) {
  const [picking, setPicking] = useState(false);
  const choosing = useChooseTemple();
  const { here } = useLocationStatus();
  const photosOn = useSettingsStore(({ placePhotos }) => placePhotos === "on");
  return (
    <Card testID="temple-question">
      <View aria-hidden className="-mx-4 -mt-4 aspect-[2/1] overflow-hidden rounded-t-card">
        <PlaceDrawing place={ANY_TEMPLE} format="wide" />
      </View>
      <Heading>{t`Which is your temple?`}</Heading>
      {here && <NearestButton here={here} onChoose={choosing.mutate} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={here ? t`Choose another` : t`Choose your temple`}
          look={here ? "tinted" : "filled"}
          className="grow"
          onPress={() => setPicking(true)}
        />
        <Button label={t`Skip`} look="bare" className="grow" onPress={onSkip} />
      </View>
      <InlineError text={choosing.problem} />
      <View className="border-t border-line pt-1">
        <SwitchRow label={t`Show photos`} on={photosOn} onChange={(on) => changeSettings({ placePhotos: on ? "on" : "off" })} />
        <AppText kind="caption" tone="muted">{t`They load from ${CHURCH_SITE}, which sees those requests.`}</AppText>
      </View>
      <PlacePicker only="temples" open={picking} onClose={() => setPicking(false)} onPick={(id) => choosing.mutate(id)} />
    </Card>
  );
}
