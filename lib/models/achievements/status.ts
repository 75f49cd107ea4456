import { getYear } from "../calendar";
import { inJournalOrder, type StoredVisit } from "../visits/visit";
import type { Unlock } from "./crossings";
import { byMetric, highestThreshold, isYearly, METRIC_IDS, METRICS } from "./metrics";
import { applyRules, getGrade, type AchievementRule, type Measurements } from "./rules";

/** An achievement as the screens show it. */
export interface AchievementStatus extends AchievementRule {
  /** The metric's value, capped at its highest threshold. */
  progress: number;
  unlock: Unlock | null;
  /** Unlocked, though the journal no longer meets the threshold. */
  kept: boolean;
  /** The lowest locked achievement of its metric. */
  next: boolean;
}

export type UnlockedAchievement = AchievementStatus & { unlock: Unlock };

export function buildStatuses(measurements: Measurements, unlocks: Map<string, Unlock>): AchievementStatus[] {
  const rules = applyRules(measurements, [...unlocks.keys()]);
  const locked = rules.filter(({ id }) => !unlocks.has(id));
  const nextIds = byMetric((metric) => locked.find((rule) => rule.metric === metric)?.id);
  return rules.map(({ id, metric, threshold, year, progress, crossingSeq }) => {
    const unlock = unlocks.get(id) ?? null;
    const kept = unlock !== null && crossingSeq === undefined;
    return { id, metric, threshold, year, progress, unlock, kept, next: id === nextIds[metric] };
  });
}

/** A yearly achievement is listed under its year only while it is unlocked, so its id changes when it is reached or reset. */
export function findAchievement(achievements: AchievementStatus[], id: string): AchievementStatus | undefined {
  const listed = achievements.find((achievement) => achievement.id === id);
  const metric = METRIC_IDS.filter(isYearly).find((yearly) => yearly === id.replace(/-\d{4}$/, ""));
  if (listed || !metric) return listed;
  if (id === metric) return achievements.findLast((achievement) => achievement.metric === metric);
  return { id, metric, threshold: highestThreshold(metric), progress: 0, unlock: null, kept: false, next: false };
}

export const isUnlocked = (achievement: AchievementStatus): achievement is UnlockedAchievement => achievement.unlock !== null;

/** In the order of their visits in the journal; the table's order within one visit. */
export const buildTimeline = (achievements: AchievementStatus[]) =>
  achievements.filter(isUnlocked).sort(({ unlock: a }, { unlock: b }) => inJournalOrder(a, b));

export const findLatest = (achievements: AchievementStatus[]) =>
  buildTimeline(achievements)
    .filter(({ kept }) => !kept)
    .pop();

/** Leaves out kept ones, which the visit no longer reaches. */
export const unlockedByVisit = (achievements: AchievementStatus[], visitId: string) =>
  achievements.filter(isUnlocked).filter(({ unlock, kept }) => unlock.visitId === visitId && !kept);

export const newlyKept = (before: AchievementStatus[], after: AchievementStatus[]) =>
  after.filter(({ id, kept }) => kept && !before.some((earlier) => earlier.id === id && earlier.kept));

export const unlockedAtPlace = (achievements: AchievementStatus[], placeId: string) =>
  buildTimeline(achievements).filter(({ unlock }) => unlock.placeId === placeId);

/** Leaves out kept ones, such as a corrected slip's. They wait until the journal reaches them. */
export const unannounced = (achievements: AchievementStatus[]) =>
  achievements.filter(isUnlocked).filter(({ unlock, kept }) => !unlock.announced && !kept);

const needsTravel = ({ metric }: AchievementStatus) => Number(["places", "countries"].includes(METRICS[metric].measure.kind));

/** The locked achievement with the largest share done, among those that can be reached at one's own temple while there are any. */
export const nearestNext = (achievements: AchievementStatus[]): AchievementStatus | undefined =>
  achievements
    .filter(({ next, metric }) => next && !isYearly(metric))
    .sort((a, b) => needsTravel(a) - needsTravel(b) || b.progress / b.threshold - a.progress / a.threshold)[0];

const MOST_ANNOUNCED = 6;
const GREATEST_FEW = 3;

/** What one card lists: all of them, or past six, the greatest of a few metrics. */
export function toAnnounce(unlocked: UnlockedAchievement[]) {
  if (unlocked.length <= MOST_ANNOUNCED) return unlocked;
  const greatestOfEach = new Map(unlocked.map((achievement) => [achievement.metric, achievement]));
  return [...greatestOfEach.values()].sort((a, b) => getGrade(b) - getGrade(a)).slice(0, GREATEST_FEW);
}

/** Each metric with its achievements. One that this person has not begun is `folded`. */
export const groupByMetric = (all: AchievementStatus[]) =>
  METRIC_IDS.map((metric) => {
    const achievements = all.filter((achievement) => achievement.metric === metric);
    return {
      metric,
      achievements,
      folded: !METRICS[metric].alwaysShown && !achievements.some(({ unlock, progress }) => unlock || progress > 0),
    };
  });

/** Achievements and starred visits in journal order, each visit before what it reached, and each year before its first entry. */
export function buildLifeStory(achievements: AchievementStatus[], starred: StoredVisit[]) {
  const entries = [
    ...starred.map((visit) => ({ at: visit, visit })),
    ...buildTimeline(achievements).map((achievement) => ({ at: achievement.unlock, achievement })),
  ];
  let year: number | undefined;
  return entries
    .sort((a, b) => inJournalOrder(a.at, b.at))
    .flatMap((entry) => (getYear(entry.at.date) === year ? [entry] : [(year = getYear(entry.at.date)), entry]));
}
