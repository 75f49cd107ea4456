import type { Light } from "./drawing";

/** From the sunlit edge to the deepest shadow. */
const STONES = {
  white: { day: ["#FFFFFF", "#FAF6EC", "#CFD5E2", "#A5B0C8"], dusk: ["#FFF7E2", "#F1E4CD", "#B3A9B8", "#857F9F"] },
  cream: { day: ["#FFF9E8", "#F5E6C4", "#D3BFA2", "#AE9A88"], dusk: ["#FFF0CB", "#EED6A8", "#B39C93", "#85748A"] },
  grey: { day: ["#FFFDF8", "#EBE7DF", "#B4B5BF", "#83889B"], dusk: ["#F6EEDC", "#D9D1C5", "#9A96A8", "#706F8E"] },
  tan: { day: ["#F8E8CC", "#E3C69C", "#BB9B7E", "#957865"], dusk: ["#F8E0B4", "#DCBA8B", "#A0837A", "#755F6E"] },
  rose: { day: ["#FFEFE4", "#F0CFBC", "#CBA39D", "#A37F84"], dusk: ["#FDE5CF", "#E8C1A9", "#AB8891", "#7E6580"] },
  brick: { day: ["#F8EEDC", "#BC6A4E", "#934F42", "#6F3B39"], dusk: ["#F6E2C0", "#B4664A", "#7C4545", "#57333F"] },
};

const OTHERS = {
  glass: { day: "#4C6A92", dusk: "#FFC24D" },
  roof: { day: "#4F5E78", dusk: "#3A4263" },
  roofShade: { day: "#3A475F", dusk: "#292F4D" },
  gold: { day: "#E9B53E", dusk: "#FFD36B" },
  goldShade: { day: "#B9852A", dusk: "#CF9838" },
  blue: { day: "#4F8CA8", dusk: "#4A7595" },
  blueShade: { day: "#376A88", dusk: "#325277" },
  white: { day: "#FFFDF7", dusk: "#F6EBD6" },
  whiteShade: { day: "#CFD5E2", dusk: "#B3A9B8" },
  brick: { day: "#B8654B", dusk: "#8E5044" },
  timber: { day: "#A3744F", dusk: "#77553F" },
  granite: { day: "#8F99A8", dusk: "#8792A5" },
  water: { day: "#6DB0CE", dusk: "#39548C" },
  sea: { day: "#3F8FB5", dusk: "#263C6E" },
  cloud: { day: "#FFFFFF", dusk: "#8C76A0" },
  sun: { day: "#FFF6DA", dusk: "#F7ECCB" },
  snow: { day: "#F3F6FB", dusk: "#9A93B8" },
  far: { day: "#8FA9CC", dusk: "#4A4A7C" },
  farShade: { day: "#7690B9", dusk: "#3A3C6B" },
  hill: { day: "#7FA99B", dusk: "#2E4160" },
  lawn: { day: "#86B070", dusk: "#27464A" },
  lawnShade: { day: "#6C9C63", dusk: "#1E3940" },
  leaf: { day: "#4F8A62", dusk: "#1C3A41" },
  tree: { day: "#2F6650", dusk: "#122932" },
  wheat: { day: "#E2C679", dusk: "#55505C" },
  sand: { day: "#E5BF8C", dusk: "#574459" },
  rock: { day: "#D08A63", dusk: "#6A4360" },
  rockShade: { day: "#B06E58", dusk: "#4E3353" },
  path: { day: "#EFE6D0", dusk: "#7F7784" },
  heath: { day: "#A2B3A6", dusk: "#2E403F" },
};

export type Paint = keyof typeof OTHERS | "trim" | "wall" | "shade" | "deep";

export const SKIES = {
  clear: { day: ["#3F7FC4", "#C4DDEB"], dusk: ["#131D47", "#B9728A"] },
  warm: { day: ["#2F86BE", "#B5E0E2"], dusk: ["#181B4A", "#DB8468"] },
  even: { day: ["#C9D3E0", "#E8ECF1"], dusk: ["#1A2338", "#36425C"] },
};

/** A stone that this release does not know is white. */
export function mixPaints(stone: string, light: Light) {
  const [trim, wall, shade, deep] = (Object.entries(STONES).find(([name]) => name === stone)?.[1] ?? STONES.white)[light];
  const others = Object.entries(OTHERS).map(([paint, colours]) => [paint, colours[light]]);
  return { ...Object.fromEntries(others), trim, wall, shade, deep } as Record<Paint, string>;
}
