import { t } from "@lingui/core/macro";
import { useState } from "react";
import type { OwnPlace } from "@/models/places/place";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { OwnPlaceForm } from "./OwnPlaceForm";

export function EditOwnPlaceButton({ place }: { place: OwnPlace }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button label={t`Edit name or kind`} icon="create-outline" look="tinted" onPress={() => setOpen(true)} />
      <Sheet title={t`Your own place`} open={open} onClose={close}>
        <OwnPlaceForm place={place} onSaved={close} />
      </Sheet>
    </>
  );
}
