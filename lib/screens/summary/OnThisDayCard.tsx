import { router } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Tappable } from "@/components/ui/Tappable";
import { VisitPreview } from "@/components/visits/VisitPreview";
import { usePlace } from "@/hooks/places/usePlaces";
import { readRoute } from "@/hooks/routes";
import { useToday } from "@/hooks/useToday";
import { useOnThisDay } from "@/hooks/visits/useVisits";
import { yearOf } from "@/models/calendar";
import type { Visit } from "@/models/visits/visit";
import { countOf } from "@/models/wording";

const Memory = ({ visit }: { visit: Visit }) => (
  <Tappable onPress={() => router.navigate(readRoute(visit.id))}>
    <VisitPreview visit={visit} placeName={usePlace(visit.placeId)?.name} />
  </Tappable>
);

export function OnThisDayCard() {
  const today = useToday();
  const visit = useOnThisDay(today);
  if (!visit) return null;
  return (
    <Card
      testID="on-this-day"
      title="On this day"
      aside={<AppText tone="muted">{`${countOf(yearOf(today) - yearOf(visit.date), "year")} ago`}</AppText>}
    >
      <Memory visit={visit} />
    </Card>
  );
}
