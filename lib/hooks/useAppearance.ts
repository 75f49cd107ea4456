import { useColorScheme } from "react-native";
import { PALETTES } from "@/config/palette";
import { useTextScale } from "@/device/textScale";

/** Colours for what class names cannot reach: icons, drawings and native controls. */
export const usePalette = () => PALETTES[useColorScheme() === "dark" ? "dark" : "light"];

/** Whether text is large enough that side-by-side layouts should stack. */
export const useLargeText = () => useTextScale() >= 1.4;
