import { t } from "@lingui/core/macro";
import { renamePerson } from "@/journal/people";
import { useWrite } from "../useWrite";

export const useRenamePerson = () => useWrite(renamePerson, t`The name was not changed.`);
