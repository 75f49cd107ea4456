import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { achievementRoute } from "@/hooks/routes";
import { useLargeText } from "@/hooks/useAppearance";
import { useAnnounce } from "@/hooks/useAnnounce";
import { useToday } from "@/hooks/useToday";
import { toAnnounce, type UnlockedAchievement } from "@/models/achievements/status";
import { formatAnnouncement, formatTitle } from "@/models/achievements/wording";
import { formatDate } from "@/models/calendar";
import { MomentCard } from "../messages/MomentCard";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { AchievementLine } from "./AchievementRow";

export function UnlockCard({ achievements, onDismiss }: { achievements: UnlockedAchievement[]; onDismiss: () => void }) {
  const today = useToday();
  const only = achievements.length === 1 ? achievements[0] : undefined;
  const largeText = useLargeText();
  const count = achievements.length;
  const heading = plural(count, { one: "Achievement reached", other: "# achievements" });
  const listed = toAnnounce(achievements);
  useAnnounce(
    [`${heading}.`, ...listed.map((achievement) => `${formatTitle(achievement)}. ${formatAnnouncement(achievement, today)}`)].join(" ")
  );

  function open() {
    onDismiss();
    router.navigate(only ? achievementRoute(only.id) : "/achievements");
  }

  const footer = <Button compact label={only ? t`View` : t`View all ${count}`} className="mx-3" onPress={open} />;
  return (
    <MomentCard gold testID="unlock-card" heading={heading} footer={footer} onDismiss={onDismiss}>
      {listed.map((achievement) =>
        largeText ? (
          // An emblem and a sentence would push the place out of sight.
          <View key={achievement.id}>
            <AppText kind="control">{formatTitle(achievement)}</AppText>
            <AppText kind="caption">{achievement.unlock.placeName}</AppText>
            <AppText kind="caption" tone="muted">
              {formatDate(achievement.unlock.date)}
            </AppText>
          </View>
        ) : (
          <AchievementLine key={achievement.id} achievement={achievement} caption={formatAnnouncement(achievement, today)} />
        )
      )}
    </MomentCard>
  );
}
