import { lightFormat } from "date-fns/lightFormat";

/** A calendar day as `YYYY-MM-DD`. It names the same day in every time zone and sorts as text. */
export type Day = string;

/** A calendar year, or the whole journal. */
export type Period = number | "overall";

const MONTHS = "January February March April May June July August September October November December".split(" ");
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

export const dayOf = (moment: Date | number): Day => lightFormat(moment, "yyyy-MM-dd");

export const today = (): Day => dayOf(Date.now());

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const spanOf = (period: Period): [first: Day, last: Day] =>
  period === "overall" ? ["0000-01-01", "9999-12-31"] : [`${period}-01-01`, `${period}-12-31`];

// Built from the text, because a local Date cannot hold a day that its zone skipped (30 December 2011 in Samoa).
export const formatDay = (day: Day) => `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]} ${yearOf(day)}`;

export const formatDayWithWeekday = (day: Day) => `${WEEKDAYS[new Date(day).getUTCDay()]}, ${formatDay(day)}`;

export const formatMoment = (moment: Date) => `${formatDay(dayOf(moment))} at ${lightFormat(moment, "h:mm a")}`;
