import * as Leaflet from "leaflet";
import { feature, mesh } from "topojson-client";
import states from "us-atlas/states-10m.json";
import world from "world-atlas/countries-110m.json";

type Topology = Parameters<typeof feature>[0];

/** As latitude and longitude. A ring that crosses the date line runs on past 180°, or it would be drawn across the world. */
function unwrap(ring: GeoJSON.Position[]) {
  const crosses = ring.some(([lon = 0]) => lon > 170) && ring.some(([lon = 0]) => lon < -170);
  return ring.map(([lon = 0, lat = 0]): [number, number] => [lat, crosses && lon < 0 ? lon + 360 : lon]);
}

function regionsIn(atlas: unknown, layer: string) {
  const { features } = feature(atlas as Topology, layer) as unknown as GeoJSON.FeatureCollection<GeoJSON.Polygon | GeoJSON.MultiPolygon>;
  return features
    .filter(({ properties }) => properties?.name !== "Antarctica")
    .map(({ geometry, properties }) => ({
      name: String(properties?.name),
      rings: (geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat()).map(unwrap),
    }));
}

/** Leaflet does not wrap at the date line, so whatever stands at this longitude is drawn again beyond the nearer edge. */
export const listWorldShifts = (lon: number) => [0, lon < 0 ? 360 : -360];

const repeatPastDateLine = (ring: [number, number][]) =>
  listWorldShifts(ring[0]?.[1] ?? 0).map((shift) => ring.map(([lat, lon]): [number, number] => [lat, lon + shift]));

/** The rings of Natural Earth's country outlines. */
export const countryOutlines = () => regionsIn(world, "countries").flatMap(({ rings }) => rings.flatMap(repeatPastDateLine));

/** The borders between the states of the USA. */
export const stateLines = () =>
  mesh(states as unknown as Topology, states.objects.states as Parameters<typeof mesh>[1], (one, other) => one !== other).coordinates.map(
    unwrap
  );

const NAMES_FROM_ZOOM = 5;

function drawName({ name, rings }: ReturnType<typeof regionsIn>[number]) {
  const mainland = rings.reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
  const label = Leaflet.DomUtil.create("div", "text-center font-regular text-[14px] text-muted");
  Object.assign(label, { textContent: name, ariaHidden: "true" });
  const icon = Leaflet.divIcon({ html: label, className: "", iconSize: [160, 20] });
  const { lat, lng } = Leaflet.PolyUtil.polygonCenter(mainland, Leaflet.CRS.EPSG3857);
  return listWorldShifts(lng).map((shift) =>
    Leaflet.marker([lat, lng + shift], { icon, interactive: false, keyboard: false, pane: "shadowPane" })
  );
}

/** Names the countries and states whenever the map is close enough to have room for them. */
export function showNames(map: Leaflet.Map) {
  let names: Leaflet.LayerGroup | undefined;
  function update() {
    if (map.getZoom() < NAMES_FROM_ZOOM) return void names?.remove();
    names ??= Leaflet.layerGroup(
      [...regionsIn(world, "countries").filter(({ name }) => !name.startsWith("United States")), ...regionsIn(states, "states")].flatMap(
        drawName
      )
    );
    names.addTo(map);
  }
  map.on("zoomend", update);
  update();
}
