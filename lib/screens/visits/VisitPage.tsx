import { View } from "react-native";
import { VisitAchievements } from "@/components/achievements/VisitAchievements";
import { PlacePicture } from "@/components/places/PlacePicture";
import { AppText, Heading } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VisitDateLine } from "@/components/visits/VisitDateLine";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { describeVisit } from "@/models/visits/description";
import type { Visit } from "@/models/visits/visit";

export function VisitPage({ visit }: { visit: Visit }) {
  const place = usePlacesById()?.get(visit.placeId);
  const { date, heading, subheading, notes, names, work } = describeVisit(visit, place?.name ?? "");
  return (
    <>
      <Card testID="visit-page" className="gap-4">
        {place && !visit.photo && <PlacePicture format="wide" place={place} className="-mx-4 -mt-4 aspect-[2/1] rounded-t-card" />}
        <View className="gap-0.5">
          <VisitDateLine text={date} starred={visit.starred} />
          <Heading>{heading}</Heading>
          {subheading !== "" && <AppText tone="muted">{subheading}</AppText>}
        </View>
        {visit.photo && <VisitPhoto photo={visit.photo} />}
        {notes !== "" && (
          <AppText selectable kind="reading">
            {notes}
          </AppText>
        )}
        {work + names !== "" && (
          <AppText selectable tone="muted" className="border-t border-line pt-3">
            {[work, names].filter(Boolean).join("\n")}
          </AppText>
        )}
      </Card>
      <VisitAchievements visitId={visit.id} />
    </>
  );
}
