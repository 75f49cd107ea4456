import { groupBy } from "@/utils/groupBy";
import { haversineKm, type Point } from "../geo";
import { canBeArrivedAt, isDedicatedTemple, type Place } from "./place";

/** As shares of the whole way. */
const LONGEST_DETOUR = 0.15;
const AT_AN_END = 0.03;

/** Each part of the way gets a few places, or one crowded valley would take them all. */
const STRETCHES = 6;
const MOST_PER_STRETCH = 4;

/** The places that add the least to the straight line, in the order of the journey. Temples come before the sites of one stretch. */
export function findOnTheWay(places: Place[], from: Point, to: Point) {
  const wholeKm = haversineKm(from, to);
  const stops = places
    .filter(canBeArrivedAt)
    .map((place) => ({ place, km: haversineKm(from, place), leftKm: haversineKm(place, to) }))
    .map((stop) => ({ ...stop, addedKm: Math.max(0, stop.km + stop.leftKm - wholeKm) }))
    .filter(
      ({ km, leftKm, addedKm }) =>
        Math.min(km, leftKm) > AT_AN_END * wholeKm && Math.max(km, leftKm) < wholeKm && addedKm <= LONGEST_DETOUR * wholeKm
    )
    .sort((a, b) => Number(isDedicatedTemple(b.place)) - Number(isDedicatedTemple(a.place)) || a.addedKm - b.addedKm);
  const byStretch = groupBy(stops, ({ km }) => Math.floor((STRETCHES * km) / wholeKm));
  return { wholeKm, stops: [...byStretch.values()].flatMap((some) => some.slice(0, MOST_PER_STRETCH)).sort((a, b) => a.km - b.km) };
}
