import { t } from "@lingui/core/macro";
import { undoMerge } from "@/journal/undoMerge";
import { useWrite } from "../useWrite";

export const useUndoMerge = () => useWrite(undoMerge, t`Nothing was undone.`);
