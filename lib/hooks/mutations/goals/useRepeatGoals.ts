import { repeatGoals } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useRepeatGoals = () => usePersonalWrite(repeatGoals, "The goals were not set.");
