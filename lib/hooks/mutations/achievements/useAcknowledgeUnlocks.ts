import { t } from "@lingui/core/macro";
import { acknowledgeUnlocks } from "@/journal/achievements";
import { usePersonalWrite } from "../usePersonalWrite";

export const useAcknowledgeUnlocks = () => usePersonalWrite(acknowledgeUnlocks, t`You may see that achievement announced again.`);
