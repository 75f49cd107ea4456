import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { BandButton, Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchField } from "@/components/ui/SearchField";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { AppText } from "@/components/ui/AppText";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { useSettledSearch } from "@/hooks/useSettledSearch";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { describeFilter, filterPlaces, NEAREST_HINTS, ORDER_NAMES, sortPlaces, withCountryHeadings } from "@/models/places/placeList";
import { searchPlaces } from "@/models/places/placeSearch";
import { countOf } from "@/models/wording";
import { showAllPlaces, usePlaceListStore, usePlaceSearchStore } from "@/stores/placeListStore";
import { CatalogueRow } from "@/components/places/CatalogueRow";
import { PlaceFilterSheet } from "@/components/places/PlaceFilterSheet";
import { PhotoOffer } from "./PhotoOffer";
import { SortSheet } from "./SortSheet";

export function PlacesScreen() {
  const listed = useListedPlaces();
  const { categories, statuses, visited, order: chosenOrder } = usePlaceListStore();
  const filter = { categories, statuses, visited };
  const { typed, resets } = usePlaceSearchStore();
  const search = useSettledSearch(typed);
  const location = useLocationStatus();
  const { here } = location;
  const [sheet, setSheet] = useState<"filter" | "sort" | null>(null);

  const found = listed && searchPlaces(filterPlaces(listed.places, filter, listed.visits), search);
  const places = found && sortPlaces(found, chosenOrder, here);

  const lacksPosition = chosenOrder === "nearest" && !here;
  const order = lacksPosition ? "alphabetical" : chosenOrder;
  // The list is redrawn first; the sheet's tick follows as it slides away.
  const tickedOrder = useDeferredValue(order);
  const description = [
    ...describeFilter(filter),
    order === "alphabetical" && search.trim() !== "" ? "Best match first" : ORDER_NAMES[order],
  ].join(" · ");
  const rows =
    listed && places && order === "country"
      ? withCountryHeadings(places, filterPlaces(listed.places, { ...filter, visited: "all" }, listed.visits), listed.visits)
      : places;

  return (
    <ScreenFrame
      title="Places"
      controls={
        <View className="flex-row gap-2">
          <BandButton label="Filter" icon="funnel-outline" onPress={() => setSheet("filter")} />
          <BandButton label="Sort" icon="swap-vertical" onPress={() => setSheet("sort")} />
        </View>
      }
      toolbar={
        <SearchField
          label="Search places"
          placeholder="Name, city or country"
          value={typed}
          onChange={(next) => usePlaceSearchStore.setState({ typed: next })}
        />
      }
    >
      {listed && places ? (
        <LongList
          scrollResetKey={`${description} ${search} ${resets}`}
          data={rows}
          getItemType={(row) => ("heading" in row ? "heading" : "place")}
          renderItem={({ item }) =>
            "heading" in item ? (
              <ListHeading title={item.heading} count={`${item.visited} of ${item.total} visited`} />
            ) : (
              <CatalogueRow place={item} visited={listed.visits.get(item.id)} here={here} order={order} />
            )
          }
          contentContainerStyle={{ paddingBottom: 12 }}
          ListHeaderComponent={
            <View className="gap-2 px-4 pb-1 pt-3">
              {search === "" && <PhotoOffer />}
              <AppText testID="place-count" kind="caption" tone="muted" aria-live="polite" className="px-1">
                {`${countOf(places.length, "place")} · ${description}${lacksPosition ? `\n${NEAREST_HINTS[location.state]}` : ""}`}
              </AppText>
            </View>
          }
          ListEmptyComponent={
            <EmptyState icon="search" title="No places match" message="Try fewer words, or clear the search and filter.">
              <Button label="Clear search and filter" onPress={showAllPlaces} />
            </EmptyState>
          }
        />
      ) : (
        <Page>
          <Placeholder blocks={6} />
        </Page>
      )}
      <PlaceFilterSheet open={sheet === "filter"} onClose={() => setSheet(null)} matches={places?.length ?? 0} />
      <SortSheet open={sheet === "sort"} onClose={() => setSheet(null)} order={tickedOrder} location={location} />
    </ScreenFrame>
  );
}
