import { lightFormat } from "date-fns/lightFormat";

/** A calendar day as `YYYY-MM-DD`. It names the same day in every time zone and sorts as text. */
export type Day = string;

/** A day, or where only that much is known, a month as `YYYY-MM` or a year as `YYYY`. As text, each sorts before the days within it. */
export type VisitDate = string;

/** A calendar year, or the whole journal. */
export type Period = number | "overall";

export const DAY_MS = 24 * 60 * 60 * 1000;

export const MONTHS = "January February March April May June July August September October November December".split(" ");
export const MONTH_NUMBERS = MONTHS.map((_, index) => String(index + 1).padStart(2, "0"));
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

export const toDay = (moment: Date | number): Day => lightFormat(moment, "yyyy-MM-dd");

export const today = (): Day => toDay(Date.now());

export const getYear = (date: VisitDate) => Number(date.slice(0, 4));

export const isDay = (date: VisitDate) => date.length === 10;

export const getFirstDay = (date: VisitDate): Day => `${date}-01-01`.slice(0, 10);

export const getSpan = (period: Period): [first: VisitDate, last: Day] =>
  period === "overall" ? ["0000", "9999-12-31"] : [`${period}`, `${period}-12-31`];

// Built from the text, because a local Date cannot hold a day that its zone skipped (30 December 2011 in Samoa).
export const formatDate = (date: VisitDate) =>
  [Number(date.slice(8)), MONTHS[Number(date.slice(5, 7)) - 1], getYear(date)].filter(Boolean).join(" ");

/** "on 7 March 2026", or "in 1974". */
export const onDate = (date: VisitDate) => `${isDay(date) ? "on" : "in"} ${formatDate(date)}`;

export const formatDateWithWeekday = (date: VisitDate) =>
  isDay(date) ? `${WEEKDAYS[new Date(date).getUTCDay()]}, ${formatDate(date)}` : formatDate(date);

export const duringPeriod = (period: Period) => (period === "overall" ? "overall" : `in ${period}`);

export const formatMoment = (moment: Date) => `${formatDate(toDay(moment))} at ${lightFormat(moment, "h:mm a")}`;

export const DATE_PRECISIONS = ["Day", "Month", "Year"] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/** Also of a date that is half typed. */
export const getPrecision = (date: string) => DATE_PRECISIONS[3 - date.split("-").length] ?? "Day";

/** A month that is not known yet is left empty, to be chosen. */
export function withPrecision(date: string, precision: DatePrecision, today: Day) {
  const [year = "", month = ""] = date.split("-");
  if (precision === "Day") return /^[12]\d{3}$/.test(year) ? getFirstDay(month ? date : year) : today;
  return precision === "Year" ? year : `${year}-${month}`;
}
