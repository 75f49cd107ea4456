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
      <ChoiceRow label="Primary goal" chosen={primary} onPress={() => marking.mutate(goal.id)} />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Change target" aria-label={`Change target for ${name}`} look="tinted" className="grow" onPress={onEdit} />
        <ConfirmButton
          label="Remove"
          aria-label={`Remove ${name}`}
          look="bare"
          className="grow"
          question={{
            title: "Remove this goal?",
            message: `${name} for ${goal.year} will have no target. Your visits stay as they are.`,
            confirmLabel: "Remove goal",
            cancelLabel: "Keep goal",
          }}
          onConfirm={() => removing.mutate(goal.id)}
        />
      </View>
      <InlineError text={marking.problem ?? removing.problem} />
    </Card>
  );
}
