import { undoMerge } from "@/journal/undoMerge";
import { useWrite } from "../useWrite";

export const useUndoMerge = () => useWrite(undoMerge, "Nothing was undone.");
