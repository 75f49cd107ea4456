import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { UnlockedAchievement } from "@/models/achievements/status";
import { showToast } from "@/stores/toastStore";
import { useSheetStore } from "@/stores/sheetStore";
import { useAcknowledgeUnlocks } from "../mutations/achievements/useAcknowledgeUnlocks";
import { useUnannounced } from "./useAchievements";

/** Long enough for a screen or sheet to finish sliding away, and for a launch to reach the screen that it is headed for. */
const SETTLE_MS = 350;

/** Forms, and the screen that a quick action passes through. */
const BUSY_SCREEN = /^\/(record$|visit\/|quick\/)/;

/** The unlocks to announce on the current screen. They count as announced once dismissed, or left behind on that screen. */
export function useAnnouncement() {
  const pathname = usePathname();
  const stored = useUnannounced();
  const { mutate: acknowledge, variables: acknowledged, reset, problem } = useAcknowledgeUnlocks();
  const [shown, setShown] = useState<UnlockedAchievement[] | null>(null);

  // Acknowledged ones are hidden at once, even if storing that fails.
  const waiting = useMemo(() => stored?.filter(({ id }) => !acknowledged?.includes(id)) ?? [], [stored, acknowledged]);
  const due = useSheetStore((sheets) => waiting.length > 0 && sheets.length === 0) && !BUSY_SCREEN.test(pathname);

  // Once that is stored, forget them: an achievement that is reset and earned anew is announced again.
  useEffect(() => {
    if (stored?.length === 0) reset();
  }, [stored, reset]);

  useEffect(() => {
    if (problem) showToast(problem);
  }, [problem]);

  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => setShown(waiting), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [due, waiting, pathname]);

  function dismiss() {
    if (shown) acknowledge(shown.map(({ id }) => id));
    setShown(null);
  }

  const onLeave = useEffectEvent(dismiss);
  useEffect(() => () => onLeave(), [pathname]);

  return { unlocks: due ? shown : null, due, dismiss };
}
