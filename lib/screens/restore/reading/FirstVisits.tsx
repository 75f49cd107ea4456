import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { ShortList } from "@/components/ui/ShortList";
import { VisitPreview } from "@/components/visits/VisitPreview";
import { usePlacesById } from "@/hooks/places/usePlaces";
import type { ImportPreview } from "@/import/importVisits";
import type { MatchedName } from "@/import/toIncoming";
import { formatQuoted, formatVisitCount } from "@/models/wording";

const VISITS_SHOWN = 3;

/** How the file's first new visits will look, and on request the place that each of its names stands for. */
export function FirstVisits({ preview: { comparison, names } }: { preview: ImportPreview }) {
  const [showingNames, setShowingNames] = useState(false);
  const placesById = usePlacesById();
  const visits = comparison.visits.filter((entry) => !entry.phone || entry.onlyResembles).slice(0, VISITS_SHOWN);
  if (visits.length === 0) return null;

  const findPlace = (placeId: string) => placesById?.get(placeId) ?? comparison.newPlaces.find(({ id }) => id === placeId);

  const renderName = ({ name, placeId, visits: count }: MatchedName, index: number) => (
    <View key={index} accessible className="gap-0.5 border-t border-line pt-3">
      <AppText kind="caption" tone="muted">{`${formatQuoted(name)}, ${formatVisitCount(count)}`}</AppText>
      <AppText kind="strong">{placesById?.get(placeId)?.name ?? t`A new place of your own`}</AppText>
    </View>
  );

  return (
    <Card title={t`The first visits`}>
      {visits.map(({ file }) => (
        <View key={file.id} className="border-t border-line pt-3">
          <VisitPreview visit={{ ...file, photo: null }} placeName={findPlace(file.placeId)?.name} />
        </View>
      ))}
      <Button label={t`See how names were matched`} look="tinted" onPress={() => setShowingNames(true)} />
      <Sheet title={t`Names and their places`} open={showingNames} onClose={() => setShowingNames(false)}>
        <ShortList items={names} render={renderName} />
      </Sheet>
    </Card>
  );
}
