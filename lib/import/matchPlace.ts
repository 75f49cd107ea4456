import type { OwnCategory, Place } from "@/models/places/place";
import { nicknameIn, searchPlaces } from "@/models/places/placeSearch";
import { includesAll, placesWith, withoutTemple, toSearchWords, wordsOfPlace } from "@/models/places/searchWords";

const MOST_SUGGESTIONS = 3;

/** The one place that a written name surely means, or null. The first way of fitting that any place passes must be passed by only one. */
export function matchPlace(places: Place[], written: string, category: OwnCategory | null) {
  const words = toSearchWords(written);
  const candidates = placesWith(places, words);
  const whose = (some: Place[], fits: (words: ReturnType<typeof wordsOfPlace>) => boolean) =>
    some.filter((place) => fits(wordsOfPlace(place)));
  // "LA" is a word of La Paz, and far more often Los Angeles.
  const mayBeShortened = (category ?? "temple") === "temple" && !nicknameIn(words);
  const temples = candidates.filter((place) => mayBeShortened && place.category === "temple" && !place.own);
  const short = withoutTemple(words);

  const fitting = [
    whose(candidates, ({ names }) => String(names[0]) === String(words)),
    whose(candidates, ({ names }) => names.some((name) => String(name) === String(words))),
    whose(temples, ({ names }) => String(withoutTemple(names[0] ?? [])) === String(short)),
    // "Draper"
    whose(temples, ({ names }) => names.some((name) => includesAll(name, short))),
    // "Salt Lake City Utah Temple"
    whose(temples, ({ shortNames }) => shortNames.some((name) => includesAll(short, name))),
  ].find((some) => some.length > 0);
  return fitting?.length === 1 ? (fitting[0] ?? null) : null;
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
  const words = toSearchWords(written);
  return (
    words.includes("temple") ||
    placesWith(places, words).some((place) => place.category === "temple" && wordsOfPlace(place).names[0]?.[0] === words[0])
  );
}
