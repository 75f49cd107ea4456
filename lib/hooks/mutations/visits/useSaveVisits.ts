import { resetAchievements } from "@/journal/achievements";
import { saveVisits } from "@/journal/visits";
import { newlyKept } from "@/models/achievements/status";
import { resetOfferOf } from "@/models/achievements/wording";
import type { Visit } from "@/models/visits/visit";
import { showOffer } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadAchievements } from "../../achievements/useAchievements";
import { useWrite } from "../useWrite";

/** An edit that takes the journal below an achievement usually corrects the slip that unlocked it. */
async function saveAndOfferReset(visits: Visit[]) {
  const before = await loadAchievements();
  const unlocked = await saveVisits(visits);
  void runIgnoringErrors(async () => {
    const kept = newlyKept(before, await loadAchievements());
    const reset = () => resetAchievements(kept.map(({ id }) => id));
    if (kept.length > 0)
      showOffer({
        text: resetOfferOf(kept),
        choices: [
          { label: "Reset", run: reset },
          { label: "Keep", run: () => undefined },
        ],
      });
  });
  return unlocked;
}

export const useSaveVisits = (isEdit: boolean) => useWrite(isEdit ? saveAndOfferReset : saveVisits, "The visit was not saved.");
