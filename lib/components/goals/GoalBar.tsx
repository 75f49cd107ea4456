import { goalName, goalReading, isMet, type TrackedGoal } from "@/models/goals/goal";
import { StatRow } from "../ui/StatRow";

export const GoalBar = ({ goal }: { goal: TrackedGoal }) => (
  <StatRow
    name={goalName(goal.type)}
    reading={goalReading(goal)}
    remark={isMet(goal) ? "Goal met" : `${goal.target - goal.progress} to go`}
    bar={{ value: goal.progress, of: goal.target }}
  />
);
