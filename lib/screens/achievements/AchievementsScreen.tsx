import { router } from "expo-router";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { AppText } from "@/components/ui/AppText";
import { recordRoute } from "@/hooks/routes";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { METRICS } from "@/models/achievements/rules";
import { reachedOf } from "@/models/achievements/wording";
import { timelineOf } from "@/models/achievements/status";
import { WaitingScreen } from "../WaitingScreen";
import { MetricGrid } from "./MetricGrid";
import { Timeline } from "./Timeline";

const VIEWS = ["Grid", "Timeline"] as const;

export function AchievementsScreen() {
  const achievements = useAchievements();
  const [view, setView] = useState<(typeof VIEWS)[number]>("Grid");
  if (!achievements) return <WaitingScreen title="Achievements" />;
  const unlocked = timelineOf(achievements);

  return (
    <ScreenFrame stacked title="Achievements">
      <Page>
        <Card title={reachedOf(achievements)}>
          {unlocked.length > 0 ? (
            <>
              <ProgressBar value={unlocked.length} of={achievements.length} />
              <PillToggle label="Show as" options={VIEWS} nameOf={String} value={view} onChange={setView} />
            </>
          ) : (
            <>
              <AppText tone="muted">
                Your first temple visit is the first achievement. Visits from years ago count too, each on its own date.
              </AppText>
              <Button label="Record Visit" icon="add" onPress={() => router.navigate(recordRoute())} />
            </>
          )}
        </Card>
        {view === "Timeline" && unlocked.length > 0 ? (
          <Timeline unlocked={unlocked} />
        ) : (
          METRICS.map((metric) => (
            <MetricGrid key={metric} metric={metric} achievements={achievements.filter((one) => one.metric === metric)} />
          ))
        )}
      </Page>
    </ScreenFrame>
  );
}
