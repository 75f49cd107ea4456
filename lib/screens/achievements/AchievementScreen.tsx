import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Emblem } from "@/components/achievements/Emblem";
import { AchievementProgress } from "@/components/achievements/AchievementProgress";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, AppText } from "@/components/ui/AppText";
import { recordRoute } from "@/hooks/routes";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { METRICS } from "@/models/achievements/metrics";
import { findAchievement } from "@/models/achievements/status";
import { formatDateWithWeekday } from "@/models/calendar";
import { formatProgress, formatRemainder, formatTitle } from "@/models/achievements/wording";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { CrossingCard } from "./CrossingCard";
import { KeptCard } from "./KeptCard";
import { ShareButton } from "./ShareButton";

export function AchievementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const achievements = useAchievements();
  if (!achievements) return <WaitingScreen title={t`Achievement`} />;
  const achievement = findAchievement(achievements, id);
  if (!achievement) return <NotFoundScreen title={t`Achievement not found`} />;
  const { unlock } = achievement;

  return (
    <ScreenFrame stacked title={t`Achievement`} controls={unlock && <ShareButton achievement={{ ...achievement, unlock }} />}>
      <Page>
        <View className={`gap-2 rounded-card border-2 px-4 py-6 ${unlock ? "border-gold bg-gold-tint" : "border-line bg-card"}`}>
          <View className="items-center">
            <Emblem achievement={achievement} unlocked={unlock !== null} size={176} />
          </View>
          <Heading className="-mx-3.5 text-center">{formatTitle(achievement)}</Heading>
          <AppText kind="strong" tone={unlock ? "gold-ink" : "emphasis"} className="text-center">
            {unlock ? formatDateWithWeekday(unlock.date) : formatProgress(achievement)}
          </AppText>
          <AchievementProgress achievement={achievement} />
          <AppText tone="muted" className="text-center">
            {unlock ? unlock.placeName : formatRemainder(achievement)}
          </AppText>
        </View>
        {achievement.kept && <KeptCard achievement={achievement} />}
        {unlock && <CrossingCard unlock={unlock} />}
        <Card title={t`What counts`}>
          <AppText>{t(METRICS[achievement.metric].explanation)}</AppText>
          {!unlock && <Button label={t`Record Visit`} icon="add" onPress={() => router.navigate(recordRoute())} />}
        </Card>
      </Page>
    </ScreenFrame>
  );
}
