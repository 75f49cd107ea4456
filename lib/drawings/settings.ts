// The land around a building, from x = -100 to 100. A thumbnail shows only the middle half.
import type { Paint, SKIES } from "./paints";
import { arc, bothSides, fine, oval, patch, rect, row, trace, type Figure } from "./patches";

const ridge = (paint: Paint, height: number, swell: number, waves: number, shift = 0) =>
  patch(
    paint,
    -101,
    -1,
    ...trace(28, (along) => [202 * along - 101, height + swell * Math.sin(2 * Math.PI * waves * along + shift)]),
    101,
    -1
  );

function peak(x: number, width: number, height: number, hasSnow = true): Figure {
  const at = (across: number, up: number) => [x + across * width, up * height];
  return [
    patch("far", ...at(-0.5, 0), ...at(-0.2, 0.66), ...at(-0.13, 0.7), ...at(0, 1), ...at(0.17, 0.62), ...at(0.5, 0)),
    patch("farShade", ...at(0, 1), ...at(0.17, 0.62), ...at(0.5, 0), ...at(0.1, 0), ...at(-0.02, 0.4), ...at(0.04, 0.62)),
    hasSnow
      ? patch("snow", ...at(0, 1), ...at(0.025, 0.76), ...at(-0.02, 0.8), ...at(-0.055, 0.68), ...at(-0.08, 0.75), ...at(-0.13, 0.7))
      : [],
  ];
}

const butte = (x: number, width: number, height: number): Figure => [
  rect("rock", x, 0, 1.9 * width, 0.55 * height, width),
  rect("rock", x, 0, width, height, 0.86 * width),
  patch(
    "rockShade",
    x + 0.2 * width,
    height,
    x + 0.43 * width,
    height,
    x + 0.5 * width,
    0.55 * height,
    x + 0.95 * width,
    0,
    x + 0.4 * width,
    0,
    x + 0.2 * width,
    0.55 * height
  ),
];

const fir = (x: number, height: number, y = -3): Figure =>
  [0, 0.26, 0.52].map((up) => {
    const [reach, foot, tip] = [0.2 * height * (1 - 0.8 * up), y + up * height, y + (up + 0.48) * height];
    return [patch("leaf", x - reach, foot, x, foot, x, tip), patch("tree", x, foot, x + reach, foot, x, tip)];
  });

const broadleaf = (x: number, height: number): Figure => [
  rect("tree", x, -3, 0.06 * height, 0.5 * height),
  oval("tree", x + 0.08 * height, 0.45 * height, 0.3 * height, 0.26 * height),
  oval("tree", x + 0.03 * height, 0.7 * height, 0.23 * height),
  oval("leaf", x - 0.13 * height, 0.5 * height, 0.2 * height),
  oval("leaf", x - 0.03 * height, 0.73 * height, 0.19 * height),
];

const poplar = (x: number, height: number): Figure => [
  oval("tree", x, height / 2 - 3, 0.13 * height, height / 2),
  oval("leaf", x - 0.04 * height, height / 2 - 2, 0.08 * height, 0.44 * height),
];

function palm(x: number, height: number, lean: number): Figure {
  const edge = (side: number) =>
    trace(5, (step) => {
      const along = side > 0 ? step : 1 - step;
      return [x + lean * along * along + side * (0.8 - 0.35 * along), (height + 3) * along - 3];
    });
  const frond = (reach: number, lift: number) => {
    const curve = (bulge: number) =>
      trace(5, (step) => {
        const along = bulge > 3 ? step : 1 - step;
        return [x + lean + reach * along, height + lift * along + bulge * Math.sin(Math.PI * along)];
      });
    return patch(lift > 0 ? "leaf" : "tree", ...curve(3.2), ...curve(0.9));
  };
  return [
    patch("timber", ...edge(1), ...edge(-1)),
    [-1, 1].map((side) => [frond(7 * side, -7), frond(10.5 * side, -2.5), frond(8.5 * side, 3), frond(3.5 * side, 6)]),
  ];
}

const saguaro = (x: number, height: number): Figure => [
  rect("leaf", x, -4, 2.4, height + 4),
  oval("leaf", x, height, 1.2),
  [
    [-3.4, 0.35],
    [3.4, 0.5],
  ].map(([out = 0, up = 0]) => [
    rect("leaf", x + out / 2, up * height, 3.6, 1.7),
    rect("leaf", x + out, up * height + 0.8, 1.8, 0.3 * height),
    oval("leaf", x + out, up * height + 0.9, 0.9),
    oval("leaf", x + out, (up + 0.3) * height + 0.8, 0.9),
  ]),
];

const skyline = (paint: Paint, heights: number[], shift: number) =>
  row(heights.length, 204 / heights.length, shift).map((x, index) => rect(paint, x, 0, 9 + ((index * 5) % 4), heights[index] ?? 0));

const cloud = (x: number, y: number, width: number): Figure =>
  [
    [-0.28, 0.22, 0.1],
    [0, 0.24, 0.19],
    [0.27, 0.23, 0.09],
  ].map(([along = 0, across = 0, up = 0]) => patch("cloud", ...arc(x + along * width, y, across * width, up * width)));

export const HEAVENS = {
  day: (): Figure => [cloud(-74, 60, 36), cloud(66, 68, 22), cloud(85, 54, 26)],
  dusk: (): Figure => [
    oval("sun", 68, 70, 3.6),
    [-88, -71, -58, -43, -27, 21, 57, 72, 90].map((x, index) => oval("sun", x, 60 + ((index * 37) % 22), 0.45)),
  ],
};

