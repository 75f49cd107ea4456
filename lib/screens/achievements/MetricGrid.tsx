import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { Tappable } from "@/components/ui/Button";
import { Emblem } from "@/components/achievements/Emblem";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Heading, Words } from "@/components/ui/AppText";
import { useTextScale } from "@/device/textScale";
import { achievementRoute } from "@/hooks/routes";
import { formatDay } from "@/models/calendar";
import type { Metric } from "@/models/achievements/rules";
import { METRIC_WORDS, progressOf, titleOf } from "@/models/achievements/wording";
import { isEarned, type Standing } from "@/models/achievements/status";

const NARROWEST_TILE = 140;
const MOST_COLUMNS = 3;
const PAGE_MARGINS = 32;

function Tile({ standing }: { standing: Standing }) {
  const earned = isEarned(standing);
  const frame = earned ? "border-gold bg-gold-tint" : standing.next ? "border-emphasis bg-card" : "border-line bg-card";
  return (
    <Tappable
      testID={`tile-${standing.id}`}
      onPress={() => router.navigate(achievementRoute(standing.id))}
      className={`grow items-center gap-1 rounded-card border-2 px-2.5 py-3 ${frame}`}
    >
      <Emblem milestone={standing} earned={earned} size={84} />
      <Words kind="strong" tone={earned || standing.next ? "ink" : "muted"} className="max-w-full text-center">
        {titleOf(standing)}
      </Words>
      {earned ? (
        <View className="w-full">
          <Words kind="label" tone="gold-ink" className="text-center">
            {formatDay(standing.award.date)}
          </Words>
          <Words kind="caption" tone="muted" className="text-center">
            {standing.award.placeName}
          </Words>
        </View>
      ) : (
        <View className="w-full grow justify-end gap-1.5">
          <Words kind={standing.next ? "label" : "caption"} tone={standing.next ? "emphasis" : "muted"} className="text-center">
            {`${standing.next ? "Next · " : ""}${progressOf(standing)}`}
          </Words>
          <ProgressBar value={standing.progress} of={standing.threshold} />
        </View>
      )}
    </Tappable>
  );
}

export function MetricGrid({ metric, standings }: { metric: Metric; standings: Standing[] }) {
  const fitting = Math.floor((useWindowDimensions().width - PAGE_MARGINS) / (NARROWEST_TILE * useTextScale()));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  return (
    <View className="gap-2">
      <Heading>{METRIC_WORDS[metric].heading}</Heading>
      <View className="-m-1 flex-row flex-wrap">
        {standings.map((standing) => (
          <View key={standing.id} className="grow p-1" style={{ width: `${Math.floor(1e4 / columns) / 100}%` }}>
            <Tile standing={standing} />
          </View>
        ))}
      </View>
    </View>
  );
}
