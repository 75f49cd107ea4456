import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { newId } from "@/device/ids";
import { useDeleteVisit } from "@/hooks/mutations/visits/useDeleteVisit";
import { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import { useSaveVisits } from "@/hooks/mutations/visits/useSaveVisits";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useToday } from "@/hooks/useToday";
import { formatDate } from "@/models/calendar";
import type { Visit } from "@/models/visits/visit";
import { blankDraft, reviewDraft, type VisitDraft } from "@/models/visits/visitDraft";
import { formatVisitCount } from "@/models/wording";
import { usePersonId } from "@/stores/peopleStore";
import { showToast } from "@/stores/toastStore";
import { useDraft } from "./useDraft";

export function useVisitForm(initial: VisitDraft, stored: Visit | null) {
  const navigation = useNavigation();
  const personId = usePersonId();
  const picking = usePickPhoto();
  const saving = useSaveVisits();
  const deleting = useDeleteVisit();
  const { draft, draftKey, changed, change, close, unfinished } = useDraft(initial, stored !== null, picking.isPending);
  const places = usePlacesById();
  const place = draft.placeId === null ? undefined : places?.get(draft.placeId);
  const review = reviewDraft(draft, place, stored, useToday());
  const [finished, setFinished] = useState(false);
  const [justSaved, setJustSaved] = useState<string>();
  const guard = useLeaveGuard(changed && !finished);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish() {
    close();
    setFinished(true);
  }

  /** With `addAnother`, the form stays, emptied but for its place and date. */
  function save(addAnother: boolean) {
    const visits = review.visits?.map((visit) => ({ ...visit, personId }));
    if (!visits) return;
    deleting.reset();
    saving.mutate(visits, {
      onSuccess(unlocked) {
        const what = visits.length > 1 ? formatVisitCount(visits.length) : (place?.name ?? "");
        const saved = t`Saved: ${what}, ${{ date: formatDate(draft.date) }}`;
        if (addAnother) {
          setJustSaved(saved);
          return close(blankDraft(newId(), draft.placeId, draft.date));
        }
        // An old visit lands far down the list, where nothing else would show that it was saved.
        if (unlocked.length === 0) showToast(saved);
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
    draftKey,
    unfinished,
    stored,
    place,
    loaded: places !== undefined,
    review,
    justSaved,
    changed,
    failure: saving.problem ?? deleting.problem,
    picking,
    busy: picking.isPending || saving.isPending || deleting.isPending || finished,
    guard,
    change,
    save,
    finish,
    remove,
    discard,
  };
}

export interface FormProps {
  form: ReturnType<typeof useVisitForm>;
}
