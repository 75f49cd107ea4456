import { removeGoal } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useRemoveGoal = () => useWrite(removeGoal, "The goal was not removed.");
