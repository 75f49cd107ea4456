// The screens' drawings, as a PDF's vectors.
import { PALETTES } from "@/config/palette";
import { drawEmblem, SHEEN, type EmblemPaint } from "@/drawings/drawEmblem";
import type { Shape } from "@/drawings/drawing";
import { drawPlace } from "@/drawings/drawPlace";
import type { AchievementRule } from "@/models/achievements/rules";
import type { Place } from "@/models/places/place";
import type { Box } from "../layout/strips";
import { findBaseline } from "../type/typesetter";

export const ON_ONE_LINE = { lineBreak: false, baseline: "alphabetic" } as const;

/** The drawing stands on the foot of the box. In an arch, its sky goes on to the top. */
export function printPlace(document: PDFKit.PDFDocument, place: Place, shape: "wide" | "arch", { x, y, width, height }: Box) {
  const { frame, shapes } = drawPlace(place, "day", shape === "wide" ? "wide" : "square");
  const scale = width / frame.width;
  const toPaint = ({ fill }: Shape) =>
    typeof fill === "string"
      ? fill
      : document.linearGradient(0, fill.top.y, 0, fill.bottom.y).stop(0, fill.top.colour).stop(1, fill.bottom.colour);
  const radius = width / 2;
  document.save().translate(x, y);
  if (shape === "wide") document.rect(0, 0, width, height);
  else document.path(`M0 ${height}V${radius}A${radius} ${radius} 0 0 1 ${width} ${radius}V${height}Z`);
  document
    .clip()
    .translate(0, height)
    .scale(scale)
    .translate(-frame.x, -frame.y - frame.height);
  if (shape === "arch")
    document
      .fillColor(toPaint(shapes[0]!))
      .rect(frame.x, frame.y + 1, frame.width, -frame.height)
      .fill();
  for (const one of shapes) document.fillColor(toPaint(one)).path(one.path).fill();
  document.restore();
}

export function printEmblem(document: PDFKit.PDFDocument, achievement: AchievementRule, x: number, y: number, size: number) {
  const { reach, parts, number } = drawEmblem(achievement, true);
  const toPaint = (paint: EmblemPaint) =>
    paint === "sheen"
      ? SHEEN.reduce<PDFKit.PDFGradient>(
          (sheen, [offset, tone]) => sheen.stop(offset, PALETTES.light[tone]),
          document.linearGradient(-reach, -reach, reach, reach)
        )
      : PALETTES.light[paint];
  document
    .save()
    .translate(x + size / 2, y + size / 2)
    .scale(size / (2 * reach))
    .lineCap("round")
    .lineJoin("round");
  for (const { path, fill, line, at } of parts) {
    document.save();
    if (at) document.translate(at.x, at.y).scale(at.scale);
    if (fill) document.fillColor(toPaint(fill)).path(path).fill();
    if (line) document.strokeColor(toPaint(line.paint), line.opacity).lineWidth(line.width).path(path).stroke();
    document.restore();
  }
  document.font("bold", number.size).fillColor(toPaint(number.tone));
  document.text(number.text, -document.widthOfString(number.text) / 2, number.top + findBaseline(number), ON_ONE_LINE).restore();
}
