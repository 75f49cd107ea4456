import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { Placeholder } from "@/components/ui/Placeholder";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { findLatest, nearestNext } from "@/models/achievements/status";

export function AchievementsCard() {
  const achievements = useAchievements();
  if (!achievements) return <Placeholder blocks={1} />;
  const latest = findLatest(achievements);
  const next = nearestNext(achievements);
  return (
    <Card
      title={t`Achievements`}
      aside={
        <Button
          label={t`See all`}
          aria-label={t`See all achievements`}
          look="tinted"
          className="-my-1"
          onPress={() => router.navigate("/achievements")}
        />
      }
    >
      {latest && <AchievementRow eyebrow={t`Latest`} achievement={latest} />}
      {next && <AchievementRow eyebrow={t`Next`} achievement={next} />}
    </Card>
  );
}
