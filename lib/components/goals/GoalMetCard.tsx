import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { useAnnounce } from "@/hooks/useAnnounce";
import { describeTarget, type Goal } from "@/models/goals/goal";
import { formatList } from "@/models/wording";
import { MomentCard } from "../messages/MomentCard";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export function GoalMetCard({ goals, onDismiss }: { goals: Goal[]; onDismiss: () => void }) {
  const heading = goals.length === 1 ? t`You met your goal` : t`You met your goals`;
  const targets = formatList(goals.map(describeTarget));
  useAnnounce(`${heading}: ${targets}`);
  return (
    <MomentCard testID="goal-card" heading={heading} onDismiss={onDismiss}>
      <View className="items-center gap-2 pb-2">
        <View className="h-20 w-20 items-center justify-center rounded-full border-[6px] border-tint bg-emphasis">
          <Icon name="flag" tone="on-emphasis" size={36} />
        </View>
        <AppText kind="compact" className="text-center">
          {targets}
        </AppText>
      </View>
    </MomentCard>
  );
}
