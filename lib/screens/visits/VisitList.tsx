import type { ReactElement } from "react";
import { View } from "react-native";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page } from "@/components/ui/ScreenFrame";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useVisitWindow } from "@/hooks/visits/useVisitList";
import { rowsOf, totalOf, type VisitSelection } from "@/models/visits/visitList";
import { countOf } from "@/models/wording";
import { VisitRow } from "./VisitRow";

interface Props {
  selection: VisitSelection;
  headerFor: (total: number) => ReactElement;
  empty: ReactElement;
  /** Reports the position of the topmost visit in view. */
  onScrolledTo: (position: number) => void;
}

const AT_ONCE = { minimumViewTime: 0 };

export function VisitList({ selection, headerFor, empty, onScrolledTo }: Props) {
  const places = usePlacesById();
  const achievements = useAchievements();
  const { key, window, moveTo } = useVisitWindow(selection);
  if (!window || !places || !achievements) {
    return (
      <Page>
        <Placeholder blocks={5} />
      </Page>
    );
  }

  const words = selection.terms.map(({ word }) => word);
  return (
    <LongList
      scrollResetKey={key}
      data={rowsOf(window.years)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => {
        if (typeof item !== "number") return <ListHeading title={String(item.year)} count={countOf(item.visits, "visit")} />;
        const visit = window.visits[item - window.start];
        if (!visit) return <View className="mx-4 my-1 h-24 rounded-card bg-line" />;
        return <VisitRow visit={visit} placeName={places.get(visit.placeId)?.name} words={words} achievements={achievements} />;
      }}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems }) => {
        const position = viewableItems.map(({ item }) => item).find((row) => typeof row === "number");
        if (position === undefined) return;
        moveTo(position);
        onScrolledTo(position);
      }}
      ListHeaderComponent={headerFor(totalOf(window.years))}
      ListEmptyComponent={empty}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
