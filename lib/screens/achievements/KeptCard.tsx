import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { Problem } from "@/components/ui/Fields";
import { Words } from "@/components/ui/AppText";
import { useResetMilestone } from "@/hooks/mutations/achievements/useResetAchievements";
import { progressOf } from "@/models/achievements/wording";
import type { Standing } from "@/models/achievements/status";

export function KeptCard({ standing }: { standing: Standing }) {
  const reset = useResetMilestone();
  return (
    <Card title="Kept for you">
      <Words>{`Your journal now shows ${progressOf(standing)}, and this achievement was kept. If it came from a slip or a trial visit, you can reset it.`}</Words>
      <Problem text={reset.problem} />
      <ConfirmButton
        label="Reset achievement"
        look="tinted"
        question={{
          title: "Reset this achievement?",
          message: "It will be locked until your journal reaches it again. Your visits stay as they are.",
          confirmLabel: "Reset",
          cancelLabel: "Keep it",
        }}
        onConfirm={() => reset.mutate(standing.id)}
      />
    </Card>
  );
}
