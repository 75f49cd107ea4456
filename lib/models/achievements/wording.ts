import { formatDate, onDate, type Day } from "../calendar";
import { formatCount, formatList, ordinal } from "../wording";
import { isYearly, METRICS, type Metric } from "./metrics";
import type { AchievementRule } from "./rules";
import type { AchievementStatus, UnlockedAchievement } from "./status";

const nounFor = (metric: Metric, count: number) => METRICS[metric].nouns[count === 1 ? 0 : 1];

export function formatTitle({ metric, threshold, year }: AchievementRule) {
  if (isYearly(metric)) return `Every month of ${year ?? "a year"}`;
  return `${threshold === 1 ? "First" : formatCount(threshold)} ${nounFor(metric, threshold)}`;
}

export const formatProgress = ({ metric, progress, threshold }: AchievementStatus) =>
  isYearly(metric) ? "Any year counts" : `${formatCount(progress)} of ${formatCount(threshold)}`;

export function formatRemainder({ metric, progress, threshold }: AchievementStatus) {
  const left = threshold - progress;
  return isYearly(metric) ? "Past years too" : `${formatCount(left)} ${progress > 0 ? "more " : ""}${nounFor(metric, left)} to go`;
}

export const whenAndWhere = ({ unlock }: UnlockedAchievement) => `${formatDate(unlock.date)} · ${unlock.placeName}`;

/** An unlock as it is announced: news when it happened today, otherwise a memory. */
export function formatAnnouncement({ metric, threshold, year, unlock }: UnlockedAchievement, today: Day) {
  if (unlock.date >= today) return `Reached today, ${formatDate(unlock.date)}, at ${unlock.placeName}.`;
  if (year) return `Completed ${onDate(unlock.date)} at ${unlock.placeName}.`;
  return `Your ${threshold === 1 ? "first" : ordinal(threshold)} ${nounFor(metric, 1)} was ${onDate(unlock.date)} at ${unlock.placeName}.`;
}

const MOST_NAMED = 3;

export function formatResetOffer(kept: AchievementStatus[]) {
  const named =
    kept.length > MOST_NAMED
      ? `${kept.length} of your achievements`
      : formatList(kept.map((achievement) => `“${formatTitle(achievement)}”`));
  return `Your journal no longer reaches ${named}. Reset ${kept.length === 1 ? "it" : "them"}?`;
}
