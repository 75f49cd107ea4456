import { acknowledgeUnlocks } from "@/journal/achievements";
import { useWrite } from "../useWrite";

export const useAcknowledgeUnlocks = () => useWrite(acknowledgeUnlocks, "You may see that achievement announced again.");
