import { t } from "@lingui/core/macro";
import { setGoal } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useSetGoal = () => usePersonalWrite(setGoal, t`The goal was not saved.`);
