import { resetAchievements } from "@/journal/achievements";
import { saveVisits } from "@/journal/visits";
import { newlyKept, type AchievementStatus } from "@/models/achievements/status";
import { formatResetOffer } from "@/models/achievements/wording";
import { getYear } from "@/models/calendar";
import { newlyMet } from "@/models/goals/goal";
import type { Visit } from "@/models/visits/visit";
import { showMetGoals, showOffer } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadAchievements } from "../../achievements/useAchievements";
import { loadGoals } from "../../useSummary";
import { useWrite } from "../useWrite";

/** An edit that takes the journal below an achievement usually corrects the slip that unlocked it. */
function offerReset(kept: AchievementStatus[]) {
  if (kept.length === 0) return;
  const reset = () => resetAchievements(kept.map(({ id }) => id));
  showOffer({
    text: formatResetOffer(kept),
    choices: [
      { label: "Reset", run: reset },
      { label: "Keep", run: () => undefined },
    ],
  });
}

async function saveAndCompare(visits: Visit[]) {
  const load = () => Promise.all([loadAchievements(), loadGoals(getYear(visits[0]?.date ?? ""))]);
  const [achievementsBefore, goalsBefore] = await load();
  const unlocked = await saveVisits(visits);
  void runIgnoringErrors(async () => {
    const [achievements, goals] = await load();
    offerReset(newlyKept(achievementsBefore, achievements));
    showMetGoals(newlyMet(goalsBefore, goals));
  });
  return unlocked;
}

export const useSaveVisits = () => useWrite(saveAndCompare, "The visit was not saved.");
