// Dates are read as text, never through a Date, so that a day is the same in every time zone.
import { getYear, isDay, type Day } from "@/models/calendar";
import { fold } from "@/models/search";
import { visitDateSchema } from "@/models/visits/visit";
import { DATE_ORDERS, type DateReadings } from "./dateOrder";
import { monthsAmong } from "./monthNames";

const TIME = /t?\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]\.? ?m\.?)?\s*(z\b|(utc|gmt)?[+-]\d\d:?\d\d|utc|gmt)?/;
/** "10am", "10h30", and "10.30" after a year. */
const SHORT_TIME = /\b\d\d? ?([ap]\.?m\b\.?|h(\d\d)?$)|(\d{4}),? \d\d?\.\d\d$/;
const WORD = /[^\s!-@[-`{-~\u2000-\u206f]+/g;
const YEAR_SIGN = /[年년]/;
/** Korea's short form, "26. 3. 7." */
const KOREAN_SHORT = /^\d\d\. \d\d?\. \d\d?\.$/;
/** Two days with no year, after their month or before it. */
const RANGE_OF_DAYS = /[a-z]\.? \d\d?(st|nd|rd|th)?\s*([-–&/]|and|to)\s*([a-z]+\.? )?\d\d?$|(^|\D)\d\d?[^\da-z]*[a-z]{2}\D*$/;
const JOINING_WORDS = ["de", "del", "of", "di"];

/** Thai phones count years from this much earlier. */
const BUDDHIST_ERA = 543;
/** The year before each era's first, which is written 元. */
const JAPANESE_ERAS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988, 昭和: 1925, s: 1925 };
const JAPANESE_ERA = new RegExp(`^(${Object.keys(JAPANESE_ERAS).join("|")})(\\d\\d?|元)(?=[年/.])`);
/** A two-digit year up to this far ahead is a future date, not one of a century ago. */
const YEARS_AHEAD = 10;

function dateOf(today: Day, year = "", ...rest: (string | number | undefined)[]) {
  let number = Number(year);
  if (year.length === 2) number += 2000 + number <= getYear(today) + YEARS_AHEAD ? 2000 : 1900;
  else if (number > 2400 && number < 2700) number -= BUDDHIST_ERA;
  return visitDateSchema.safeParse([number, ...rest.map((part) => String(part).padStart(2, "0"))].join("-")).data ?? null;
}

function readOneDate(written: string, today: Day): DateReadings {
  const text = fold(written)
    .replace(TIME, " ")
    .trim()
    .replace(SHORT_TIME, "$3")
    .trim()
    .replace(JAPANESE_ERA, (_, era: string, year: string) => String(Number(JAPANESE_ERAS[era]) + (Number(year) || 1)))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const words = (text.match(WORD) ?? []).filter((word) => !JOINING_WORDS.includes(word));
  const [first = "", second = "", third = ""] = numbers;
  const [month, anotherMonth] = monthsAmong(words);
  const yearFirst = first.length === 4 || YEAR_SIGN.test(written) || KOREAN_SHORT.test(text);
  const surely = (...parts: [string?, ...(string | number)[]]) => {
    const date = dateOf(today, ...parts);
    return { dmy: date, mdy: date };
  };

  if (month && !anotherMonth && (yearFirst || !RANGE_OF_DAYS.test(text))) {
    if (numbers.length === 2) return yearFirst ? surely(first, month, second) : surely(second, month, first);
    // "Jun-05" could lack its year instead of its day.
    if (numbers.length === 1 && words.length === 1 && Number(first) > 31) return surely(first, month);
  } else if (numbers.length === 3 && !month) {
    return yearFirst
      ? surely(first, second, third)
      : { dmy: dateOf(today, third, second, first), mdy: dateOf(today, third, first, second) };
  } else if (words.length === 0 || YEAR_SIGN.test(written)) {
    // With any other word, these could be parts of a date whose month is in an unknown language.
    if (numbers.length === 1 && first.length === 4) return surely(first);
    if (numbers.length === 2 && yearFirst) return surely(first, second);
    if (numbers.length === 2 && second.length === 4) return surely(second, first);
  }
  return surely();
}

const NO_DATE: DateReadings = { dmy: null, mdy: null };
const LONGEST_DATE = 200;

export const isReadable = ({ dmy, mdy }: DateReadings) => dmy !== null || mdy !== null;

const UNTIL = /\s*[-–—~〜&]\s*| (?:to|thru|through|and|al?|au|y|e|et|bis|und) /g;
/** "June 6-8, 2019", "6th to 8th June 2019" and "6.-8.6.2019" */
const SECOND_DAY = new RegExp(`(^|[a-z]\\.? )(\\d\\d?)(?:st|nd|rd|th|\\.)?(?:${UNTIL.source})(\\d\\d?)(?![\\d-])(?=.*\\d{4})`);

/** The first day of a range, which may leave its month or year to the last day. */
function readRange(written: string, today: Day): DateReadings {
  const text = fold(written).trim();
  const [days, before, firstDay, lastDay] = SECOND_DAY.exec(text) ?? [];
  if (days && Number(firstDay) < Number(lastDay) && monthsAmong(text.match(WORD) ?? []).length < 2)
    return readOneDate(text.replace(days, `${before}${firstDay}`), today);

  for (const { 0: until, index } of text.matchAll(UNTIL)) {
    const last = readOneDate(text.slice(index + until.length), today);
    const [dmy = null, mdy = null] = DATE_ORDERS.map((order) => {
      const end = last[order];
      if (!end || !isDay(end)) return null;
      return ["", ` ${getYear(end)}`, ` ${getYear(end) - 1}`]
        .map((year) => readOneDate(text.slice(0, index) + year, today)[order])
        .find((start) => start && isDay(start) && start <= end);
    });
    if (dmy ?? mdy) return { dmy, mdy };
  }
  return NO_DATE;
}

export function readDate(written: string, today: Day) {
  if (written.trim().length > LONGEST_DATE) return NO_DATE;
  const readings = readOneDate(written, today);
  return isReadable(readings) ? readings : readRange(written, today);
}
