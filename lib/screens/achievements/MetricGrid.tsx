import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { Emblem } from "@/components/achievements/Emblem";
import { AchievementProgress } from "@/components/achievements/AchievementProgress";
import { Heading, AppText } from "@/components/ui/AppText";
import { useTextScale } from "@/device/textScale";
import { achievementRoute } from "@/hooks/routes";
import { useRoomWidth } from "@/hooks/useRoom";
import { formatDate } from "@/models/calendar";
import { METRICS, type Metric } from "@/models/achievements/metrics";
import { formatProgress, formatTitle, markKept } from "@/models/achievements/wording";
import { isUnlocked, type AchievementStatus } from "@/models/achievements/status";

const NARROWEST_TILE = 140;
const MOST_COLUMNS = 3;
const PAGE_MARGINS = 32;

function Tile({ achievement }: { achievement: AchievementStatus }) {
  const unlocked = isUnlocked(achievement);
  const frame = unlocked ? "border-gold bg-gold-tint" : achievement.next ? "border-emphasis bg-card" : "border-line bg-card";
  return (
    <Tappable
      testID={`tile-${achievement.id}`}
      onPress={() => router.navigate(achievementRoute(achievement.id))}
      className={`grow items-center gap-1 rounded-card border px-2.5 py-3 ${frame}`}
    >
      <Emblem achievement={achievement} unlocked={unlocked} size={96} />
      <AppText kind="strong" tone={unlocked || achievement.next ? "ink" : "muted"} className="max-w-full text-center">
        {formatTitle(achievement)}
      </AppText>
      {unlocked ? (
        <View className="w-full">
          <AppText kind="label" tone="gold-ink" className="text-center">
            {markKept(achievement, formatDate(achievement.unlock.date))}
          </AppText>
          <AppText kind="caption" tone="muted" className="text-center">
            {achievement.unlock.placeName}
          </AppText>
        </View>
      ) : (
        <View className="w-full grow justify-end gap-1.5">
          <AppText kind={achievement.next ? "label" : "caption"} tone={achievement.next ? "emphasis" : "muted"} className="text-center">
            {achievement.next ? t`Next · ${{ progress: formatProgress(achievement) }}` : formatProgress(achievement)}
          </AppText>
          <AchievementProgress achievement={achievement} />
        </View>
      )}
    </Tappable>
  );
}

export function MetricGrid({ metric, achievements }: { metric: Metric; achievements: AchievementStatus[] }) {
  const fitting = Math.floor((useRoomWidth() - PAGE_MARGINS) / (NARROWEST_TILE * useTextScale()));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  const [showsAll, setShowsAll] = useState(false);
  const current = achievements.filter(({ unlock, next }) => unlock || next);
  const ahead = achievements.length - current.length;
  const label = showsAll ? t`Show fewer` : t`${ahead} more`;
  const heading = t(METRICS[metric].heading);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
        <Heading className="shrink">{heading}</Heading>
        {ahead > 0 && (
          <Button
            label={label}
            aria-label={`${heading}: ${label}`}
            aria-expanded={showsAll}
            look="bare"
            className="-my-2"
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {(showsAll ? achievements : current).map((achievement) => (
          <View key={achievement.id} className="p-1" style={{ width: `${Math.floor(1e4 / columns) / 100}%` }}>
            <Tile achievement={achievement} />
          </View>
        ))}
      </View>
    </View>
  );
}
