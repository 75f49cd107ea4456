import { t } from "@lingui/core/macro";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { unlockedByVisit } from "@/models/achievements/status";
import { Card } from "../ui/Card";
import { AchievementLine } from "./AchievementRow";

export function VisitAchievements({ visitId }: { visitId: string }) {
  const achievements = unlockedByVisit(useAchievements() ?? [], visitId);
  if (achievements.length === 0) return null;
  return (
    <Card title={t`Reached with this visit`}>
      {achievements.map((achievement) => (
        <AchievementLine key={achievement.id} achievement={achievement} />
      ))}
    </Card>
  );
}
