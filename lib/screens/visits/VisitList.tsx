import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page } from "@/components/ui/ScreenFrame";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useVisitWindow } from "@/hooks/visits/useVisitList";
import { buildVisitRows, sumVisits, type VisitSelection } from "@/models/visits/visitList";
import { pluralize } from "@/models/wording";
import { SelectionLine } from "./SelectionLine";
import { VisitRow } from "./VisitRow";

interface Props {
  selection: VisitSelection;
  /** Reports the position of the topmost visit in view. */
  onScrolledTo: (position: number) => void;
}

const AT_ONCE = { minimumViewTime: 0 };

export function VisitList({ selection, onScrolledTo }: Props) {
  const places = usePlacesById();
  const achievements = useAchievements();
  const { window, moveTo } = useVisitWindow(selection);
  if (!window || !places || !achievements) {
    return (
      <Page>
        <Placeholder blocks={5} />
      </Page>
    );
  }

  const words = window.selection.terms.map(({ word }) => word);
  return (
    <LongList
      scrollResetKey={JSON.stringify(window.selection)}
      data={buildVisitRows(window.years)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => {
        if (typeof item !== "number") return <ListHeading title={String(item.year)} count={pluralize(item.visits, "visit")} />;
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
      ListHeaderComponent={<SelectionLine selection={window.selection} total={sumVisits(window.years)} />}
      ListEmptyComponent={<EmptyState icon="search" title="No visits match" message="Try fewer words, or clear the search and filter." />}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
