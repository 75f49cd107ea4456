import type { Paint } from "./paints";
import { measure, type Patch } from "./patches";

/** Where the patches' origin lies in a drawing of 200 by 100. */
export const ORIGIN = { x: 100, y: 86 };

/** Always wound the same way, so that two that overlap in one path leave no hole. */
function writeOutline({ corners }: Patch, scale: number) {
  const points: string[] = [];
  let area = 0;
  for (let at = 0; at < corners.length; at += 2) {
    const [x, y] = [corners[at]!, corners[at + 1]!];
    area += x * corners[(at + 3) % corners.length]! - y * corners[(at + 2) % corners.length]!;
    points.push(`${Math.round(10 * (ORIGIN.x + scale * x)) / 10} ${Math.round(10 * (ORIGIN.y - scale * y)) / 10}`);
  }
  return `M${(area < 0 ? points.reverse() : points).join("L")}Z`;
}

type Bounds = ReturnType<typeof measure>;

const measureOverlap = (a: Bounds, b: Bounds) => Math.min(b.right - a.left, a.right - b.left, b.top - a.bottom, a.top - b.bottom);

/** Few paths draw faster than many. A patch joins the earliest path of its paint that nothing has covered since by over `slack`. */
export function toPaths(patches: Patch[], scale = 1, slack = 0) {
  const layers: { paint: Paint; path: string; covers: Bounds[] }[] = [];
  for (const one of patches) {
    const bounds = measure([one]);
    const lowest = layers.findLastIndex(({ covers }) => covers.some((other) => measureOverlap(bounds, other) > slack));
    const layer = layers.find(({ paint }, index) => index >= lowest && paint === one.paint) ?? { paint: one.paint, path: "", covers: [] };
    if (layer.path === "") layers.push(layer);
    layer.path += writeOutline(one, scale);
    layer.covers.push(bounds);
  }
  return layers.map(({ paint, path }): [Paint, string] => [paint, path]);
}
