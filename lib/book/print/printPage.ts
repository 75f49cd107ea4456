import { t } from "@lingui/core/macro";
import { STAR } from "@/config/emblemDrawings";
import { PALETTES } from "@/config/palette";
import { UserFacingError } from "@/models/errors";
import { INKS, type Design } from "../layout/design";
import type { Mark } from "../layout/strips";
import { isRightHand } from "../parts/margins";
import { readForPrint } from "../photos";
import { ON_ONE_LINE, printEmblem, printPlace } from "./drawings";

const STAR_WIDTH = 12;

const nameDestination = (page: number) => `page-${page}`;

function printMark(document: PDFKit.PDFDocument, mark: Exclude<Mark, { kind: "photo" }>) {
  const { x, y } = mark;
  switch (mark.kind) {
    case "text":
      return document
        .font(mark.face, mark.size)
        .fillColor(mark.colour)
        .text(mark.text, x, y, { ...ON_ONE_LINE, characterSpacing: mark.spacing });
    case "rule":
      return document.fillColor(mark.colour).rect(x, y, mark.width, mark.weight).fill();
    case "leader":
      document.save().strokeColor(INKS.rule).lineWidth(0.9).lineCap("round").dash(0.01, { space: 4 });
      // From the right, so that the dots of all lines stand in columns.
      return document
        .moveTo(x + mark.width, y)
        .lineTo(x, y)
        .stroke()
        .restore();
    case "star":
      document
        .save()
        .translate(x + mark.size / 2, y + mark.size / 2)
        .scale(mark.size / STAR_WIDTH);
      return document.fillColor(PALETTES.light["gold-deep"]).path(STAR).fill().restore();
    case "emblem":
      return printEmblem(document, mark.achievement, x, y, mark.size);
    case "place":
      return printPlace(document, mark.place, mark.shape, mark);
    case "link":
      return document.goTo(x, y, mark.width, mark.height, nameDestination(mark.page));
  }
}

/** Adds a page. Its marks are measured from the top left of its text. */
export async function printPage(document: PDFKit.PDFDocument, { sheet, margins }: Design, marks: Mark[], number: number) {
  document.addPage({ size: [sheet.width, sheet.height], margin: 0 });
  document.addNamedDestination(nameDestination(number));
  document.translate(isRightHand(number) ? margins.inner : margins.outer, margins.top);
  for (const mark of marks) {
    if (mark.kind !== "photo") printMark(document, mark);
    else {
      const bytes = await readForPrint(mark.photo);
      if (!bytes) throw new UserFacingError(t`A photo was removed meanwhile. Try again.`);
      document.image(bytes, mark.x, mark.y, { width: mark.width, height: mark.height });
    }
  }
}
