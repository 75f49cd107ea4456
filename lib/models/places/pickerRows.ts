import { t } from "@lingui/core/macro";
import type { Point } from "../geo";
import { findNeighbours, placesNear } from "./nearby";
import type { Place } from "./place";
import type { VisitsPerPlace } from "./placeList";
import { searchPlaces } from "./placeSearch";

const MOST_RECENT = 5;

interface Surroundings {
  visits: VisitsPerPlace;
  here: Point | null;
  templeId?: string | null;
  /** What is chosen already, to list with its neighbours. */
  chosen: Place[];
}

/** A search's matches, or else every place under the first heading that fits it. Among the rows, headings are text. */
export function buildPickerRows(places: Place[], typed: string, { visits, here, templeId, chosen }: Surroundings) {
  const near = new Set<Place>(here ? placesNear(places, here) : []);
  const neighbours = chosen[0] ? findNeighbours(places, chosen[0]) : [];
  if (typed.trim() !== "") {
    const found = searchPlaces(places, typed);
    const more = neighbours.filter((place) => !found.includes(place));
    // Once a match is ticked, its neighbours need no search of their own.
    return { near, neighbours, rows: more.length > 0 && found.includes(chosen[0]!) ? [...found, t`Nearby`, ...more] : found };
  }

  const lastVisitTo = ({ id }: Place) => Date.parse(visits.get(id)?.lastDate ?? "");
  const recent = places.filter((place) => visits.has(place.id) && !near.has(place)).sort((a, b) => lastVisitTo(b) - lastVisitTo(a));
  const sections: [heading: string, places: Place[]][] = [
    [t({ message: "Chosen", comment: "Heads a list of places." }), chosen],
    [t`Nearby`, neighbours],
    [t({ message: "Just added", comment: "Heads a list of places." }), places.filter((place) => place.own && !visits.has(place.id))],
    [t`Your temple`, places.filter(({ id }) => id === templeId)],
    [t`Near you`, [...near]],
    [t({ message: "Recently visited", comment: "Heads a list of places." }), recent.slice(0, MOST_RECENT)],
    [t`Other places`, places],
  ];
  const listed = new Set<Place>();
  const rows = sections.flatMap(([heading, some]) => {
    const fresh = some.filter((place) => listed.size < listed.add(place).size);
    return fresh.length > 0 && fresh.length < places.length ? [heading, ...fresh] : fresh;
  });
  return { near, neighbours, rows };
}
