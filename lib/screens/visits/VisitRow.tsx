import { View } from "react-native";
import { Emblem } from "@/components/achievements/Emblem";
import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import { MarkedText } from "@/components/visits/MarkedText";
import { VisitPreview } from "@/components/visits/VisitPreview";
import { CARD_SHADOW, CHOSEN_RING } from "@/config/palette";
import { unlockedByVisit, type AchievementStatus } from "@/models/achievements/status";
import { formatTitle } from "@/models/achievements/wording";
import { markWords } from "@/models/visits/foundWords";
import type { Visit } from "@/models/visits/visit";

interface Props {
  visit: Visit;
  placeName: string | undefined;
  words: string[];
  achievements: AchievementStatus[];
  position: number;
  chosen: boolean;
  onOpen: (id: string, position: number) => void;
}

export const VisitRow = ({ achievements, position, chosen, onOpen, ...preview }: Props) => (
  <Tappable
    testID="visit-row"
    onPress={() => onOpen(preview.visit.id, position)}
    className="mx-4 my-1 rounded-card bg-card px-4 py-3"
    aria-current={chosen}
    style={chosen ? CHOSEN_RING : CARD_SHADOW}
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
