import { t } from "@lingui/core/macro";
import { setPrimaryGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useSetPrimaryGoal = () => usePersonalWrite(setPrimaryGoal, t`The primary goal was not changed.`);
