import { feature } from "topojson-client";
import world from "world-atlas/countries-110m.json";

type Topology = Parameters<typeof feature>[0];

/** As latitude and longitude. A ring that crosses the date line runs on past 180°, or it would be drawn across the world. */
function unwrap(ring: GeoJSON.Position[]) {
  const crosses = ring.some(([lon = 0]) => lon > 170) && ring.some(([lon = 0]) => lon < -170);
  return ring.map(([lon = 0, lat = 0]): [number, number] => [lat, crosses && lon < 0 ? lon + 360 : lon]);
}

/** The rings of Natural Earth's country outlines. */
export function countryOutlines() {
  const { features } = feature(world as unknown as Topology, "countries") as unknown as GeoJSON.FeatureCollection<
    GeoJSON.Polygon | GeoJSON.MultiPolygon
  >;
  return features
    .filter(({ properties }) => properties?.name !== "Antarctica")
    .flatMap(({ geometry }) => (geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat()))
    .map(unwrap);
}
