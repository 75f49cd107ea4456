import { formatDate, type Day } from "../calendar";
import type { Metric, AchievementRule } from "./rules";
import { isUnlocked, type UnlockedAchievement, type AchievementStatus } from "./status";
import { countOf, formatCount, listOf, ordinal } from "../wording";

export const METRIC_WORDS: Record<Metric, { heading: string; noun: string; counts: string }> = {
  visits: {
    heading: "Temple visits",
    noun: "temple visit",
    counts: "Every visit to a temple counts, with or without ordinances. Two visits on one day count as two.",
  },
  temples_distinct: {
    heading: "Different temples",
    noun: "different temple",
    counts: "Each temple counts once, on the day you first visited it.",
  },
  ordinances: {
    heading: "Ordinances",
    noun: "ordinance",
    counts: "Baptisms, confirmations, initiatories, endowments and sealings all count, added up over all your visits.",
  },
  historic_distinct: {
    heading: "Historical sites",
    noun: "historical site",
    counts: "Each historical site counts once, on the day you first visited it. Visitors’ centers do not count.",
  },
};

export const titleOf = ({ metric, threshold }: AchievementRule) =>
  threshold === 1 ? `First ${METRIC_WORDS[metric].noun}` : countOf(threshold, METRIC_WORDS[metric].noun);

export const reachedOf = (achievements: AchievementStatus[]) =>
  `${achievements.filter(isUnlocked).length} of ${achievements.length} reached`;

export const progressOf = ({ progress, threshold }: AchievementStatus) => `${formatCount(progress)} of ${formatCount(threshold)}`;

export const remainderOf = ({ metric, progress, threshold }: AchievementStatus) =>
  `${countOf(threshold - progress, `${progress > 0 ? "more " : ""}${METRIC_WORDS[metric].noun}`)} to go`;

export const whenAndWhere = ({ unlock }: UnlockedAchievement) => `${formatDate(unlock.date)} · ${unlock.placeName}`;

/** An unlock as it is announced: news when it happened today, otherwise a memory. */
export function announcementOf({ metric, threshold, unlock }: UnlockedAchievement, today: Day) {
  const when = formatDate(unlock.date);
  if (unlock.date >= today) return `Reached today, ${when}, at ${unlock.placeName}.`;
  return `Your ${threshold === 1 ? "first" : ordinal(threshold)} ${METRIC_WORDS[metric].noun} was on ${when} at ${unlock.placeName}.`;
}

const MOST_NAMED = 3;

export function resetOfferOf(kept: AchievementStatus[]) {
  const named =
    kept.length > MOST_NAMED ? `${kept.length} of your achievements` : listOf(kept.map((achievement) => `“${titleOf(achievement)}”`));
  return `Your journal no longer reaches ${named}. Reset ${kept.length === 1 ? "it" : "them"}?`;
}
