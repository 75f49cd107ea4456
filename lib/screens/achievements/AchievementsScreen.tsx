import { router } from "expo-router";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Words } from "@/components/ui/AppText";
import { recordRoute } from "@/hooks/routes";
import { useStandings } from "@/hooks/achievements/useAchievements";
import { METRICS } from "@/models/achievements/rules";
import { reachedOf } from "@/models/achievements/wording";
import { timelineOf } from "@/models/achievements/status";
import { WaitingScreen } from "../WaitingScreen";
import { MetricGrid } from "./MetricGrid";
import { Timeline } from "./Timeline";

const VIEWS = ["Grid", "Timeline"] as const;

export function AchievementsScreen() {
  const standings = useStandings();
  const [view, setView] = useState<(typeof VIEWS)[number]>("Grid");
  if (!standings) return <WaitingScreen title="Achievements" />;
  const earned = timelineOf(standings);

  return (
    <ScreenFrame stacked title="Achievements">
      <Page>
        <Card title={reachedOf(standings)}>
          {earned.length > 0 ? (
            <>
              <ProgressBar value={earned.length} of={standings.length} />
              <PillToggle label="Show as" options={VIEWS} nameOf={String} value={view} onChange={setView} />
            </>
          ) : (
            <>
              <Words tone="muted">
                Your first temple visit is the first milestone. Visits from years ago count too, each on its own date.
              </Words>
              <Button label="Record Visit" icon="add" onPress={() => router.navigate(recordRoute())} />
            </>
          )}
        </Card>
        {view === "Timeline" && earned.length > 0 ? (
          <Timeline earned={earned} />
        ) : (
          METRICS.map((metric) => <MetricGrid key={metric} metric={metric} standings={standings.filter((one) => one.metric === metric)} />)
        )}
      </Page>
    </ScreenFrame>
  );
}
