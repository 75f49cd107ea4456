// The book's fonts, from this computer's disk. On a phone they are assets of the app.
import { readFileSync } from "node:fs";

const FONT_FILES = {
  regular: "noto-serif/400Regular/NotoSerif_400Regular.ttf",
  italic: "noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf",
  bold: "noto-serif/600SemiBold/NotoSerif_600SemiBold.ttf",
  emoji: "noto-emoji/400Regular/NotoEmoji_400Regular.ttf",
};

export const readBookFont = async (face: keyof typeof FONT_FILES) =>
  new Uint8Array(readFileSync(`node_modules/@expo-google-fonts/${FONT_FILES[face]}`));
