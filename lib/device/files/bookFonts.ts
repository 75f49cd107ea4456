import { NotoEmoji_400Regular } from "@expo-google-fonts/noto-emoji/400Regular";
import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { NotoSerif_400Regular_Italic } from "@expo-google-fonts/noto-serif/400Regular_Italic";
import { NotoSerif_600SemiBold } from "@expo-google-fonts/noto-serif/600SemiBold";
import { readAsset } from "./readAsset";

const FONT_FILES = {
  regular: NotoSerif_400Regular,
  italic: NotoSerif_400Regular_Italic,
  bold: NotoSerif_600SemiBold,
  emoji: NotoEmoji_400Regular,
};

export type Face = keyof typeof FONT_FILES;

export const readBookFont = (face: Face) => readAsset(FONT_FILES[face]);
