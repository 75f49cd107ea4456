import { t } from "@lingui/core/macro";
import { acknowledgeGoals } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useAcknowledgeGoals = () => usePersonalWrite(acknowledgeGoals, t`You may see that goal announced again.`);
