// Later temples that are like no other.
import type { Paint } from "../paints";
import { arc, bothSides, fine, patch, rect, row, trace, type Figure } from "../patches";
import {
  angel,
  arches,
  bay,
  behind,
  block,
  BLUE,
  cornice,
  dome,
  gable,
  GOLD,
  lancets,
  mass,
  pinnacles,
  pool,
  portal,
  ribs,
  roundels,
  shadow,
  SLATE,
  slits,
  spire,
  sweep,
  tower,
  whitewashed,
} from "./parts";

const drawPagoda = (x: number, y: number, width: number, height: number): Figure => [
  block(x, y, width, 0.45 * height),
  slits(row(3, 0.22 * width, x - 0.08 * width), y + 0.06 * height, 0.1 * width, 0.32 * height),
  [0, 1, 2].map((tier) =>
    sweep(x, y + (0.45 + 0.1 * tier) * height, (0.95 - 0.22 * tier) * width, (0.2 + 0.075 * tier) * height, 0.3, GOLD)
  ),
];

const drawPylon = (x: number, height: number, needle: number): Figure => [
  spire(x, height - 1, 2.6, needle, GOLD),
  mass(x, 0, 8.5, height - 5, 6.4),
  mass(x, height - 5, 4.6, 5, 3.6),
  slits([x - 0.5], 3, 1, height - 11),
];

const drawRibbedSpire = (x: number, width: number, height: number): Figure => [
  spire(x, 0.4 * height, 0.66 * width, 0.6 * height),
  mass(x, 0, width, 0.42 * height, 0.8 * width),
  spire(x, 0.42 * height, 0.8 * width, 0.12 * height),
  lancets([x - 0.08 * width], 3, 0.2 * width, 0.36 * height),
];

/** A slab with a slanting top, higher toward `inward`. */
const drawBlade = (paint: Paint, x: number, inward: number, y: number, height: number, slant: number) =>
  patch(paint, x, y, x + inward, y, x + inward, y + height, x, y + height - slant);

const drawCrystalSpire = (x: number): Figure => [
  behind(row(2, 12, x).map((corner) => [mass(corner, 20, 3.6, 22), spire(corner, 42, 3.6, 15)])),
  spire(x, 54, 5, 24),
  [
    [3.4, 59],
    [5.2, 49],
    [7.6, 38],
  ].map(([reach = 0, height = 0], tier) => [
    drawBlade(tier === 1 ? "trim" : "wall", x - reach, reach, 0, height, 1.5 * reach),
    drawBlade(tier === 1 ? "deep" : "shade", x + reach, -reach, 0, height, 1.5 * reach),
  ]),
  lancets([x], 12, 2.2, 21),
  lancets([x], 39, 1.4, 7),
  row(2, 21, x).map((corner) => [
    mass(corner, 0, 6.4, 27, 5),
    spire(corner, 27, 5, 7),
    spire(corner, 29, 3.2, 20),
    lancets([corner - 0.4], 12, 1.1, 12),
  ]),
];

/** One of Rome's walls, which sweeps up from `from` toward a spire at `to`. */
const drawSweptWall = (paint: Paint, from: number, to: number, low: number, high: number) =>
  patch(paint, from, 0, ...trace(8, (along) => [from + (to - from) * along, low + (high - low) * along ** 2]), to, 0);

const drawLayeredSpire = (x: number, height: number): Figure => [
  spire(x, 0.6 * height, 3.2, 0.4 * height),
  [
    [2.6, 0.74],
    [4.2, 0.62],
    [6, 0.52],
  ].map(([reach = 0, share = 0], layer) => [
    patch(layer === 1 ? "trim" : "wall", x - reach - 1, 0, x, 0, x, share * height - 2, x - 0.7 * reach, share * height),
    patch(layer === 1 ? "deep" : "shade", x + reach + 1, 0, x, 0, x, share * height - 2, x + 0.7 * reach, share * height),
  ]),
  rect("glass", x, 9, 3, 0.4 * height - 6, 1.4),
];

