import { msg, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { GoalBar } from "@/components/goals/GoalBar";
import { RepeatGoalsButton } from "@/components/goals/RepeatGoalsButton";
import { AppText } from "@/components/ui/AppText";
import { InlineError } from "@/components/ui/InlineError";
import { useSetGoal } from "@/hooks/mutations/goals/useSetGoal";
import { useGoals } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";

const RHYTHMS = [
  { target: 12, name: msg`Once a month` },
  { target: 24, name: msg`Twice a month` },
  { target: 52, name: msg`Weekly` },
];

function FirstGoal({ year }: { year: number }) {
  const saving = useSetGoal();
  const previous = useGoals(year - 1);
  if (year < useThisYear()) return <AppText tone="muted">{t`No goals for ${year}`}</AppText>;
  if (previous?.length !== 0) return <RepeatGoalsButton year={year} />;
  return (
    <>
      <AppText tone="muted">{t`How often would you like to go to the temple?`}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {RHYTHMS.map(({ target, name }) => (
          <Button
            key={target}
            label={t(name)}
            look="tinted"
            className="grow"
            onPress={() => saving.mutate({ year, type: "visits", target })}
          />
        ))}
      </View>
      <InlineError text={saving.problem} />
    </>
  );
}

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
      {goals?.length === 0 && <FirstGoal year={year} />}
    </Card>
  );
}
