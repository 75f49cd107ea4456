import "./fontEncodings";
import { create, type Font } from "fontkit";
import { readBookFont, type Face } from "@/device/files/bookFonts";

export type Fonts = Record<Face, { bytes: Uint8Array; has: (character: string) => boolean }>;

async function loadFont(face: Face) {
  const bytes = await readBookFont(face);
  const font = create(bytes) as Font;
  return { bytes, has: (character: string) => font.hasGlyphForCodePoint(character.codePointAt(0)!) };
}

export const loadFonts = async (): Promise<Fonts> => ({
  regular: await loadFont("regular"),
  italic: await loadFont("italic"),
  bold: await loadFont("bold"),
  emoji: await loadFont("emoji"),
});
