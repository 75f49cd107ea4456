import { resetAchievements } from "@/journal/achievements";
import { usePersonalWrite } from "../usePersonalWrite";

export const useResetAchievements = () => usePersonalWrite(resetAchievements, "The achievement was not reset.");
