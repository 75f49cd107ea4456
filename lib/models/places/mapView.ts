import type { Point } from "../geo";
import { CATEGORY_NAMES, type Category, type Place } from "./place";
import type { VisitsPerPlace } from "./placeList";

export type Camera = Point & { zoom: number };

export const OPENING_CAMERA: Camera = { lat: 25, lon: -98, zoom: 3 };

const NEARBY_ZOOM = 9;

/** Centres on a point, close enough to see what is nearby, and never zooms out. */
export const cameraOn = ({ lat, lon }: Point, current: Camera): Camera => ({ lat, lon, zoom: Math.max(current.zoom, NEARBY_ZOOM) });

export interface Pin extends Point {
  id: string;
  name: string;
  category: Category;
  visited: boolean;
  caption: string;
}

export const pinsFor = (places: Place[], visits: VisitsPerPlace): Pin[] =>
  places
    .filter((place) => !place.own)
    .map(({ id, name, category, lat, lon, retired, locationApproximate }) => {
      const visited = visits.has(id);
      const facts = [
        CATEGORY_NAMES[category].one,
        visited && "Visited",
        retired && "Retired",
        locationApproximate && "Approximate location",
      ];
      return { id, name, category, lat, lon, visited, caption: facts.filter(Boolean).join(" · ") };
    });
