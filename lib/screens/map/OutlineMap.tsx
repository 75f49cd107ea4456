import "leaflet/dist/leaflet.css";
import "./outlineMap.css";
import { t } from "@lingui/core/macro";
import * as Leaflet from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { usePalette } from "@/hooks/useAppearance";
import type { Point } from "@/models/geo";
import { CLOSEST_ZOOM } from "@/models/places/clusters";
import type { CanvasProps } from "./canvasProps";
import { clusterLayer, pinLayer } from "./leafletMarkers";
import { countryOutlines, listWorldShifts, showNames, stateLines } from "./outlines";

/** Leaflet does not wrap at the date line, so seen from Fiji, Tonga must stand at 185° east. */
function moveBesideView<Item extends Point>(item: Item, map: Leaflet.Map | null): Item {
  const turns = Math.round(((map?.getCenter().lng ?? 0) - item.lon) / 360);
  return { ...item, lon: item.lon + 360 * turns };
}

/** The browser's map: bundled outlines, so it asks no server for tiles. */
export default function OutlineMap({ ref, markers, here, initialCamera, onCameraChange, onOpen, onOpenCluster }: CanvasProps) {
  const frame = useRef<HTMLDivElement>(null);
  const map = useRef<Leaflet.Map>(null);
  const layers = useRef(new Map<string, Leaflet.Marker>());
  const { card, edge, emphasis, sky } = usePalette();

  useImperativeHandle(ref, () => ({ moveTo: ({ lat, lon, zoom }, animate) => map.current?.setView([lat, lon], zoom, { animate }) }));

  const create = useEffectEvent((element: HTMLElement) => {
    const options = { minZoom: 1, maxZoom: CLOSEST_ZOOM, attributionControl: false, preferCanvas: true, worldCopyJump: true };
    const created = Leaflet.map(element, options).setView([initialCamera.lat, initialCamera.lon], initialCamera.zoom);
    showNames(created);
    return created.on("moveend", () =>
      onCameraChange({ lat: created.getCenter().lat, lon: created.getCenter().lng, zoom: created.getZoom() })
    );
  });

  useEffect(() => {
    if (!frame.current) return;
    const shown = layers.current;
    const created = (map.current = create(frame.current));
    // Leaflet follows only the window's size, and a docked message takes some of the frame's.
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(frame.current);
    return () => {
      resizes.disconnect();
      shown.clear();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const style = { color: edge, weight: 0.5, fillColor: card, fillOpacity: 1, interactive: false };
    const land = Leaflet.featureGroup(countryOutlines().map((ring) => Leaflet.polygon(ring, style)));
    land.addLayer(Leaflet.polyline(stateLines(), { color: edge, weight: 0.5, interactive: false }));
    map.current?.addLayer(land);
    return () => void land.remove();
  }, [card, edge]);

  const openCluster = useEffectEvent(onOpenCluster);
  // Only the markers that changed are replaced, since every move and every save brings a new list.
  useEffect(() => {
    const wanted = new Map(markers.map((marker) => moveBesideView(marker, map.current)).map((marker) => [JSON.stringify(marker), marker]));
    for (const [key, layer] of layers.current) if (!wanted.delete(key) && layers.current.delete(key)) layer.remove();
    for (const [key, marker] of wanted) {
      const layer = "clusterId" in marker ? clusterLayer(marker, () => openCluster(marker)) : pinLayer(marker, () => onOpen(marker.id));
      layers.current.set(key, layer);
      map.current?.addLayer(layer);
    }
  }, [markers, onOpen]);

  useEffect(() => {
    if (!here) return;
    const style = { radius: 8, color: card, fillColor: emphasis, fillOpacity: 1, interactive: false };
    const dot = Leaflet.layerGroup(listWorldShifts(here.lon).map((shift) => Leaflet.circleMarker([here.lat, here.lon + shift], style)));
    map.current?.addLayer(dot);
    return () => void dot.remove();
  }, [here, card, emphasis]);

  return (
    <div
      ref={frame}
      role="application"
      aria-label={t`Map of places`}
      style={{ position: "absolute", inset: 0, zIndex: 0, background: sky }}
    />
  );
}
