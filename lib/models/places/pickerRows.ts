import { t } from "@lingui/core/macro";
import type { Point } from "../geo";
import { placesNear } from "./nearby";
import type { Place } from "./place";
import type { VisitsPerPlace } from "./placeList";
import { searchPlaces } from "./placeSearch";

const MOST_RECENT = 5;

/** A search's matches, or else the places just added, those near the user, the recently visited, and the rest. Among the rows, headings are text. */
export function buildPickerRows(places: Place[], typed: string, visits: VisitsPerPlace, here: Point | null) {
  const near = new Set<Place>(here ? placesNear(places, here) : []);
  if (typed.trim() !== "") return { near, rows: searchPlaces(places, typed) };

  const lastVisitTo = ({ id }: Place) => Date.parse(visits.get(id)?.lastDate ?? "");
  const recent = places
    .filter((place) => visits.has(place.id) && !near.has(place))
    .sort((a, b) => lastVisitTo(b) - lastVisitTo(a))
    .slice(0, MOST_RECENT);
  const added = places.filter((place) => place.own && !visits.has(place.id));
  const others = places.filter((place) => !near.has(place) && !recent.includes(place) && !added.includes(place));
  const sections: [heading: string, places: Place[]][] = [
    [t({ message: "Just added", comment: "Heads a list of places." }), added],
    [t`Near you`, [...near]],
    [t({ message: "Recently visited", comment: "Heads a list of places." }), recent],
    [t`Other places`, others],
  ];
  return {
    near,
    rows: others.length === places.length ? places : sections.flatMap(([heading, some]) => (some.length > 0 ? [heading, ...some] : [])),
  };
}
