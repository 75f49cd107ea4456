// The designs that many temples share.
import { arc, bothSides, fine, patch, rect, row, type Figure } from "../patches";
import {
  angel,
  arches,
  bay,
  behind,
  block,
  cornice,
  dome,
  gable,
  GOLD,
  mass,
  portal,
  ribs,
  roundels,
  shadow,
  SLATE,
  slits,
  spire,
  sweep,
  tower,
} from "./parts";

export const drawPlainTemple = (): Figure => [
  tower(
    0,
    28,
    [
      [15, 7],
      [10.5, 11, 2],
      [6.5, 7, 1],
    ],
    (top) => spire(0, top, 4, 20)
  ),
  block(0, 0, 64, 22),
  ribs(
    bothSides(14, 21.5, 29).map((x) => x - 1),
    0,
    21
  ),
  arches(
    bothSides(17.5, 25).map((x) => x - 1),
    4,
    2.8,
    14
  ),
  bay(0, 22, 29, 22),
  arches(row(3, 4.8, -1), 12, 2.4, 13),
  portal(-1, 7, 9.5),
];

const needle = (x: number, width: number, height: number): Figure => [
  tower(
    x,
    0,
    [
      [width, 0.46 * height],
      [0.72 * width, 0.13 * height],
      [0.48 * width, 0.09 * height],
    ],
    (top) => spire(x, top, 0.34 * width, 0.32 * height)
  ),
  slits([x - 0.1 * width], 0.1 * height, 0.2 * width, 0.3 * height),
];

const drawHall = (width: number, height: number, windows: number, opening = arches): Figure => {
  const gap = (width - 22) / windows;
  return [
    block(0, 0, width, height),
    ribs(row(windows + 1, gap), 0, height - 1),
    opening(row(windows, gap), 0.4 * height, 0.42 * gap, 0.46 * height),
    slits(row(windows, gap), 2, 0.42 * gap, 0.2 * height),
  ];
};

