import { useId } from "react";
import { Text, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { drawEmblem, SHEEN, type EmblemPaint } from "@/drawings/drawEmblem";
import { usePalette } from "@/hooks/useAppearance";
import type { AchievementRule } from "@/models/achievements/rules";

export function Emblem({ achievement, unlocked, size }: { achievement: AchievementRule; unlocked: boolean; size: number }) {
  const palette = usePalette();
  const sheen = useId();
  const { reach, parts, number } = drawEmblem(achievement, unlocked);
  const unit = size / (2 * reach);
  const toPaint = (paint?: EmblemPaint) => (paint === "sheen" ? `url(#${sheen})` : paint ? palette[paint] : "none");
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
        {unlocked && (
          <Defs>
            <LinearGradient id={sheen} x1="0" y1="0" x2="1" y2="1">
              {SHEEN.map(([offset, tone]) => (
                <Stop key={tone} offset={offset} stopColor={palette[tone]} />
              ))}
            </LinearGradient>
          </Defs>
        )}
        {parts.map(({ path, fill, line, at }, index) => (
          <Path
            key={index}
            d={path}
            transform={at && [at.scale, 0, 0, at.scale, at.x, at.y]}
            fill={toPaint(fill)}
            stroke={toPaint(line?.paint)}
            strokeWidth={line?.width}
            strokeOpacity={line?.opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {/* Outside the drawing, whose text loses its font when a browser makes a picture of it. */}
      <Text
        allowFontScaling={false}
        className="absolute w-full text-center font-strong"
        style={{
          top: size / 2 + number.top * unit,
          fontSize: number.size * unit,
          lineHeight: number.leading * unit,
          color: palette[number.tone],
        }}
      >
        {number.text}
      </Text>
    </View>
  );
}
