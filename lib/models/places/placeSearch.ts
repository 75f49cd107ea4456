import damerauLevenshtein from "damerau-levenshtein";
import { sortKeyOf } from "../search";
import type { Place } from "./place";
import { includesAll, placesWith, withoutTemple, wordsOf, wordsOfPlace } from "./placeWords";

const SHORTEST_CORRECTED = 4;

/** How well the words name the place. Lower is better. */
function closenessOf(place: Place, words: string[]) {
  const { names, shortNames, city } = wordsOfPlace(place);
  const starts = withoutTemple(words);
  if (starts.length === 0) return 0;
  if (shortNames.some((short) => includesAll(words, short))) return 0;
  const holding = names.filter((name) => starts.every((start) => name.some((word) => word.startsWith(start))));
  if (holding.some((name) => name[0] === starts[0])) return 1;
  if (holding.some((name) => includesAll(name, starts))) return 2;
  if (holding.some((name) => name[0]?.startsWith(starts[0] ?? ""))) return 3;
  return holding.length > 0 || includesAll(words, city) ? 4 : 5;
}

const STATUS_RANKS = { operating: 0, historic: 0, construction: 1, announced: 2 };

/** A whole name comes first, then temples before sites, dedicated before announced, and the closer name. Ties keep their order. */
function bestFirst<Kind extends Place>(places: Kind[], words: string[]) {
  function rankOf(place: Place) {
    const closeness = closenessOf(place, words);
    const byCurrentName = includesAll(words, wordsOfPlace(place).shortNames[0] ?? []);
    const status = place.own ? 0 : STATUS_RANKS[place.status];
    const digits = [closeness > 0, place.category !== "temple", closeness > 1, status, closeness, !byCurrentName];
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
    if (word.startsWith(known) && vocabulary.has(word.slice(known.length))) return [[known, word.slice(known.length)]];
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

/** The places that the typed text finds, best first. Only when it finds none is it read more loosely. */
export function searchPlaces<Kind extends Place>(places: Kind[], typed: string) {
  const words = wordsOf(typed.replace(/\bmormon(?=.*\btemple)/i, ""));
  if (words.length === 0) return places;
  // A short form may also be the start of another word: "st" on the way to "stockholm".
  const literal = sortKeyOf(typed).split(" ");
  const found = [...new Set([...bestFirst(placesWith(places, words), words), ...placesWith(places, literal)])];
  return found.length > 0 ? found : searchCorrected(places, words);
}
