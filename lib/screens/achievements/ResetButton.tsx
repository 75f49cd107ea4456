import { plural, t } from "@lingui/core/macro";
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
      ? t`It will be locked until your journal reaches it again. Your visits stay as they are.`
      : t`They will be locked until your journal reaches them again. Your visits stay as they are.`;
  return (
    <>
      <InlineError text={reset.problem} />
      <ConfirmButton
        label={plural(count, { one: "Reset achievement", other: "Reset # achievements" })}
        look="tinted"
        question={{
          title: plural(count, { one: "Reset this achievement?", other: "Reset these # achievements?" }),
          message: [consequence, "", ...kept.map(formatTitle)].join("\n"),
          confirmLabel: t`Reset`,
          cancelLabel: count === 1 ? t`Keep it` : t`Keep them`,
        }}
        onConfirm={() => reset.mutate(kept.map(({ id }) => id))}
      />
    </>
  );
}
