/** A colour that changes from one height of the drawing to another. */
export interface Fade {
  top: { y: number; colour: string };
  bottom: { y: number; colour: string };
}

/** SVG path data, filled by the non-zero rule. Colours are `#RRGGBB`. */
export interface Shape {
  path: string;
  fill: string | Fade;
}

/** Plain data, for a screen or a printed page. Shapes are painted in order, and clipped to the frame. */
export interface Drawing {
  frame: { x: number; y: number; width: number; height: number };
  shapes: Shape[];
}

export type Light = "day" | "dusk";

/** "wide" is twice as wide as tall. The others are squares around the building, and a thumbnail leaves out plants and fine lines. */
export type Format = "wide" | "square" | "thumbnail";
