import { groupBy } from "@/utils/groupBy";
import { isDedicatedTemple, type Place } from "./place";
import { getArea } from "./wording";

/** For each state or country where one has begun, how many of its dedicated temples were visited. The furthest along come first. */
export function countByArea(places: Place[], visitedIds: string[]) {
  return [...groupBy(places.filter(isDedicatedTemple), getArea)]
    .map(([name, temples]) => ({ name, total: temples.length, visited: temples.filter(({ id }) => visitedIds.includes(id)).length }))
    .filter(({ visited }) => visited > 0)
    .sort((a, b) => b.visited - a.visited || a.total - b.total);
}
