import { useEffect } from "react";
import { showToast } from "@/stores/toastStore";
import { useAcknowledgeUnlocks } from "../mutations/achievements/useAcknowledgeUnlocks";
import { useUnannounced } from "./useAchievements";

/** The achievements that wait to be announced. */
export function useAnnouncement() {
  const stored = useUnannounced();
  const { mutate: acknowledge, variables: acknowledged, reset, problem } = useAcknowledgeUnlocks();

  // Acknowledged ones are hidden at once, even if storing that fails.
  const achievements = stored?.filter(({ id }) => !acknowledged?.includes(id)) ?? [];

  // Once that is stored, forget them: an achievement that is reset and unlocked anew is announced again.
  useEffect(() => {
    if (stored?.length === 0) reset();
  }, [stored, reset]);

  useEffect(() => {
    if (problem) showToast(problem);
  }, [problem]);

  return { achievements, dismiss: () => acknowledge(achievements.map(({ id }) => id)) };
}
