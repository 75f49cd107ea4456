import { router } from "expo-router";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { MilestoneRow } from "@/components/MilestoneRow";
import { Placeholder } from "@/components/Placeholder";
import { useStandings } from "@/hooks/useStandings";
import { nearestNext, timelineOf } from "@/models/standings";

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
