import { t } from "@lingui/core/macro";
import { chooseTemple } from "@/journal/people";
import { usePersonalWrite } from "../usePersonalWrite";

export const useChooseTemple = () => usePersonalWrite(chooseTemple, t`Your temple was not changed.`);
