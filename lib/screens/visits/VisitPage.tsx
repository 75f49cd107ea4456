import { View } from "react-native";
import { VisitAchievements } from "@/components/achievements/VisitAchievements";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText, Heading } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VisitDateLine } from "@/components/visits/VisitDateLine";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { formatDateWithWeekday } from "@/models/calendar";
import { describeWork, type Visit } from "@/models/visits/visit";

export function VisitPage({ visit }: { visit: Visit }) {
  const place = usePlacesById()?.get(visit.placeId);
  const [notes, work] = [visit.notes.trim(), describeWork(visit)];
  return (
    <>
      <Card testID="visit-page" className="gap-4">
        {place && !visit.photo && <PlacePicture place={place} className="-mx-4 -mt-4 aspect-[5/2] rounded-t-card" />}
        <View className="gap-0.5">
          <VisitDateLine text={formatDateWithWeekday(visit.date)} starred={visit.starred} />
          <Heading>{visit.title || place?.name}</Heading>
          {visit.title !== "" && <AppText tone="muted">{place?.name}</AppText>}
        </View>
        {visit.photo && <VisitPhoto photo={visit.photo} />}
        {notes !== "" && (
          <AppText selectable kind="reading">
            {notes}
          </AppText>
        )}
        {work !== "" && (
          <AppText tone="muted" className="border-t border-line pt-3">
            {work}
          </AppText>
        )}
      </Card>
      <VisitAchievements visitId={visit.id} />
    </>
  );
}
