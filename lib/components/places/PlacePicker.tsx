import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { usePlacesById, usePlacesVisitedByAnyone, useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { useTempleId } from "@/hooks/places/useTemple";
import { useDebouncedSearch } from "@/hooks/useDebouncedSearch";
import { useToday } from "@/hooks/useToday";
import { usePlacesOnDate } from "@/hooks/visits/useVisits";
import type { VisitDate } from "@/models/calendar";
import { isNewlyNamed } from "@/models/places/ownPlaces";
import { buildPickerRows } from "@/models/places/pickerRows";
import { isInCatalogue, type Place } from "@/models/places/place";
import { Heading } from "../ui/AppText";
import { Button, IconButton } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { LongList } from "../ui/LongList";
import { Sheet, type SheetControl } from "../ui/Sheet";
import { OwnPlaceForm } from "./OwnPlaceForm";
import { PlaceRow } from "./PlaceRow";
import { PlaceSearchField } from "./PlaceSearchField";

interface Props {
  onPick: (placeId: string, ...morePlaceIds: string[]) => void;
  /** Lets several places be ticked for one date, starting with the chosen. Unless `adding`, a tap on a row still picks only that one. */
  several?: { chosen: Place[]; date: VisitDate; adding: boolean };
  only?: "visited" | "temples";
}

function PlaceChoices({ onPick, several, only }: Props) {
  const placesById = usePlacesById();
  const visits = useVisitsPerPlace();
  const visitedByAnyone = usePlacesVisitedByAnyone();
  const isShared = ({ id }: Place) => visitedByAnyone?.includes(id);
  const today = useToday();
  const location = useLocationStatus();
  const here = only === "visited" ? null : location.here;
  const templeId = useTempleId();
  const recorded = usePlacesOnDate(several?.date ?? "");
  const [typed, setTyped] = useState("");
  const [naming, setNaming] = useState(false);
  const [ticked, setTicked] = useState(several?.chosen ?? []);
  // The ticked places that head the list. They stay put while their neighbours are ticked.
  const [chosen, setChosen] = useState(ticked);
  const [hasTicked, setHasTicked] = useState(several?.adding || ticked.length > 1);
  const search = useDebouncedSearch(typed);

  function pickWithTicked(...more: string[]) {
    // A temple leads, since the first place gets the ordinances.
    const ordered = new Set([...ticked.filter(({ category }) => category === "temple"), ...ticked]);
    const [first, ...rest] = [...[...ordered].map(({ id }) => id), ...more];
    if (first) onPick(first, ...rest);
  }

  if (!placesById || !visits) return null;
  if (naming) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
        <OwnPlaceForm place={{ name: typed.trim() }} onSaved={pickWithTicked} />
        <Button label={t`Back to the list`} look="bare" onPress={() => setNaming(false)} />
      </ScrollView>
    );
  }

  const places = [...placesById.values()].filter(
    (place) =>
      (visits.has(place.id) || (only !== "visited" && (isInCatalogue(place) || isShared(place) || isNewlyNamed(place, today)))) &&
      (only !== "temples" || place.category === "temple")
  );
  const { rows, near, neighbours } = buildPickerRows(places, search, { visits, here, templeId, chosen });
  const count = ticked.length;
  const ticking = hasTicked && count > 0;

  function toggle(place: Place) {
    const next = ticked.includes(place) ? ticked.filter((other) => other !== place) : [...ticked, place];
    setTicked(next);
    setHasTicked(true);
    if (search !== "") setChosen(next);
  }

  function renderPlace(place: Place) {
    const isTicked = ticked.includes(place);
    const isLikely = search !== "" || [...chosen, ...neighbours].includes(place) || (near.size > 1 && near.has(place));
    const tick = several && (ticking || isLikely) && (
      <IconButton
        role="checkbox"
        aria-checked={isTicked}
        label={place.name}
        icon={isTicked ? "checkbox" : "square-outline"}
        look="bare"
        className="-ml-3 mr-1"
        onPress={() => toggle(place)}
      />
    );
    return (
      <View className="flex-row items-center">
        <View className="flex-1">
          <PlaceRow
            testID="place-choice"
            ownPhoto={visits?.get(place.id)?.photo}
            place={place}
            from={near.has(place) ? here : null}
            fact={recorded?.includes(place.id) && t`Already recorded that day`}
            onPress={() => (ticking ? toggle(place) : onPick(place.id))}
          />
        </View>
        {tick}
      </View>
    );
  }

  return (
    <>
      <View className="px-4 pb-3">
        <PlaceSearchField value={typed} onChange={setTyped} />
      </View>
      <View className="flex-1 bg-ground">
        <LongList
          scrollResetKey={search}
          data={rows}
          getItemType={(row) => typeof row}
          contentContainerStyle={{ paddingVertical: 8 }}
          renderItem={({ item }) =>
            typeof item === "string" ? (
              <Heading kind="label" tone="muted" className="px-5 pb-1 pt-2">
                {item}
              </Heading>
            ) : (
              renderPlace(item)
            )
          }
          ListHeaderComponent={
            search === "" && only !== "visited" && location.state === "unasked" ? (
              <Button label={t`Show places near me`} icon="locate" look="bare" className="mx-4" onPress={() => void location.ask()} />
            ) : null
          }
          ListEmptyComponent={<EmptyState icon="search" title={t`No places match`} message={t`Try fewer words, or the city or country.`} />}
          ListFooterComponent={
            search === "" || only ? null : (
              <Button label={t`Add a place of your own`} icon="add" look="tinted" className="m-4" onPress={() => setNaming(true)} />
            )
          }
        />
      </View>
      {ticking && (
        <Button
          label={plural(count, { one: "Continue with # place", other: "Continue with # places" })}
          className="mx-4 my-3"
          onPress={() => pickWithTicked()}
        />
      )}
    </>
  );
}

export function PlacePicker({ onPick, several, only, ...sheet }: SheetControl & Props) {
  const pick: Props["onPick"] = (...placeIds) => {
    Keyboard.dismiss();
    onPick(...placeIds);
    sheet.onClose();
  };

  return (
    <Sheet tall title={only === "temples" ? t`Choose your temple` : t`Choose a place`} {...sheet}>
      <PlaceChoices onPick={pick} several={several} only={only} />
    </Sheet>
  );
}
