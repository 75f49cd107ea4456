import { formatCount } from "./wording";

export interface Point {
  lat: number;
  lon: number;
}

export type Units = "km" | "mi";

/** What the phone can say about where it is. */
export type LocationStatus = { state: "unasked" | "denied" | "no-fix" } | { state: "known"; point: Point };

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;
const RADIANS = Math.PI / 180;

export function haversineKm(from: Point, to: Point) {
  const northing = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const easting = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(northing + easting)));
}

export const nearestFirst = <Item extends Point>(items: readonly Item[], from: Point): Item[] =>
  items
    .map((item) => ({ item, km: haversineKm(from, item) }))
    .sort((a, b) => a.km - b.km)
    .map(({ item }) => item);

export function formatDistance(km: number, units: Units) {
  const distance = units === "km" ? km : km / KM_PER_MILE;
  if (units === "km" && km < 0.995) return `${Math.round(km * 100) * 10} m`;
  if (units === "mi" && distance < 0.19) return `${formatCount(Math.round((distance * FEET_PER_MILE) / 10) * 10)} ft`;
  return `${distance < 9.95 ? distance.toFixed(1) : formatCount(distance)} ${units}`;
}
