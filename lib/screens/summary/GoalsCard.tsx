import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { GoalBar } from "@/components/goals/GoalBar";
import { RepeatGoalsButton } from "@/components/goals/RepeatGoalsButton";
import { AppText } from "@/components/ui/AppText";
import { useGoals } from "@/hooks/useSummary";

export function GoalsCard({ year }: { year: number }) {
  const goals = useGoals(year);
  return (
    <Card
      title={t`Goals for ${year}`}
      aside={
        <Button
          label={goals?.length ? t`Edit goals` : t`Set a goal`}
          look="tinted"
          className="-my-1"
          onPress={() => router.navigate({ pathname: "/goals", params: { year } })}
        />
      }
    >
      {goals?.map((goal) => (
        <GoalBar key={goal.id} goal={goal} />
      ))}
      {goals?.length === 0 && <AppText tone="muted">{t`Set a goal for temple visits or for an ordinance, and follow it here.`}</AppText>}
      {goals?.length === 0 && <RepeatGoalsButton year={year} />}
    </Card>
  );
}
