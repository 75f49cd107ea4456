import { plural, t } from "@lingui/core/macro";
import Supercluster from "supercluster";
import { nearestFirst, type Point } from "../geo";
import type { Camera } from "./mapView";
import { CATEGORY_NAMES, type CataloguePlace, type Category } from "./place";
import { formatCondition } from "./wording";
import type { VisitsPerPlace } from "./placeList";

export interface Pin extends Point {
  id: string;
  name: string;
  category: Category;
  visited: boolean;
  caption: string;
}

export interface Cluster extends Point {
  clusterId: number;
  anyVisited: boolean;
  /** "35", or "3/35" with three visited. */
  label: string;
  caption: string;
}

/** Both maps draw the world this many points wide at zoom 0. */
const WORLD_POINTS = 256;
const CLUSTER_RADIUS = 62;
/** Places that are still together at this zoom are on one spot, and are offered as a list. */
export const CLOSEST_ZOOM = 18;

export interface Frame {
  width: number;
  height: number;
}

/** West, south, east and north, on a Mercator map. */
function getBounds({ lat, lon, zoom }: Camera, { width, height }: Frame): [number, number, number, number] {
  const worldPoints = WORLD_POINTS * 2 ** zoom;
  const [across, up] = [(180 * width) / worldPoints, (Math.PI * height) / worldPoints];
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const toLatitude = (y: number) => (Math.atan(Math.sinh(y)) * 180) / Math.PI;
  return [lon - across, toLatitude(northing - up), lon + across, toLatitude(northing + up)];
}

function pinOf(place: CataloguePlace, visited: boolean): Pin {
  const { id, name, category, lat, lon } = place;
  const facts = [
    t(CATEGORY_NAMES[category].one),
    visited && t({ message: "Visited", context: "one place" }),
    formatCondition(place),
    place.locationApproximate && t`Approximate location`,
  ];
  return { id, name, category, lat, lon, visited, caption: facts.filter(Boolean).join(" · ") };
}

/** Groups the places once. The map then asks for what its camera sees. */
export function clusterPlaces(places: CataloguePlace[], visits: VisitsPerPlace) {
  const index = new Supercluster<{ place: CataloguePlace }, { visited: number }>({
    extent: WORLD_POINTS,
    radius: CLUSTER_RADIUS,
    maxZoom: CLOSEST_ZOOM,
    map: ({ place }) => ({ visited: Number(visits.has(place.id)) }),
    reduce: (sum, { visited }) => void (sum.visited += visited),
  }).load(
    places.map((place) => ({ type: "Feature", properties: { place }, geometry: { type: "Point", coordinates: [place.lon, place.lat] } }))
  );

  const findInFrame = (camera: Camera, frame: Frame) => index.getClusters(getBounds(camera, frame), Math.min(camera.zoom, CLOSEST_ZOOM));

  return {
    isAnyInFrame: (camera: Camera, frame: Frame) => findInFrame(camera, frame).length > 0,

    findNearest: (point: Point) => nearestFirst(places, point)[0],

    /** Reaches half a screen past each edge, so that a drag does not uncover an empty map. */
    inView(camera: Camera, { width, height }: Frame) {
      return findInFrame(camera, { width: 2 * width, height: 2 * height }).map(({ properties, geometry }): Pin | Cluster => {
        if ("place" in properties) return pinOf(properties.place, visits.has(properties.place.id));
        const { cluster_id: clusterId, point_count: total, visited } = properties;
        const [clusterLon = 0, clusterLat = 0] = geometry.coordinates;
        const label = visited > 0 ? `${visited}/${total}` : String(total);
        return {
          clusterId,
          lat: clusterLat,
          lon: clusterLon,
          anyVisited: visited > 0,
          label,
          caption: t`${plural(total, { one: "# place", other: "# places" })}, ${plural(visited, { one: "# visited", other: "# visited" })}`,
        };
      });
    },

    /** The camera at which a cluster comes apart or, if it never does, its places. */
    open({ clusterId, lat, lon }: Cluster) {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return zoom <= CLOSEST_ZOOM
        ? { camera: { lat, lon, zoom } }
        : { places: index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place) };
    },
  };
}
