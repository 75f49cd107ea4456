import { isYearly } from "@/models/achievements/metrics";
import type { AchievementStatus } from "@/models/achievements/status";
import { ProgressBar } from "../ui/ProgressBar";

export const AchievementProgress = ({ achievement: { unlock, metric, progress, threshold } }: { achievement: AchievementStatus }) =>
  !unlock && !isYearly(metric) && <ProgressBar value={progress} of={threshold} />;
