import type { Place } from "@/models/places/place";
import type { Design } from "../layout/design";
import type { Box, Mark, Strip } from "../layout/strips";
import type { PhotoSize } from "../photos";

/** A picture's height, as a share of the page's. Within these, it takes the room that its page has. */
const [LEAST_HEIGHT, MOST_HEIGHT] = [0.27, 0.6];

/** A small photo is not enlarged until it blurs: 110 pixels to the inch. */
const MOST_POINTS_PER_PIXEL = 72 / 110;

function setPicture({ main }: Design, aspect: number, [least, tallest]: [number, number], toMark: (box: Box) => Mark): Strip {
  const most = Math.min(tallest, main.width / aspect);
  const height = Math.min(least, most);
  const marksAt = (tall: number) => [toMark({ x: main.x, y: 0, width: tall * aspect, height: tall })];
  return { height, marks: marksAt(height), growth: { most, marksAt } };
}

export function setPhoto(design: Design, photo: string, { width, height }: PhotoSize) {
  // An upright photo needs more height to be as large as a wide one.
  const least = LEAST_HEIGHT * design.height * (height > width ? 4 / 3 : 1);
  const most = Math.min(MOST_HEIGHT * design.height, height * MOST_POINTS_PER_PIXEL);
  return setPicture(design, width / height, [least, most], (box) => ({ kind: "photo", photo, ...box }));
}

export const setDrawing = (design: Design, place: Place) =>
  setPicture(design, 2, [design.main.width / 3, Infinity], (box) => ({ kind: "place", place, shape: "wide", ...box }));
