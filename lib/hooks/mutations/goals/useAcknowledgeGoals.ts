import { t } from "@lingui/core/macro";
import { acknowledgeGoals } from "@/journal/goals";
import { useAcknowledge } from "../useAcknowledge";

export const useAcknowledgeGoals = () => useAcknowledge(acknowledgeGoals, t`You may see that goal announced again.`);
