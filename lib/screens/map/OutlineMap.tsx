import "leaflet/dist/leaflet.css";
import "./outlineMap.css";
import * as Leaflet from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { PIN_BOX, pinMarkup } from "@/config/drawings";
import { usePalette } from "@/hooks/useAppearance";
import type { Pin } from "@/models/places/mapView";
import { CATEGORIES, type Category } from "@/models/places/place";
import type { CanvasProps } from "./canvasProps";
import { countryOutlines } from "./outlines";

function drawIcon(category: Category, visited: boolean) {
  const { width, height } = PIN_BOX;
  const iconUrl = `data:image/svg+xml,${encodeURIComponent(pinMarkup(category, visited))}`;
  return Leaflet.icon({ iconUrl, iconSize: [width, height], iconAnchor: [width / 2, height], popupAnchor: [0, -height] });
}

const ICONS = new Map(CATEGORIES.map((category) => [category, { solid: drawIcon(category, false), hollow: drawIcon(category, true) }]));

const iconFor = ({ category, visited }: Pin) => ICONS.get(category)?.[visited ? "hollow" : "solid"];

// Built from elements, since Leaflet would read a string as HTML.
function calloutFor({ name, caption }: Pin, onOpen: () => void) {
  const button = Leaflet.DomUtil.create("button", "flex min-h-12 flex-col text-left");
  Leaflet.DomUtil.create("span", "font-strong text-body text-ink", button).textContent = name;
  Leaflet.DomUtil.create("span", "font-regular text-caption text-muted", button).textContent = caption;
  Leaflet.DomUtil.create("span", "font-strong text-caption text-emphasis", button).textContent = "Open details ›";
  button.addEventListener("click", onOpen);
  return button;
}

/** The browser's map: bundled outlines, so it asks no server for tiles. */
export default function OutlineMap({ ref, pins, here, initialCamera, onCameraChange, onOpen }: CanvasProps) {
  const frame = useRef<HTMLDivElement>(null);
  const map = useRef<Leaflet.Map>(null);
  const markers = useRef(new Map<string, Leaflet.Marker>());
  const { card, edge, emphasis, sky } = usePalette();

  useImperativeHandle(ref, () => ({ moveTo: ({ lat, lon, zoom }, animate) => map.current?.setView([lat, lon], zoom, { animate }) }));

  const create = useEffectEvent((element: HTMLElement) => {
    const options = { minZoom: 1, maxZoom: 18, attributionControl: false, preferCanvas: true, worldCopyJump: true };
    const created = Leaflet.map(element, options).setView([initialCamera.lat, initialCamera.lon], initialCamera.zoom);
    return created.on("moveend", () =>
      onCameraChange({ lat: created.getCenter().lat, lon: created.getCenter().lng, zoom: created.getZoom() })
    );
  });

  useEffect(() => {
    if (!frame.current) return;
    const shown = markers.current;
    const created = (map.current = create(frame.current));
    return () => {
      shown.clear();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const style = { color: edge, weight: 0.5, fillColor: card, fillOpacity: 1, interactive: false };
    const land = Leaflet.featureGroup(countryOutlines().map((ring) => Leaflet.polygon(ring, style)));
    map.current?.addLayer(land);
    land.bringToBack();
    return () => void land.remove();
  }, [card, edge]);

  // Only the pins that changed are replaced, since every save brings a new list.
  useEffect(() => {
    const wanted = new Map(pins.map((pin) => [JSON.stringify(pin), pin]));
    for (const [key, marker] of markers.current) if (!wanted.delete(key) && markers.current.delete(key)) marker.remove();
    for (const [key, pin] of wanted) {
      const marker = Leaflet.marker([pin.lat, pin.lon], { icon: iconFor(pin), alt: `${pin.name}. ${pin.caption}` });
      marker.bindPopup(() => calloutFor(pin, () => onOpen(pin.id)), { closeButton: false, maxWidth: 230 });
      markers.current.set(key, marker);
      map.current?.addLayer(marker);
    }
  }, [pins, onOpen]);

  useEffect(() => {
    if (!here) return;
    const dot = Leaflet.circleMarker([here.lat, here.lon], {
      radius: 8,
      color: card,
      fillColor: emphasis,
      fillOpacity: 1,
      interactive: false,
    });
    map.current?.addLayer(dot);
    return () => void dot.remove();
  }, [here, card, emphasis]);

  return (
    <div ref={frame} role="application" aria-label="Map of places" style={{ position: "absolute", inset: 0, zIndex: 0, background: sky }} />
  );
}
