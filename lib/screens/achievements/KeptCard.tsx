import { plural, t } from "@lingui/core/macro";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { AchievementStatus } from "@/models/achievements/status";
import { ResetButton } from "./ResetButton";

export const KeptCard = ({ achievement }: { achievement: AchievementStatus }) => (
  <Card title={t`Kept for you`}>
    <AppText>{t`Your journal has changed since you reached this achievement, and it was kept. If it came from a slip or a trial visit, you can reset it.`}</AppText>
    <ResetButton kept={[achievement]} />
  </Card>
);

export function AllKeptCard({ achievements }: { achievements: AchievementStatus[] }) {
  const kept = achievements.filter((achievement) => achievement.kept);
  const count = kept.length;
  if (count === 0) return null;
  return (
    <Card title={plural(count, { one: "# kept for you", other: "# kept for you" })}>
      <AppText tone="muted">{t`What your journal no longer reaches is marked “Kept”. If it came from a slip, you can reset it.`}</AppText>
      <ResetButton kept={kept} />
    </Card>
  );
}
