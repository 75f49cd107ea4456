import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { AppText } from "@/components/ui/AppText";
import { useResetAchievements } from "@/hooks/mutations/achievements/useResetAchievements";
import type { AchievementStatus } from "@/models/achievements/status";

export function KeptCard({ achievement }: { achievement: AchievementStatus }) {
  const reset = useResetAchievements();
  return (
    <Card title="Kept for you">
      <AppText>
        Your journal has changed since you reached this achievement, and it was kept. If it came from a slip or a trial visit, you can reset
        it.
      </AppText>
      <InlineError text={reset.problem} />
      <ConfirmButton
        label="Reset achievement"
        look="tinted"
        question={{
          title: "Reset this achievement?",
          message: "It will be locked until your journal reaches it again. Your visits stay as they are.",
          confirmLabel: "Reset",
          cancelLabel: "Keep it",
        }}
        onConfirm={() => reset.mutate([achievement.id])}
      />
    </Card>
  );
}
