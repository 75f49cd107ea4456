import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Emblem } from "@/components/achievements/Emblem";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, Words } from "@/components/ui/AppText";
import { recordRoute } from "@/hooks/routes";
import { useStandings } from "@/hooks/achievements/useAchievements";
import { formatDayWithWeekday } from "@/models/calendar";
import { METRIC_WORDS, progressOf, remainderOf, titleOf } from "@/models/achievements/wording";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { CrossingCard } from "./CrossingCard";
import { KeptCard } from "./KeptCard";

export function AchievementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const standings = useStandings();
  if (!standings) return <WaitingScreen title="Achievement" />;
  const standing = standings.find((one) => one.id === id);
  if (!standing) return <NotFoundScreen what="Achievement" />;
  const { award } = standing;

  return (
    <ScreenFrame stacked title="Achievement">
      <Page>
        <View className={`gap-2 rounded-card border-2 px-4 py-6 ${award ? "border-gold bg-gold-tint" : "border-line bg-card"}`}>
          <View className="items-center">
            <Emblem milestone={standing} earned={award !== null} size={144} />
          </View>
          <Heading className="text-center">{titleOf(standing)}</Heading>
          <Words kind="strong" tone={award ? "gold-ink" : "emphasis"} className="text-center">
            {award ? formatDayWithWeekday(award.date) : progressOf(standing)}
          </Words>
          {!award && <ProgressBar value={standing.progress} of={standing.threshold} />}
          <Words tone="muted" className="text-center">
            {award ? award.placeName : remainderOf(standing)}
          </Words>
        </View>
        {standing.kept && <KeptCard standing={standing} />}
        {award && <CrossingCard award={award} />}
        <Card title="What counts">
          <Words>{METRIC_WORDS[standing.metric].counts}</Words>
          {!award && <Button label="Record Visit" icon="add" onPress={() => router.navigate(recordRoute())} />}
        </Card>
      </Page>
    </ScreenFrame>
  );
}
