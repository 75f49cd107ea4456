import Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "@/config/palette";
import { usePalette } from "@/hooks/useAppearance";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control around it carries the label. */
export function Icon({ name, tone = "emphasis", size = 22 }: { name: IconName; tone?: Tone; size?: number }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
