import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { AppText } from "@/components/ui/AppText";
import { placeRoute, readRoute } from "@/hooks/routes";
import { useVisit } from "@/hooks/visits/useVisits";
import type { Unlock } from "@/models/achievements/crossings";
import { describeWork } from "@/models/visits/visit";

function CrossingVisit({ id }: { id: string }) {
  const visit = useVisit(id);
  if (!visit) return null;
  const work = describeWork(visit);
  return (
    <>
      {visit.title !== "" && <AppText kind="strong">{visit.title}</AppText>}
      {visit.photo !== null && <VisitPhoto photo={visit.photo} />}
      {work !== "" && <AppText tone="muted">{work}</AppText>}
      {visit.notes.trim() !== "" && <AppText numberOfLines={4}>{visit.notes.trim()}</AppText>}
      <Button label={t`Open this visit`} icon="book-outline" look="tinted" onPress={() => router.navigate(readRoute(id))} />
    </>
  );
}

export const CrossingCard = ({ unlock }: { unlock: Unlock }) => (
  <Card title={t`The visit that reached it`}>
    {unlock.visitId === null ? (
      <AppText tone="muted">{t`That visit was deleted or no longer counts. Its date and place are remembered.`}</AppText>
    ) : (
      <CrossingVisit id={unlock.visitId} />
    )}
    <Button label={t`Open this place`} icon="location-outline" look="tinted" onPress={() => router.navigate(placeRoute(unlock.placeId))} />
  </Card>
);
