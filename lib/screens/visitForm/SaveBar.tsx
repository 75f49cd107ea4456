import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { InlineError } from "@/components/ui/InlineError";
import type { FormProps } from "./useVisitForm";

export function SaveBar({ form: { place, review, failure, picking, busy, save } }: FormProps) {
  const [asking, setAsking] = useState(false);
  const status = picking.isPending ? "Preparing the photo…" : review.obstacle;
  return (
    <>
      <InlineError text={failure} />
      {status && (
        <AppText role="status" kind="caption" tone="muted" className="text-center">
          {status}
        </AppText>
      )}
      <Button label="Save" disabled={busy || !review.visit} onPress={() => (review.clearedOrdinances ? setAsking(true) : save())} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Clear the ordinances?"
        message={`${review.clearedOrdinances} will be cleared, since ${place?.name} is not a temple.`}
        confirmLabel="Clear and save"
        cancelLabel="Keep editing"
        onConfirm={save}
      />
    </>
  );
}
