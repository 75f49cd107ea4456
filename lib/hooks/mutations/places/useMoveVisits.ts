import { t } from "@lingui/core/macro";
import { moveVisits } from "@/journal/ownPlaces";
import { useWrite } from "../useWrite";

export const useMoveVisits = () => useWrite(moveVisits, t`The visits were not moved.`);
