import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { Words } from "@/components/ui/AppText";
import { placeRoute, visitRoute } from "@/hooks/routes";
import { useVisit } from "@/hooks/visits/useVisits";
import type { Award } from "@/models/achievements/crossings";
import { describeOrdinances } from "@/models/visits/visit";

function CrossingVisit({ id }: { id: string }) {
  const visit = useVisit(id);
  if (!visit) return null;
  const ordinances = describeOrdinances(visit.ordinances);
  return (
    <>
      {visit.photo !== null && <VisitPhoto photo={{ stored: visit.photo }} />}
      {ordinances !== "" && <Words tone="muted">{ordinances}</Words>}
      {visit.notes.trim() !== "" && <Words numberOfLines={4}>{visit.notes.trim()}</Words>}
      <Button label="Open this visit" icon="book-outline" look="tinted" onPress={() => router.navigate(visitRoute(id))} />
    </>
  );
}

export const CrossingCard = ({ award }: { award: Award }) => (
  <Card title="The visit that reached it">
    {award.visitId === null ? (
      <Words tone="muted">That visit was deleted or no longer counts. Its date and place are remembered.</Words>
    ) : (
      <CrossingVisit id={award.visitId} />
    )}
    <Button label="Open this place" icon="location-outline" look="tinted" onPress={() => router.navigate(placeRoute(award.placeId))} />
  </Card>
);
