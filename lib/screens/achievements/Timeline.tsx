import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { MilestoneRow } from "@/components/achievements/AchievementRow";
import { yearOf } from "@/models/calendar";
import type { Earned } from "@/models/achievements/status";

export function Timeline({ earned }: { earned: Earned[] }) {
  const years = [...new Set(earned.map(({ award }) => yearOf(award.date)))];
  return (
    <View testID="timeline">
      {years.map((year, index) => (
        <View key={year}>
          {index > 0 && <View className="ml-[42px] h-6 w-1 bg-gold" />}
          <Card title={String(year)}>
            {earned
              .filter(({ award }) => yearOf(award.date) === year)
              .map((milestone) => (
                <MilestoneRow key={milestone.id} standing={milestone} />
              ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
