import { saveVisit } from "@/journal/visits";
import { useWrite } from "../useWrite";

export const useSaveVisit = () => useWrite(saveVisit, "The visit was not saved.");
