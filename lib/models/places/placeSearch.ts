import damerauLevenshtein from "damerau-levenshtein";
import { toSortKey } from "../search";
import type { Place } from "./place";
import { includesAll, placesWith, withoutTemple, toSearchWords, wordsOfPlace } from "./searchWords";

const SHORTEST_CORRECTED = 4;

/** How well the words name the place. Lower is better. */
function measureCloseness(place: Place, words: string[]) {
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

/** Lower is better: a whole name, then temples before sites, dedicated before announced, and the closer name. */
function rankPlace(place: Place, words: string[]) {
  const closeness = measureCloseness(place, words);
  const { names, shortNames } = wordsOfPlace(place);
  const byCurrentName = includesAll(words, shortNames[0] ?? []);
  const status = place.own ? 0 : STATUS_RANKS[place.status];
  const digits = [
    closeness > 0,
    place.category !== "temple",
    closeness > 1,
    status,
    closeness,
    !names.some((name) => String(name) === String(words)),
    !byCurrentName,
    String(names[0]) !== String(words),
  ];
  // "The Hawaii temple" means the first that was built there.
  return digits.map(Number).join("") + ((!place.own && place.dedicationDate) || "never");
}

/** Ties keep their order. */
const sortByRank = <Item>(items: Item[], getRank: (item: Item) => string) =>
  items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ item }) => item);

/** One way to read the typed text, and what it finds, best first. */
interface Reading<Kind extends Place> {
  words: string[];
  found: Kind[];
}

const readAs = <Kind extends Place>(places: Kind[], words: string[]): Reading<Kind> => ({
  words,
  found: sortByRank(placesWith(places, words), (place) => rankPlace(place, words)),
});

/** What a word may have been meant as: its singular, two words run together, or a word one slip of spelling away. */
function listCorrections(word: string, vocabulary: Set<string>) {
  if (word.length < SHORTEST_CORRECTED) return [];
  if (word.endsWith("s") && vocabulary.has(word.slice(0, -1))) return [[word.slice(0, -1)]];
  return [...vocabulary].flatMap((known) => {
    const halves = word.endsWith(known) ? [...toSearchWords(word.slice(0, -known.length)), known] : [];
    if (halves.length > 1 && halves.every((half) => vocabulary.has(half))) return [halves];
    return Math.abs(known.length - word.length) <= 1 && damerauLevenshtein(word, known).steps === 1 ? [[known]] : [];
  });
}

/** A letter is more often left out or swapped with its neighbour than added or mistaken. */
const hasStrayLetter = (typed: string, meant: string) =>
  typed.length > meant.length || [...typed].some((letter) => !meant.includes(letter));

/** Likeliest first: the first letter is seldom the slip, and people type a place's name more often than its suburb. */
function readCorrected<Kind extends Place>(places: Kind[], words: string[]): Reading<Kind>[] {
  const readings = words.flatMap((word, index) => {
    const [before, after] = [words.slice(0, index), words.slice(index + 1)];
    const candidates = placesWith(places, [...before, ...after]);
    const vocabulary = new Set(candidates.flatMap((place) => wordsOfPlace(place).key.split(" ").filter(Boolean)));
    return listCorrections(word, vocabulary).map((meant) => {
      const reading = readAs(candidates, [...before, ...meant, ...after]);
      const [best = ""] = reading.found.slice(0, 1).map((place) => rankPlace(place, reading.words));
      const isName = reading.found.some((place) => measureCloseness(place, reading.words) === 0);
      const doubts = [meant[0]?.[0] !== word[0], !isName, hasStrayLetter(word, meant.join(""))];
      return { ...reading, rank: doubts.map(Number).join("") + best };
    });
  });
  return sortByRank(readings, ({ rank }) => rank);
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

const readWithOneWordLess = <Kind extends Place>(places: Kind[], words: string[]) =>
  words
    .map((_, index) => withoutTemple([...words.slice(0, index), ...words.slice(index + 1)]))
    .flatMap((rest) => (rest.length > 0 ? readAs(places, rest) : []))
    .filter(({ found }) => found.length > 0)
    .sort(({ found: a }, { found: b }) => Number(a[0]?.category !== "temple") - Number(b[0]?.category !== "temple") || a.length - b.length)
    .slice(0, 1);

/** Only when the text as typed finds nothing is it read more loosely. */
function readTyped<Kind extends Place>(places: Kind[], typed: string): Reading<Kind>[] {
  const words = toSearchWords(typed.replace(/\bmormon(?=.*\btemple)/i, ""));
  if (words.length === 0) return [{ words, found: places }];
  const nickname = NICKNAMES.get(withoutTemple(words).join(" "))?.split(" ");
  const readings = [
    ...(nickname ? [nickname, words] : [words]).map((meant) => readAs(places, meant)),
    // A short form may also be the start of another word: "st" on the way to "stockholm".
    { words: [], found: placesWith(places, toSortKey(typed).split(" ")) },
  ];
  if (readings.some(({ found }) => found.length > 0)) return readings;
  const corrected = readCorrected(places, words);
  return corrected.length > 0 ? corrected : readWithOneWordLess(places, words);
}

/** "nauvoo" names its temple. "arizona" asks for a state, though Mesa's was once the Arizona Temple. */
function isNamedBy(place: Place, words: string[]) {
  const { shortNames, areas } = wordsOfPlace(place);
  return shortNames.some((name, index) => includesAll(words, name) && (index === 0 || !includesAll(areas.flat(), name)));
}

/** The places that the typed text finds, best first, and those of them that it names. */
export function findPlaces<Kind extends Place>(places: Kind[], typed: string) {
  const readings = readTyped(places, typed);
  const [likeliest] = readings;
  return {
    found: [...new Set(readings.flatMap(({ found }) => found))],
    named: likeliest?.words.length ? likeliest.found.filter((place) => isNamedBy(place, likeliest.words)) : [],
  };
}

export const searchPlaces = <Kind extends Place>(places: Kind[], typed: string) => findPlaces(places, typed).found;
