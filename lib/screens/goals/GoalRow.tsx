import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { GoalBar } from "@/components/goals/GoalBar";
import { useSetPrimaryGoal } from "@/hooks/mutations/goals/useSetPrimaryGoal";
import { useRemoveGoal } from "@/hooks/mutations/goals/useRemoveGoal";
import { goalName, type TrackedGoal } from "@/models/goals/goal";

export function GoalRow({ goal, primary, onEdit }: { goal: TrackedGoal; primary: boolean; onEdit: () => void }) {
  const marking = useSetPrimaryGoal();
  const removing = useRemoveGoal();
  const name = goalName(goal.type);
  return (
    <Card testID={`goal-${goal.type}`}>
      <GoalBar goal={goal} />
      <ChoiceRow label={t`Primary goal`} chosen={primary} onPress={() => marking.mutate(goal.id)} />
      <View className="flex-row flex-wrap gap-2">
        <Button label={t`Change target`} aria-label={t`Change target for ${name}`} look="tinted" className="grow" onPress={onEdit} />
        <ConfirmButton
          label={t`Remove`}
          aria-label={t`Remove ${name}`}
          look="bare"
          className="grow"
          question={{
            title: t`Remove this goal?`,
            message: t`${name} for ${{ year: goal.year }} will have no target. Your visits stay as they are.`,
            confirmLabel: t`Remove goal`,
            cancelLabel: t`Keep goal`,
          }}
          onConfirm={() => removing.mutate(goal.id)}
        />
      </View>
      <InlineError text={marking.problem ?? removing.problem} />
    </Card>
  );
}
