import { setPrimaryGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useSetPrimaryGoal = () => usePersonalWrite(setPrimaryGoal, "The primary goal was not changed.");
