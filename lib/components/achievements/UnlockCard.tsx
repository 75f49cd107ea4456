import { ScrollView, useWindowDimensions, View } from "react-native";
import { FLOATING_SHADOW } from "@/config/palette";
import { useToday } from "@/hooks/useToday";
import { announcementOf, titleOf } from "@/models/achievements/wording";
import type { UnlockedAchievement } from "@/models/achievements/status";
import { Button, IconButton } from "../ui/Button";
import { useSpoken } from "@/hooks/useSpoken";
import { AchievementLine } from "./AchievementRow";
import { Heading } from "../ui/AppText";

export interface UnlockCardProps {
  unlocks: UnlockedAchievement[];
  onOpen: () => void;
  onDismiss: () => void;
}

export function UnlockCard({ unlocks, onOpen, onDismiss }: UnlockCardProps) {
  const today = useToday();
  const { height } = useWindowDimensions();
  const heading = unlocks.length === 1 ? "Achievement reached" : `${unlocks.length}\u00a0achievements`;
  useSpoken([`${heading}.`, ...unlocks.map((status) => `${titleOf(status)}. ${announcementOf(status, today)}`)].join(" "));

  return (
    <View
      role="alert"
      testID="unlock-card"
      className="gap-2 rounded-card border-2 border-gold bg-gold-tint pb-3"
      style={[FLOATING_SHADOW, { maxHeight: height * 0.74 }]}
    >
      <View className="flex-row items-center pl-3 pt-1">
        <Heading kind="compact" tone="gold-ink" className="flex-1">
          {heading}
        </Heading>
        <IconButton label="Dismiss" icon="close" look="bare" onPress={onDismiss} />
      </View>
      <ScrollView tabIndex={0} persistentScrollbar>
        <View className="gap-3 px-3 pb-1">
          {unlocks.map((unlock) => (
            <AchievementLine key={unlock.id} achievement={unlock} caption={announcementOf(unlock, today)} />
          ))}
        </View>
      </ScrollView>
      <Button label="View" aria-label="View achievements" className="mx-3" onPress={onOpen} />
    </View>
  );
}