export const LANDMARK_FORMS: Record<string, () => Figure> = {
  laie: () => [
    pool(16),
    block(0, 0, 78, 8),
    block(0, 0, 60, 21),
    slits([-25, -21, 21, 24.5], 10, 1.3, 7),
    bay(0, 32, 35, 21),
    rect("shade", -1.4, 28, 26, 4),
    fine(slits(row(12, 2.1, -1.4), 28.4, 1, 3, "trim")),
    ribs(row(4, 5, -1.6), 9, 17, 1.2),
    slits(row(3, 5, -1.2), 11, 1.8, 13),
    block(0, 0, 22, 7),
    slits(row(3, 4.4, -1), 0, 2.2, 4.6),
  ],
  cardston: () => [
    spire(0, 43, 26, 5, SLATE),
    block(0, 0, 66, 22),
    block(0, 0, 48, 31),
    shadow(0, 0, 30, 31),
    block(0, 0, 30, 43),
    cornice(0, 38, 30),
    bothSides(13).map((x) => block(x, 0, 5, 40)),
    slits(row(4, 4.4), 22, 1.8, 12),
    ribs(row(3, 4.4), 20, 16, 1.1),
    slits([-28.5, -20, 20.4, 27], 12, 1.5, 7),
    block(0, 0, 84, 9),
    bay(0, 20, 12, 9),
    slits(row(3, 4.4, -1), 0, 2.4, 8),
  ],
  mesa: () => [
    pool(26),
    block(0, 12, 52, 22),
    cornice(0, 29.5, 52),
    fine(slits(row(16, 3, -1.4), 30.4, 1.5, 2, "shade")),
    ribs(row(8, 5.4, -1.6), 13, 15.4, 1.3),
    slits(row(7, 5.4, -1.2), 16, 1.9, 10),
    block(0, 0, 84, 13),
    slits([-36, -29, -22, -15, 15, 21.5, 28, 34.5], 4, 2, 5),
    bay(0, 17, 14.5, 13),
    portal(-1, 7, 11),
  ],
  "idaho-falls": () => [
    tower(
      0,
      24,
      [
        [23, 8],
        [17.5, 11, 3],
        [13.5, 9, 3],
        [10, 7, 1],
        [7, 5],
        [4, 4],
      ],
      (top) => angel(0, top + 0.5),
      slits
    ),
    block(0, 0, 80, 11),
    block(0, 0, 60, 18),
    slits([-35, -24, 23.5, 33.5], 3, 2, 6),
    bay(0, 34, 25, 18),
    slits(row(3, 7.4, -1.4), 3, 3.6, 17),
    fine(row(5, 3, 11).map((y) => rect("wall", -1.4, y, 20, 0.4))),
  ],
  "los-angeles": () => [
    block(0, 0, 90, 13),
    block(0, 0, 70, 23),
    slits([-30, -24, -18, -12, 14, 19, 24, 29], 5, 2, 13),
    slits([-40, 38.5], 3, 2, 6),
    shadow(0, 0, 15, 23),
    tower(
      0,
      0,
      [
        [15, 54],
        [11, 6, 3],
        [7, 3],
      ],
      (top) => [spire(0, top, 5, 8), angel(0, top + 8)],
      slits
    ),
    row(6, 6.6, 30).map((y) => slits([-1.2], y, 5, 4.8)),
    slits([-1.2], 0, 6, 9),
  ],
  oakland: () => [
    bothSides(16).map((x) => behind(drawPagoda(x, 26, 7, 23))),
    drawPagoda(0, 27, 17, 51),
    block(0, 0, 58, 28),
    ribs(row(9, 4.6, -0.5), 11, 16),
    rect("shade", 0, 17, 15, 7),
    fine(slits(row(6, 2.2), 17.6, 1, 4.6, "trim")),
    bothSides(26).map((x) => [block(x, 0, 10, 24), drawPagoda(x, 24, 9, 29)]),
    block(0, 0, 84, 10),
    slits(row(11, 6.4, -1.4), 0, 3, 6.6),
  ],
  "washington-dc": () => [
    behind([drawPylon(-21, 37, 24), drawPylon(21, 35, 22)]),
    mass(0, 0, 66, 29),
    ribs(row(14, 3.2), 0, 29),
    drawPylon(-38, 46, 30),
    drawPylon(38, 42, 27),
    drawPylon(-29, 39, 25),
    drawPylon(29, 37, 23),
    angel(-38, 75),
  ],
  "jordan-river": () => [
    spire(0, 54, 3.2, 19),
    angel(0, 73),
    [
      [6, 46, 9],
      [9.5, 36, 11],
      [14, 26, 11],
    ].map(([width = 0, y = 0, height = 0]) => [
      mass(0, y, 0.86 * width, height, width),
      slits(row(3, 0.24 * width, -0.05 * width), y + 2, 0.11 * width, height - 2),
    ]),
    mass(0, 7, 68, 20),
    row(10, 6.2, -1.4).map((x) => [patch("deep", ...arc(x, 27, 2.5, -18)), patch("glass", ...arc(x, 25.5, 1.2, -14))]),
    rect("trim", 0, 26.4, 68.6, 0.9),
    block(0, 0, 80, 7.5),
    slits(row(5, 4, -1), 0, 2.6, 5),
  ],
  "mexico-city": () => [
    mass(0, 32, 17, 14, 13),
    cornice(0, 46, 14),
    mass(0, 46, 9, 8, 6),
    spire(0, 54, 3.4, 6),
    angel(0, 60),
    slits(row(3, 3, -0.8), 35, 1.3, 8),
    mass(0, 8, 62, 15),
    slits(row(9, 6, -1.4), 10, 2, 11),
    mass(0, 22, 63, 11, 70),
    rect("deep", 0, 21.4, 62, 0.9),
    cornice(0, 33, 70),
    row(9, 6.6, -1.2).map((x) => [patch("deep", x - 2.6, 27.2, x, 24, x + 2.6, 27.2, x, 30.4), fine(rect("wall", x, 26.3, 1.8, 1.8))]),
    mass(0, 0, 84, 9, 72),
    cornice(0, 9, 72),
    rect("glass", -1, 0, 11, 7, 7),
  ],
  portland: () => [
    behind([drawRibbedSpire(-20, 7, 55), drawRibbedSpire(20, 7, 52)]),
    rect("roof", 0, 17, 70, 11, 60),
    block(0, 0, 70, 17),
    lancets(row(8, 5.4), 3, 1.8, 11),
    drawRibbedSpire(-39, 10, 72),
    drawRibbedSpire(39, 9.5, 64),
    drawRibbedSpire(-29, 8.5, 57),
    drawRibbedSpire(29, 8.5, 54),
    angel(-39, 72),
  ],
  "san-diego": () => [
    mass(0, 0, 30, 22),
    gable("shade", 0, 22, 16, 5),
    lancets(row(3, 3.6), 11, 1.8, 10),
    drawCrystalSpire(-22),
    drawCrystalSpire(22),
    angel(-22, 78),
    mass(0, 0, 86, 10, 72),
    rect("trim", 0, 9.4, 73, 0.8),
    row(5, 14, -1).map((x) => gable("shade", x, 0, 7, 8)),
    lancets([-1], 0, 3.4, 6.4),
  ],
  bountiful: () => [
    tower(
      0,
      31,
      [
        [15, 6],
        [9.5, 14, 1],
        [6, 7, 1],
      ],
      (top) => [spire(0, top, 3.6, 14), angel(0, top + 14)]
    ),
    block(0, 0, 84, 13),
    block(0, 0, 64, 21),
    block(0, 0, 44, 27),
    arches([-37, 35.5], 3, 2.6, 7),
    arches([-27, 25.5], 4, 2.8, 13),
    arches([-16.5, 16], 4, 2.8, 14),
    roundels([-16.5, 16], 22, 1.5),
    bay(0, 21, 32, 27),
    arches([-1], 0, 12, 28.5, "shade"),
    roundels([-1], 22, 3.4),
    arches(row(3, 3.2, -1), 0, 2.2, 16),
  ],
  copenhagen: () => [
    whitewashed([mass(-33, 0, 6, 30, 4.6), spire(-33, 30, 4.2, 32)]),
    angel(-33, 62),
    dome(6, 39, 26, 6, BLUE),
    block(6, 0, 50, 39),
    roundels([5], 35, 1.6),
    rect("deep", 5, 3, 34, 24),
    slits([-4.4, 14.4], 8, 3, 15),
    slits([5], 3, 4.6, 13),
    whitewashed([row(4, 9.6, 5).map((x) => mass(x, 3, 3.4, 24, 2.9)), block(5, 27, 36, 4.6), block(5, 0, 40, 3)]),
  ],
  tucson: () => [
    block(0, 19, 34, 7),
    block(0, 26, 27, 7),
    arches(row(5, 4.4, -1), 27.4, 1.7, 4),
    dome(0, 33, 26, 17, BLUE),
    [-0.75, -0.3, 0.3, 0.75].map((share) =>
      patch(
        "trim",
        ...[0.3, -0.3].flatMap((edge) =>
          trace(8, (step) => {
            const along = edge > 0 ? step : 1 - step;
            return [edge + 13 * share * Math.sqrt(1.02 - along * along), 33 + 17 * along];
          })
        )
      )
    ),
    tower(0, 49, [[5.4, 6.5, 1]], (top) => [spire(0, top, 5, 6, BLUE), angel(0, top + 6)]),
    rect("brick", 0, 15, 81, 3, 74),
    block(0, 0, 80, 15),
    arches([-35, -29, -23, 23, 28.5, 34], 3, 2.6, 9),
    bay(0, 34, 21, 15),
    row(3, 9, -1.4).map((x) => portal(x, 6.6, 15)),
  ],
  rome: () => [
    drawLayeredSpire(23, 64),
    drawSweptWall("shade", 42, 28, 17, 27),
    drawSweptWall("shade", -4, 18, 26, 31),
    drawLayeredSpire(-17, 76),
    angel(-17, 76),
    drawSweptWall("wall", 16, -10, 23, 33),
    drawSweptWall("wall", -38, -24, 23, 33),
    drawSweptWall("shade", -41, -27, 16, 25),
    drawSweptWall("trim", -44, -29, 14, 22),
    drawSweptWall("shade", 34, -8, 15, 24.5),
    drawSweptWall("trim", 36, -6, 13.5, 22),
    row(6, 5.4, 13).map((x, index) => slits([x], 3, 1.7, 14 - 1.15 * index)),
    slits([-39, -34], 3, 1.7, 9.5),
    rect("trim", -17, 7, 14, 1.4),
    slits([-17], 0, 6, 7),
  ],
  brasilia: () => [
    mass(0, 26, 9, 24, 5.6),
    spire(0, 50, 4, 17),
    angel(0, 67),
    arches([-0.5], 29, 2, 17),
    block(0, 17, 40, 10),
    row(5, 7, -1).map((x) => patch("glass", ...arc(x, 18, 2.2, 7))),
    block(0, 0, 82, 18),
    row(9, 8.4, -1.4).map((x) => [patch("deep", ...arc(x, 0, 3.5, 15.5)), patch("glass", ...arc(x, 0, 2.2, 13))]),
  ],
  bangkok: () => [
    behind(pinnacles(bothSides(7), 42, 3, 17)),
    tower(
      0,
      40,
      [
        [13, 6],
        [9, 6, 1],
        [6, 4],
      ],
      (top) => sweep(0, top, 5.4, 25),
      lancets
    ),
    bothSides(21).map((x) => tower(x, 33, [[6, 4]], (top) => sweep(x, top, 5.4, 15))),
    bothSides(12.5).map((x) => tower(x, 39, [[5.4, 4]], (top) => sweep(x, top, 5, 15))),
    block(0, 0, 50, 34),
    lancets([-21, 20], 5, 2, 24),
    bay(0, 32, 40, 34),
    ribs(row(6, 5.2, -1.6), 0, 39, 1),
    [11, 25].map((y) => lancets(row(5, 5.2, -1.2), y, 2.2, 11.5)),
    lancets(row(3, 5.2, -1.2), 0, 2.8, 8.5),
  ],
};
