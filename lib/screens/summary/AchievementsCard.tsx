import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MilestoneRow } from "@/components/achievements/AchievementRow";
import { Placeholder } from "@/components/ui/Placeholder";
import { useStandings } from "@/hooks/achievements/useAchievements";
import { nearestNext, timelineOf } from "@/models/achievements/status";

export function AchievementsCard() {
  const standings = useStandings();
  if (!standings) return <Placeholder blocks={1} />;
  const latest = timelineOf(standings).pop();
  const next = nearestNext(standings);
  return (
    <Card
      title="Achievements"
      aside={
        <Button
          label="See all"
          aria-label="See all achievements"
          look="tinted"
          className="-my-1"
          onPress={() => router.navigate("/achievements")}
        />
      }
    >
      {latest && <MilestoneRow eyebrow="Latest" standing={latest} />}
      {next && <MilestoneRow eyebrow="Next" standing={next} />}
    </Card>
  );
}
