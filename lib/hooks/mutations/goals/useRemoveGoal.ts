import { removeGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useRemoveGoal = () => usePersonalWrite(removeGoal, "The goal was not removed.");
