import { View } from "react-native";
import { CatalogueRow } from "@/components/places/CatalogueRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList } from "@/components/ui/LongList";
import type { FoundPlaces } from "@/hooks/places/useFoundPlaces";
import type { PlaceOrdering } from "@/hooks/places/usePlaceOrder";
import { useLargeText } from "@/hooks/useAppearance";
import { buildCountryHeadings, describeFilter, filterPlaces, NEAREST_HINTS, ORDER_NAMES, sortPlaces } from "@/models/places/placeList";
import { pluralize } from "@/models/wording";
import { showAllPlaces, usePlaceSearchStore } from "@/stores/placeListStore";
import { PhotoOffer } from "./PhotoOffer";

const Header = ({ offersPhotos, text }: { offersPhotos: boolean; text: string }) => (
  <View className="gap-2 px-4 pb-1 pt-3">
    {offersPhotos && <PhotoOffer />}
    <AppText testID="place-count" kind="caption" tone="muted" aria-live="polite" className="px-1">
      {text}
    </AppText>
  </View>
);

export function PlaceList({ listed, filter, search, places, order, lacksPosition, location }: FoundPlaces & PlaceOrdering) {
  const resets = usePlaceSearchStore((state) => state.resets);
  const { here } = location;
  const largeText = useLargeText();
  const searching = search.trim() !== "";
  const description = [...describeFilter(filter), order === "alphabetical" && searching ? "Best match first" : ORDER_NAMES[order]].join(
    " · "
  );
  const hint = lacksPosition ? `\n${NEAREST_HINTS[location.state]}` : "";
  const sorted = sortPlaces(places, order, here);
  const headings =
    order === "country"
      ? buildCountryHeadings(sorted, filterPlaces(listed.places, { ...filter, visited: "all" }, listed.visits), listed.visits)
      : null;

  return (
    <LongList
      scrollResetKey={`${description} ${search} ${resets}`}
      data={sorted}
      // A heading shares its first place's cell, so that every cell can be used again in another order.
      renderItem={({ item }) => {
        const heading = headings?.get(item);
        return (
          <>
            {heading && <ListHeading title={heading.title} count={`${heading.visited} of ${heading.total} visited`} />}
            <CatalogueRow place={item} visited={listed.visits.get(item.id)} here={here} order={order} />
            {/* At the top, it would leave no room for a place. */}
            {largeText && !searching && item === sorted[0] && (
              <View className="px-4 py-1">
                <PhotoOffer />
              </View>
            )}
          </>
        );
      }}
      contentContainerStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={
        <Header offersPhotos={!searching && !largeText} text={`${pluralize(places.length, "place")} · ${description}${hint}`} />
      }
      ListEmptyComponent={
        <EmptyState icon="search" title="No places match" message="Try fewer words, or clear the search and filter.">
          <Button label="Clear search and filter" onPress={showAllPlaces} />
        </EmptyState>
      }
    />
  );
}
