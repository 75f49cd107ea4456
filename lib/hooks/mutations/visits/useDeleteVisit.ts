import { deleteVisit } from "@/journal/visits";
import { useWrite } from "../useWrite";

export const useDeleteVisit = () => useWrite(deleteVisit, "The visit was not deleted.");
