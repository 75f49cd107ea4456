import type { Unlock, Contributions } from "./crossings";
import { highestThreshold, ACHIEVEMENT_RULES, type AchievementRule } from "./rules";

export type NamedUnlock = Unlock & { placeName: string };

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

/** Oldest first; the table's order within a day. */
export const timelineOf = (achievements: AchievementStatus[]) =>
  achievements.filter(isUnlocked).sort((a, b) => Number(a.unlock.date > b.unlock.date) - Number(a.unlock.date < b.unlock.date));

export const unlockedByVisit = (achievements: AchievementStatus[], visitId: string) =>
  achievements.filter(isUnlocked).filter(({ unlock }) => unlock.visitId === visitId);

export const unlockedAtPlace = (achievements: AchievementStatus[], placeId: string) =>
  timelineOf(achievements).filter(({ unlock }) => unlock.placeId === placeId);

export const unannounced = (achievements: AchievementStatus[]) => achievements.filter(isUnlocked).filter(({ unlock }) => !unlock.announced);

/** The locked achievement with the largest share done. */
export const nearestNext = (achievements: AchievementStatus[]): AchievementStatus | undefined =>
  achievements.filter(({ next }) => next).sort((a, b) => b.progress / b.threshold - a.progress / a.threshold)[0];
