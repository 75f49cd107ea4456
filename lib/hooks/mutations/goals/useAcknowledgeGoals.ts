import { acknowledgeGoals } from "@/journal/goals";
import { useWrite } from "../useWrite";

export const useAcknowledgeGoals = () => useWrite(acknowledgeGoals, "You may see that goal announced again.");
