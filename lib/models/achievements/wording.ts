import { plural, selectOrdinal, t } from "@lingui/core/macro";
import { formatDate, formatWhen, type Day } from "../calendar";
import { formatHoursServed } from "../visits/timeServed";
import { ORDINANCE_COUNTS } from "../visits/ordinances";
import { formatList, formatQuoted, formatShare } from "../wording";
import { isYearly, type Metric } from "./metrics";
import type { AchievementRule } from "./rules";
import type { AchievementStatus, UnlockedAchievement } from "./status";

/** "3 temple visits". */
export const METRIC_AMOUNTS: Record<Metric, (count: number) => string> = {
  visits: (count) => plural(count, { one: "# temple visit", other: "# temple visits" }),
  temples_distinct: (count) => plural(count, { one: "# different temple", other: "# different temples" }),
  ordinances: (count) => plural(count, { one: "# ordinance", other: "# ordinances" }),
  historic_distinct: (count) => plural(count, { one: "# historical site", other: "# historical sites" }),
  centers_distinct: (count) => plural(count, { one: "# visitors’ center", other: "# visitors’ centers" }),
  countries: (count) => plural(count, { one: "# country", other: "# countries" }),
  baptisms: ORDINANCE_COUNTS.baptism,
  confirmations: ORDINANCE_COUNTS.confirmation,
  initiatories: ORDINANCE_COUNTS.initiatory,
  endowments: ORDINANCE_COUNTS.endowment,
  sealings: ORDINANCE_COUNTS.sealing,
  hours: formatHoursServed,
  every_month: (count) => plural(count, { one: "# month", other: "# months" }),
};

const MEMORIES: Record<Metric, (count: number, when: string, place: string) => string> = {
  visits: (count, when, place) =>
    t`Your ${selectOrdinal(count, { 1: "first", one: "#st", two: "#nd", few: "#rd", other: "#th" })} temple visit was ${when} at ${place}.`,
  temples_distinct: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} different temple was ${when} at ${place}.`,
  ordinances: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} ordinance was ${when} at ${place}.`,
  historic_distinct: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} historical site was ${when} at ${place}.`,
  centers_distinct: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} visitors’ center was ${when} at ${place}.`,
  countries: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} country was ${when} at ${place}.`,
  baptisms: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} baptism was ${when} at ${place}.`,
  confirmations: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} confirmation was ${when} at ${place}.`,
  initiatories: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} initiatory was ${when} at ${place}.`,
  endowments: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} endowment was ${when} at ${place}.`,
  sealings: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} sealing was ${when} at ${place}.`,
  hours: (count, when, place) =>
    t`Your ${selectOrdinal(count, { one: "#st", two: "#nd", few: "#rd", other: "#th" })} hour served was ${when} at ${place}.`,
  every_month: (_, when, place) => t`Completed ${when} at ${place}.`,
};

export function formatTitle({ metric, threshold, year }: AchievementRule) {
  if (isYearly(metric)) return year ? t`Every month of ${year}` : t`Every month of a year`;
  return metric === "visits" && threshold === 1 ? t`First temple visit` : METRIC_AMOUNTS[metric](threshold);
}

export const formatProgress = ({ metric, progress, threshold }: AchievementStatus) =>
  isYearly(metric) ? t`Any year counts` : formatShare(progress, threshold);

export function formatRemainder({ metric, progress, threshold }: AchievementStatus) {
  if (isYearly(metric)) return t`Past years too`;
  const left = threshold - progress;
  const amount = METRIC_AMOUNTS[metric](left);
  return plural(left, { one: `${amount} to go`, other: `${amount} to go` });
}

export const whenAndWhere = ({ unlock }: UnlockedAchievement) => `${formatDate(unlock.date)} · ${unlock.placeName}`;

/** An unlock as it is announced: news when it happened today, otherwise a memory. */
export function formatAnnouncement({ metric, threshold, unlock: { date, placeName: place } }: UnlockedAchievement, today: Day) {
  return date >= today
    ? t`Reached today, ${{ date: formatDate(date) }}, at ${place}.`
    : MEMORIES[metric](threshold, formatWhen(date), place);
}

export const markKept = ({ kept }: AchievementStatus, text: string) => (kept ? t`Kept · ${text}` : text);

const MOST_NAMED = 3;

export function formatResetOffer(kept: AchievementStatus[]) {
  const count = kept.length;
  if (count > MOST_NAMED) return t`Your journal no longer reaches ${count} of your achievements. Reset them?`;
  const titles = formatList(kept.map((achievement) => formatQuoted(formatTitle(achievement))));
  return plural(count, {
    one: `Your journal no longer reaches ${titles}. Reset it?`,
    other: `Your journal no longer reaches ${titles}. Reset them?`,
  });
}
