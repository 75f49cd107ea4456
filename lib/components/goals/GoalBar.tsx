import { plural, t } from "@lingui/core/macro";
import { goalName, goalReading, isMet, type TrackedGoal } from "@/models/goals/goal";
import { StatRow } from "../ui/StatRow";

const formatLeft = (count: number) => plural(count, { one: "# to go", other: "# to go" });

export const GoalBar = ({ goal }: { goal: TrackedGoal }) => (
  <StatRow
    name={goalName(goal.type)}
    reading={goalReading(goal)}
    remark={isMet(goal) ? t`Goal met` : formatLeft(goal.target - goal.progress)}
    bar={{ value: goal.progress, of: goal.target }}
  />
);
