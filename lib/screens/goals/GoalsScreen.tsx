import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { RepeatGoalsButton } from "@/components/goals/RepeatGoalsButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { AppText } from "@/components/ui/AppText";
import { YearPicker } from "@/components/ui/YearPicker";
import { useGoals, useJournalYears } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import { GOAL_TYPES, findPrimaryGoal, type Goal } from "@/models/goals/goal";
import { GoalRow } from "./GoalRow";
import { GoalSheet } from "./GoalSheet";

export function GoalsScreen() {
  const thisYear = useThisYear();
  const linked = String(useLocalSearchParams().year);
  const [year, setYear] = useState(/^[12]\d{3}$/.test(linked) ? Number(linked) : thisYear);
  const years = useJournalYears([year, thisYear + 1]);
  const goals = useGoals(year);
  const [editing, setEditing] = useState<Goal | null>(null);
  const [open, setOpen] = useState(false);
  const freeTypes = GOAL_TYPES.filter((type) => !goals?.some((goal) => goal.type === type));

  function edit(goal: Goal | null) {
    setEditing(goal);
    setOpen(true);
  }

  return (
    <ScreenFrame
      stacked
      title={t`Goals`}
      controls={<YearPicker options={years} value={year} onChange={setYear} />}
      footer={<Button label={t`Add a goal`} icon="add" disabled={!goals || freeTypes.length === 0} onPress={() => edit(null)} />}
    >
      <Page>
        {!goals && <Placeholder />}
        {goals?.length === 0 && (
          <EmptyState
            icon="flag-outline"
            title={t`No goals for ${year}`}
            message={t`Add a goal for temple visits, or for one kind of ordinance.`}
          >
            <RepeatGoalsButton year={year} />
          </EmptyState>
        )}
        {goals?.map((goal) => (
          <GoalRow key={goal.id} goal={goal} primary={goal === findPrimaryGoal(goals)} onEdit={() => edit(goal)} />
        ))}
        {!!goals?.length && <AppText kind="caption" tone="muted">{t`The home-screen widget shows this year’s primary goal.`}</AppText>}
      </Page>
      <GoalSheet open={open} onClose={() => setOpen(false)} year={year} goal={editing} freeTypes={freeTypes} />
    </ScreenFrame>
  );
}
