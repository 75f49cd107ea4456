import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ActivePlaceFilter } from "@/components/places/ActivePlaceFilter";
import { PlaceFilterSheet } from "@/components/places/PlaceFilterSheet";
import { PlaceSearchField } from "@/components/places/PlaceSearchField";
import { BandButton } from "@/components/ui/Button";
import { Panes } from "@/components/ui/Panes";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { useFoundPlaces } from "@/hooks/places/useFoundPlaces";
import { usePlaceChoice } from "@/hooks/places/usePlaceChoice";
import { usePlaceOrder } from "@/hooks/places/usePlaceOrder";
import { usePlaceSearchStore } from "@/stores/placeListStore";
import { PlacePane } from "../placeDetails/PlacePane";
import { PlaceList } from "./PlaceList";
import { SortSheet } from "./SortSheet";

function SearchBar() {
  const typed = usePlaceSearchStore((state) => state.typed);
  const onChange = (next: string) => usePlaceSearchStore.setState({ typed: next });
  return <PlaceSearchField value={typed} onChange={onChange} />;
}

export function PlacesScreen() {
  const found = useFoundPlaces();
  const ordering = usePlaceOrder();
  const choice = usePlaceChoice();
  const [sheet, setSheet] = useState<"filter" | "sort" | null>(null);

  return (
    <ScreenFrame
      wide
      title={t`Places`}
      controls={
        <View className="flex-row gap-2">
          <BandButton label={t`Filter`} icon="funnel-outline" onPress={() => setSheet("filter")} />
          <BandButton label={t`Sort`} icon="swap-vertical" onPress={() => setSheet("sort")} />
        </View>
      }
      toolbar={
        <>
          <SearchBar />
          <ActivePlaceFilter />
        </>
      }
    >
      <Panes detail={<PlacePane id={choice.chosenId} />}>
        {found ? (
          <PlaceList {...found} {...ordering} {...choice} />
        ) : (
          <Page>
            <Placeholder blocks={6} />
          </Page>
        )}
      </Panes>
      <PlaceFilterSheet open={sheet === "filter"} onClose={() => setSheet(null)} matches={found?.places.length ?? 0} />
      <SortSheet ordering={ordering} open={sheet === "sort"} onClose={() => setSheet(null)} />
    </ScreenFrame>
  );
}
