import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { useToday } from "@/hooks/useToday";
import { isUnbuilt, type CataloguePlace } from "@/models/places/place";
import { findProgressNote, listSteps } from "@/models/places/story";

export function StoryCard({ place }: { place: CataloguePlace }) {
  const steps = listSteps(place, useToday());
  const note = findProgressNote(place, steps);
  if (steps.length === 0 && !note) return null;
  return (
    <Card testID="story" title={isUnbuilt(place) || steps.length === 0 ? t`Progress` : t`Its story`}>
      <View>
        {steps.map(({ name, detail, isDone }, index) => (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon name={isDone ? "checkmark-circle" : "ellipse-outline"} tone={isDone ? "emphasis" : "edge"} size={26} />
              {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${index < steps.length - 1 ? "pb-3" : ""}`}>
              <AppText kind="strong">{name}</AppText>
              <AppText kind="caption" tone="muted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      {note && <AppText selectable>{note}</AppText>}
    </Card>
  );
}
