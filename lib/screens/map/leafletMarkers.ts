import { t } from "@lingui/core/macro";
import * as Leaflet from "leaflet";
import { clusterBox, clusterColours, PIN_BOX, pinMarkup } from "@/config/drawings";
import type { Cluster, Pin } from "@/models/places/clusters";
import { CATEGORIES, type Category } from "@/models/places/place";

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
  Leaflet.DomUtil.create("span", "font-strong text-caption text-emphasis", button).textContent = `${t`Open details`} ›`;
  button.addEventListener("click", onOpen);
  return button;
}

export const pinLayer = (pin: Pin, onOpen: () => void) =>
  Leaflet.marker([pin.lat, pin.lon], { icon: iconFor(pin), alt: `${pin.name}. ${pin.caption}` }).bindPopup(() => calloutFor(pin, onOpen), {
    closeButton: false,
    maxWidth: 230,
  });

export function clusterLayer({ lat, lon, label, caption, anyVisited }: Cluster, onOpen: () => void) {
  const { width, height } = clusterBox(label);
  const { body, mark } = clusterColours(anyVisited);
  const button = Leaflet.DomUtil.create("button", "h-full w-full rounded-full border-2 font-strong text-[15px]");
  Object.assign(button, { textContent: label, ariaLabel: anyVisited ? `${caption} (${label})` : caption, onclick: onOpen });
  Object.assign(button.style, { background: body, color: mark, borderColor: mark });
  return Leaflet.marker([lat, lon], { keyboard: false, icon: Leaflet.divIcon({ html: button, className: "", iconSize: [width, height] }) });
}
