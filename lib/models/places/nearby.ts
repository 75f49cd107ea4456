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
