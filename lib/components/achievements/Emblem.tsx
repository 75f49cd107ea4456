import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Polygon, Rect, Text } from "react-native-svg";
import { GLYPHS, type Glyph } from "@/config/drawings";
import { FONTS } from "@/config/palette";
import { usePalette } from "@/hooks/useAppearance";
import type { Metric, AchievementRule } from "@/models/achievements/rules";

const GLYPH_OF: Record<Metric, Glyph> = {
  visits: "temple",
  temples_distinct: "spires",
  ordinances: "rings",
  historic_distinct: "historic",
};

/** A star around (32, 31) that gains four rays with each tier. */
function raysOf(tier: number) {
  const corners = 2 * (4 + 4 * tier);
  return Array.from({ length: corners }, (_, corner) => {
    const radius = corner % 2 ? 25.5 : 30.5;
    const angle = (2 * Math.PI * corner) / corners;
    return `${(32 + radius * Math.sin(angle)).toFixed(2)},${(31 - radius * Math.cos(angle)).toFixed(2)}`;
  }).join(" ");
}

interface Props {
  achievement: AchievementRule;
  unlocked: boolean;
  size: number;
}

export const Emblem = memo(function Emblem({ achievement: { metric, tier, threshold }, unlocked, size }: Props) {
  const palette = usePalette();
  const [rim, face, mark, plaque, figure] = unlocked
    ? [palette["gold-deep"], palette.gold, palette["on-gold"], palette["on-gold"], palette.gold]
    : [palette.line, palette.tint, palette.edge, palette.muted, palette.card];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Polygon points={raysOf(tier)} fill={rim} />
        <Circle cx={32} cy={31} r={23} fill={face} />
        <Circle cx={32} cy={31} r={20.5} fill="none" stroke={rim} strokeWidth={0.75} />
        <G transform="translate(18.2 15) scale(1.15)">
          {GLYPHS[GLYPH_OF[metric]].map((path) => (
            <Path key={path} d={path} fill={mark} fillRule="evenodd" />
          ))}
        </G>
        <Rect x={17} y={47} width={30} height={16} rx={8} fill={plaque} />
        <Text x={32} y={59.2} fontSize={11.5} fontFamily={FONTS.strong} textAnchor="middle" fill={figure}>
          {threshold}
        </Text>
      </Svg>
    </View>
  );
});
