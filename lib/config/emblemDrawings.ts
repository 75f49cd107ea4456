import { disc } from "./drawings";

const dots = (points: number[][]) => points.map(([x, y]) => `M${x} ${y}h.01`).join("");

/** Line drawings on a 24 by 24 grid. None shows anything from inside a temple. */
export const EMBLEM_GLYPHS = {
  temple: "M12 1l1.6 7.5h-3.2zM9.5 12V8.5h5V12M7.5 22V12h9v10M7.5 15H3v7M16.5 15H21v7M1.5 22h21M10.5 22v-4a1.5 1.5 0 0 1 3 0v4",
  spires: "M9.5 22V10L12 1l2.5 9v12M2.5 22v-8l2-7.5l2 7.5v8M17.5 22v-8l2-7.5l2 7.5v8M1 22h22M9.5 10h5M2.5 14h4M17.5 14h4M12 14v3.5",
  tree: "M12 22.5V9M12 17l-4-4.5M12 14.5l3.8-4M8 22.5h8M9 17.5H7a4.5 4.5 0 0 1-1.5-8.7a6.5 6.5 0 0 1 13 0a4.5 4.5 0 0 1-1.5 8.7h-2",
  wagon: `M4 13L1.5 4q10.5 3.5 21 0L20 13zM9 13L8.3 5.6M15 13l.7-7.4M10.2 17h3.6${disc(6.5, 18.5, 3.6)}${disc(17.5, 18.5, 3.6)}M6.5 18.5h.01M17.5 18.5h.01`,
  book: "M12 6.5Q7.5 3 1.5 4.5v14.5q6-1.5 10.5 2q4.5-3.5 10.5-2V4.5Q16.5 3 12 6.5V21M5 9q2 0 4 1M5 13q2 0 4 1M19 9q-2 0-4 1M19 13q-2 0-4 1",
  globe: `${disc(12, 12, 10.3)}M12 1.7c-6.5 5-6.5 15.6 0 20.6c6.5-5 6.5-15.6 0-20.6M2.6 8.3h18.8M2.6 15.7h18.8`,
  water: `M12 1.5c-5.5 6.5-3.5 10 0 10s5.5-3.5 0-10${[16, 21].map((y) => `M1.5 ${y}q2.6-2.6 5.25 0t5.25 0t5.25 0t5.25 0`).join("")}`,
  dove: "M23 8.5l-2.2-1c-1-3-5-2.5-5.6 1l-.4 1.8C11 9.5 7.5 6.5 5.5 2.5C3 8 5 13 8.8 15L1 18l3.5 4l6-3.3c7 1 10.3-3 10.3-8.7zM10.8 7.8V2q1.7 4 4.6 6",
  seedling: "M12 22V11c0-5.5 4-8 9.5-8c0 6-3.5 9-9.5 9M12 16c0-5-3.5-8-9.5-8c0 5.5 3.5 8.5 9.5 8.5M6.5 22h11",
  mountain: `M1 21.5L9.5 7l8.5 14.5M15 16.4l2.5-3.4l5.5 8.5H1M6.8 11.8l2.7 2l2.7-2${disc(18, 5.5, 3)}`,
  family: `${disc(5.5, 5, 2.8)}${disc(18.5, 5, 2.8)}${disc(12, 12.5, 2.1)}M1.5 22v-7a4 4 0 0 1 6-3.5M22.5 22v-7a4 4 0 0 0-6-3.5M8.5 22v-1.5a3.5 3.5 0 0 1 7 0V22`,
  hourglass: "M5 2h14M5 22h14M7 2c0 6.5 4 7 4 10s-4 3.5-4 10M17 2c0 6.5-4 7-4 10s4 3.5 4 10M8.2 7h7.6M9 22l3-3.5l3 3.5",
  calendar: `M2.5 4h19v18.5h-19zM2.5 8.5h19M7 1.5V5M17 1.5V5${dots([12, 15.5, 19].flatMap((y) => [6.3, 10.1, 13.9, 17.7].map((x) => [x, y])))}`,
};

export type EmblemGlyph = keyof typeof EMBLEM_GLYPHS;

// The medallion's ornaments, around the origin. Degrees run clockwise from the top.
function at(radius: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)].map((length) => Number(length.toFixed(2)));
}

const steps = (count: number) => Array.from({ length: count }, (_, index) => index);

export const BEADS = dots(steps(40).map((step) => at(32.5, step * 9)));

export const ENGRAVING = steps(60)
  .map((step) => `M${at(6, step * 6)}L${at(30, step * 6)}`)
  .join("");

export const STAR = `M${steps(10)
  .map((step) => at(step % 2 ? 2.6 : 6.2, step * 36))
  .join("L")}z`;

/** Two branches that climb from the bottom, each with that many pairs of leaves. */
export const drawLaurel = (pairs: number) =>
  steps(pairs)
    .flatMap((step) =>
      [1, -1].map((side) => {
        const point = (radius: number, along: number) => at(radius, 180 + side * (3 + step * 13 + along));
        return `M${point(42, 0)}Q${point(49, 3)} ${point(49.5, 13)}Q${point(43.5, 10)} ${point(42, 0)}Q${point(44, 10)} ${point(39.5, 17)}Q${point(37.5, 7)} ${point(42, 0)}`;
      })
    )
    .join("");
