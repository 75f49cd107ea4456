import { disc } from "@/config/drawings";
import { BEADS, drawLaurel, EMBLEM_GLYPHS, ENGRAVING, STAR } from "@/config/emblemDrawings";
import type { Tone } from "@/config/palette";
import { METRICS } from "@/models/achievements/metrics";
import { getGrade, type AchievementRule } from "@/models/achievements/rules";

/** Gold as it shines, from a part's top left to its bottom right. */
export const SHEEN: [offset: number, tone: Tone][] = [
  [0, "gold-light"],
  [0.35, "gold"],
  [1, "gold-deep"],
];

export type EmblemPaint = Tone | "sheen";

/** Lines have round ends and corners. */
interface EmblemPart {
  path: string;
  fill?: EmblemPaint;
  line?: { paint: EmblemPaint; width: number; opacity?: number };
  at?: { x: number; y: number; scale: number };
}

const [HALF_LAUREL, FULL_LAUREL] = [drawLaurel(7), drawLaurel(12)];

/** A medallion of gold and enamel, which reaches as far each way from the origin. Grade by grade it gains beads, laurel, engraving and a star. */
export function drawEmblem(achievement: AchievementRule, unlocked: boolean) {
  const grade = getGrade(achievement);
  const [metal, face, beads, mark] = unlocked
    ? (["sheen", "enamel", "gold", "gold-light"] as const)
    : (["line", "tint", "edge", "muted"] as const);
  const parts: (EmblemPart | false)[] = [
    grade >= 3 && { path: grade === 3 ? HALF_LAUREL : FULL_LAUREL, fill: metal },
    { path: disc(0, 0, 36.5), fill: face, line: { paint: metal, width: 3.5 } },
    grade >= 2 && { path: BEADS, line: { paint: beads, width: 1.6 } },
    grade >= 4 && { path: ENGRAVING, line: { paint: "pane", width: 0.5, opacity: 0.35 } },
    grade >= 5 && { path: STAR, fill: metal, at: { x: 0, y: -44, scale: 1 } },
    { path: EMBLEM_GLYPHS[METRICS[achievement.metric].glyph], line: { paint: mark, width: 1.35 }, at: { x: -16.2, y: -26, scale: 1.35 } },
  ];
  return {
    reach: grade >= 3 ? 51 : 44,
    parts: parts.filter((part) => part !== false),
    /** Centred, in a line that starts at `top`. */
    number: { text: String(achievement.year ?? achievement.threshold), tone: mark, top: 6, size: 15, leading: 20 },
  };
}
