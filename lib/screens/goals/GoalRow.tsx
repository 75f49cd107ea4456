import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChoiceRow } from "@/components/Choices";
import { ConfirmButton } from "@/components/ConfirmButton";
import { Problem } from "@/components/Fields";
import { GoalBar } from "@/components/GoalBar";
import { useMarkGoalPrimary } from "@/hooks/mutations/useMarkGoalPrimary";
import { useRemoveGoal } from "@/hooks/mutations/useRemoveGoal";
import { goalName, type TrackedGoal } from "@/models/goal";

export function GoalRow({ goal, primary, onEdit }: { goal: TrackedGoal; primary: boolean; onEdit: () => void }) {
  const marking = useMarkGoalPrimary();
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
      <Problem text={marking.problem ?? removing.problem} />
    </Card>
  );
}
