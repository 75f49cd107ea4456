import { setGoal } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useSetGoal = () => useWrite(setGoal, "The goal was not saved.");
