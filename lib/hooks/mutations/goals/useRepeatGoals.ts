import { t } from "@lingui/core/macro";
import { repeatGoals } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useRepeatGoals = () => usePersonalWrite(repeatGoals, t`The goals were not set.`);
