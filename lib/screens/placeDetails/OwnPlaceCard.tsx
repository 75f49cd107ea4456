import { router } from "expo-router";
import { useState } from "react";
import { OwnPlaceForm } from "@/components/places/OwnPlaceForm";
import { PlacePicker } from "@/components/places/PlacePicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { InlineError } from "@/components/ui/InlineError";
import { Sheet } from "@/components/ui/Sheet";
import { useMoveVisits } from "@/hooks/mutations/places/useMoveVisits";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { placeRoute } from "@/hooks/routes";
import type { OwnPlace } from "@/models/places/place";
import { pluralize } from "@/models/wording";

export function OwnPlaceCard({ place, visits }: { place: OwnPlace; visits: number }) {
  const [sheet, setSheet] = useState<"rename" | "pick" | "confirm" | null>(null);
  const [targetId, setTargetId] = useState("");
  const target = usePlacesById()?.get(targetId);
  const moving = useMoveVisits();
  const close = () => setSheet(null);

  function startMove() {
    setTargetId("");
    setSheet("pick");
  }

  return (
    <Card title="Your own place">
      <AppText tone="muted">If this place is in the catalogue under another name, move its visits there.</AppText>
      <Button label="Rename" icon="create-outline" look="tinted" onPress={() => setSheet("rename")} />
      {visits > 0 && <Button label="Move its visits" icon="arrow-redo-outline" look="tinted" onPress={startMove} />}
      <InlineError text={moving.problem} />
      <Sheet title="Rename place" open={sheet === "rename"} onClose={close}>
        <OwnPlaceForm place={place} onSaved={close} />
      </Sheet>
      {/* iOS shows one sheet at a time, so the question waits for the picker to go. */}
      <PlacePicker
        open={sheet === "pick"}
        onClose={close}
        onPick={setTargetId}
        onGone={() => target && target !== place && setSheet("confirm")}
      />
      <ConfirmSheet
        open={sheet === "confirm"}
        onClose={close}
        title={`Move ${pluralize(visits, "visit")}?`}
        message={`They will be at ${target?.name}.${target?.category === "temple" ? "" : " It is not a temple, so any ordinances will be cleared."}`}
        confirmLabel="Move"
        cancelLabel="Leave them"
        onConfirm={() => moving.mutate({ from: place.id, to: targetId }, { onSuccess: () => router.replace(placeRoute(targetId)) })}
      />
    </Card>
  );
}
