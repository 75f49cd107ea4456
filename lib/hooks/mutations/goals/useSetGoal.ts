import { setGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useSetGoal = () => usePersonalWrite(setGoal, "The goal was not saved.");
