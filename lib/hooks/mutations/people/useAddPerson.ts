import { t } from "@lingui/core/macro";
import { addPerson } from "@/journal/people";
import { useWrite } from "../useWrite";

export const useAddPerson = () => useWrite(addPerson, t`Nobody was added.`);
