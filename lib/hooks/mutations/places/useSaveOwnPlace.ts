import { t } from "@lingui/core/macro";
import { saveOwnPlace } from "@/journal/ownPlaces";
import { useWrite } from "../useWrite";

export const useSaveOwnPlace = () => useWrite(saveOwnPlace, t`The place was not saved.`);
