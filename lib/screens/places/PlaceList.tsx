import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CatalogueRow } from "@/components/places/CatalogueRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList } from "@/components/ui/LongList";
import type { FoundPlaces } from "@/hooks/places/useFoundPlaces";
import type { PlaceChoice } from "@/hooks/places/usePlaceChoice";
import type { PlaceOrdering } from "@/hooks/places/usePlaceOrder";
import { useAnnounce } from "@/hooks/useAnnounce";
import { useIsCramped } from "@/hooks/useRoom";
import {
  buildCountryHeadings,
  describeFilter,
  describeHidden,
  DIRECTION_NAMES,
  filterPlaces,
  ORDER_NAMES,
  putNamedFirst,
  sortPlaces,
  type PlaceOrder,
} from "@/models/places/placeList";
import { arrangePlaces, clearPlaceFilter, showAllPlaces, usePlaceListStore, usePlaceSearchStore } from "@/stores/placeListStore";
import { PhotoOffer } from "./PhotoOffer";

const Header = ({
  offersPhotos,
  text,
  aside,
  children,
}: {
  offersPhotos: boolean;
  text: string;
  aside: ReactNode;
  children: ReactNode;
}) => (
  <View className="gap-2 px-4 pb-1 pt-3">
    {offersPhotos && <PhotoOffer />}
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText testID="place-count" kind="caption" tone="muted" aria-live="polite" className="shrink px-1">
        {text}
      </AppText>
      {aside}
    </View>
    {children}
  </View>
);

/** Reverses an order that can be. Otherwise it leads to the news. */
function ListButton({ order, reversed }: { order: PlaceOrder; reversed: boolean }) {
  const direction = DIRECTION_NAMES[order]?.[reversed ? 1 : 0];
  const button = { look: "bare", className: "-mx-2.5 -my-1" } as const;
  if (direction)
    return <Button {...button} label={t(direction)} icon="swap-vertical" onPress={() => arrangePlaces({ order, reversed: !reversed })} />;
  return <Button {...button} compact label={t`New and coming`} onPress={() => router.navigate("/coming")} />;
}

function HiddenMatch({ hidden }: Pick<FoundPlaces, "hidden">) {
  const text = describeHidden(hidden);
  useAnnounce(text);
  return (
    <Card>
      <AppText aria-live="polite">{text}</AppText>
      <Button label={t`Search without the filter`} look="tinted" onPress={clearPlaceFilter} />
    </Card>
  );
}

export function PlaceList({
  listed,
  filter,
  search,
  places,
  named,
  hidden,
  order,
  hint,
  location,
  chosenId,
  open,
}: FoundPlaces & PlaceOrdering & PlaceChoice) {
  const resets = usePlaceSearchStore((state) => state.resets);
  const reversed = usePlaceListStore((state) => state.reversed);
  const here = order === "nearest" ? location.lastPoint : location.here;
  const isCramped = useIsCramped();
  const count = places.length;
  const searching = search.trim() !== "";
  const description = [...describeFilter(filter), order === "alphabetical" && searching ? t`Best match first` : t(ORDER_NAMES[order])].join(
    " · "
  );
  const sorted = putNamedFirst(sortPlaces(places, order, here, reversed), named, order);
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
            {heading && (
              <ListHeading title={heading.title} count={t`${{ visited: heading.visited }} of ${{ total: heading.total }} visited`} />
            )}
            <CatalogueRow
              place={item}
              visited={listed.visits.get(item.id)}
              here={here}
              order={order}
              chosen={item.id === chosenId}
              onOpen={open}
            />
            {/* At the top, it would leave no room for a place. */}
            {isCramped && !searching && item === sorted[0] && (
              <View className="px-4 py-1">
                <PhotoOffer />
              </View>
            )}
          </>
        );
      }}
      contentContainerStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={
        <Header
          aside={!searching && <ListButton order={order} reversed={reversed} />}
          offersPhotos={!searching && !isCramped}
          text={`${plural(count, { one: "# place", other: "# places" })} · ${description}${hint ? `\n${hint}` : ""}`}
        >
          {hidden.length > 0 && <HiddenMatch hidden={hidden} />}
        </Header>
      }
      ListEmptyComponent={
        hidden.length > 0 ? null : (
          <EmptyState icon="search" title={t`No places match`} message={t`Try fewer words, or clear the search and filter.`}>
            <Button label={t`Clear search and filter`} onPress={showAllPlaces} />
          </EmptyState>
        )
      }
    />
  );
}
