import { useState } from "react";
import { Keyboard, View } from "react-native";
import { EmptyState } from "../ui/EmptyState";
import { SearchField } from "../ui/SearchField";
import { LongList } from "../ui/LongList";
import { Button } from "../ui/Button";
import { Page } from "../ui/ScreenFrame";
import { OwnPlaceForm } from "./OwnPlaceForm";
import { PlaceRow } from "./PlaceRow";
import { Sheet, type SheetControl } from "../ui/Sheet";
import { Heading } from "../ui/AppText";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { useSettledSearch } from "@/hooks/useSettledSearch";
import { localityOf } from "@/models/places/place";
import { placesToPick } from "@/models/places/placeList";

type Pick = (placeId: string) => void;

function PlaceChoices({ onPick }: { onPick: Pick }) {
  const listed = useListedPlaces();
  const [typed, setTyped] = useState("");
  const [naming, setNaming] = useState(false);
  const search = useSettledSearch(typed);
  const rows = listed && placesToPick(listed.places, search, listed.visits);

  if (naming)
    return (
      <Page>
        <OwnPlaceForm place={{ name: typed.trim(), category: "other" }} onSaved={onPick} />
      </Page>
    );

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField label="Search places" placeholder="Name, city or country" value={typed} onChange={setTyped} />
      </View>
      <View className="flex-1 bg-ground">
        {rows && (
          <LongList
            scrollResetKey={search}
            data={rows}
            keyExtractor={(row) => (typeof row === "string" ? `heading ${row}` : row.id)}
            getItemType={(row) => typeof row}
            contentContainerStyle={{ paddingVertical: 8 }}
            renderItem={({ item }) =>
              typeof item === "string" ? (
                <Heading kind="label" tone="muted" className="px-5 pb-1 pt-2">
                  {item}
                </Heading>
              ) : (
                <PlaceRow testID="place-choice" place={item} lines={[localityOf(item)]} onPress={() => onPick(item.id)} />
              )
            }
            ListEmptyComponent={<EmptyState icon="search" title="No places match" message="Try fewer words, or the city or country." />}
            ListFooterComponent={
              search === "" ? null : (
                <Button label="Add a place of your own" icon="add" look="tinted" className="m-4" onPress={() => setNaming(true)} />
              )
            }
          />
        )}
      </View>
    </>
  );
}

export function PlacePicker({ onPick, ...sheet }: SheetControl & { onPick: Pick }) {
  function pick(placeId: string) {
    Keyboard.dismiss();
    onPick(placeId);
    sheet.onClose();
  }

  return (
    <Sheet tall title="Choose a place" {...sheet}>
      <PlaceChoices onPick={pick} />
    </Sheet>
  );
}
