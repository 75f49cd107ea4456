import { setPrimaryGoal } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useSetPrimaryGoal = () => useWrite(setPrimaryGoal, "The primary goal was not changed.");
