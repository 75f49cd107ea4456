import { t } from "@lingui/core/macro";
import { removeGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useRemoveGoal = () => usePersonalWrite(removeGoal, t`The goal was not removed.`);
