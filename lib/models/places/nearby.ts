import { haversineKm, nearestFirst, type Point } from "../geo";
import { canBeArrivedAt, isInCatalogue, type Place } from "./place";

/** A day's walk or short drive, as around Nauvoo. */
const SAME_DAY_KM = 5;
const WITHIN_REACH_KM = 150;
const FEWEST_NEARBY = 3;
const SAME_GROUNDS_KM = 1;

/** Nearest first: all that could be seen on one outing, or else the nearest few within reach. */
export function placesNear(places: Place[], point: Point) {
  const reachable = places
    .filter(isInCatalogue)
    .filter((place) => place.status !== "announced" && haversineKm(point, place) <= WITHIN_REACH_KM);
  return nearestFirst(reachable, point).filter((place, index) => index < FEWEST_NEARBY || haversineKm(point, place) <= SAME_DAY_KM);
}

/** As far as Palmyra's sites are from each other. */
const SAME_TRIP_KM = 12;

/** The others that a visit there is often made with, nearest first. A temple in a town with one plaque has none. */
export function findNeighbours(places: Place[], place: Place) {
  if (place.own) return [];
  const within = (km: number) => places.filter(canBeArrivedAt).filter((other) => other.id !== place.id && haversineKm(place, other) <= km);
  const standsAlone = place.category === "temple" && within(SAME_DAY_KM).filter(({ category }) => category !== "temple").length < 2;
  return standsAlone ? [] : nearestFirst(within(SAME_TRIP_KM), place);
}

/** The place on whose grounds this point lies. */
export function placeAt(places: Place[], point: Point) {
  const [nearest] = nearestFirst(places.filter(canBeArrivedAt), point);
  return nearest && haversineKm(point, nearest) <= SAME_GROUNDS_KM ? nearest : undefined;
}

export const templeBeside = (place: Place, places: Place[]) =>
  place.category === "visitors_center" && !place.own
    ? placeAt(
        places.filter(({ category }) => category === "temple"),
        place
      )
    : undefined;
