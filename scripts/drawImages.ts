// Renders the icons, the splash image and the map's pins from the drawings in lib/config.
import "./expandMacros";
import { chromium } from "@playwright/test";
import { glyphMarkup, PIN_BOX, pinMarkup } from "@/config/drawings";
import { PALETTES } from "@/config/palette";
import { CATEGORIES } from "@/models/places/place";
import { LAUNCH_OPTIONS } from "./chromium";

const { emphasis, band, gold, card } = PALETTES.light;

const square = (content: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
const temple = (size: number) =>
  `<g transform="translate(${50 - size / 2} ${50 - size / 2}) scale(${size / 24})">${glyphMarkup("temple", card)}</g>`;
const dawn = `<circle cx="50" cy="53" r="37" fill="${band}" opacity=".3"/><circle cx="50" cy="53" r="26" fill="${gold}"/>`;
const badge = square(`<circle cx="50" cy="50" r="50" fill="${emphasis}"/>${dawn}${temple(66)}`);

const IMAGES = [
  {
    path: "images/icon",
    width: 1024,
    height: 1024,
    svg: square(`<rect width="100" height="100" fill="${emphasis}"/>${dawn}${temple(68)}`),
  },
  { path: "images/icon-foreground", width: 1024, height: 1024, svg: square(temple(46)) },
  { path: "images/splash", width: 720, height: 720, svg: badge },
  { path: "images/favicon", width: 96, height: 96, svg: badge },
  { path: "images/notification", width: 96, height: 96, svg: square(temple(92)) },
  ...CATEGORIES.flatMap((category) =>
    [false, true].flatMap((visited) =>
      [1, 2, 3].map((scale) => ({
        path: `pins/${category}${visited ? "-visited" : ""}${scale > 1 ? `@${scale}x` : ""}`,
        width: PIN_BOX.width * scale,
        height: PIN_BOX.height * scale,
        svg: pinMarkup(category, visited),
      }))
    )
  ),
];

async function main() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { path, width, height, svg } of IMAGES) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`);
    await page.screenshot({ path: `assets/${path}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
