// What temples are built of. The light comes from the left.
import type { Paint } from "../paints";
import { arc, fine, oval, patch, rect, repaint, row, trace, type Figure } from "../patches";

/** A plain mass, with its right side in shade. */
export function mass(x: number, y: number, width: number, height: number, topWidth = width): Figure {
  const [foot, top] = [x + width / 2, x + topWidth / 2];
  const side = (across: number) => Math.min(0.24 * across, 3.6);
  return [
    rect("wall", x, y, width, height, topWidth),
    patch("shade", foot - side(width), y, foot, y, top, y + height, top - side(topWidth), y + height),
  ];
}

export const cornice = (x: number, y: number, width: number): Figure => [
  fine(rect("deep", x, y - 1.1, width, 0.5)),
  rect("trim", x, y - 0.6, width + 0.9, 0.8),
];

export const block = (x: number, y: number, width: number, height: number): Figure => [
  mass(x, y, width, height),
  cornice(x, y + height, width),
];

/** The shadow that a part of this width throws on a wall of this height behind it. */
export function shadow(x: number, y: number, width: number, height: number) {
  const edge = x + width / 2;
  return patch("deep", edge, y, edge + 2.4, y, edge + 2.4, y + height - 2, edge, y + height - 0.6);
}

/** A block that stands out from a lower wall. */
export const bay = (x: number, width: number, height: number, wallHeight: number): Figure => [
  shadow(x, 0, width, wallHeight),
  block(x, 0, width, height),
];

export const slits = (xs: number[], y: number, width: number, height: number, paint: Paint = "glass") =>
  xs.map((x) => rect(paint, x, y, width, height));

export const arches = (xs: number[], y: number, width: number, height: number, paint: Paint = "glass") =>
  xs.map((x) => patch(paint, x - width / 2, y, x + width / 2, y, ...arc(x, y + height - width / 2, width / 2, width / 2)));

export const lancets = (xs: number[], y: number, width: number, height: number, paint: Paint = "glass") =>
  xs.map((x) =>
    patch(paint, x - width / 2, y, x + width / 2, y, x + width / 2, y + height - width, x, y + height, x - width / 2, y + height - width)
  );

export const roundels = (xs: number[], y: number, radius: number, paint: Paint = "glass") => xs.map((x) => oval(paint, x, y, radius));

export const portal = (x: number, width: number, height: number): Figure => [
  arches([x], 0, width, height, "deep"),
  arches([x], 0, 0.62 * width, height - 0.19 * width),
];

/** Each is a lit edge beside its own shadow. */
export const ribs = (xs: number[], y: number, height: number, width = 0.8): Figure => [
  fine(slits(xs, y, width, height, "trim")),
  slits(
    xs.map((x) => x + 0.8 * width),
    y,
    0.6 * width,
    height,
    "shade"
  ),
];

export const battlements = (x: number, y: number, width: number) => slits(row(Math.floor(width / 2.4), 2.4, x), y, 1.4, 1.4, "wall");

export const gable = (paint: Paint, x: number, y: number, width: number, height: number) => rect(paint, x, y, width, height, 0);

/** Anything round or pointed, by its half width at each share of its height. Its right part is in shade. */
function turned(
  x: number,
  y: number,
  height: number,
  steps: number,
  reach: (along: number) => number,
  [lit, shaded]: [Paint, Paint]
): Figure {
  const up = trace(steps, (along) => [x + reach(along), y + height * along]);
  const down = (share: number) => trace(steps, (along) => [x + share * reach(1 - along), y + height * (1 - along)]);
  return [patch(lit, ...up, ...down(-1)), patch(shaded, ...up, ...down(0.2))];
}

export const STONE: [Paint, Paint] = ["wall", "shade"];
export const GOLD: [Paint, Paint] = ["gold", "goldShade"];
export const SLATE: [Paint, Paint] = ["roof", "roofShade"];
export const WHITE: [Paint, Paint] = ["white", "whiteShade"];
export const BLUE: [Paint, Paint] = ["blue", "blueShade"];

export const spire = (x: number, y: number, width: number, height: number, paints = STONE) =>
  turned(x, y, height, 1, (along) => 0.12 + (width / 2 - 0.12) * (1 - along), paints);

/** Curves inward, to a point or to a flat top. */
export const sweep = (x: number, y: number, width: number, height: number, topWidth = 0.3, paints = STONE) =>
  turned(x, y, height, 6, (along) => (topWidth + (width - topWidth) * (1 - along) ** 2.2) / 2, paints);

export const dome = (x: number, y: number, width: number, height: number, paints = STONE) =>
  turned(x, y, height, 9, (along) => (width / 2) * Math.sqrt(1.02 - along * along), paints);

export const pinnacles = (xs: number[], y: number, width: number, height: number): Figure =>
  xs.map((x) => [mass(x, y, width, 0.4 * height), spire(x, y + 0.4 * height, 1.15 * width, 0.6 * height)]);

export const angel = (x: number, y: number): Figure => [
  oval("gold", x, y, 0.6),
  rect("gold", x, y + 0.4, 1.2, 2.6, 0.6),
  oval("gold", x, y + 3.4, 0.45),
  patch("gold", x, y + 3.2, x, y + 3.5, x - 2.1, y + 4.3, x - 2.2, y + 3.6),
];

type Stage = [width: number, height: number, windows?: number];

/** Stages upon one another, and what crowns them. */
export function tower(x: number, y: number, stages: Stage[], crown: (top: number) => Figure, opening = arches): Figure {
  const [stage, ...higher] = stages;
  if (!stage) return crown(y);
  const [width, height, windows = 0] = stage;
  const gap = (0.62 * width) / Math.max(1, windows);
  const openings = opening(row(windows, gap, x - 0.05 * width), y + 0.16 * height, Math.min(2.6, 0.5 * gap), 0.62 * height);
  return [block(x, y, width, height), openings, tower(x, y + height, higher, crown, opening)];
}

/** Further off, or turned from the light. */
export const behind = (figure: Figure) => repaint({ trim: "shade", wall: "shade", shade: "deep" }, figure);

export const whitewashed = (figure: Figure) => repaint({ trim: "white", wall: "white", shade: "whiteShade", deep: "whiteShade" }, figure);

export const pool = (width: number): Figure => [
  rect("path", 0, -40, 2.6 * width + 4, 38.6, width + 3),
  rect("water", 0, -40, 2.6 * width, 37.8, width),
  slits([-0.2 * width, 0.1 * width], -5, 0.2 * width, 0.5, "trim"),
  rect("trim", 0, -8, 0.3 * width, 0.5),
];
