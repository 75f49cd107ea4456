import { PALETTES, PIN_COLOURS } from "./palette";

export const disc = (x: number, y: number, radius: number) => `M${x} ${y - radius}a${radius} ${radius} 0 1 0 .01 0z`;

/** Shapes on a 24 by 24 grid. Each path is filled by the even-odd rule. */
const GLYPHS = {
  temple: [
    "M12 .5l1.3 7h.9V11H16v2h5v7.5h1.5V22h-21v-1.5H3V13h5v-2h1.8V7.5h.9z" +
      "M10.6 20.5v-3.6a1.4 1.4 0 0 1 2.8 0v3.6zM5.4 18.7v-2.6a.9.9 0 0 1 1.8 0v2.6zM16.8 18.7v-2.6a.9.9 0 0 1 1.8 0v2.6z",
  ],
  historic: ["M12 3L1 12h3v9.5h16V12h3l-4-3.3V4h-2.5v2.7zM7 21.5V14h4v7.5zM13.5 14h4v3.5h-4z"],
  visitors_center: ["M12 2a2.6 2.6 0 1 0 .01 0z", "M8.5 9.5H14V19h2v2.5H8V19h2v-7H8.5z"],
};

type Glyph = keyof typeof GLYPHS;

export const glyphMarkup = (glyph: Glyph, fill: string) =>
  GLYPHS[glyph].map((path) => `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`).join("");

export const PIN_BOX = { width: 28, height: 36 };

/** A pin whose tip is at the bottom centre: solid, or hollow once visited. */
export function pinMarkup(category: keyof typeof PIN_COLOURS, visited: boolean) {
  const [body, mark] = visited ? [PALETTES.light.card, PIN_COLOURS[category]] : [PIN_COLOURS[category], PALETTES.light.card];
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PIN_BOX.width}" height="${PIN_BOX.height}" viewBox="0 0 28 36">` +
    `<path d="M14 34C9 27 2 21.5 2 13.5a12 12 0 0 1 24 0C26 21.5 19 27 14 34z" fill="${body}" stroke="${mark}" ` +
    `stroke-width="${visited ? 2.5 : 1.5}" stroke-linejoin="round"/>` +
    `<g transform="translate(6.5 5.5) scale(.625)">${glyphMarkup(category, mark)}</g></svg>`
  );
}

export const clusterBox = (label: string) => ({ width: Math.max(44, 16 + 9 * label.length), height: 44 });

/** Hollow once any of its places is visited, as a pin is. */
export function clusterColours(anyVisited: boolean) {
  const { card, emphasis } = PALETTES.light;
  return anyVisited ? { body: card, mark: emphasis } : { body: emphasis, mark: card };
}
