import { disc } from "@/config/drawings";
import type { Paint } from "./paints";

const arch = (x: number, bottom: number, height: number, width = 4) =>
  `M${x} ${bottom}v${-height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height}z`;
const box = (x: number, y: number, width: number, height: number) => `M${x} ${y}h${width}v${height}h${-width}z`;
const boxes = (xs: number[], y: number, width: number, height: number) => xs.map((x) => box(x, y, width, height)).join("");
const arches = (xs: number[], bottom: number, height: number, width?: number) => xs.map((x) => arch(x, bottom, height, width)).join("");
const fir = (x: number, height: number) => `M${x} ${86 - height}l${height / 4} ${height}h${-height / 2}z`;

// On a 200 by 100 grid. Each building fits the middle square, which is all that a thumbnail shows.
export const SITES: Record<string, [Paint, path: string][]> = {
  cabin: [
    ["white", "M114 33h8v16h-8z"],
    ["timber", "M71 58h58v28H71z"],
    ["roof", "M64 60l13-19h46l13 19zM95 86V67h11v19zM71 65.5h24v.8H71zM106 65.5h23v.8h-23zM71 79h24v.8H71zM106 79h23v.8h-23z"],
    ["white", "M78 68h10v8H78zM113 68h10v8h-10z"],
  ],
  visitors_center: [
    ["white", "M66 58h68v25h3v3H63v-3h3zM84 50a16 16 0 0 1 32 0v4H84zM96 86h8l8 14H88z"],
    ["roof", "M62 53h76v5H62z"],
    ["glass", boxes([71, 83, 95, 107, 119], 63, 10, 20) + disc(100, 45, 4)],
  ],
  announced: [
    ["timber", boxes([64, 135], 80, 1.5, 10) + boxes([85, 112], 70, 3, 20) + box(64, 83, 72, 0.6)],
    ["roof", box(79, 44, 42, 31)],
    ["white", "M100 47l1.6 10h1.4v4h2v3h7v7H88v-7h7v-3h2v-4h1.4z"],
  ],
  construction: [
    ["white", box(63, 66, 62, 20)],
    ["roof", boxes([63, 78, 93, 108, 123], 50, 2, 16) + box(63, 49, 62, 2) + boxes([85, 101], 38, 2, 11) + box(85, 37, 18, 2)],
    ["glass", arches([69, 80, 104, 115], 82, 8) + arch(90, 86, 10, 8)],
    ["timber", box(134, 16, 3, 70) + box(84, 20, 64, 2.5) + box(93.6, 22, 0.8, 8) + box(87, 30, 14, 2)],
  ],
  home: [
    ["brick", box(74, 46, 52, 40) + boxes([76, 118], 29, 6, 12)],
    ["roof", "M70 47l7-11h46l7 11z" + box(96, 70, 8, 16)],
    ["white", boxes([81, 96.5, 112], 52, 7, 10) + boxes([81, 112], 70, 7, 10)],
  ],
  shop: [
    ["brick", "M74 86V44h12v-6h28v6h12v42z"],
    ["white", box(87, 45, 26, 7) + boxes([79, 108], 68, 13, 12)],
    ["roof", "M70 65l4-8h52l4 8z" + box(96, 68, 8, 18)],
  ],
  meetinghouse: [
    ["white", "M78 86V54l16-10V30h2l4-16l4 16h2v14l16 10v32z"],
    ["glass", arches([83, 112], 77, 13, 5) + arch(98, 40, 4) + disc(100, 55, 3)],
    ["roof", arch(95.5, 86, 14, 9)],
  ],
  hall: [
    ["white", box(62, 62, 76, 24)],
    ["roof", "M57 63q4-21 30-21h26q26 0 30 21z"],
    ["glass", arches([68, 82, 96, 110, 124], 86, 14, 8)],
  ],
  museum: [
    ["roof", box(70, 54, 60, 28)],
    ["white", "M64 52l36-16l36 16v4H64z" + boxes([69, 83, 97, 111, 125], 56, 6, 25) + box(64, 81, 72, 5)],
    ["glass", disc(100, 47, 3)],
  ],
  farm: [
    ["brick", "M72 86V60l8-13l16-8l16 8l8 13v26z"],
    [
      "white",
      box(87, 66, 18, 20) + box(93, 50, 6, 7) + boxes([124, 132, 140], 76, 1.5, 11) + box(120, 78, 26, 1.2) + box(120, 82, 26, 1.2),
    ],
    ["timber", box(89, 68, 6.5, 18) + box(96.5, 68, 6.5, 18)],
  ],
  grove: [
    ["timber", boxes([69, 84, 113, 129], 44, 3, 44) + box(99, 44, 2, 37)],
    ["tree", [disc(68, 46, 14), disc(85, 32, 16), disc(101, 42, 12), disc(115, 30, 16), disc(132, 45, 14)].join("")],
  ],
  water: [
    ["water", "M108 64q-26 5-12 12q8 5-46 24h84q12-16-12-24q-16-6-6-12z"],
    ["white", box(104, 80, 12, 0.8) + box(84, 90, 18, 0.8) + box(110, 94, 14, 0.8)],
  ],
  landscape: [
    ["tree", "M48 84Q84 30 108 48T156 84z"],
    ["lawn", "M40 86Q80 62 112 74T170 86z"],
    ["white", "M84 100q26-12 12-20q-6-5 4-9q-3 4 4 8q16 9 2 21z"],
  ],
  jail: [
    ["granite", "M76 86V52l24-14l24 14v34z"],
    ["roof", "M72 53l28-17l28 17l-1.5 2.5L100 40L73.5 55.5z" + box(96, 71, 8, 15) + boxes([83, 110], 58, 7, 8)],
    ["granite", boxes([85, 87.2, 112, 114.2], 58, 0.8, 8)],
  ],
  cemetery: [
    ["tree", fir(136, 44)],
    ["granite", arch(72, 87, 10, 11) + arch(92, 88, 17, 14) + arch(114, 86, 8, 10)],
  ],
  monument: [
    ["granite", "M100 20l4 6l2 46H94l2-46z" + box(90, 72, 20, 9) + box(85, 81, 30, 5)],
    ["roof", box(96, 74.5, 8, 4)],
  ],
};
