import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { LongList } from "@/components/ui/LongList";
import { Heading } from "@/components/ui/AppText";
import { useTextScale } from "@/device/textScale";
import { useRoomWidth } from "@/hooks/useRoom";
import { METRICS, type Metric } from "@/models/achievements/metrics";
import { groupByMetric, type AchievementStatus } from "@/models/achievements/status";
import { AllKeptCard } from "./KeptCard";
import { Tile } from "./Tile";

const NARROWEST_TILE = 140;
const MOST_COLUMNS = 3;
const PAGE_MARGINS = 32;

interface MetricRow {
  metric: Metric;
  /** How many lie beyond the next one. */
  ahead: number;
  showsAll: boolean;
}

function MetricHeading({ metric, ahead, showsAll, onToggle }: MetricRow & { onToggle: (metric: Metric) => void }) {
  const label = showsAll ? t`Show fewer` : t`${ahead} more`;
  const heading = t(METRICS[metric].heading);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1 pl-5 pr-4 pt-3">
      <Heading className="shrink">{heading}</Heading>
      {ahead > 0 && (
        <Button
          label={label}
          aria-label={`${heading}: ${label}`}
          aria-expanded={showsAll}
          look="bare"
          className="-mb-1 -mt-1"
          onPress={() => onToggle(metric)}
        />
      )}
    </View>
  );
}

const TileRow = ({ achievements, columns }: { achievements: AchievementStatus[]; columns: number }) => (
  <View className="flex-row px-3">
    {achievements.map((achievement, column) => (
      <View key={column} className="p-1" style={{ width: `${100 / columns}%` }}>
        <Tile achievement={achievement} />
      </View>
    ))}
  </View>
);

export function Grid({ header, achievements }: { header: ReactNode; achievements: AchievementStatus[] }) {
  const fitting = Math.floor((useRoomWidth() - PAGE_MARGINS) / (NARROWEST_TILE * useTextScale()));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  const [unfolded, setUnfolded] = useState(false);
  const [expanded, setExpanded] = useState<Partial<Record<Metric, boolean>>>({});
  const toggle = (metric: Metric) => setExpanded((before) => ({ ...before, [metric]: !before[metric] }));

  const groups = groupByMetric(achievements);
  const folded = groups.filter((group) => group.folded);
  const rows = [...groups.filter((group) => !group.folded), ...(unfolded ? folded : [])].flatMap(({ metric, achievements: all }) => {
    const current = all.filter(({ unlock, next }) => unlock || next);
    const showsAll = expanded[metric] ?? false;
    const tiles = showsAll ? all : current;
    const tileRows = tiles.flatMap((_, index) => (index % columns === 0 ? [tiles.slice(index, index + columns)] : []));
    return [{ metric, ahead: all.length - current.length, showsAll }, ...tileRows];
  });

  return (
    <LongList
      testID="grid"
      scrollResetKey=""
      data={rows}
      getItemType={(row) => (Array.isArray(row) ? "tiles" : "heading")}
      renderItem={({ item }) =>
        Array.isArray(item) ? <TileRow achievements={item} columns={columns} /> : <MetricHeading {...item} onToggle={toggle} />
      }
      contentContainerStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-1 pt-4">
          {header}
          <AllKeptCard achievements={achievements} />
        </View>
      }
      ListFooterComponent={
        !unfolded && folded.length > 0 ? (
          <Button
            label={t`Show other achievements`}
            icon="chevron-down"
            look="tinted"
            className="mx-4 mb-1 mt-3"
            onPress={() => setUnfolded(true)}
          />
        ) : null
      }
    />
  );
}
