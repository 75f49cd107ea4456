import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { Ref } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListHeading } from "@/components/ui/ListHeading";
import { LongList, type LongListHandle } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page } from "@/components/ui/ScreenFrame";
import { useUnlockedAchievements } from "@/hooks/achievements/useAchievements";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useHasNames } from "@/hooks/useNames";
import { useVisitWindow } from "@/hooks/visits/useVisitList";
import { buildVisitRows, sumVisits, toSelectionKey, WHOLE_JOURNAL, type VisitSelection, type YearCount } from "@/models/visits/visitList";
import { listWordsToMark } from "@/models/visits/visitSearch";
import { formatVisitCount } from "@/models/wording";
import { usePersonId } from "@/stores/peopleStore";
import { showOnlyVisits } from "@/stores/visitListStore";
import { VisitRow } from "./VisitRow";

export type VisitListHandle = LongListHandle<YearCount | number>;

interface Props {
  ref: Ref<VisitListHandle>;
  selection: VisitSelection;
  chosenId?: string;
  onOpen: (id: string, position: number) => void;
}

const AT_ONCE = { minimumViewTime: 0 };

const FoundCount = ({ total }: { total: number }) => (
  <AppText testID="visit-count" kind="caption" tone="muted" aria-live="polite" className="px-5 pt-3">
    {plural(total, { one: "# visit found", other: "# visits found" })}
  </AppText>
);

const NamesLink = () =>
  useHasNames() && (
    <Card className="mx-4 mt-3 !py-0">
      <LinkRow label={t`Names`} icon="people-outline" onPress={() => router.navigate("/names")} />
    </Card>
  );

export function VisitList({ ref, selection, chosenId, onOpen }: Props) {
  const personId = usePersonId();
  const places = usePlacesById();
  const achievements = useUnlockedAchievements();
  const { window, moveTo } = useVisitWindow(selection);
  if (!window || !places || !achievements) {
    return (
      <Page>
        <Placeholder blocks={5} />
      </Page>
    );
  }

  const words = listWordsToMark(window.selection.terms);
  const key = toSelectionKey(window.selection);
  return (
    <LongList
      ref={ref}
      scrollResetKey={key + personId}
      data={buildVisitRows(window.years)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => {
        if (typeof item !== "number") return <ListHeading title={String(item.year)} count={formatVisitCount(item.visits)} />;
        const visit = window.visits[item - window.start];
        if (!visit) return <View className="mx-4 my-1 h-24 rounded-card bg-line" />;
        return (
          <VisitRow
            visit={visit}
            placeName={places.get(visit.placeId)?.name}
            words={words}
            achievements={achievements}
            position={item}
            chosen={visit.id === chosenId}
            onOpen={onOpen}
          />
        );
      }}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems }) => {
        const position = viewableItems.map(({ item }) => item).find((row) => typeof row === "number");
        if (position !== undefined) moveTo(position);
      }}
      ListHeaderComponent={key === toSelectionKey(WHOLE_JOURNAL) ? <NamesLink /> : <FoundCount total={sumVisits(window.years)} />}
      ListEmptyComponent={
        <EmptyState icon="search" title={t`No visits match`} message={t`Try fewer words, or clear the search and filter.`}>
          <Button label={t`Clear search and filter`} onPress={() => showOnlyVisits()} />
        </EmptyState>
      }
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
