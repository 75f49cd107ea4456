// A workbook stores a date as a count of days, and only the cell's format tells it from any other number.
import { DAY_MS } from "@/models/calendar";

export type NumberKind = "plain" | "day" | "dayWithoutYear" | "month" | "year" | "time";

const BUILT_IN_FORMATS = Object.entries({
  day: [14, 15, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58],
  dayWithoutYear: [16, 56],
  month: [17, 55],
  time: [18, 19, 20, 21, 32, 33, 45, 46, 47],
}) as [NumberKind, number[]][];

/** Quoted and escaped text, colours and locales, but not the "[h]" of a duration. */
const LITERALS = /"[^"]*"|[\\_*].|\[(?!h+])[^\]]*]|general|am\/pm/gi;
const LONGEST_CODE = 255;

export function classifyFormat(id: number, code: string | undefined): NumberKind {
  if (code === undefined) return BUILT_IN_FORMATS.find(([, ids]) => ids.includes(id))?.[0] ?? "plain";
  const signs = code.slice(0, LONGEST_CODE).replace(LITERALS, "").toLowerCase();
  // "e" and "b" are the years of the Japanese and Buddhist eras.
  if (signs.includes("d")) return /[yeb]/.test(signs) ? "day" : "dayWithoutYear";
  if (signs.includes("y")) return signs.includes("m") ? "month" : "year";
  return /[hs]/.test(signs) ? "time" : "plain";
}

const MINUTES_A_DAY = 1440;
const LAST_SERIAL = 2_000_000;
/** Day 0 in each system. The older one counts a 29 February 1900, so this holds from the day after. */
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

export type DateSystem = keyof typeof DAY_ZERO;

const toInstant = (serial: number, system: DateSystem) => new Date(DAY_ZERO[system] + Math.round(serial * DAY_MS));

export const toSerialDay = (serial: number, system: DateSystem) => toInstant(serial, system).toISOString().slice(0, 10);

/** A year typed into a column of dates, which would be a day between 1905 and 1909. */
const isYear = (number: number) => Number.isInteger(number) && number >= 1900 && number <= 2100;

/** The number as a person would have typed it. */
export function writeNumber(stored: string, kind: NumberKind, system: DateSystem) {
  const number = Number(stored);
  if (stored.trim() === "" || !Number.isFinite(number)) return stored;
  if (kind === "plain" || number < 0 || number > LAST_SERIAL || isYear(number)) return String(Number(number.toPrecision(15)));
  if (kind === "time" || number < 1) {
    const minutes = Math.round(number * MINUTES_A_DAY);
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
  }
  const day = toSerialDay(number, system);
  // "June 1998" is stored as the first of June.
  if (kind === "month" && day.endsWith("-01")) return day.slice(0, 7);
  if (kind === "year" && day.endsWith("-01-01")) return day.slice(0, 4);
  // As "09 Mar (2019)", so that a column of years can overrule the year that the cell hides.
  return kind === "dayWithoutYear" ? `${toInstant(number, system).toUTCString().slice(5, 11)} (${day.slice(0, 4)})` : day;
}
