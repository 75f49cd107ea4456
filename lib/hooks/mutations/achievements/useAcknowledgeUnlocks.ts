import { acknowledgeUnlocks } from "@/journal/achievements";
import { usePersonalWrite } from "../usePersonalWrite";

export const useAcknowledgeUnlocks = () => usePersonalWrite(acknowledgeUnlocks, "You may see that achievement announced again.");
