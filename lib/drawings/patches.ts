// Everything is drawn from flat patches. x is 0 in the middle, y is 0 on the ground and grows upward.
import type { Paint } from "./paints";

export interface Patch {
  paint: Paint;
  /** x, y, x, y, … */
  corners: number[];
  /** Too small to show in a thumbnail. */
  isFine?: boolean;
}

/** Painted in order, however it is nested. */
export type Figure = Patch | Figure[];

export const flatten = (figure: Figure): Patch[] => (Array.isArray(figure) ? figure.flatMap(flatten) : [figure]);

export const patch = (paint: Paint, ...corners: number[]): Patch => ({ paint, corners });

/** By the middle of its foot, as every part is placed. */
export const rect = (paint: Paint, x: number, y: number, width: number, height: number, topWidth = width) =>
  patch(paint, x - width / 2, y, x + width / 2, y, x + topWidth / 2, y + height, x - topWidth / 2, y + height);

/** The corners along a line, as `along` goes from 0 to 1. */
export const trace = (steps: number, locate: (along: number) => [number, number]) =>
  Array.from({ length: steps + 1 }, (_, step) => locate(step / steps)).flat();

/** Anticlockwise from the right, through that share of a turn. */
export const arc = (x: number, y: number, across: number, up: number, turns = 0.5) =>
  trace(Math.ceil(turns * Math.min(36, 10 + 3 * across)), (along) => [
    x + across * Math.cos(2 * Math.PI * turns * along),
    y + up * Math.sin(2 * Math.PI * turns * along),
  ]);

export const oval = (paint: Paint, x: number, y: number, across: number, up = across) => patch(paint, ...arc(x, y, across, up, 1));

export const fine = (figure: Figure) => flatten(figure).map((one) => ({ ...one, isFine: true }));

export const repaint = (paints: Partial<Record<Paint, Paint>>, figure: Figure) =>
  flatten(figure).map((one) => ({ ...one, paint: paints[one.paint] ?? one.paint }));

/** That many positions, evenly around a middle. */
export const row = (count: number, gap: number, middle = 0) =>
  Array.from({ length: count }, (_, index) => middle + gap * (index - (count - 1) / 2));

export const bothSides = (...xs: number[]) => xs.flatMap((x) => [-x, x]);

export function measure(patches: Patch[]) {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { corners } of patches)
    for (let at = 0; at < corners.length; at += 2) {
      bounds.left = Math.min(bounds.left, corners[at]!);
      bounds.right = Math.max(bounds.right, corners[at]!);
      bounds.bottom = Math.min(bounds.bottom, corners[at + 1]!);
      bounds.top = Math.max(bounds.top, corners[at + 1]!);
    }
  return bounds;
}
