import { markGoalPrimary } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useMarkGoalPrimary = () => useWrite(markGoalPrimary, "The primary goal was not changed.");
