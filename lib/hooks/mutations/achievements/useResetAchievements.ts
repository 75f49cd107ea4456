import { resetMilestone } from "@/journal/achievements";
import { useWrite } from "../useWrite";

export const useResetMilestone = () => useWrite(resetMilestone, "The achievement was not reset.");
