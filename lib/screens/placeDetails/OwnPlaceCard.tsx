import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { EditOwnPlaceButton } from "@/components/places/EditOwnPlaceButton";
import { PlacePicker } from "@/components/places/PlacePicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { InlineError } from "@/components/ui/InlineError";
import { useMoveVisits } from "@/hooks/mutations/places/useMoveVisits";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { placeRoute } from "@/hooks/routes";
import { useOrdinanceTotalsAt } from "@/hooks/visits/useOrdinanceTotalsAt";
import type { OwnPlace } from "@/models/places/place";
import { describeOrdinances } from "@/models/visits/ordinances";

export function OwnPlaceCard({ place }: { place: OwnPlace }) {
  const [sheet, setSheet] = useState<"pick" | "confirm" | null>(null);
  const [targetId, setTargetId] = useState("");
  const target = usePlacesById()?.get(targetId);
  const name = target?.name ?? "";
  const ordinances = useOrdinanceTotalsAt(place.id);
  const visits = ordinances?.visits ?? 0;
  const cleared = ordinances && target?.category !== "temple" && describeOrdinances(ordinances);
  const moving = useMoveVisits();
  const close = () => setSheet(null);

  function startMove() {
    setTargetId("");
    setSheet("pick");
  }

  return (
    <Card title={t`Your own place`}>
      <EditOwnPlaceButton place={place} />
      <AppText tone="muted">{t`If this place is in the catalogue under another name, move its visits there.`}</AppText>
      {visits > 0 && <Button label={t`Move its visits`} icon="arrow-redo-outline" look="tinted" onPress={startMove} />}
      <InlineError text={moving.problem} />
      <PlacePicker
        open={sheet === "pick"}
        onClose={close}
        onPick={setTargetId}
        onGone={() => target && target !== place && setSheet("confirm")}
      />
      <ConfirmSheet
        open={sheet === "confirm" && ordinances !== undefined}
        onClose={close}
        title={plural(visits, { one: "Move # visit?", other: "Move # visits?" })}
        message={
          cleared
            ? t`${name} is not a temple, so moving there clears ${{ ordinances: cleared }}. This cannot be undone.`
            : t`They will be at ${name}.`
        }
        confirmLabel={cleared ? t`Clear and move` : t`Move`}
        cancelLabel={t`Leave them`}
        onConfirm={() => moving.mutate({ from: place.id, to: targetId }, { onSuccess: () => router.replace(placeRoute(targetId)) })}
      />
    </Card>
  );
}
