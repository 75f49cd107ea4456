import { t } from "@lingui/core/macro";
import { setWanted } from "@/journal/people";
import { usePersonalWrite } from "../usePersonalWrite";

export const useSetWanted = () => usePersonalWrite(setWanted, t`The bookmark was not changed.`);
