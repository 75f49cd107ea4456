import { t } from "@lingui/core/macro";
import { resetAchievements } from "@/journal/achievements";
import { usePersonalWrite } from "../usePersonalWrite";

export const useResetAchievements = () => usePersonalWrite(resetAchievements, t`The achievement was not reset.`);
