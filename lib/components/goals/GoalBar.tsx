import { goalName, goalReading, type TrackedGoal } from "@/models/goals/goal";
import { Figure } from "../ui/StatRow";

export const GoalBar = ({ goal }: { goal: TrackedGoal }) => (
  <Figure name={goalName(goal.type)} reading={goalReading(goal)} bar={{ value: goal.progress, of: goal.target }} />
);
