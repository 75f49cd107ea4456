import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { Day } from "../calendar";
import { toSortKey } from "../search";
import type { OwnCategory, Place } from "./place";

/** A temple's name is often part of its neighbours', so it comes last. */
const CATEGORY_WORDS: [OwnCategory, RegExp][] = [
  ["visitors_center", /\b(visitors? cent(er|re)|centro (de|para) visitantes|centre .*visiteurs)\b/],
  ["historic", /\b(historic(al)? site|temple (site|lot|quarry)|(sitio|lugar|local) historico|(site|lieu) historique)\b/],
  ["temple", /\btempl[eo]\b/],
];

export const guessOwnCategory = (name: string) => CATEGORY_WORDS.find(([, words]) => words.test(toSortKey(name)))?.[0] ?? "other";

/** A place named today or yesterday can be picked before it has a visit. One that never gets any then drops out of sight. */
export const isNewlyNamed = (place: Place, today: Day) =>
  place.own && place.namedAt !== undefined && differenceInCalendarDays(parseISO(today), parseISO(place.namedAt)) <= 1;
