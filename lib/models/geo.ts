import { t } from "@lingui/core/macro";
import { formatCount, formatTenths } from "./wording";

export interface Point {
  lat: number;
  lon: number;
}

export type Units = "km" | "mi";

const REGIONS_OF_MILES = ["US", "GB", "AS", "GU", "MP", "VI", "LR", "MM"];

export const getLocalUnits = (region: string | null): Units => (REGIONS_OF_MILES.includes(region ?? "") ? "mi" : "km");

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
  const length = units === "km" ? km : km / KM_PER_MILE;
  if (length < (units === "km" ? 0.995 : 0.19)) {
    const distance = formatCount(Math.round(length * (units === "km" ? 100 : FEET_PER_MILE / 10)) * 10);
    return units === "km" ? t`${distance} m` : t`${distance} ft`;
  }
  const distance = length < 9.95 ? formatTenths(length) : formatCount(length);
  return units === "km" ? t`${distance} km` : t`${distance} mi`;
}
