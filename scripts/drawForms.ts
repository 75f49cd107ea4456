// Renders every form on one sheet, large and as a thumbnail, into .build/forms-day.png and .build/forms-dusk.png.
import "./expandMacros";
import { chromium } from "@playwright/test";
import type { Drawing, Light } from "@/drawings/drawing";
import { drawPlace, FORMS } from "@/drawings/drawPlace";
import { loadBundledPlaces } from "@/journal/bundledCatalogue";
import type { CataloguePlace } from "@/models/places/place";
import { LAUNCH_OPTIONS } from "./chromium";

function toImage({ frame, shapes }: Drawing, height: number) {
  const parts = shapes.map(({ path, fill }) =>
    typeof fill === "string"
      ? `<path d="${path}" fill="${fill}"/>`
      : `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="${fill.top.y}" y2="${fill.bottom.y}"><stop stop-color="${fill.top.colour}"/>` +
        `<stop offset="1" stop-color="${fill.bottom.colour}"/></linearGradient><path d="${path}" fill="url(#sky)"/>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${Object.values(frame).join(" ")}">${parts.join("")}</svg>`;
  return `<img height="${height}" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

const toFigure = (place: CataloguePlace, light: Light) =>
  `<div>${toImage(drawPlace(place, light, "square"), 216)}<br>${toImage(drawPlace(place, light, "thumbnail"), 64)} ${toImage(drawPlace(place, light, "wide"), 64)}<br>${place.form}</div>`;

async function main() {
  const places = await loadBundledPlaces();
  const examples = Object.keys(FORMS).flatMap((form) => places.find((place) => place.form === form) ?? []);
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 2000, height: 900 } });
  for (const light of ["day", "dusk"] as const) {
    await page.setContent(
      `<body style="display:flex;flex-wrap:wrap;gap:4px;font:13px sans-serif">${examples.map((place) => toFigure(place, light)).join("")}`
    );
    await page.screenshot({ path: `.build/forms-${light}.png`, fullPage: true });
  }
  await browser.close();
}

void main();
