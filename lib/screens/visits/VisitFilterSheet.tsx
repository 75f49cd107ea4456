import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { PlacePicker } from "@/components/places/PlacePicker";
import { Heading } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Pill, PillToggle } from "@/components/ui/Choices";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import { nameOrdinances, ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { filterVisits, useVisitListStore } from "@/stores/visitListStore";

const ORDINANCE_OPTIONS = ["any", ...ORDINANCE_TYPES] as const;

export function VisitFilterSheet(sheet: SheetControl) {
  const { placeId, ordinance, starred, withPhoto, withNotes } = useVisitListStore(({ filter }) => filter);
  const place = usePlacesById()?.get(placeId ?? "");
  const [picking, setPicking] = useState(false);
  const { closeThen, onGone } = useAfterSheet(sheet.onClose);

  return (
    <>
      <Sheet title={t`Filter visits`} {...sheet} onGone={onGone} footer={<Button label={t`Show visits`} onPress={sheet.onClose} />}>
        <View className="flex-row flex-wrap gap-2">
          <Pill role="checkbox" label={t`Starred`} chosen={starred} onPress={() => filterVisits({ starred: !starred })} />
          <Pill role="checkbox" label={t`With notes`} chosen={withNotes} onPress={() => filterVisits({ withNotes: !withNotes })} />
          <Pill role="checkbox" label={t`With a photo`} chosen={withPhoto} onPress={() => filterVisits({ withPhoto: !withPhoto })} />
        </View>
        <Heading kind="strong">{t`Place`}</Heading>
        {place ? (
          <Pill role="checkbox" label={place.name} chosen onPress={() => filterVisits({ placeId: null })} />
        ) : (
          <Button label={t`Choose a place`} icon="search" look="tinted" onPress={() => closeThen(() => setPicking(true))} />
        )}
        <Heading kind="strong">{t`Ordinance`}</Heading>
        <PillToggle
          label={t`Ordinance`}
          options={ORDINANCE_OPTIONS}
          nameOf={(type) => (type === "any" ? t`Any` : nameOrdinances(type))}
          value={ordinance ?? "any"}
          onChange={(type) => filterVisits({ ordinance: type === "any" ? null : type })}
        />
      </Sheet>
      <PlacePicker only="visited" open={picking} onClose={() => setPicking(false)} onPick={(id) => filterVisits({ placeId: id })} />
    </>
  );
}
