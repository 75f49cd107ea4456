import { t } from "@lingui/core/macro";
import { lightFormat } from "date-fns/lightFormat";
import { getLocale } from "@/config/i18n";
import { memoize } from "@/utils/memoize";

/** A calendar day as `YYYY-MM-DD`. It names the same day in every time zone and sorts as text. */
export type Day = string;

/** A day, or where only that much is known, a month as `YYYY-MM` or a year as `YYYY`. As text, each sorts before the days within it. */
export type VisitDate = string;

/** A calendar year, or the whole journal. */
export type Period = number | "overall";

export const DAY_MS = 24 * 60 * 60 * 1000;

export const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, "0"));

export const toDay = (moment: Date | number): Day => lightFormat(moment, "yyyy-MM-dd");

export const today = (): Day => toDay(Date.now());

export const getYear = (date: VisitDate) => Number(date.slice(0, 4));

export const isDay = (date: VisitDate) => date.length === 10;

export const getFirstDay = (date: VisitDate): Day => `${date}-01-01`.slice(0, 10);

export const getNextDay = (day: Day): Day => new Date(Date.parse(day) + DAY_MS).toISOString().slice(0, 10);

export const getSpan = (period: Period): [first: VisitDate, last: Day] =>
  period === "overall" ? ["0000", "9999-12-31"] : [`${period}`, `${period}-12-31`];

const DATE_STYLES = {
  name: { month: "long" },
  abbreviation: { month: "short" },
  initial: { month: "narrow" },
  month: { year: "numeric", month: "long" },
  day: { dateStyle: "long" },
  weekday: { weekday: "long" },
  full: { dateStyle: "full" },
  moment: { dateStyle: "long", timeStyle: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// In UTC, because a local Date cannot hold a day that its zone skipped (30 December 2011 in Samoa).
// The journal's years are Gregorian, also in a region that counts its own.
const getDateFormat = memoize(
  (locale: string, style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC", calendar: "gregory" })
);

/** A date that is half typed stays as it is. */
function formatAs(style: DateStyle, date: VisitDate) {
  const noon = Date.parse(`${getFirstDay(date)}T12:00:00Z`);
  return Number.isNaN(noon) ? date : getDateFormat(getLocale(), style).format(noon);
}

export const formatDate = (date: VisitDate) => (date.includes("-") ? formatAs(isDay(date) ? "day" : "month", date) : date);

/** Takes one of `MONTH_NUMBERS`. */
export const formatMonth = (month: string, style: "name" | "abbreviation" | "initial" = "name") => formatAs(style, `2000-${month}`);

/** "on 7 March 2026", or "in 1974". */
export function formatWhen(visitDate: VisitDate) {
  const date = formatDate(visitDate);
  return isDay(visitDate)
    ? t({ message: `on ${date}`, comment: "A day, within a sentence." })
    : t({ message: `in ${date}`, comment: "A month or year, within a sentence." });
}

export const formatDateWithWeekday = (date: VisitDate) => (isDay(date) ? formatAs("full", date) : formatDate(date));

export const formatWeekday = (day: Day) => formatAs("weekday", day);

export const formatDuring = (what: string, year: Period) => (year === "overall" ? t`${what} overall` : t`${what} in ${year}`);

/** By the phone's clock. The offset is read each time, since a kept formatter would stay in the zone that a traveller has left. */
export const formatMoment = (moment: Date) =>
  getDateFormat(getLocale(), "moment").format(moment.getTime() - moment.getTimezoneOffset() * 60_000);

export const DATE_PRECISIONS = ["day", "month", "year"] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/** Also of a date that is half typed. */
export const getPrecision = (date: string) => DATE_PRECISIONS[3 - date.split("-").length] ?? "day";

/** A month that is not known yet is left empty, to be chosen. */
export function withPrecision(date: string, precision: DatePrecision, today: Day) {
  const [year = "", month = ""] = date.split("-");
  if (precision === "day") return /^[12]\d{3}$/.test(year) ? getFirstDay(month ? date : year) : today;
  return precision === "year" ? year : `${year}-${month}`;
}
