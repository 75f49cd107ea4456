import { saveVisits } from "@/journal/visits";
import { useWrite } from "../useWrite";

export const useSaveVisit = () => useWrite(saveVisits, "The visit was not saved.");
