import { resetAchievements } from "@/journal/achievements";
import { useWrite } from "../useWrite";

export const useResetAchievements = () => useWrite(resetAchievements, "The achievement was not reset.");
