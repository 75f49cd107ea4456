import { acknowledgeGoals } from "@/journal/goals";
import { usePersonalWrite } from "../usePersonalWrite";

export const useAcknowledgeGoals = () => usePersonalWrite(acknowledgeGoals, "You may see that goal announced again.");
