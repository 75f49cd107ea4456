import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { View } from "react-native";
import { RestoreButton } from "@/components/backup/RestoreButton";
import { PersonSwitcher } from "@/components/people/PersonSwitcher";
import { ActiveFilter } from "@/components/ui/ActiveFilter";
import { BandButton, Button, IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Panes } from "@/components/ui/Panes";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { SearchField } from "@/components/ui/SearchField";
import { Tappable } from "@/components/ui/Tappable";
import { YearPicker } from "@/components/ui/YearPicker";
import { FLOATING_SHADOW } from "@/config/palette";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { recordRoute } from "@/hooks/routes";
import { useChosenPeriod } from "@/hooks/useChosenPeriod";
import { useIsCramped } from "@/hooks/useRoom";
import { useVisitSelection } from "@/hooks/visits/useVisitList";
import { useVisitsPerYear } from "@/hooks/visits/useVisits";
import type { Period } from "@/models/calendar";
import { describeVisitFilter, NO_FILTER } from "@/models/visits/visitList";
import { filterVisits, useVisitListStore } from "@/stores/visitListStore";
import { ReadingPane } from "./ReadingPane";
import { useReadingPane } from "./useReadingPane";
import { VisitFilterSheet } from "./VisitFilterSheet";
import { VisitList, type VisitListHandle } from "./VisitList";

const record = () => router.navigate(recordRoute());

function SearchBar() {
  const typed = useVisitListStore((state) => state.typed);
  const [filtering, setFiltering] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchField
          label={t`Search visits`}
          placeholder={t`Notes, titles or places`}
          value={typed}
          onChange={(next) => useVisitListStore.setState({ typed: next })}
        />
      </View>
      <IconButton label={t`Filter`} icon="funnel-outline" look="raised" onPress={() => setFiltering(true)} />
      <VisitFilterSheet open={filtering} onClose={() => setFiltering(false)} />
    </View>
  );
}

function Journal({ years }: { years: number[] }) {
  const options: Period[] = ["overall", ...years];
  const [period, setPeriod] = useChosenPeriod(options, "overall");
  const selection = useVisitSelection(period);
  const isCramped = useIsCramped();
  const place = usePlacesById()?.get(selection.placeId ?? "");
  const list = useRef<VisitListHandle>(null);
  const reading = useReadingPane(selection);

  function read() {
    const position = list.current?.listRowsInView().find((row) => typeof row === "number") ?? 0;
    router.navigate({ pathname: "/read", params: { period, position } });
  }

  function clearFilter() {
    setPeriod("overall");
    filterVisits(NO_FILTER);
  }

  const toolbar = (
    <>
      <PersonSwitcher />
      <SearchBar />
      <ActiveFilter names={describeVisitFilter(selection, place?.name)} onClear={clearFilter} />
    </>
  );

  const controls = (
    <View className="flex-row gap-2">
      {years.length > 1 && (
        <YearPicker options={options} value={period} onChange={setPeriod} overallName={isCramped ? t`All` : t`All years`} />
      )}
      <BandButton label={t`Read`} icon="book-outline" onPress={read} />
    </View>
  );

  return (
    <ScreenFrame wide title={t`Visits`} controls={controls} toolbar={toolbar}>
      <Panes detail={<ReadingPane {...reading} period={period} />}>
        <VisitList ref={list} selection={selection} chosenId={reading.page?.visit.id} onOpen={reading.open} />
        <Tappable
          aria-label={t`Add a visit`}
          onPress={record}
          className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-emphasis"
          style={FLOATING_SHADOW}
        >
          <Icon name="add" tone="on-emphasis" size={36} />
        </Tappable>
      </Panes>
    </ScreenFrame>
  );
}

export function VisitsScreen() {
  const years = useVisitsPerYear()?.map(({ year }) => year);
  const resets = useVisitListStore((state) => state.resets);
  if (years?.length !== 0) return <Journal key={resets} years={years ?? []} />;
  return (
    <ScreenFrame title={t`Visits`} toolbar={<PersonSwitcher />}>
      <Page>
        <EmptyState icon="book-outline" title={t`No visits yet`} message={t`Record today’s visit, or one from years ago.`}>
          <Button label={t`Record Visit`} onPress={record} />
          <RestoreButton />
        </EmptyState>
      </Page>
    </ScreenFrame>
  );
}
