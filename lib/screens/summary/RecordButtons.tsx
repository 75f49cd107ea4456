import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { recordRoute } from "@/hooks/routes";
import { useUsualVisit } from "@/hooks/visits/useVisits";
import type { Place } from "@/models/places/place";
import { formatShortName } from "@/models/places/wording";
import { describeWork, type Visit } from "@/models/visits/visit";

function AgainButton({ visit, place }: { visit: Visit; place: Place }) {
  const label = [t`${{ place: formatShortName(place) }} again`, describeWork(visit)].filter(Boolean).join(": ");
  return <Button label={label} icon="repeat" look="tinted" onPress={() => router.navigate(recordRoute({ again: visit.id }))} />;
}

export function RecordButtons() {
  const usual = useUsualVisit();
  return (
    <>
      <Button label={t`Record Visit`} icon="add" onPress={() => router.navigate(recordRoute())} />
      {usual && <AgainButton {...usual} />}
    </>
  );
}
