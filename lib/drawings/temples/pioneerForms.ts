// The temples of the 1800s, and those made from its tabernacles.
import { arc, bothSides, fine, flatten, oval, patch, rect, row, trace, type Figure } from "../patches";
import {
  angel,
  arches,
  battlements,
  behind,
  block,
  cornice,
  dome,
  gable,
  GOLD,
  lancets,
  mass,
  pinnacles,
  portal,
  ribs,
  roundels,
  shadow,
  SLATE,
  slits,
  spire,
  sweep,
  tower,
  WHITE,
  whitewashed,
} from "./parts";

/** One of Salt Lake's six. `rise` is how much higher it stands than the corner ones. */
function drawTieredTower(x: number, width: number, rise: number): Figure {
  const [first, second, third] = [37 + rise, 46 + 1.3 * rise, 52 + 1.5 * rise];
  const corners = (across: number) => row(2, across - 1.7, x);
  return [
    tower(
      x,
      first,
      [
        [0.76 * width, second - first, 1],
        [0.54 * width, third - second, 1],
      ],
      (top) => spire(x, top, 0.42 * width, 17 + 0.4 * rise)
    ),
    pinnacles(corners(0.6 * width), third - 1, 1.2, 6),
    pinnacles(corners(0.82 * width), second - 1, 1.5, 7),
    block(x, 0, width, first),
    ribs([x - width / 2 + 1], 0, first, 1.5),
    cornice(x, 13, width),
    cornice(x, 26, width),
    pinnacles(corners(width + 0.4), first - 1, 1.9, 8.5),
    [3, 15.5].map((y) => arches([x], y, 0.24 * width, 8)),
    rise > 0 ? arches([x], 28, 0.24 * width, 8) : roundels([x], 31, 1.4),
  ];
}

function drawCastleHall(width: number, height: number, windows: number): Figure {
  const gap = (width - 10) / windows;
  return [
    block(0, 0, width, height),
    battlements(0, height, width),
    ribs(row(windows + 1, gap), 0, height + 2, 1.2),
    [0.12, 0.55].map((level) => arches(row(windows, gap, 0.3), level * height, 0.36 * gap, 0.3 * height)),
  ];
}

const drawMansardTower = (x: number, height: number): Figure => [
  tower(
    x,
    0,
    [
      [15, 26, 1],
      [12, height - 26, 2],
    ],
    (top) => [
      sweep(x, top, 12.5, 11, 5.4, ["granite", "roof"]),
      arches([x], top + 1, 3.6, 5.4, "trim"),
      roundels([x], top + 4, 1.1),
      cornice(x, top + 11.6, 5.6),
      slits(row(3, 2.4, x), top + 11.6, 0.6, 2.2, "trim"),
    ]
  ),
  row(2, 14, x).map((corner) => [mass(corner, 0, 2.8, 28), cornice(corner, 28, 2.8)]),
];

const drawTurretedTower = (x: number, height: number): Figure => [
  tower(
    x,
    0,
    [
      [14, 29, 1],
      [12, height - 29, 2],
    ],
    (top) => [
      battlements(x, top, 13),
      whitewashed(tower(x, top, [[8, 8, 2]], (base) => [dome(x, base, 8, 6), spire(x, base + 5.5, 1.6, 6)])),
    ]
  ),
  row(2, 15, x).map((corner) => [block(corner, 0, 4.2, 32), dome(corner, 32, 4, 3.4, WHITE), fine(slits([corner - 0.4], 22, 0.9, 5))]),
];

const raise = (by: number, figure: Figure) =>
  flatten(figure).map((one) => ({ ...one, corners: one.corners.map((value, at) => value + by * (at % 2)) }));