export const GENERAL_FORMS: Record<string, () => Figure> = {
  "small-marble": () => [
    tower(
      0,
      17,
      [
        [19, 7],
        [13, 7, 3],
        [8, 7, 1],
      ],
      (top) => [mass(0, top, 4.6, 3), spire(0, top + 3, 3.2, 15), angel(0, top + 18)],
      slits
    ),
    block(0, 0, 76, 15),
    block(0, 0, 52, 18),
    fine(rect("shade", 0, 14, 52, 0.5)),
    slits(
      [-32, -18, 17.5, 30].flatMap((x) => row(3, 2.3, x)),
      3,
      1.2,
      9
    ),
    bay(0, 19, 14, 16),
    rect("deep", -1, 0, 10, 10),
    slits(row(3, 3, -1), 0, 2.2, 9),
  ],
  "six-spires": () => [
    behind([needle(-17, 3.6, 42), needle(21, 3.6, 42), needle(9, 3.8, 50)]),
    mass(0, 0, 76, 9),
    patch("roof", -41, 8, 41, 8, 9, 27, -9, 27),
    patch("roofShade", 20, 8, 41, 8, 9, 27, 0, 27),
    patch("wall", -22, 0, 22, 0, 22, 11, 0, 25, -22, 11),
    slits(bothSides(7), 2, 1.5, 15),
    slits(bothSides(12), 2, 1.5, 12),
    slits(bothSides(17), 2, 1.5, 9),
    needle(-31, 5, 48),
    needle(31, 5, 48),
    needle(0, 6.4, 64),
    angel(0, 64),
  ],
  "detached-spire": () => [
    mass(6, 0, 64, 10),
    patch("roof", -2, 32, 22, 30, 40, 9, 16, 9),
    patch("wall", -20, 0, 16, 0, 16, 10, -2, 32, -20, 10),
    slits([-2], 3, 2, 22),
    slits([-7, 3], 3, 1.6, 16),
    slits([-12, 8], 3, 1.6, 10),
    slits(row(4, 4, 26), 2, 1.3, 5),
    needle(-32, 6, 64),
    angel(-32, 64),
  ],
  "hip-roof": () => [
    rect("roof", 0, 14, 82, 9, 54),
    patch("roofShade", 30, 14, 41, 14, 27, 23),
    block(0, 0, 78, 14),
    arches(
      bothSides(14, 20, 26, 32).map((x) => x - 0.5),
      3,
      2.4,
      8
    ),
    shadow(0, 0, 16, 14),
    tower(
      0,
      0,
      [
        [16, 27],
        [11, 8, 2],
        [6.5, 6, 1],
      ],
      (top) => spire(0, top, 3.6, 21),
      slits
    ),
    slits(row(3, 3, -1), 9, 2.2, 14),
    slits([-1], 0, 6, 7),
  ],
  "slab-tower": () => [
    block(0, 0, 56, 27),
    slits([-23, -17.5, -12, 12.5, 18, 22.5], 4, 1.7, 19),
    shadow(0, 0, 13, 27),
    tower(
      0,
      0,
      [
        [13, 48],
        [8, 6],
      ],
      (top) => spire(0, top, 3.2, 23, GOLD)
    ),
    slits([-1], 11, 2.6, 32),
    slits([-1], 0, 6, 8),
  ],
  "central-spire": drawPlainTemple,
  "end-spire": () => [
    block(6, 18, 56, 5),
    block(4, 0, 72, 19),
    ribs(row(8, 7, 10), 0, 18),
    slits(row(7, 7, 10), 3, 2.2, 13),
    shadow(-28, 0, 19, 19),
    tower(
      -28,
      0,
      [
        [19, 27],
        [13.5, 9, 2],
        [9, 8, 1],
        [5.5, 5],
      ],
      (top) => spire(-28, top, 3.6, 20),
      slits
    ),
    slits(row(2, 3.4, -29), 11, 2, 12),
    slits([-29], 0, 6, 8),
  ],
  "low-spire": () => [
    tower(
      0,
      20,
      [
        [16, 5],
        [11, 13, 2],
        [7, 5],
      ],
      (top) => spire(0, top, 4.4, 21)
    ),
    block(0, 0, 78, 14),
    block(0, 0, 50, 17),
    arches([-34, -29, -20, -14.5, 14.5, 19, 29, 33], 3, 2.2, 8.5),
    bay(0, 19, 21, 17),
    portal(-1, 9, 16),
  ],
  "low-tower": () => [
    tower(
      0,
      16,
      [
        [28, 5],
        [19, 5],
        [13, 24, 3],
        [9, 3.5],
      ],
      (top) => spire(0, top, 7, 3.5),
      slits
    ),
    block(0, 0, 78, 16),
    slits([-34, -28.5, -23, 23, 28, 33], 3, 2, 9.5),
    bay(0, 34, 13, 15),
    rect("deep", -1, 0, 27, 10),
    slits(row(5, 5.4, -1), 0, 2.6, 9),
    slits(row(4, 5.4, -1), 0, 1.5, 10, "wall"),
  ],
  steeple: () => [
    rect("roof", 0, 15, 72, 7, 58),
    block(0, 0, 70, 15),
    arches([-30, -24, -18, 19, 24, 29], 3, 2.6, 9),
    tower(
      0,
      24,
      [
        [13, 11],
        [9.5, 10, 1],
      ],
      (top) => spire(0, top, 7.5, 28, SLATE)
    ),
    shadow(0, 0, 26, 15),
    mass(0, 0, 26, 21),
    gable("trim", 0, 20.4, 29, 10),
    gable("shade", 0, 21.4, 21, 7),
    roundels([0], 24, 1.5),
    arches(bothSides(7.5), 4, 2.6, 12),
    portal(0, 7, 16),
  ],
  "two-spires": () => [
    drawHall(74, 25, 7),
    shadow(-33, 0, 16, 25),
    tower(
      -33,
      0,
      [
        [16, 31, 1],
        [12, 10, 2],
        [8, 8, 1],
      ],
      (top) => spire(-33, top, 5, 23)
    ),
    tower(
      33,
      0,
      [
        [15, 29, 1],
        [11, 8, 2],
        [7.5, 7, 1],
      ],
      (top) => spire(33, top, 4.6, 19)
    ),
  ],
  "two-domes": () => [
    drawHall(74, 26, 6),
    shadow(-32, 0, 17, 26),
    tower(
      -32,
      0,
      [
        [17, 33, 1],
        [13.5, 12, 2],
        [10.5, 9, 3],
      ],
      (top) => [dome(-32, top, 10, 7), spire(-32, top + 6.5, 1.6, 7, GOLD)]
    ),
    tower(
      32,
      0,
      [
        [16, 30, 1],
        [12, 7, 3],
      ],
      (top) => [dome(32, top, 11, 6.5), spire(32, top + 6, 1.4, 4, GOLD)]
    ),
  ],
  "tall-cupola": () => [
    tower(
      0,
      32,
      [
        [20, 5],
        [14.5, 13, 2],
        [10.5, 9, 3],
      ],
      (top) => [dome(0, top, 9.5, 6.5), spire(0, top + 6, 1.6, 7, GOLD)]
    ),
    block(0, 0, 52, 29),
    cornice(0, 13, 52),
    arches([-21, -15, 15.5, 20], 16, 2.6, 9),
    slits([-21, -15, 15.5, 20], 3, 2.6, 7),
    bay(0, 21, 33, 29),
    arches([-1], 13, 9, 16, "deep"),
    arches([-1], 13, 6, 14.5),
    portal(-1, 7, 10),
  ],
  "low-cupola": () => [
    tower(
      0,
      17,
      [
        [22, 4],
        [14, 12, 1],
        [10, 9, 2],
      ],
      (top) => [dome(0, top, 9, 6), spire(0, top + 5.5, 1.5, 6, GOLD)]
    ),
    block(0, 0, 78, 16),
    cornice(0, 14, 78),
    arches([-34, -28, -22, 22, 27.5, 33], 3, 2.6, 8),
    bay(0, 31, 18, 16),
    row(3, 8.4, -1.2).map((x) => portal(x, 6.4, 13)),
  ],
  "spanish-colonial": () => [
    rect("brick", 0, 15, 77, 5, 66),
    block(0, 0, 74, 15),
    arches([-32, -26, -20, 20, 25.5, 31], 3, 2.8, 9),
    tower(
      0,
      22,
      [
        [15, 13],
        [12, 11, 2],
        [8.5, 7, 1],
      ],
      (top) => [dome(0, top, 8, 5.5), spire(0, top + 5, 1.6, 6, GOLD)]
    ),
    patch("deep", ...arc(0.8, 25, 7, 6)),
    bay(0, 27, 21, 15),
    sweep(0, 21, 27, 5, 13),
    patch("wall", ...arc(0, 24.5, 6.6, 5.6)),
    rect("wall", 0, 21.2, 13.2, 4),
    roundels([0], 23.5, 2.1),
    portal(0, 10, 16),
  ],
  modular: () => [
    tower(
      0,
      17,
      [
        [21, 12],
        [15.5, 14, 3],
        [10.5, 9, 1],
      ],
      (top) => spire(0, top, 9, 17)
    ),
    block(0, 0, 62, 16),
    arches([-26, -20, -14, 15, 20, 25], 3, 2.4, 9),
    bay(0, 17, 22, 16),
    portal(-1, 9, 18),
  ],
  "no-spire": () => [
    tower(
      0,
      33,
      [
        [21, 7, 5],
        [15, 2],
      ],
      () => [],
      slits
    ),
    block(0, 0, 80, 23),
    ribs([-37, -30, -23, 27, 34], 0, 22),
    slits([-33.5, -26.5, 24.5, 31], 4, 2.6, 15),
    bay(0, 38, 33, 23),
    ribs(row(6, 6, -1.5), 0, 32, 1),
    slits(row(5, 6, -1.2), 11, 2.6, 17),
    slits(row(3, 6, -1.2), 0, 3, 8),
  ],
  "high-rise": () => [
    tower(
      -15,
      44,
      [
        [10, 7, 1],
        [6, 5],
      ],
      (top) => spire(-15, top, 3.6, 20),
      slits
    ),
    block(0, 0, 44, 44),
    ribs(row(7, 5.6, -1.8), 10, 33),
    slits(row(6, 5.6, -1.5), 13, 2.2, 27),
    cornice(0, 10, 44),
    slits(row(3, 11.2, -1.5), 0, 5, 7),
  ],
};
