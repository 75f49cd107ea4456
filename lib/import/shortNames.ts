// Which temples a short name or a city may mean, and which of them it means on a date.
import { DAY_MS, toDay, type Day, type VisitDate } from "@/models/calendar";
import type { CataloguePlace, Place } from "@/models/places/place";
import { includesAll, toWordSetKey, withoutTemple, wordsOfPlace } from "@/models/places/searchWords";
import { STATE_CODES } from "@/models/places/stateCodes";

/** A temple is finished, and holds its open house, in the months before its dedication. */
const FINISHED_DAYS_EARLIER = 180;

/** Parts of names that mean nothing else. Any other part, such as "Beach" or "Star", is no sure match. */
const CLIPPED_NAMES = [
  ...["timpanogos", "oquirrh", "rock canyon", "tooele", "vegas", "dc", "gila", "willamette", "kailua"],
  ...["cebu", "tacloban", "tuguegarao", "tuxtla", "los olivos", "chorley", "zollikofen", "friedrichsdorf"],
].map((name) => name.split(" "));

interface Temple {
  place: CataloguePlace;
  /** Its current name. */
  name: string[];
  shortNames: string[][];
  /** The town where it stands, when it is named after another. */
  town: string[];
  /** What may be written beside those: its city, state and country. */
  whereabouts: string[];
  region: string[];
  finishedOn: Day | null;
}

function describeTemple(place: CataloguePlace, countries: Set<string>, regions: Set<string>): Temple {
  const {
    names,
    shortNames,
    cities,
    region,
    countries: [country = []],
    areas,
  } = wordsOfPlace(place);
  const [name = [], shortName = [], city = []] = [names[0], shortNames[0], cities[0]];
  const isNamedAfterCity = includesAll(name, city);
  // Hong Kong and Oaxaca are cities as well. So is New York, but its temple is named Manhattan.
  const isArea = (key: string) =>
    (countries.has(key) && !(place.dedicationDate && cities.some((one) => key === toWordSetKey(one) && one.length === city.length))) ||
    ((regions.has(key) || areas.some((area) => toWordSetKey(area) === key)) &&
      !countries.has(key) &&
      !includesAll(shortName, key.split(" ")));
  const isName = (words: string[]) => !isArea(toWordSetKey(words));
  const clipped = CLIPPED_NAMES.filter((words) => includesAll([...name, ...city], words));
  const dedication = place.dedicationDate ?? (place.scheduled?.event === "dedication" ? place.scheduled.date : null);
  return {
    place,
    name,
    shortNames: [...shortNames, ...(isNamedAfterCity ? cities : []), ...clipped].filter(isName),
    // One word needs its state: Nashville's temple is in a Franklin, and Houston's in Spring.
    town: city.length === 1 ? [...city, ...(region.length > 0 ? region : country)] : isName(city) ? city : [...city, "city"],
    whereabouts: [
      ...names.flat().filter((word) => !shortNames.some((short) => short.includes(word))),
      ...[...cities, ...areas].flat(),
      STATE_CODES.get(place.region ?? "")?.toLowerCase() ?? "",
    ],
    region,
    finishedOn: dedication && toDay(Date.parse(dedication) - FINISHED_DAYS_EARLIER * DAY_MS),
  };
}

/** The words are this name, and otherwise only say where the temple is. "Calif" and "UT" do. */
const spellsOut = (words: string[], name: string[], { whereabouts, region }: Temple) =>
  includesAll(words, name) &&
  words.every((word) => name.includes(word) || whereabouts.includes(word) || (word.length > 1 && region[0]?.startsWith(word)));

const includesPhrase = (words: string[], phrase: string[]) => ` ${words.join(" ")} `.includes(` ${phrase.join(" ")} `);

/** A month or a year counts from its last day. */
const hasCome = (day: Day | null, date: VisitDate) => !!day && day.slice(0, date.length) <= date;

const stoodOn = ({ finishedOn, place }: Temple, date: VisitDate) => (finishedOn ? hasCome(finishedOn, date) : place.status === "operating");

const hadSiteOn = ({ place }: Temple, date: VisitDate) =>
  !place.locationApproximate && hasCome(place.announcedDate ?? place.groundbreakingDate, date);

/** Once each of the places is added, `find` says what some words may be short for. */
export function startShortNames(places: CataloguePlace[]) {
  const countries = new Set(places.flatMap((place) => wordsOfPlace(place).countries.map(toWordSetKey)));
  const regions = new Set(places.map((place) => toWordSetKey(wordsOfPlace(place).region)));
  const byWord = new Map<string, Temple[]>();

  function add(place: Place) {
    if (place.own || place.category !== "temple") return;
    const temple = describeTemple(place, countries, regions);
    for (const word of new Set(withoutTemple([temple.name, ...temple.shortNames, temple.town, temple.region].flat()))) {
      const sharing = byWord.get(word) ?? [];
      sharing.push(temple);
      byWord.set(word, sharing);
    }
  }

  function find(words: string[]) {
    const temples = [...new Set(words.flatMap((word) => byWord.get(word) ?? []))];
    // "Metro Manila" is more than Manila.
    const isRegion = regions.has(toWordSetKey(words));
    const findNames = (temple: Temple) =>
      temple.shortNames.filter((name) => spellsOut(words, name, temple) && !(isRegion && name.length < words.length));
    const names = temples.flatMap(findNames);
    const named = temples.filter((temple) => findNames(temple).length > 0);
    // "Lima Peru" lacks only the word Temple.
    const exact = named.filter((temple) => toWordSetKey(withoutTemple(temple.name)) === toWordSetKey(words));
    if (exact.length > 0) return { named: exact, namesakes: [], inTown: [], inRegion: [] };
    const inTown = temples.filter((temple) => spellsOut(words, temple.town, temple));
    // "Lima" is also part of Lima Peru Los Olivos, and "Victoria" is also Melbourne's state.
    const namesakes = temples.filter((temple) =>
      names.some((name) => [temple.name, ...temple.shortNames].some((one) => includesPhrase(one, name)) && spellsOut(words, name, temple))
    );
    const inRegion = temples.filter((temple) => spellsOut(words, temple.region, temple));
    return { named, namesakes, inTown, inRegion };
  }

  return { add, find };
}

type Meanings = ReturnType<ReturnType<typeof startShortNames>["find"]>;

/** The one temple of that name that stood on the date, or else the one in that town, or else the one whose site was known. */
export function chooseTemple({ named, namesakes, inTown, inRegion }: Meanings, date: VisitDate) {
  const stood = (temple: Temple) => stoodOn(temple, date);
  const hadSite = (temple: Temple) => stood(temple) || hadSiteOn(temple, date);
  const [meant = [], rivals = []] =
    [
      [named.filter(stood), namesakes.filter(stood)],
      [inTown.filter(stood), []],
      [named.filter(hadSite), [...namesakes, ...inRegion].filter(hadSite)],
    ].find(([some]) => some?.length) ?? [];
  return new Set([...meant, ...rivals]).size === 1 ? (meant[0]?.place ?? null) : null;
}
