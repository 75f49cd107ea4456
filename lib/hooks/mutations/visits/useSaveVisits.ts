import { t } from "@lingui/core/macro";
import { saveVisits } from "@/journal/visits";
import type { Personal } from "@/models/people/person";
import type { Visit } from "@/models/visits/visit";
import { getPersonId } from "@/stores/peopleStore";
import { useWrite } from "../useWrite";
import { offerResetAfter } from "./offerResetAfter";

const save = (visits: Personal<Visit>[]) => offerResetAfter(getPersonId(), () => saveVisits(visits));

export const useSaveVisits = () => useWrite(save, t`The visit was not saved.`);
