import { t } from "@lingui/core/macro";
import { saveVisits } from "@/journal/visits";
import { newlyKept } from "@/models/achievements/status";
import type { Personal } from "@/models/people/person";
import type { Visit } from "@/models/visits/visit";
import { getPersonId } from "@/stores/peopleStore";
import { offerReset } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadAchievements } from "../../achievements/useAchievements";
import { useWrite } from "../useWrite";

async function saveAndCompare(visits: Personal<Visit>[]) {
  const personId = getPersonId();
  const before = await loadAchievements(personId);
  const unlocked = await saveVisits(visits);
  // An edit that takes the journal below an achievement usually corrects the slip that unlocked it.
  void runIgnoringErrors(async () =>
    offerReset(
      personId,
      newlyKept(before, await loadAchievements(personId)).map(({ id }) => id)
    )
  );
  return unlocked;
}

export const useSaveVisits = () => useWrite(saveAndCompare, t`The visit was not saved.`);
