// How names and typed text become words. Place search and the import's matcher both stand on this.
import { memoize } from "@/utils/memoize";
import { APOSTROPHES, toSortKey } from "../search";
import { CATEGORY_NAMES, type Place } from "./place";
import { STATE_CODES } from "./stateCodes";

/** Each is read as its value, in names and typed text alike. */
const USUAL_FORMS = new Map(
  Object.entries({
    st: "saint",
    mt: "mount",
    mtn: "mountain",
    ft: "fort",
    centre: "center",
    visitor: "visitors",
    vc: "visitors center",
    temples: "temple",
    templo: "temple",
    tempel: "temple",
    tempio: "temple",
    slc: "salt lake",
    sl: "salt lake",
    nyc: "manhattan",
    okc: "oklahoma city",
    kc: "kansas city",
    philly: "philadelphia",
    indy: "indianapolis",
    cdmx: "mexico city",
    fla: "florida",
    holland: "netherlands",
    joburg: "johannesburg",
    abq: "albuquerque",
    usa: "united states",
    uk: "united kingdom",
    nz: "new zealand",
    brasil: "brazil",
  })
);

const FILLER = new Set(["the", "in", "of", "at", "and", "near", "lds", "de", "do", "da", "di"]);

const INITIALS = /(?:^|[\s,])[a-z](?:(?:\.| ?&) ?[a-z](?![a-zÀ-ɏ]))+/gi;
const POSSESSIVE = new RegExp(`${APOSTROPHES.source}s(?![a-zÀ-ɏ])`, "gi");

/** Without case, accents, punctuation or possessives. "D.C." is one word. */
export const toPlainWords = (text: string) =>
  toSortKey(text.replace(POSSESSIVE, "").replace(INITIALS, (initials) => initials.replace(/(\.| ?&) ?/g, "")))
    .split(" ")
    .filter(Boolean);

/** Unless filler is all there is. */
export function withoutFiller(words: string[]) {
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

/** As in "Temple d’Accra". */
const ELIDED_DE = new RegExp(`(^|\\s)d${APOSTROPHES.source}`, "gi");

export const toSearchWords = (text: string) =>
  withoutFiller(toPlainWords(text.replace(ELIDED_DE, " ")).flatMap((word) => USUAL_FORMS.get(word)?.split(" ") ?? word));

const wordsOfArea = memoize(toSearchWords);

export const withoutTemple = (words: string[]) => words.filter((word) => word !== "temple");

/** The same for the same words in any order. */
export const toWordSetKey = (words: string[]) => [...words].sort().join(" ");

/** Without the area's last mention, unless the name starts with it, as Idaho Falls does. */
function withoutArea(words: string[], area: string[]) {
  const start = words.findLastIndex((_, at) => area.every((word, index) => words[at + index] === word));
  return start > 0 ? [...words.slice(0, start), ...words.slice(start + area.length)] : words;
}

function describe(place: Place) {
  const { city = "", region = null, country = "", formerNames = [], otherNames = [] } = place.own ? {} : place;
  const names = [place.name, ...formerNames, ...otherNames].map(toSearchWords);
  const [cityWords, regionWords, countryWords] = [wordsOfArea(city), wordsOfArea(region ?? ""), wordsOfArea(country)];
  const others = [STATE_CODES.get(region ?? "") ?? "", CATEGORY_NAMES[place.category].one.message];
  return {
    /** The current name first. */
    names,
    /** As people shorten them: "draper" for the Draper Utah Temple. */
    shortNames: names.map((name) => [countryWords, regionWords].reduce(withoutArea, name.at(-1) === "temple" ? withoutTemple(name) : name)),
    cities: [cityWords],
    region: regionWords,
    country: countryWords,
    /** Every word that finds the place, each between spaces. */
    key: ` ${[...names, cityWords, regionWords, countryWords, others].flat().join(" ").toLowerCase()} `,
  };
}

const described = new WeakMap<Place, ReturnType<typeof describe>>();

/** Worked out at a place's first search, so that a list that is only browsed never pays for it. */
export function wordsOfPlace(place: Place) {
  const words = described.get(place) ?? describe(place);
  described.set(place, words);
  return words;
}

/** The places in which each of these words starts some word, in any order. */
export function placesWith<Kind extends Place>(places: Kind[], words: string[]) {
  const starts = words.map((word) => ` ${word}`);
  return places.filter((place) => starts.every((start) => wordsOfPlace(place).key.includes(start)));
}

export const includesAll = (words: string[], some: string[]) => some.length > 0 && some.every((word) => words.includes(word));
