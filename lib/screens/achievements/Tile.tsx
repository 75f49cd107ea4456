import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { Tappable } from "@/components/ui/Tappable";
import { Emblem } from "@/components/achievements/Emblem";
import { AchievementProgress } from "@/components/achievements/AchievementProgress";
import { AppText } from "@/components/ui/AppText";
import { achievementRoute } from "@/hooks/routes";
import { formatDate } from "@/models/calendar";
import { formatProgress, formatTitle, markKept } from "@/models/achievements/wording";
import { isUnlocked, type AchievementStatus } from "@/models/achievements/status";

export function Tile({ achievement }: { achievement: AchievementStatus }) {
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
