import { saveOwnPlace } from "@/journal/ownPlaces";
import { useWrite } from "../useWrite";

export const useSaveOwnPlace = () => useWrite(saveOwnPlace, "The place was not saved.");
