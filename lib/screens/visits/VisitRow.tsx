import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Emblem } from "@/components/Emblem";
import { PlaceRow } from "@/components/PlaceRow";
import { Words } from "@/components/Words";
import { visitRoute } from "@/hooks/routes";
import { formatDay } from "@/models/calendar";
import { titleOf } from "@/models/milestoneWords";
import type { Place } from "@/models/place";
import { earnedByVisit, type Standing } from "@/models/standings";
import { describeOrdinances, type Visit } from "@/models/visit";

interface Props {
  visit: Visit;
  place: Place | undefined;
  standings: Standing[];
}

export const VisitRow = memo(function VisitRow({ visit, place, standings }: Props) {
  if (!place) return null;
  const when = `${formatDay(visit.date)}${visit.photo === null ? "" : " · Photo"}`;
  const notes = visit.notes.trim();
  return (
    <PlaceRow
      testID="visit-row"
      place={place}
      lines={[when, describeOrdinances(visit.ordinances)]}
      onPress={() => router.navigate(visitRoute(visit.id))}
    >
      {notes !== "" && (
        <Words kind="caption" numberOfLines={1}>
          {notes}
        </Words>
      )}
      {earnedByVisit(standings, visit.id).map((milestone) => (
        <View key={milestone.id} className="mt-1 flex-row items-center gap-2">
          <Emblem milestone={milestone} earned size={32} />
          <Words kind="label" tone="gold-ink" className="flex-1">
            {titleOf(milestone)}
          </Words>
        </View>
      ))}
    </PlaceRow>
  );
});
