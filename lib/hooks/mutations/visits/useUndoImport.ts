import { undoImport } from "@/journal/imports";
import { useWrite } from "../useWrite";

export const useUndoImport = () => useWrite<void, void>(undoImport, "The import was not undone.");
