import { router } from "expo-router";
import { View } from "react-native";
import { RestoreButton } from "@/components/backup/RestoreButton";
import { Button } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { LongList } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, AppText } from "@/components/ui/AppText";
import { YearPicker } from "@/components/ui/YearPicker";
import { FLOATING_SHADOW } from "@/config/palette";
import { recordRoute } from "@/hooks/routes";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { useChosenPeriod } from "@/hooks/useChosenPeriod";
import { useNewestVisits, useVisitsPerYear } from "@/hooks/visits/useVisits";
import { yearOf, type Period } from "@/models/calendar";
import type { Visit } from "@/models/visits/visit";
import { countOf } from "@/models/wording";
import { VisitRow } from "./VisitRow";

/** Puts each year before its first visit. */
function withYears(visits: Visit[]) {
  let current: number | undefined;
  return visits.flatMap((visit) => (yearOf(visit.date) === current ? [visit] : [(current = yearOf(visit.date)), visit]));
}

const YearHeading = ({ year, visits }: { year: number; visits: number }) => (
  <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-1 pt-4">
    <Heading>{year}</Heading>
    <AppText tone="muted">{countOf(visits, "visit")}</AppText>
  </View>
);

const record = () => router.navigate(recordRoute());

export function VisitsScreen() {
  const years = useVisitsPerYear();
  const places = usePlacesById();
  const achievements = useAchievements();
  const options: Period[] = ["overall", ...(years?.map(({ year }) => year) ?? [])];
  const [period, setChosen] = useChosenPeriod(options, "overall");
  const { visits, loadMore } = useNewestVisits(period);
  const rows = visits && withYears(visits);
  const loaded = rows && years && places && achievements;

  return (
    <ScreenFrame
      title="Visits"
      controls={options.length > 2 && <YearPicker options={options} value={period} onChange={setChosen} overallName="All years" />}
    >
      {loaded ? (
        <LongList
          scrollResetKey={period}
          data={rows}
          keyExtractor={(row) => (typeof row === "number" ? String(row) : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === "number" ? (
              <YearHeading year={item} visits={years.find(({ year }) => year === item)?.visits ?? 0} />
            ) : (
              <VisitRow visit={item} place={places.get(item.placeId)} achievements={achievements} />
            )
          }
          onEndReachedThreshold={2}
          onEndReached={loadMore}
          ListEmptyComponent={
            <EmptyState icon="book-outline" title="No visits yet" message="Record today’s visit, or one from years ago.">
              <Button label="Record Visit" onPress={record} />
              <RestoreButton />
            </EmptyState>
          }
          ListFooterComponent={<View className="h-24" />}
        />
      ) : (
        <Page>
          <Placeholder blocks={5} />
        </Page>
      )}
      {!!years?.length && (
        <Tappable
          aria-label="Add a visit"
          onPress={record}
          className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-emphasis"
          style={FLOATING_SHADOW}
        >
          <Icon name="add" tone="on-emphasis" size={36} />
        </Tappable>
      )}
    </ScreenFrame>
  );
}
