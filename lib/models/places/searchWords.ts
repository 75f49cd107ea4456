// How names and typed text become words. Place search and the import's matcher both stand on this.
import { memoize } from "@/utils/memoize";
import { APOSTROPHES, toSortKey } from "../search";
import { type Place } from "./place";
import { STATE_CODES } from "./stateCodes";
import { getCountryNames } from "./translation";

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
    templos: "temple",
    ciudad: "city",
    cidade: "city",
    cd: "city",
    centro: "center",
    visitantes: "visitors",
    visiteurs: "visitors",
    monte: "mount",
    mont: "mount",
    sto: "santo",
    sta: "santa",
    eua: "united states",
    eeuu: "united states",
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

const FILLER = new Set("the in of at and near lds de del en do da dos das em du di".split(" "));

const CATEGORY_WORDS = {
  temple: "temple",
  historic: "historical site sitio historico local historique",
  visitors_center: "visitors center",
  other: "other",
};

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

/** Articles that are no part of a name, as in "El Templo de la Ciudad de México". La Paz and El Paso keep theirs. */
const ARTICLE = /^\s*(?:el|le|o|los|les|os)\s(?=templ[eo]s?\s+\S)|\bla\s(?=ciudad|ville)|\bville\s(?=d)|\s(?:à|au|aux)\s/gi;

/** Whose temple it is, as in "Templo SUD de Lima" and "Boise Mormon Temple". */
const DENOMINATION = /\bm[oó]rm[oó]n\s+(?=temple)|(templ[eo]s?)\s+(?:m[oó]rm[oó]n(?:e?s)?|sud|sdj)(?![a-z])/gi;

export const toSearchWords = (text: string) =>
  withoutFiller(
    toPlainWords(text.replace(ARTICLE, " ").replace(DENOMINATION, "$1 ").replace(ELIDED_DE, " ")).flatMap(
      (word) => USUAL_FORMS.get(word)?.split(" ") ?? word
    )
  );

const wordsOfArea = memoize(toSearchWords);

export const withoutTemple = (words: string[]) => words.filter((word) => word !== "temple");

/** The same for the same words in any order. */
export const toWordSetKey = (words: string[]) => [...words].sort().join(" ");

/** Without the area's last mention, unless the name starts with it, as Idaho Falls does. */
function withoutArea(words: string[], area: string[]) {
  const start = words.findLastIndex((_, at) => area.every((word, index) => words[at + index] === word));
  return start > 0 ? [...words.slice(0, start), ...words.slice(start + area.length)] : words;
}

const listTexts = (texts: (string | undefined)[]) => [...new Set(texts)].filter((text) => text !== undefined);

/** A translated name has its area after a comma or in brackets, but for Portuguese, where it only follows. */
const splitAtArea = (name: string) => name.split(/, | \(|\)/).filter(Boolean);

/** In every language, whichever the app is in. */
function describe(shown: Place) {
  const place = (!shown.own && shown.original) || shown;
  const { city = "", region = null, country = "", formerNames = [], otherNames = [], translations = null } = place.own ? {} : place;
  const translated = Object.values(translations ?? {});
  const foreignNames = listTexts(translated.map(({ name }) => name));
  const foreignOthers = translated.flatMap((translation) => translation.otherNames ?? []);
  const english = [place.name, ...formerNames, ...otherNames].map(toSearchWords);
  const names = [...english, ...[...foreignNames, ...foreignOthers].map(toSearchWords)];
  const cities = listTexts([city, ...translated.map((translation) => translation.city)]).map(wordsOfArea);
  const [regionWords, countryWords] = [wordsOfArea(region ?? ""), wordsOfArea(country)];
  const templeNames = place.category === "temple" ? foreignNames.map(splitAtArea) : [];
  const countries = listTexts([country, ...Object.values(place.own ? {} : getCountryNames(place))]).map(wordsOfArea);
  const areas = [...countries, regionWords, ...templeNames.flatMap((parts) => parts.slice(1).map(wordsOfArea))];
  const shortenForeign = ([name = "", area]: string[]) => {
    const words = withoutTemple(toSearchWords(name));
    const shorter = area ? [] : areas.map((one) => withoutArea(words, one));
    return shorter.find((some) => some.length < words.length && !["city", "el"].includes(String(some))) ?? words;
  };
  const others = [STATE_CODES.get(region ?? "") ?? "", CATEGORY_WORDS[place.category]];
  return {
    /** The current English name first. */
    names,
    /** As people shorten them: "draper" for the Draper Utah Temple. */
    shortNames: [
      ...english.map((name) => [countryWords, regionWords].reduce(withoutArea, name.at(-1) === "temple" ? withoutTemple(name) : name)),
      ...(place.category === "temple"
        ? [...templeNames, ...foreignOthers.map(splitAtArea)].map(shortenForeign)
        : names.slice(english.length)),
    ],
    cities,
    region: regionWords,
    countries,
    /** Its region and country, by any name. */
    areas,
    /** Every word that finds the place, each between spaces. */
    key: ` ${[...new Set([...names, ...cities, ...areas, others].flat())].join(" ").toLowerCase()} `,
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
