import { memo } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { disc } from "@/config/drawings";
import type { Tone } from "@/config/palette";
import { usePalette } from "@/hooks/useAppearance";
import type { OwnCategory } from "@/models/places/place";

type Shape = [Tone, path: string];

const arch = (x: number, bottom: number, height: number, width = 4) =>
  `M${x} ${bottom}v${-height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height}z`;
const fir = (x: number, height: number) => `M${x} ${86 - height}l${height / 4} ${height}h${-height / 2}z`;

// On a 200 by 100 grid. Each building fits the middle square, which is all that a thumbnail shows.
const LANDSCAPE: Shape[] = [
  ["cloud", "M22 30a6 6 0 0 1 5-9a9 9 0 0 1 17-1a5 5 0 0 1 3 10zM132 36a5 5 0 0 1 4-8a8 8 0 0 1 15-1a4.5 4.5 0 0 1 3 9z"],
  ["hill", "M0 66L26 47l20 14l22-17l40 26l38-22l22 12l18-9l14 11V100H0z"],
  ["lawn", "M0 83Q100 75 200 83V100H0z"],
  ["tree", fir(18, 26) + fir(32, 34) + fir(56, 22) + fir(144, 22) + fir(168, 32) + fir(183, 24)],
];

const BUILDINGS: Record<OwnCategory, Shape[]> = {
  temple: [
    ["stone", "M100 8l3 24h2.5v10H110v8h5v7h19v26h3v3H63v-3h3V57h19v-7h5v-8h4.5V32H97zM96 86h8l8 14H88z"],
    ["pane", [71, 79, 117, 125].map((x) => arch(x, 78, 12)).join("") + arch(98, 43, 5) + disc(100, 54, 3)],
    ["roof", arch(95.5, 83, 15, 9)],
  ],
  historic: [
    ["stone", "M114 33h8v16h-8z"],
    ["timber", "M71 58h58v28H71z"],
    ["roof", "M64 60l13-19h46l13 19zM95 86V67h11v19zM71 65.5h24v.8H71zM106 65.5h23v.8h-23zM71 79h24v.8H71zM106 79h23v.8h-23z"],
    ["stone", "M78 68h10v8H78zM113 68h10v8h-10z"],
  ],
  visitors_center: [
    ["stone", "M66 58h68v25h3v3H63v-3h3zM84 50a16 16 0 0 1 32 0v4H84zM96 86h8l8 14H88z"],
    ["roof", "M62 53h76v5H62z"],
    ["pane", [71, 83, 95, 107, 119].map((x) => `M${x} 63h10v20h-10z`).join("") + disc(100, 45, 4)],
  ],
  other: [],
};

export const CategoryArt = memo(function CategoryArt({ category }: { category: OwnCategory }) {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={100} fill={palette.sky} />
      {[...LANDSCAPE, ...BUILDINGS[category]].map(([tone, path], index) => (
        <Path key={index} d={path} fill={palette[tone]} />
      ))}
    </Svg>
  );
});
