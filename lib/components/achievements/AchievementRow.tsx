import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { achievementRoute } from "@/hooks/routes";
import { useIsCramped } from "@/hooks/useRoom";
import { formatProgress, formatTitle, markKept, whenAndWhere } from "@/models/achievements/wording";
import { isUnlocked, type AchievementStatus } from "@/models/achievements/status";
import { Tappable } from "../ui/Tappable";
import { Emblem } from "./Emblem";
import { Icon } from "../ui/Icon";
import { AchievementProgress } from "./AchievementProgress";
import { AppText } from "../ui/AppText";

interface Props {
  achievement: AchievementStatus;
  /** Above the title, such as "Latest". */
  eyebrow?: string;
  /** Replaces the date and place, or the progress. */
  caption?: string;
}

export function AchievementLine({ achievement, eyebrow, caption, children }: Props & { children?: ReactNode }) {
  const unlocked = isUnlocked(achievement);
  const isCramped = useIsCramped();
  const detail = (
    <>
      <AppText kind="caption" tone="muted">
        {markKept(achievement, caption ?? (unlocked ? whenAndWhere(achievement) : formatProgress(achievement)))}
      </AppText>
      <AchievementProgress achievement={achievement} />
    </>
  );
  return (
    <View className="gap-1">
      <View className={`flex-row items-center ${isCramped ? "gap-2" : "gap-3"}`}>
        <Emblem achievement={achievement} unlocked={unlocked} size={56} />
        <View className="flex-1 gap-0.5">
          {eyebrow && (
            <AppText kind="label" tone={unlocked ? "gold-ink" : "emphasis"}>
              {eyebrow}
            </AppText>
          )}
          <AppText kind="strong">{formatTitle(achievement)}</AppText>
          {!isCramped && detail}
        </View>
        {!isCramped && children}
      </View>
      {isCramped && detail}
    </View>
  );
}

/** Leads to the achievement's detail. */
export const AchievementRow = (props: Props) => (
  <Tappable onPress={() => router.navigate(achievementRoute(props.achievement.id))}>
    <AchievementLine {...props}>
      <Icon name="chevron-forward" tone="edge" />
    </AchievementLine>
  </Tappable>
);
