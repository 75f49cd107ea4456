import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Emblem } from "@/components/achievements/Emblem";
import { PlaceRow } from "@/components/places/PlaceRow";
import { AppText } from "@/components/ui/AppText";
import { visitRoute } from "@/hooks/routes";
import { formatDate } from "@/models/calendar";
import { titleOf } from "@/models/achievements/wording";
import type { Place } from "@/models/places/place";
import { unlockedByVisit, type AchievementStatus } from "@/models/achievements/status";
import { describeOrdinances, type Visit } from "@/models/visits/visit";

interface Props {
  visit: Visit;
  place: Place | undefined;
  achievements: AchievementStatus[];
}

export const VisitRow = memo(function VisitRow({ visit, place, achievements }: Props) {
  if (!place) return null;
  const when = `${formatDate(visit.date)}${visit.photo === null ? "" : " · Photo"}`;
  const notes = visit.notes.trim();
  return (
    <PlaceRow
      testID="visit-row"
      place={place}
      lines={[when, describeOrdinances(visit.ordinances)]}
      onPress={() => router.navigate(visitRoute(visit.id))}
    >
      {notes !== "" && (
        <AppText kind="caption" numberOfLines={1}>
          {notes}
        </AppText>
      )}
      {unlockedByVisit(achievements, visit.id).map((achievement) => (
        <View key={achievement.id} className="mt-1 flex-row items-center gap-2">
          <Emblem achievement={achievement} unlocked size={32} />
          <AppText kind="label" tone="gold-ink" className="flex-1">
            {titleOf(achievement)}
          </AppText>
        </View>
      ))}
    </PlaceRow>
  );
});
