import { t } from "@lingui/core/macro";
import { handOverVisit, saveVisits, type Handover } from "@/journal/visits";
import type { Personal, PersonId } from "@/models/people/person";
import type { Visit } from "@/models/visits/visit";
import { usePersonalWrite } from "../usePersonalWrite";
import { offerResetAfter } from "./offerResetAfter";

/** What was changed on the form is saved first. */
const saveAndHandOver = (personId: PersonId, { edited, ...handover }: Handover & { edited: Personal<Visit>[] }) =>
  offerResetAfter(personId, async () => {
    if (edited.length > 0) await saveVisits(edited);
    await handOverVisit(personId, handover);
  });

export const useHandOverVisit = () => usePersonalWrite(saveAndHandOver, t`The visit was not copied or moved.`);
