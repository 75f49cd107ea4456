import { repeatGoals } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useRepeatGoals = () => useWrite(repeatGoals, "The goals were not set.");
