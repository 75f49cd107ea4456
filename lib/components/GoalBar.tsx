import { goalName, goalReading, type TrackedGoal } from "@/models/goal";
import { Figure } from "./Figure";

export const GoalBar = ({ goal }: { goal: TrackedGoal }) => (
  <Figure name={goalName(goal.type)} reading={goalReading(goal)} bar={{ value: goal.progress, of: goal.target }} />
);
