import { useColorScheme } from "react-native";
import { PALETTES } from "@/config/palette";

/** Colours for what class names cannot reach: icons, drawings and native controls. */
export const usePalette = () => PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
