import damerauLevenshtein from "damerau-levenshtein";
import { toSortKey } from "../search";
import type { Place } from "./place";
import { includesAll, placesWith, withoutTemple, toSearchWords, wordsOfPlace } from "./searchWords";

const SHORTEST_CORRECTED = 4;

/** How well the words name the place. Lower is better. */
function closenessOf(place: Place, words: string[]) {
  const { names, shortNames, cities } = wordsOfPlace(place);
  const starts = withoutTemple(words);
  if (starts.length === 0) return 0;
  if (shortNames.some((short) => includesAll(words, short))) return 0;
  const holding = names.filter((name) => starts.every((start) => name.some((word) => word.startsWith(start))));
  if (holding.some((name) => name[0] === starts[0]) || cities.some((city) => includesAll([...words, "city"], city))) return 1;
  if (holding.some((name) => includesAll(name, starts))) return 2;
  if (holding.some((name) => name[0]?.startsWith(starts[0] ?? ""))) return 3;
  return holding.length > 0 ? 4 : 5;
}

const STATUS_RANKS = { operating: 0, historic: 0, construction: 1, announced: 2 };

/** A whole name comes first, then temples before sites, dedicated before announced, and the closer name. Ties keep their order. */
function bestFirst<Kind extends Place>(places: Kind[], words: string[]) {
  function rankOf(place: Place) {
    const closeness = closenessOf(place, words);
    const { names, shortNames } = wordsOfPlace(place);
    const byCurrentName = includesAll(words, shortNames[0] ?? []);
    const status = place.own ? 0 : STATUS_RANKS[place.status];
    const digits = [
      closeness > 0,
      place.category !== "temple",
      closeness > 1,
      status,
      closeness,
      !byCurrentName,
      String(names[0]) !== String(words),
    ];
    // "The Hawaii temple" means the first that was built there.
    return digits.map(Number).join("") + ((!place.own && place.dedicationDate) || "never");
  }
  return places
    .map((place) => ({ place, rank: rankOf(place) }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ place }) => place);
}

/** What a word may have been meant as: its singular, two words run together, or a word one slip of spelling away. */
function correctionsOf(word: string, vocabulary: Set<string>) {
  if (word.length < SHORTEST_CORRECTED) return [];
  if (word.endsWith("s") && vocabulary.has(word.slice(0, -1))) return [[word.slice(0, -1)]];
  return [...vocabulary].flatMap((known) => {
    const halves = word.endsWith(known) ? [...toSearchWords(word.slice(0, -known.length)), known] : [];
    if (halves.length > 1 && halves.every((half) => vocabulary.has(half))) return [halves];
    return Math.abs(known.length - word.length) <= 1 && damerauLevenshtein(word, known).steps === 1 ? [[known]] : [];
  });
}

function searchCorrected<Kind extends Place>(places: Kind[], words: string[]) {
  const found = words.flatMap((word, index) => {
    const [before, after] = [words.slice(0, index), words.slice(index + 1)];
    const candidates = placesWith(places, [...before, ...after]);
    const vocabulary = new Set(candidates.flatMap((place) => wordsOfPlace(place).key.split(" ").filter(Boolean)));
    return correctionsOf(word, vocabulary).flatMap((meant) => bestFirst(placesWith(candidates, meant), [...before, ...meant, ...after]));
  });
  return [...new Set(found)];
}

/** Temples that are known by a region or a neighbouring city. Import only suggests them. */
const NICKNAMES = new Map(
  Object.entries({
    la: "los angeles",
    miami: "fort lauderdale",
    minneapolis: "saint paul",
    "twin cities": "saint paul",
    "tri cities": "columbia river",
    oahu: "laie",
    maui: "kahului",
    "big island": "kona",
    "bay area": "oakland",
    "san francisco": "oakland",
    daybreak: "oquirrh",
    "provo tabernacle": "provo city center",
    "east germany": "freiberg",
  })
);

export const nicknameIn = (words: string[]) => NICKNAMES.get(withoutTemple(words).join(" "))?.split(" ");

const searchWithOneWordLess = <Kind extends Place>(places: Kind[], words: string[]) =>
  words
    .map((_, index) => withoutTemple([...words.slice(0, index), ...words.slice(index + 1)]))
    .map((rest) => (rest.length > 0 ? bestFirst(placesWith(places, rest), rest) : []))
    .filter((found) => found.length > 0)
    .sort((a, b) => Number(a[0]?.category !== "temple") - Number(b[0]?.category !== "temple") || a.length - b.length)[0] ?? [];

/** The places that the typed text finds, best first. Only when it finds none is it read more loosely. */
export function searchPlaces<Kind extends Place>(places: Kind[], typed: string) {
  const words = toSearchWords(typed.replace(/\bmormon(?=.*\btemple)/i, ""));
  if (words.length === 0) return places;
  // A short form may also be the start of another word: "st" on the way to "stockholm".
  const literal = toSortKey(typed).split(" ");
  const nickname = nicknameIn(words);
  const ranked = (nickname ? [nickname, words] : [words]).flatMap((meant) => bestFirst(placesWith(places, meant), meant));
  const found = [...new Set([...ranked, ...placesWith(places, literal)])];
  if (found.length > 0) return found;
  const corrected = searchCorrected(places, words);
  return corrected.length > 0 ? corrected : searchWithOneWordLess(places, words);
}
