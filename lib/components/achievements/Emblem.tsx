import { useId } from "react";
import { Text, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { BEADS, EMBLEM_GLYPHS, ENGRAVING, drawLaurel, STAR } from "@/config/emblemDrawings";
import { usePalette } from "@/hooks/useAppearance";
import { METRICS } from "@/models/achievements/metrics";
import { getGrade, type AchievementRule } from "@/models/achievements/rules";

const [HALF_LAUREL, FULL_LAUREL] = [drawLaurel(7), drawLaurel(12)];

/** A medallion of gold and enamel. Grade by grade it gains beads, laurel, engraving and a star. */
export function Emblem({ achievement, unlocked, size }: { achievement: AchievementRule; unlocked: boolean; size: number }) {
  const palette = usePalette();
  const sheen = useId();
  const grade = getGrade(achievement);
  const reach = grade >= 3 ? 51 : 44;
  const unit = size / (2 * reach);
  const [metal, face, mark] = unlocked
    ? [`url(#${sheen})`, palette.enamel, palette["gold-light"]]
    : [palette.line, palette.tint, palette.muted];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
        {unlocked && (
          <Defs>
            <LinearGradient id={sheen} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palette["gold-light"]} />
              <Stop offset="0.35" stopColor={palette.gold} />
              <Stop offset="1" stopColor={palette["gold-deep"]} />
            </LinearGradient>
          </Defs>
        )}
        {grade >= 3 && <Path d={grade === 3 ? HALF_LAUREL : FULL_LAUREL} fill={metal} />}
        <Circle r={36.5} fill={face} stroke={metal} strokeWidth={3.5} />
        {grade >= 2 && <Path d={BEADS} stroke={unlocked ? palette.gold : palette.edge} strokeWidth={1.6} strokeLinecap="round" />}
        {grade >= 4 && <Path d={ENGRAVING} stroke={palette.pane} strokeWidth={0.5} strokeOpacity={0.35} />}
        {grade >= 5 && <Path d={STAR} transform="translate(0 -44)" fill={metal} />}
        <Path
          d={EMBLEM_GLYPHS[METRICS[achievement.metric].glyph]}
          transform="translate(-16.2 -26) scale(1.35)"
          fill="none"
          stroke={mark}
          strokeWidth={1.35}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {/* Outside the drawing, whose text loses its font when a browser makes a picture of it. */}
      <Text
        allowFontScaling={false}
        className="absolute w-full text-center font-strong"
        style={{ top: size / 2 + 6 * unit, fontSize: 15 * unit, lineHeight: 20 * unit, color: mark }}
      >
        {achievement.year ?? achievement.threshold}
      </Text>
    </View>
  );
}
