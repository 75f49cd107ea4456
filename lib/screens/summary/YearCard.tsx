import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { RestoreButton } from "@/components/backup/RestoreButton";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Tappable } from "@/components/ui/Tappable";
import type { Summary } from "@/db/summary";
import { useTemple } from "@/hooks/places/useTemple";
import { placeRoute } from "@/hooks/routes";
import { useIsCramped } from "@/hooks/useRoom";
import { useVisitsPerYear } from "@/hooks/visits/useVisits";
import { METRIC_AMOUNTS } from "@/models/achievements/wording";
import { formatDuring } from "@/models/calendar";
import type { Place } from "@/models/places/place";
import { sumOfOrdinances } from "@/models/visits/ordinances";
import { describeTimeServed } from "@/models/visits/timeServed";
import { sumVisits, type YearCount } from "@/models/visits/visitList";
import { formatCount, formatVisitCount } from "@/models/wording";
import { usePrompt } from "@/stores/promptStore";
import { RecordButtons } from "./RecordButtons";
import { TempleQuestion } from "./TempleQuestion";

function TempleHeader({ place, photo }: { place: Place; photo?: string }) {
  return (
    <Tappable
      testID="own-temple"
      aria-label={t`Your temple: ${{ name: place.name }}`}
      onPress={() => router.navigate(placeRoute(place.id))}
      className="-mx-4 -mt-4"
    >
      <PlacePicture prefersOwn format="wide" place={place} ownPhoto={photo} className="aspect-[2/1] rounded-t-card" />
      <AppText kind="legend" tone="muted" className="-mb-2 px-5 pt-2">
        {place.name}
      </AppText>
    </Tappable>
  );
}

function Figure({ templeVisits: count, ordinances, minutesServed, period, years }: Summary & { years: YearCount[] }) {
  const isCramped = useIsCramped();
  const total = sumOfOrdinances(ordinances);
  const [visits, year] = [formatVisitCount(sumVisits(years)), years.at(-1)?.year ?? ""];
  // So that a new year does not greet a lifetime's journal with a bare zero.
  const lifetime = count === 0 && t`${visits} in all, since ${year}`;
  const more = [total > 0 && METRIC_AMOUNTS.ordinances(total), describeTimeServed(minutesServed), lifetime].filter(Boolean).join("\n");
  return (
    <View accessible testID="year-figure" className={isCramped ? "" : "flex-row items-center gap-4 px-1"}>
      <AppText kind="figure" tone="emphasis">
        {formatCount(count)}
      </AppText>
      <View className={isCramped ? "" : "flex-1"}>
        <AppText kind="strong">{formatDuring(plural(count, { one: "temple visit", other: "temple visits" }), period)}</AppText>
        {more !== "" && (
          <AppText kind="caption" tone="muted">
            {more}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function YearCard(summary: Summary) {
  const years = useVisitsPerYear();
  const temple = useTemple();
  const question = usePrompt("temple");
  const isEmpty = years?.length === 0;
  return (
    <>
      {isEmpty && temple === null && !question.isDismissed && <TempleQuestion onSkip={question.dismiss} />}
      <Card>
        {temple && <TempleHeader {...temple} />}
        {isEmpty ? (
          <AppText className="px-1">{t`Record today’s visit, or one from years ago.`}</AppText>
        ) : (
          <Figure {...summary} years={years ?? []} />
        )}
        <RecordButtons />
        {isEmpty && <RestoreButton />}
      </Card>
    </>
  );
}
