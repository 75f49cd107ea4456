// A search finds what a visit's row shows. Months and work are found through the functions that word the row.
import { getLocale } from "@/config/i18n";
import { memoize } from "@/utils/memoize";
import { isUnlocked, type AchievementStatus } from "../achievements/status";
import { formatTitle } from "../achievements/wording";
import { formatDate, MONTH_NUMBERS } from "../calendar";
import type { Place } from "../places/place";
import { toPlainWords, toSearchWords, withoutFiller } from "../places/searchWords";
import { hasWord } from "./foundWords";
import { isShortNumber, mustStartWord, toSearchText } from "./searchText";
import { byOrdinance, ORDINANCE_TYPES } from "./ordinances";
import { describeWork } from "./visit";

const MOST_WORDS = 12;

/** What a row counts of a visit's work. */
const WORK_UNITS = [...ORDINANCE_TYPES, "hours", "minutes"] as const;
export type WorkUnit = (typeof WORK_UNITS)[number];

/** One typed word. It finds a visit whose title or notes hold it, or that meets any of the rest. A search wants every term. */
export interface SearchTerm {
  word: string;
  placeIds: string[];
  /** The visits that reached an achievement with the word in its title. */
  visitIds: string[];
  /** How such a date starts, with `?` for any digit. */
  dates: string[];
  /** Without a count, any amount. */
  work: { unit: WorkUnit; count?: number }[];
}

const toNameText = memoize((name: string) => `${toSearchText(name)} ${toSearchWords(name).join(" ")} `);

/** The name that rows show, and what other languages call the place, without the area that they add. */
function joinNames(place: Place) {
  const others = place.own ? [] : [place.original?.name, ...Object.values(place.translations ?? {}).map(({ name }) => name)];
  return [place.name, ...others.map((name) => name?.replace(/ \(.*/, ""))].join(" ");
}

/** By the name alone, since a row shows no city or country. */
function findPlaces(word: string, places: Place[]) {
  const toNeedle = (part: string) => `${mustStartWord(part) ? " " : ""}${part}${isShortNumber(part) ? " " : ""}`;
  const readings = [[word], toSearchWords(word)].map((parts) => parts.map(toNeedle));
  return places.filter((place) => {
    const text = toNameText(joinNames(place));
    return readings.some((needles) => needles.every((needle) => text.includes(needle)));
  });
}

const findCrossingVisits = (word: string, achievements: AchievementStatus[]) =>
  achievements
    .filter(isUnlocked)
    .filter((achievement) => !achievement.kept && hasWord(formatTitle(achievement), word))
    .flatMap(({ unlock }) => unlock.visitId ?? []);

const isNumber = (word: string) => /^\d+$/.test(word);

function findDates(word: string) {
  if (isNumber(word)) return [isShortNumber(word) ? `????-??-${word.padStart(2, "0")}` : word];
  return MONTH_NUMBERS.filter((month) => hasWord(formatDate(`2000-${month}-15`), word)).map((month) => `????-${month}`);
}

const MINUTES_IN: Partial<Record<WorkUnit, number>> = { hours: 60, minutes: 1 };

/** A row's words for one of the unit, and for several. */
const listWorkWordsIn = memoize((_locale: string, unit: WorkUnit) =>
  [1, 2].map((count) => {
    const work = { ordinances: byOrdinance((type) => (type === unit ? count : 0)), minutesServed: count * (MINUTES_IN[unit] ?? 0) };
    return toPlainWords(describeWork(work)).filter((word) => !isNumber(word));
  })
);

const listWorkWords = (unit: WorkUnit) => listWorkWordsIn(getLocale(), unit);

const findWorkUnits = (word: string) => WORK_UNITS.filter((unit) => hasWord(listWorkWords(unit).join(" "), word));

export function parseSearchTerms(typed: string, places: Place[], achievements: AchievementStatus[]): SearchTerm[] {
  const words = withoutFiller(toPlainWords(typed)).slice(0, MOST_WORDS);
  const namesMonth = words.some((word) => !isNumber(word) && findDates(word).length > 0);
  return words.map((word, index) => {
    // "2 March" must not find 2 endowments, nor "2 endowments" one that was on the 2nd.
    const next = words[index + 1];
    const counted = isNumber(word) && next ? findWorkUnits(next).map((unit) => ({ unit, count: Number(word) })) : [];
    return {
      word,
      placeIds: findPlaces(word, places).map(({ id }) => id),
      visitIds: findCrossingVisits(word, achievements),
      dates: isShortNumber(word) && counted.length > 0 && !namesMonth ? [] : findDates(word),
      work: [...findWorkUnits(word).map((unit) => ({ unit })), ...counted],
    };
  });
}

/** What was typed, and the other number of a unit that it names: "endowments" also finds, and so marks, "1 endowment". */
export const listWordsToMark = (terms: SearchTerm[]) =>
  terms.flatMap(({ word }) => {
    const otherForms = findWorkUnits(word).flatMap((unit) => {
      const forms = listWorkWords(unit);
      const named = forms.filter((form) => hasWord(form.join(" "), word)).flat();
      return forms.flat().filter((other) => !named.includes(other));
    });
    return [word, ...otherForms];
  });
