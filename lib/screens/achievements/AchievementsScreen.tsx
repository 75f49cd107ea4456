import { msg, plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { recordRoute } from "@/hooks/routes";
import { useStarredVisits } from "@/hooks/visits/useVisits";
import { isUnlocked } from "@/models/achievements/status";
import { WaitingScreen } from "../WaitingScreen";
import { Grid } from "./Grid";
import { Timeline } from "./Timeline";

const VIEWS = ["grid", "timeline"] as const;
const VIEW_NAMES = { grid: msg`Grid`, timeline: msg`Timeline` };

export function AchievementsScreen() {
  const achievements = useAchievements();
  const starred = useStarredVisits() ?? [];
  const [view, setView] = useState<(typeof VIEWS)[number]>("grid");
  if (!achievements) return <WaitingScreen title={t`Achievements`} />;
  const reached = achievements.filter(isUnlocked).length;
  const hasStory = reached + starred.length > 0;

  const header = (
    <Card title={reached > 0 ? plural(reached, { one: "# reached", other: "# reached" }) : t`Begin with one visit`}>
      {hasStory ? (
        <PillToggle label={t`Show as`} options={VIEWS} nameOf={(one) => t(VIEW_NAMES[one])} value={view} onChange={setView} />
      ) : (
        <>
          <AppText tone="muted">{t`Your first temple visit is the first achievement. Visits from years ago count too, each on its own date.`}</AppText>
          <Button label={t`Record Visit`} icon="add" onPress={() => router.navigate(recordRoute())} />
        </>
      )}
    </Card>
  );

  return (
    <ScreenFrame stacked title={t`Achievements`}>
      {view === "timeline" && hasStory ? (
        <Timeline header={header} achievements={achievements} starred={starred} />
      ) : (
        <Grid header={header} achievements={achievements} />
      )}
    </ScreenFrame>
  );
}
