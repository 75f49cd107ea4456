import { t } from "@lingui/core/macro";
import { acknowledgeUnlocks } from "@/journal/achievements";
import { useAcknowledge } from "../useAcknowledge";

export const useAcknowledgeUnlocks = () => useAcknowledge(acknowledgeUnlocks, t`You may see that achievement announced again.`);
