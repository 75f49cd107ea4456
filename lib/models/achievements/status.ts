import { inJournalOrder } from "../visits/visit";
import type { StoredUnlock, Contributions } from "./crossings";
import { highestThreshold, ACHIEVEMENT_RULES, type AchievementRule } from "./rules";

export type NamedUnlock = StoredUnlock & { placeName: string };

/** An achievement as the screens show it. */
export interface AchievementStatus extends AchievementRule {
  /** The metric's value, capped at its highest threshold. */
  progress: number;
  unlock: NamedUnlock | null;
  /** Unlocked, though the journal no longer meets the threshold. */
  kept: boolean;
  /** The lowest locked achievement of its metric. */
  next: boolean;
}

export type UnlockedAchievement = AchievementStatus & { unlock: NamedUnlock };

export function statusesOf(contributions: Contributions, unlocks: NamedUnlock[]): AchievementStatus[] {
  const unlockOf = ({ id }: AchievementRule) => unlocks.find(({ achievementId }) => achievementId === id) ?? null;
  return ACHIEVEMENT_RULES.map((achievement) => {
    const { metric, threshold } = achievement;
    const total = contributions[metric].reduce((sum, [, amount]) => sum + amount, 0);
    const unlock = unlockOf(achievement);
    return {
      ...achievement,
      progress: Math.min(total, highestThreshold(metric)),
      unlock,
      kept: unlock !== null && total < threshold,
      next: achievement === ACHIEVEMENT_RULES.find((other) => other.metric === metric && !unlockOf(other)),
    };
  });
}

export const isUnlocked = (achievement: AchievementStatus): achievement is UnlockedAchievement => achievement.unlock !== null;

/** In the order of their visits in the journal; the table's order within one visit. */
export const timelineOf = (achievements: AchievementStatus[]) =>
  achievements.filter(isUnlocked).sort(({ unlock: a }, { unlock: b }) => inJournalOrder(a.visit ?? a, b.visit ?? b));

export const latestOf = (achievements: AchievementStatus[]) =>
  timelineOf(achievements)
    .filter(({ kept }) => !kept)
    .pop();

/** Leaves out kept ones, which the visit no longer reaches. */
export const unlockedByVisit = (achievements: AchievementStatus[], visitId: string) =>
  achievements.filter(isUnlocked).filter(({ unlock, kept }) => unlock.visitId === visitId && !kept);

export const newlyKept = (before: AchievementStatus[], after: AchievementStatus[]) =>
  after.filter(({ id, kept }) => kept && !before.some((earlier) => earlier.id === id && earlier.kept));

export const unlockedAtPlace = (achievements: AchievementStatus[], placeId: string) =>
  timelineOf(achievements).filter(({ unlock }) => unlock.placeId === placeId);

export const unannounced = (achievements: AchievementStatus[]) => achievements.filter(isUnlocked).filter(({ unlock }) => !unlock.announced);

/** The locked achievement with the largest share done. */
export const nearestNext = (achievements: AchievementStatus[]): AchievementStatus | undefined =>
  achievements.filter(({ next }) => next).sort((a, b) => b.progress / b.threshold - a.progress / a.threshold)[0];