export const PIONEER_FORMS: Record<string, () => Figure> = {
  kirtland: () => [
    tower(
      0,
      38,
      [
        [11, 10],
        [8, 9, 2],
      ],
      (top) => [
        dome(0, top, 8, 5, ["brick", "timber"]),
        spire(0, top + 4.5, 1, 8, GOLD),
        patch("gold", 0, top + 12.4, 4, top + 11.6, 0, top + 10.8),
      ]
    ),
    mass(0, 0, 42, 31),
    gable("brick", 0, 30.4, 47, 14),
    gable("wall", 0, 31, 41, 11.6),
    cornice(0, 31, 43),
    oval("glass", 0, 35.5, 3.4, 1.6),
    row(8, 3.6, 15).map((y) => slits(bothSides(19.8), y - 1, 2.4, 1.8, "deep")),
    lancets([-14, -7, 7, 14], 18, 3, 9),
    arches([0], 18, 5, 9),
    lancets([-14, 0, 14], 4, 3, 9),
    arches(bothSides(7), 0, 4.6, 11, "leaf"),
  ],
  "st-george": () => [
    block(0, 0, 56, 31),
    battlements(0, 31, 56),
    bothSides(26.5).map((x) => block(x, 0, 3.6, 34)),
    cornice(0, 16, 52),
    [2.5, 18].map((y) => [arches([-20, -13, 14.5, 20.5], y, 2.8, 7.5), roundels([-20, -13, 14.5, 20.5], y + 9.8, 1.2)]),
    shadow(0, 0, 16, 31),
    tower(0, 0, [[16, 42]], (top) => [
      battlements(0, top, 17),
      tower(
        0,
        top,
        [
          [11.5, 9, 3],
          [9.5, 7, 3],
        ],
        (base) => [dome(0, base, 9.5, 7.5), spire(0, base + 7, 1.5, 7)]
      ),
    ]),
    portal(-0.6, 6.4, 12),
    arches([-0.6], 18, 3.6, 9),
    roundels([-0.6], 35, 2),
  ],
  logan: () => [drawCastleHall(60, 25, 7), drawTurretedTower(-33, 41), drawTurretedTower(33, 39)],
  manti: () => [
    patch(
      "lawn",
      ...trace(16, (along) => [140 * along - 70, 11.5 * Math.min(1, 2.1 * Math.sin(Math.PI * along) ** 1.6) - 0.5]),
      70,
      -3,
      -70,
      -3
    ),
    patch("lawnShade", 24, 10, 41, 10, 58, 3, 70, -0.5, 70, -3, 4, -3),
    rect("shade", 0, 8, 84, 3, 82),
    rect("path", 0, -3, 11, 11, 2.4),
    raise(11, [drawCastleHall(58, 22, 7), drawMansardTower(-31, 41), drawMansardTower(31, 38)]),
  ],
  "salt-lake": () => [
    behind([[-8.5, 8.5, 25].map((x) => drawTieredTower(x, 10, -3)), mass(26, 0, 9, 31)]),
    behind([block(0, 0, 40, 33), battlements(0, 33, 40)]),
    [3, 15.5].map((y) => arches(bothSides(9), y, 1.8, 8)),
    roundels(bothSides(9), 28, 1),
    drawTieredTower(-17, 12.5, 0),
    drawTieredTower(17, 12.5, 0),
    drawTieredTower(0, 14, 5),
    angel(0, 78.5),
  ],
  vernal: () => [
    rect("roof", 0, 21, 72, 13, 60),
    block(0, 0, 70, 21),
    ribs(row(7, 10, -1), 0, 20),
    arches(row(6, 10, -1), 4, 5, 14, "trim"),
    arches(row(6, 10, -1), 4.6, 3.6, 12.7),
    bothSides(27).map((x) => [
      block(x, 21, 12, 14),
      whitewashed(tower(x, 35, [[9.5, 8, 2]], (top) => [dome(x, top, 9.5, 6.5), spire(x, top + 6, 1.6, 5)])),
    ]),
    angel(-27, 54),
  ],
  nauvoo: () => [
    tower(
      0,
      39,
      [
        [14.5, 7],
        [12, 10, 2],
        [10, 7],
        [8, 5, 3],
      ],
      (top) => [dome(0, top, 7.6, 5, GOLD), angel(0, top + 5.4)]
    ),
    roundels([-0.4], 59.2, 2, "deep"),
    roundels([-0.4], 59.2, 1.4, "white"),
    block(0, 30, 42, 9),
    row(5, 7.6, -0.8).map((x) => patch("glass", ...arc(x, 33, 2.2, 2.4))),
    block(0, 0, 46, 30),
    ribs(row(6, 8.2, -0.8), 0, 25, 1.6),
    cornice(0, 25.6, 46),
    fine(roundels(row(5, 8.2, -0.4), 27.3, 0.8)),
    arches(row(5, 8.2, -0.4), 15.5, 2.8, 7),
    roundels(row(5, 8.2, -0.4), 12.6, 1.2),
    arches(
      bothSides(16.4).map((x) => x - 0.4),
      3,
      2.8,
      7
    ),
    arches(row(3, 8.2, -0.4), 0, 4.2, 10),
  ],
  "provo-city-center": () => [
    bothSides(21).map((x) => [behind(mass(x, 20, 6, 11)), spire(x, 31, 7.6, 15, SLATE)]),
    tower(0, 33, [[12, 14, 2]], (top) => [sweep(0, top, 14, 26, 0.4, SLATE), angel(0, top + 26)], lancets),
    rect("roof", 0, 20, 66, 15, 40),
    block(0, 0, 64, 20),
    cornice(0, 10, 64),
    [2, 11.5].map((y) => lancets(bothSides(14, 19, 24), y, 2.4, 6.6)),
    shadow(0, 0, 19, 20),
    gable("trim", 0, 21, 22, 13),
    rect("wall", 0, 0, 19, 21.4),
    gable("wall", 0, 21, 18.6, 11),
    lancets([0], 12, 4.2, 13),
    lancets(bothSides(5), 12, 2.4, 8),
    lancets([0], 0, 7, 10.5, "trim"),
    lancets([0], 0, 5, 9),
    bothSides(32).map((x) =>
      tower(
        x,
        0,
        [
          [9, 14, 1],
          [9, 13, 1],
        ],
        (top) => spire(x, top, 11, 20, SLATE),
        lancets
      )
    ),
  ],
};
