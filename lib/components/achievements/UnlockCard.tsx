import { router } from "expo-router";
import { ScrollView, View } from "react-native";
import { FLOATING_SHADOW } from "@/config/palette";
import { achievementRoute } from "@/hooks/routes";
import { useLargeText } from "@/hooks/useAppearance";
import { useSpoken } from "@/hooks/useSpoken";
import { useToday } from "@/hooks/useToday";
import { toAnnounce, type UnlockedAchievement } from "@/models/achievements/status";
import { announcementOf, titleOf } from "@/models/achievements/wording";
import { AppText, Heading } from "../ui/AppText";
import { Button, IconButton } from "../ui/Button";
import { AchievementLine } from "./AchievementRow";

export function UnlockCard({ achievements, onDismiss }: { achievements: UnlockedAchievement[]; onDismiss: () => void }) {
  const today = useToday();
  const only = achievements.length === 1 ? achievements[0] : undefined;
  const titlesOnly = useLargeText() && !only;
  const heading = only ? "Achievement reached" : `${achievements.length}\u00a0achievements`;
  const listed = toAnnounce(achievements);
  useSpoken([`${heading}.`, ...listed.map((achievement) => `${titleOf(achievement)}. ${announcementOf(achievement, today)}`)].join(" "));

  function open() {
    onDismiss();
    router.navigate(only ? achievementRoute(only.id) : "/achievements");
  }

  return (
    <View
      role="alert"
      testID="unlock-card"
      className="shrink gap-2 rounded-card border-2 border-gold bg-gold-tint pb-3"
      style={FLOATING_SHADOW}
    >
      <View className="flex-row items-center pl-3 pt-1">
        <Heading kind="compact" tone="gold-ink" className="flex-1">
          {heading}
        </Heading>
        <IconButton label="Dismiss" icon="close" look="bare" onPress={onDismiss} />
      </View>
      <ScrollView tabIndex={0} persistentScrollbar>
        <View className="gap-3 px-3 pb-1">
          {listed.map((achievement) =>
            titlesOnly ? (
              <AppText key={achievement.id} kind="label">
                {titleOf(achievement)}
              </AppText>
            ) : (
              <AchievementLine key={achievement.id} achievement={achievement} caption={announcementOf(achievement, today)} />
            )
          )}
        </View>
      </ScrollView>
      <Button label={only ? "View" : `View all ${achievements.length}`} className="mx-3" onPress={open} />
    </View>
  );
}
