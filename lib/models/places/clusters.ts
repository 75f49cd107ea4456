import Supercluster from "supercluster";
import type { Point } from "../geo";
import { pluralize } from "../wording";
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

function pinOf(place: CataloguePlace, visited: boolean): Pin {
  const { id, name, category, lat, lon } = place;
  const facts = [
    CATEGORY_NAMES[category].one,
    visited && "Visited",
    formatCondition(place),
    place.locationApproximate && "Approximate location",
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

  return {
    /** Reaches half a screen past each edge, so that a drag does not uncover an empty map. */
    inView({ lat, lon, zoom }: Camera, { width, height }: { width: number; height: number }) {
      const degreesPerPoint = 360 / (WORLD_POINTS * 2 ** zoom);
      const [across, up] = [width * degreesPerPoint, height * degreesPerPoint];
      return index
        .getClusters([lon - across, lat - up, lon + across, lat + up], Math.min(zoom, CLOSEST_ZOOM))
        .map(({ properties, geometry }): Pin | Cluster => {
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
            caption: `${pluralize(total, "place")}, ${visited} visited`,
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
