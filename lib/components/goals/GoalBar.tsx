import { goalName, goalReading, type TrackedGoal } from "@/models/goals/goal";
import { StatRow } from "../ui/StatRow";

export const GoalBar = ({ goal }: { goal: TrackedGoal }) => (
  <StatRow name={goalName(goal.type)} reading={goalReading(goal)} bar={{ value: goal.progress, of: goal.target }} />
);
