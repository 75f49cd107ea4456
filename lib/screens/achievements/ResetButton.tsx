import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { useResetAchievements } from "@/hooks/mutations/achievements/useResetAchievements";
import type { AchievementStatus } from "@/models/achievements/status";
import { formatTitle } from "@/models/achievements/wording";

export function ResetButton({ kept }: { kept: AchievementStatus[] }) {
  const reset = useResetAchievements();
  const count = kept.length;
  const consequence =
    count === 1
      ? "It will be locked until your journal reaches it again. Your visits stay as they are."
      : "They will be locked until your journal reaches them again. Your visits stay as they are.";
  return (
    <>
      <InlineError text={reset.problem} />
      <ConfirmButton
        label={count === 1 ? "Reset achievement" : `Reset ${count} achievements`}
        look="tinted"
        question={{
          title: count === 1 ? "Reset this achievement?" : `Reset these ${count} achievements?`,
          message: [consequence, "", ...kept.map(formatTitle)].join("\n"),
          confirmLabel: "Reset",
          cancelLabel: count === 1 ? "Keep it" : "Keep them",
        }}
        onConfirm={() => reset.mutate(kept.map(({ id }) => id))}
      />
    </>
  );
}
