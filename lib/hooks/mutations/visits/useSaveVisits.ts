import { saveVisits } from "@/journal/visits";
import { newlyKept } from "@/models/achievements/status";
import type { Visit } from "@/models/visits/visit";
import { offerReset } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadAchievements } from "../../achievements/useAchievements";
import { useWrite } from "../useWrite";

async function saveAndCompare(visits: Visit[]) {
  const before = await loadAchievements();
  const unlocked = await saveVisits(visits);
  // An edit that takes the journal below an achievement usually corrects the slip that unlocked it.
  void runIgnoringErrors(async () => offerReset(newlyKept(before, await loadAchievements()).map(({ id }) => id)));
  return unlocked;
}

export const useSaveVisits = () => useWrite(saveAndCompare, "The visit was not saved.");
