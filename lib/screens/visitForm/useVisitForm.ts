import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useDeleteVisit } from "@/hooks/mutations/visits/useDeleteVisit";
import { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import { useSaveVisits } from "@/hooks/mutations/visits/useSaveVisits";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useToday } from "@/hooks/useToday";
import { formatDate } from "@/models/calendar";
import type { Visit } from "@/models/visits/visit";
import { reviewDraft, type VisitDraft } from "@/models/visits/visitDraft";
import { showToast } from "@/stores/toastStore";
import { useDraft } from "./useDraft";

export function useVisitForm(initial: VisitDraft, stored: Visit | null) {
  const navigation = useNavigation();
  const picking = usePickPhoto();
  const saving = useSaveVisits(stored !== null);
  const deleting = useDeleteVisit();
  const { draft, changed, change, close } = useDraft(initial, picking.isPending);
  const places = usePlacesById();
  const place = draft.placeId === null ? undefined : places?.get(draft.placeId);
  const review = reviewDraft(draft, place, stored, useToday());
  const [finished, setFinished] = useState(false);
  const guard = useLeaveGuard(changed && !finished);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish() {
    close();
    setFinished(true);
  }

  function save() {
    if (!review.visit) return;
    deleting.reset();
    saving.mutate([review.visit], {
      onSuccess(unlocked) {
        // An old visit lands far down the list, where nothing else would show that it was saved.
        if (unlocked.length === 0) showToast(`Saved: ${place?.name}, ${formatDate(draft.date)}`);
        finish();
      },
    });
  }

  function remove() {
    saving.reset();
    deleting.mutate(draft.id, { onSuccess: finish });
  }

  function discard() {
    close();
    guard.leave();
  }

  return {
    draft,
    stored,
    place,
    loaded: places !== undefined,
    review,
    failure: saving.problem ?? deleting.problem,
    picking,
    busy: picking.isPending || saving.isPending || deleting.isPending || finished,
    guard,
    change,
    save,
    remove,
    discard,
  };
}

export interface FormProps {
  form: ReturnType<typeof useVisitForm>;
}
