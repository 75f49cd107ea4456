import { moveVisits } from "@/journal/ownPlaces";
import { useWrite } from "../useWrite";

export const useMoveVisits = () => useWrite(moveVisits, "The visits were not moved.");
