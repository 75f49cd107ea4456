import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { yearOf } from "@/models/calendar";
import type { UnlockedAchievement } from "@/models/achievements/status";

export function Timeline({ unlocked }: { unlocked: UnlockedAchievement[] }) {
  const years = [...new Set(unlocked.map(({ unlock }) => yearOf(unlock.date)))];
  return (
    <View testID="timeline">
      {years.map((year, index) => (
        <View key={year}>
          {index > 0 && <View className="ml-[42px] h-6 w-1 bg-gold" />}
          <Card title={String(year)}>
            {unlocked
              .filter(({ unlock }) => yearOf(unlock.date) === year)
              .map((achievement) => (
                <AchievementRow key={achievement.id} achievement={achievement} />
              ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
