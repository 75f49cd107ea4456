import { newlyKept } from "@/models/achievements/status";
import type { PersonId } from "@/models/people/person";
import { offerReset } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadAchievements } from "../../achievements/useAchievements";

/** A change that takes the journal below an achievement usually corrects the slip that unlocked it. */
export async function offerResetAfter<Result>(personId: PersonId, change: () => Promise<Result>) {
  const before = await loadAchievements(personId);
  const result = await change();
  void runIgnoringErrors(async () =>
    offerReset(
      personId,
      newlyKept(before, await loadAchievements(personId)).map(({ id }) => id)
    )
  );
  return result;
}
