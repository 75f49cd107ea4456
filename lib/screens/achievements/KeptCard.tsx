import { Card } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { Problem } from "@/components/Fields";
import { Words } from "@/components/Words";
import { useResetMilestone } from "@/hooks/mutations/useResetMilestone";
import { progressOf } from "@/models/milestoneWords";
import type { Standing } from "@/models/standings";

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
