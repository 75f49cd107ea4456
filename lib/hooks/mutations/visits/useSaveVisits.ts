import { t } from "@lingui/core/macro";
import { saveVisits } from "@/journal/visits";
import type { Personal } from "@/models/people/person";
import type { Visit } from "@/models/visits/visit";
import { waitForRefresh } from "@/query/invalidation";
import { getPersonId } from "@/stores/peopleStore";
import { useWrite } from "../useWrite";
import { offerResetAfter } from "./offerResetAfter";

async function save(visits: Personal<Visit>[]) {
  const unlocked = await offerResetAfter(getPersonId(), () => saveVisits(visits));
  // So that the screen beneath the form is uncovered with the visit on it.
  await waitForRefresh();
  return unlocked;
}

export const useSaveVisits = () => useWrite(save, t`The visit was not saved.`);
