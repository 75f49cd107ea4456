import { t } from "@lingui/core/macro";
import { renameName } from "@/journal/names";
import { usePersonalWrite } from "./usePersonalWrite";

export const useRenameName = () => usePersonalWrite(renameName, t`The name was not changed.`);
