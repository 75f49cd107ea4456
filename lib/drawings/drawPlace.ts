import { PALETTES } from "@/config/palette";
import { getDrawing } from "@/config/placeDrawings";
import type { Place } from "@/models/places/place";
import { getDrawingSubject } from "@/models/places/wording";
import type { Drawing, Format, Light } from "./drawing";

export function drawPlace(place: Place, light: Light, format: Format): Drawing {
  const { background, foreground } = getDrawing(getDrawingSubject(place));
  const palette = light === "day" ? PALETTES.light : PALETTES.dark;
  return {
    frame: format === "wide" ? { x: 0, y: 0, width: 200, height: 100 } : { x: 50, y: 0, width: 100, height: 100 },
    shapes: [...background, ...foreground].map(([tone, path]) => ({ path, fill: palette[tone], opacity: 1 })),
  };
}
