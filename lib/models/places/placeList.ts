import type { MessageDescriptor } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";
import type { Day } from "../calendar";
import { nearestFirst, type Point } from "../geo";
import type { Person } from "../people/person";
import { CATEGORY_NAMES, isInCatalogue, STATUS_NAMES, getShownStatus, type Category, type Place, type ShownStatus } from "./place";
import { findPlaces } from "./placeSearch";
import { toSortKey } from "../search";

type KeyedPlace = Place & { nameKey: string; countryKey: string };
export type VisitsPerPlace = ReadonlyMap<string, { visits: number; lastDate: Day }>;

export const VISITED_STATES = ["all", "visited", "unvisited", "wanted"] as const;
export const PLACE_ORDERS = ["alphabetical", "nearest", "country", "dedication", "size"] as const;
export type PlaceOrder = (typeof PLACE_ORDERS)[number];

export const VISITED_NAMES = {
  all: msg({ message: "All", context: "a filter of places" }),
  visited: msg({ message: "Visited", context: "a filter of places" }),
  unvisited: msg({ message: "Not visited", context: "a filter of places" }),
  wanted: msg`Want to visit`,
};
export const ORDER_NAMES: Record<PlaceOrder, MessageDescriptor> = {
  alphabetical: msg`Alphabetical`,
  nearest: msg`Nearest`,
  country: msg`Country`,
  dedication: msg`Dedication date`,
  size: msg`Size`,
};

const ALLOW_LOCATION = msg`Allow location to sort by distance`;

export const NEAREST_HINTS = {
  known: undefined,
  unasked: ALLOW_LOCATION,
  denied: ALLOW_LOCATION,
  searching: msg`Finding your location…`,
  "no-fix": msg`Your location could not be found. Check that location is turned on, then choose Nearest again.`,
};

export const LAST_POSITION_HINT = msg`Your location could not be found just now. Distances are from where you last were.`;

export interface PlaceFilter {
  /** None chosen means all. */
  categories: Category[];
  statuses: ShownStatus[];
  visited: (typeof VISITED_STATES)[number];
  wanted?: Person["wanted"];
}

/** Ascending by a key, with unknowns last. Sorting is stable, so ties keep the order they had. */
const by =
  (keyOf: (place: KeyedPlace) => string | number | null) =>
  (one: KeyedPlace, other: KeyedPlace): number => {
    const a = keyOf(one);
    const b = keyOf(other);
    if (a === b) return 0;
    return a === null || (b !== null && a > b) ? 1 : -1;
  };

/** Adds the keys that sorting uses, and puts the places in alphabetical order. */
export const keyPlaces = (places: Place[]): KeyedPlace[] =>
  places
    .map((place) => ({
      ...place,
      nameKey: toSortKey(place.name),
      countryKey: place.own ? "" : toSortKey(place.country),
    }))
    .sort(by(({ nameKey }) => nameKey));

export const listedAmong = (places: KeyedPlace[], visited: { has: (placeId: string) => boolean }) =>
  places.filter((place) => isInCatalogue(place) || visited.has(place.id));

/** A bookmark clears with the next visit, and comes back if that visit was a slip and is deleted. */
export const isWanted = (placeId: string, wanted: Person["wanted"], visits: VisitsPerPlace) =>
  (visits.get(placeId)?.lastDate ?? "") < (wanted[placeId] ?? "");

const allows = (chosen: string[], value: string) => chosen.length === 0 || chosen.includes(value);

export const filterPlaces = (places: KeyedPlace[], { categories, statuses, visited, wanted = {} }: PlaceFilter, visits: VisitsPerPlace) =>
  places.filter(
    (place) =>
      allows(categories, place.category) &&
      allows(statuses, isInCatalogue(place) ? getShownStatus(place) : "") &&
      (visited === "wanted" ? isWanted(place.id, wanted, visits) : visited === "all" || visits.has(place.id) === (visited === "visited"))
  );

/**
 * Searches every place and then filters, so that a filter never changes what the words mean.
 * `hidden` is what the user was looking for, when the filter leaves none of it.
 */
