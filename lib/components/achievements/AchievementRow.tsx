import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { achievementRoute } from "@/hooks/routes";
import { useLargeText } from "@/hooks/useAppearance";
import { progressOf, titleOf, whenAndWhere } from "@/models/achievements/wording";
import { isEarned, type Standing } from "@/models/achievements/status";
import { Tappable } from "../ui/Button";
import { Emblem } from "./Emblem";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Words } from "../ui/AppText";

interface Props {
  standing: Standing;
  /** Above the title, such as "Latest". */
  eyebrow?: string;
  /** Replaces the date and place, or the progress. */
  caption?: string;
}

export function MilestoneLine({ standing, eyebrow, caption, children }: Props & { children?: ReactNode }) {
  const earned = isEarned(standing);
  const largeText = useLargeText();
  const detail = (
    <>
      <Words kind="caption" tone="muted">
        {caption ?? (earned ? whenAndWhere(standing) : progressOf(standing))}
      </Words>
      {!earned && <ProgressBar value={standing.progress} of={standing.threshold} />}
    </>
  );
  return (
    <View className="gap-1">
      <View className={`flex-row items-center ${largeText ? "gap-2" : "gap-3"}`}>
        <Emblem milestone={standing} earned={earned} size={56} />
        <View className="flex-1 gap-0.5">
          {eyebrow && (
            <Words kind="label" tone={earned ? "gold-ink" : "emphasis"}>
              {eyebrow}
            </Words>
          )}
          <Words kind="strong">{titleOf(standing)}</Words>
          {!largeText && detail}
        </View>
        {!largeText && children}
      </View>
      {largeText && detail}
    </View>
  );
}

/** Leads to the milestone's detail. */
export const MilestoneRow = (props: Props) => (
  <Tappable onPress={() => router.navigate(achievementRoute(props.standing.id))}>
    <MilestoneLine {...props}>
      <Icon name="chevron-forward" tone="edge" />
    </MilestoneLine>
  </Tappable>
);
