import { today, type VisitDate } from "@/models/calendar";
import type { OwnCategory, Place } from "@/models/places/place";
import { searchPlaces } from "@/models/places/placeSearch";
import { placesWith, toPlainWords, toSearchWords, toWordSetKey, withoutTemple, wordsOfPlace } from "@/models/places/searchWords";
import { memoize } from "@/utils/memoize";
import { forEachInTurns, type ReportProgress } from "@/utils/progress";
import { chooseTemple, startShortNames } from "./shortNames";

const MOST_SUGGESTIONS = 3;

/** Search drops these as filler, but "near Logan" is not Logan, and "Columbus, IN" is not in Ohio. */
const findTellingFiller = (words: string[]) =>
  words.filter((word, index) => word === "near" || (index === words.length - 1 && ["in", "de"].includes(word)));

/** Once each of the places is added, `find` says what a written name may mean. */
function startIndex(places: Place[]) {
  const byName = new Map<string, { current: Set<Place>; other: Set<Place> }>();
  const shortNames = startShortNames(places.filter((place) => !place.own));

  function add(place: Place) {
    shortNames.add(place);
    for (const [index, name] of wordsOfPlace(place).names.entries()) {
      const key = toWordSetKey(name);
      const bearers = byName.get(key) ?? { current: new Set(), other: new Set() };
      bearers[index === 0 ? "current" : "other"].add(place);
      if (key) byName.set(key, bearers);
    }
  }

  const find = memoize((written: string) => {
    const words = [...toSearchWords(written), ...findTellingFiller(toPlainWords(written))];
    const bearers = byName.get(toWordSetKey(words));
    return {
      saysTemple: words.includes("temple"),
      byWholeName: [...((bearers?.current.size ? bearers.current : bearers?.other) ?? [])],
      temples: shortNames.find(withoutTemple(words)),
    };
  });
  return { add, find };
}

const indexes = new WeakMap<Place[], ReturnType<typeof startIndex>>();

/** The first match would otherwise index every place in one turn. */
export async function prepareMatching(places: Place[], report: ReportProgress) {
  await forEachInTurns(places, report, wordsOfPlace);
  const index = startIndex(places);
  await forEachInTurns(places, report, index.add);
  indexes.set(places, index);
}

function lookUp(places: Place[], written: string) {
  const index = indexes.get(places) ?? startIndex(places);
  if (!indexes.has(places)) places.forEach(index.add);
  indexes.set(places, index);
  return index.find(written);
}

/**
 * The one place that a written name surely means on a date, or null.
 * Pass the same list for every row of a file: it is indexed once, and each name is read once.
 */
export function matchPlace(places: Place[], written: string, category: OwnCategory | null, date: VisitDate = today()): Place | null {
  const { byWholeName, temples } = lookUp(places, written);
  if (byWholeName.length > 1) return null;
  return byWholeName[0] ?? ((category ?? "temple") === "temple" ? chooseTemple(temples, date) : null);
}

/** What search finds, or else the places that share the name's rarest words. */
export function suggestPlaces(places: Place[], written: string) {
  const found = searchPlaces(places, written);
  if (found.length > 0) return found.slice(0, MOST_SUGGESTIONS);
  const scores = new Map<Place, number>();
  for (const word of withoutTemple(toSearchWords(written))) {
    const sharing = placesWith(places, [`${word} `]);
    for (const place of sharing) scores.set(place, (scores.get(place) ?? 0) + 1 / sharing.length);
  }
  return [...scores]
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_SUGGESTIONS)
    .map(([place]) => place);
}

/** It says so, or is the short name of several. */
export function seemsTemple(written: string, places: Place[]) {
  const { saysTemple, temples } = lookUp(places, written);
  return saysTemple || new Set([...temples.named, ...temples.namesakes, ...temples.inTown]).size > 1;
}
