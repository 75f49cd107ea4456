import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { InlineError } from "@/components/ui/InlineError";
import type { ActionProps } from "./useFormActions";

export function SaveBar({ form, actions }: ActionProps) {
  const { place, stored, review, picking, changed } = form;
  const { failure, busy, justSaved, save, finish } = actions;
  const [asking, setAsking] = useState(false);
  const [addAnother, setAddAnother] = useState(false);
  const status = picking.isPending ? t`Preparing the photo…` : review.obstacle;
  // An untouched form after a save is usually the end of the run. "Save and add another" still records it as one more visit.
  const untouched = justSaved !== undefined && !changed;
  const disabled = busy || !review.visits;

  function ask(another: boolean) {
    setAddAnother(another);
    if (review.clearedOrdinances) setAsking(true);
    else save(another);
  }

  return (
    <>
      <InlineError text={failure} />
      {status && (
        <AppText role="status" kind="caption" tone="muted" className="text-center">
          {status}
        </AppText>
      )}
      <View className="flex-row gap-2">
        {!stored && (
          <Button compact label={t`Save and add another`} look="tinted" className="shrink" disabled={disabled} onPress={() => ask(true)} />
        )}
        {untouched ? (
          <Button compact label={t`Done`} className="grow" disabled={busy} onPress={finish} />
        ) : (
          <Button compact={!stored} label={t`Save`} className="grow" disabled={disabled} onPress={() => ask(false)} />
        )}
      </View>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t`Clear the ordinances?`}
        message={t`${{ ordinances: review.clearedOrdinances }} will be cleared, since ${{ place: place?.name ?? "" }} is not a temple.`}
        confirmLabel={t`Clear and save`}
        cancelLabel={t`Keep editing`}
        onConfirm={() => save(addAnother)}
      />
    </>
  );
}
