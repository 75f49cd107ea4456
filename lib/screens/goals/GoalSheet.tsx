import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { PillToggle } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useSetGoal } from "@/hooks/mutations/goals/useSetGoal";
import { goalName, type Goal, type GoalType } from "@/models/goals/goal";
import { readWholeNumber } from "@/models/wording";

interface Props extends SheetControl {
  year: number;
  /** The goal being changed; null adds one of the free types. */
  goal: Goal | null;
  freeTypes: GoalType[];
}

function GoalFields({ year, goal, freeTypes, onClose }: Props) {
  const [options] = useState(freeTypes);
  const [type, setType] = useState(goal?.type ?? options[0] ?? "visits");
  const [typed, setTyped] = useState(goal ? String(goal.target) : "");
  const saving = useSetGoal();
  const save = () => saving.mutate({ year, type, target: readWholeNumber(typed) }, { onSuccess: onClose });

  function retype(text: string) {
    setTyped(text);
    if (saving.isError) saving.reset();
  }

  return (
    <>
      {!goal && <PillToggle label={t`Goal type`} options={options} nameOf={goalName} value={type} onChange={setType} />}
      <AppText kind="strong">{t`Target: ${{ name: goalName(type) }}`}</AppText>
      <TextField
        aria-label={t`Target`}
        inputMode="numeric"
        placeholder={t`1 to 999`}
        selectTextOnFocus
        value={typed}
        invalid={saving.isError}
        onChangeText={retype}
        onSubmitEditing={save}
      />
      <InlineError text={saving.problem} />
      <Button label={t`Save goal`} disabled={saving.isPending} onPress={save} />
    </>
  );
}

export const GoalSheet = (props: Props) => (
  <Sheet title={t`Goal for ${{ year: props.year }}`} open={props.open} onClose={props.onClose}>
    <GoalFields {...props} />
  </Sheet>
);
