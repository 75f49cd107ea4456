import { t } from "@lingui/core/macro";
import { useRepeatGoals } from "@/hooks/mutations/goals/useRepeatGoals";
import { useGoals } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import { Button } from "../ui/Button";
import { InlineError } from "../ui/InlineError";

/** For a year that has no goals. */
export function RepeatGoalsButton({ year }: { year: number }) {
  const previous = useGoals(year - 1);
  const repeating = useRepeatGoals();
  if (year < useThisYear() || !previous?.length) return null;
  return (
    <>
      <Button label={t`Use my ${{ year: year - 1 }} goals again`} icon="repeat" onPress={() => repeating.mutate(year)} />
      <InlineError text={repeating.problem} />
    </>
  );
}
