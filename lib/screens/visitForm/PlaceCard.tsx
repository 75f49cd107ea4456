import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { Card } from "@/components/ui/Card";
import { EditOwnPlaceButton } from "@/components/places/EditOwnPlaceButton";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText } from "@/components/ui/AppText";
import { newId } from "@/device/ids";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useIsCramped } from "@/hooks/useRoom";
import { useToday } from "@/hooks/useToday";
import { findNeighbours, templeBeside } from "@/models/places/nearby";
import { isNewlyNamed } from "@/models/places/ownPlaces";
import { formatList } from "@/models/wording";
import { PlacePicker } from "@/components/places/PlacePicker";
import type { FormProps } from "./useVisitForm";

export function PlaceCard({ form: { draft, stored, place, change } }: FormProps) {
  const [picking, setPicking] = useState(!place);
  const [adding, setAdding] = useState(false);
  const isCramped = useIsCramped();
  const today = useToday();
  const places = usePlacesById();
  const others = draft.alsoAt.flatMap(({ placeId }) => places?.get(placeId) ?? []);
  const temple = !stored && others.length === 0 && place && places && templeBeside(place, [...places.values()]);
  const pick = (placeId: string, ...more: string[]) => change({ placeId, alsoAt: more.map((other) => ({ id: newId(), placeId: other })) });
  const hasNeighbours = !stored && place && places && findNeighbours([...places.values()], place).length > 0;

  function openPicker(toAdd: boolean) {
    setAdding(toAdd);
    setPicking(true);
  }

  return (
    <Card>
      {place ? (
        <Tappable
          aria-label={t`${{ place: place.name }}. Change place`}
          onPress={() => openPicker(false)}
          className="flex-row items-center gap-3"
        >
          {!isCramped && <PlacePicture place={place} className="h-16 w-16 rounded-field" />}
          <View className="flex-1">
            <AppText kind="strong">{place.name}</AppText>
            <AppText kind="label" tone="emphasis" className="underline">{t`Change place`}</AppText>
          </View>
        </Tappable>
      ) : (
        <Button label={t`Choose a place`} icon="search" look="tinted" onPress={() => openPicker(false)} />
      )}
      {place?.own && isNewlyNamed(place, today) && <EditOwnPlaceButton place={place} />}
      {temple && <Button label={t`At the ${{ temple: temple.name }} instead`} look="tinted" onPress={() => pick(temple.id)} />}
      {others.length > 0 && (
        <AppText tone="muted">{t`Also a visit each to ${{ places: formatList(others.map(({ name }) => name)) }}. Notes and the rest go with the place above.`}</AppText>
      )}
      {hasNeighbours && <Button label={t`Add nearby places`} icon="add" look="bare" className="-my-2" onPress={() => openPicker(true)} />}
      <PlacePicker
        several={stored ? undefined : { chosen: place ? [place, ...others] : [], date: draft.date, adding }}
        open={picking}
        onClose={() => setPicking(false)}
        onPick={pick}
      />
    </Card>
  );
}