const ground = (near: Paint, nearer: Paint): Figure => [
  rect(near, 0, -15, 202, 15.5),
  patch(nearer, -101, -15, ...trace(10, (along) => [202 * along - 101, -4 - 6 * Math.sin(Math.PI * along)]), 101, -15),
];

const LAWN = ground("lawn", "lawnShade");

export interface Setting {
  sky: keyof typeof SKIES;
  /** Behind the building. */
  land: () => Figure;
  /** In front of it. */
  plants: () => Figure;
}

export const WOODLAND: Setting = {
  sky: "clear",
  land: () => [ridge("far", 23, 4, 1.2), row(15, 14).map((x, index) => patch("hill", ...arc(x, 0, 11, 17 + ((index * 7) % 6)))), LAWN],
  plants: () => [broadleaf(-88, 40), broadleaf(-68, 30), broadleaf(-51, 21), broadleaf(52, 23), fir(68, 34), broadleaf(87, 38)],
};

/** For jails, graves and monuments: an even sky, and no clouds or trees. */
export const QUIET: Setting = { sky: "even", land: () => [ridge("far", 11, 3, 1.2), ground("heath", "heath")], plants: () => [] };

export const SETTINGS: Record<string, Setting> = {
  woodland: WOODLAND,
  mountains: {
    sky: "clear",
    land: () => [
      peak(-84, 90, 42),
      peak(84, 90, 46),
      peak(4, 100, 36, false),
      peak(-38, 92, 50),
      peak(42, 84, 44),
      ridge("hill", 9, 3, 1.5),
      LAWN,
    ],
    plants: () => [fir(-91, 38), fir(-78, 28), fir(-49, 17), fir(50, 19), fir(74, 26), fir(88, 36)],
  },
  north: {
    sky: "clear",
    land: () => [
      peak(-56, 150, 34),
      peak(52, 140, 30),
      row(34, 6).map((x, index) => rect("hill", x, 0, 9, 13 + ((index * 5) % 7), 0)),
      ground("heath", "snow"),
    ],
    plants: () => [fir(-92, 46), fir(-79, 36), fir(-66, 28), fir(-50, 24), fir(50, 22), fir(64, 30), fir(78, 42), fir(92, 34)],
  },
  desert: {
    sky: "warm",
    land: () => [
      ridge("far", 13, 4, 2.2),
      butte(-76, 30, 34),
      butte(-38, 17, 29),
      butte(46, 30, 31),
      butte(88, 13, 24),
      ground("sand", "rock"),
    ],
    plants: () => [saguaro(-84, 26), saguaro(-47, 13), saguaro(70, 21), [-64, 48, 86].map((x) => patch("leaf", ...arc(x, -3, 4, 3.4)))],
  },
  tropical: {
    sky: "warm",
    land: () => [ridge("far", 27, 8, 1.6, 1), ridge("hill", 17, 6, 2.1, 3), LAWN],
    plants: () => [
      palm(-88, 40, 5),
      palm(-72, 29, -3),
      palm(-50, 30, 3),
      palm(51, 26, -3),
      palm(72, 31, 3),
      palm(90, 42, -5),
      bothSides(60, 80).map((x) => patch("tree", ...arc(x, -3.5, 7, 5))),
    ],
  },
  coast: {
    sky: "warm",
    land: () => [
      patch("far", 40, 17, 62, 24, 78, 23, 101, 31, 101, 17),
      rect("sea", 0, 0, 202, 18),
      rect("water", 0, 0, 202, 9),
      [-82, -60, -44, 47, 66].map((x, index) => rect("snow", x, 5 + ((index * 7) % 10), 9, 0.5)),
      ridge("sand", 2, 1, 1.5),
      LAWN,
    ],
    plants: () => [poplar(-90, 34), poplar(-81, 25), poplar(86, 30), bothSides(49, 72).map((x) => patch("leaf", ...arc(x, -3, 6, 4.4)))],
  },
  plains: {
    sky: "warm",
    land: () => [ridge("far", 13, 1, 1), ridge("wheat", 10, 1.6, 1.1, 2), ridge("hill", 4, 1.6, 0.9, 5), LAWN],
    plants: () => [broadleaf(-82, 32), poplar(-49, 20), poplar(49, 22), poplar(72, 27), poplar(81, 32), poplar(90, 28)],
  },
  city: {
    sky: "clear",
    land: () => [
      skyline("far", [30, 44, 26, 50, 36, 42, 24, 30, 22, 28, 38, 46, 30, 52, 34, 40], 3),
      skyline("farShade", [22, 32, 18, 28, 20, 14, 16, 14, 18, 26, 20, 34, 24], -2),
      fine([-80.5, -49, 45, 76.5].map((x) => row(4, 4.6, 16).map((y) => row(2, 3.6, x).map((across) => rect("sun", across, y, 1.4, 1.8))))),
      LAWN,
    ],
    plants: () => [broadleaf(-88, 24), broadleaf(-68, 20), broadleaf(-50, 15), broadleaf(51, 15), broadleaf(68, 20), broadleaf(88, 24)],
  },
};

/** A walk up to the door, between hedges. */
export const drawGarden = (): Figure => [rect("path", 0, -15, 24, 15.2, 8), bothSides(25).map((x) => rect("tree", x, -1.6, 36, 2))];
