import type { ReactNode } from "react";
import { View } from "react-native";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { Heading } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LongList } from "@/components/ui/LongList";
import { VisitLink } from "@/components/visits/VisitLink";
import { buildLifeStory, type AchievementStatus } from "@/models/achievements/status";
import type { StoredVisit } from "@/models/visits/visit";

interface Props {
  header: ReactNode;
  achievements: AchievementStatus[];
  starred: StoredVisit[];
}

export const Timeline = ({ header, achievements, starred }: Props) => (
  <LongList
    testID="timeline"
    scrollResetKey=""
    data={buildLifeStory(achievements, starred)}
    getItemType={(entry) => (typeof entry === "number" ? "year" : "visit" in entry ? "visit" : "achievement")}
    contentContainerStyle={{ paddingBottom: 16 }}
    ListHeaderComponent={<View className="px-4 pt-4">{header}</View>}
    renderItem={({ item }) =>
      typeof item === "number" ? (
        <Heading className="px-8 pt-4">{item}</Heading>
      ) : (
        <View className="px-4">
          <View className="ml-[42px] h-3 w-1 bg-band" />
          <Card className="py-3">
            {"visit" in item ? <VisitLink visit={item.visit} /> : <AchievementRow achievement={item.achievement} />}
          </Card>
        </View>
      )
    }
  />
);