export function searchAndFilter(listed: KeyedPlace[], typed: string, filter: PlaceFilter, visits: VisitsPerPlace) {
  const { found, named } = findPlaces(listed, typed);
  const places = filterPlaces(found, filter, visits);
  const sought = named.length > 0 ? named : found;
  const isHidden = typed.trim() !== "" && filterPlaces(sought, filter, visits).length === 0;
  return { places, named: filterPlaces(named, filter, visits), hidden: isHidden ? sought : [] };
}

export function describeHidden(places: Place[]) {
  const [count, name = ""] = [places.length, places[0]?.name];
  if (count === 1) return t`The filter hides ${name}.`;
  return plural(count, { one: "The filter hides # place that matches.", other: "The filter hides # places that match." });
}

export const describeFilter = ({ categories, statuses, visited }: PlaceFilter) => [
  ...categories.map((category) => t(CATEGORY_NAMES[category].many)),
  ...statuses.map((status) => t(STATUS_NAMES[status])),
  ...(visited === "all" ? [] : [t(VISITED_NAMES[visited])]),
];

const GENERAL_ORDERS = ["alphabetical", "nearest", "country"] as const;

export function ordersFor({ categories }: PlaceFilter): readonly PlaceOrder[] {
  const templesOnly = categories.length === 1 && categories[0] === "temple";
  return templesOnly ? PLACE_ORDERS : GENERAL_ORDERS;
}

const COMPARISONS = {
  country: () => by(({ countryKey }) => countryKey || null),
  dedication: (sign: number) => by((place) => (place.own || !place.dedicationDate ? null : sign * Date.parse(place.dedicationDate))),
  size: (sign: number) => by((place) => (place.own || !place.sizeSqFt ? null : -sign * place.sizeSqFt)),
};

/** As usual, then reversed. */
export const DIRECTION_NAMES: Partial<Record<PlaceOrder, [MessageDescriptor, MessageDescriptor]>> = {
  dedication: [msg`Oldest first`, msg`Newest first`],
  size: [msg`Largest first`, msg`Smallest first`],
};

/** Takes places in alphabetical order or by best match, which also settles ties and stands in for Nearest without a position. */
export function sortPlaces(places: KeyedPlace[], order: PlaceOrder, here: Point | null, reversed = false) {
  if (order === "nearest" && here)
    return [
      ...nearestFirst(
        places.filter((place) => !place.own),
        here
      ),
      ...places.filter(({ own }) => own),
    ];
  return order === "nearest" || order === "alphabetical" ? places : [...places].sort(COMPARISONS[order](reversed ? -1 : 1));
}

/** Whatever the order. By Country they bring their countries along, so that no heading appears twice. */
export function putNamedFirst(sorted: KeyedPlace[], named: KeyedPlace[], order: PlaceOrder) {
  const leads = (place: KeyedPlace) =>
    named.some((other) => (order === "country" ? other.countryKey === place.countryKey : other === place));
  return named.length > 0 ? [...sorted.filter(leads), ...sorted.filter((place) => !leads(place))] : sorted;
}

/** A heading for each country's first place. It counts among `counted`, so that listing only the visited does not read "5 of 5". */
export function buildCountryHeadings(sorted: KeyedPlace[], counted: KeyedPlace[], visits: VisitsPerPlace) {
  const byCountry = new Map<string, { title: string; visited: number; total: number }>();
  for (const place of counted) {
    const heading = byCountry.get(place.countryKey) ?? {
      title: (!place.own && place.country) || t({ message: "Elsewhere", comment: "Heads the places that have no country." }),
      visited: 0,
      total: 0,
    };
    heading.visited += Number(visits.has(place.id));
    heading.total++;
    byCountry.set(place.countryKey, heading);
  }
  const firsts = sorted.filter((place, index) => place.countryKey !== sorted[index - 1]?.countryKey);
  return new Map(firsts.map((place) => [place, byCountry.get(place.countryKey)]));
}
