import { router } from "expo-router";
import { View } from "react-native";
import { Emblem } from "@/components/achievements/Emblem";
import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import { MarkedText } from "@/components/visits/MarkedText";
import { VisitPreview } from "@/components/visits/VisitPreview";
import { CARD_SHADOW } from "@/config/palette";
import { visitRoute } from "@/hooks/routes";
import { unlockedByVisit, type AchievementStatus } from "@/models/achievements/status";
import { formatTitle } from "@/models/achievements/wording";
import { markWords } from "@/models/visits/foundWords";
import type { Visit } from "@/models/visits/visit";

interface Props {
  visit: Visit;
  placeName: string | undefined;
  words: string[];
  achievements: AchievementStatus[];
}

export const VisitRow = ({ achievements, ...preview }: Props) => (
  <Tappable
    testID="visit-row"
    onPress={() => router.navigate(visitRoute(preview.visit.id))}
    className="mx-4 my-1 rounded-card bg-card px-4 py-3"
    style={CARD_SHADOW}
  >
    <VisitPreview {...preview}>
      {unlockedByVisit(achievements, preview.visit.id).map((achievement) => (
        <View key={achievement.id} className="mt-1 flex-row items-center gap-2">
          <Emblem achievement={achievement} unlocked size={32} />
          <AppText kind="label" tone="gold-ink" className="flex-1">
            <MarkedText pieces={markWords(formatTitle(achievement), preview.words)} />
          </AppText>
        </View>
      ))}
    </VisitPreview>
  </Tappable>
);
