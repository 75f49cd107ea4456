import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useDeleteVisit } from "@/hooks/mutations/visits/useDeleteVisit";
import { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import { useSaveVisit } from "@/hooks/mutations/visits/useSaveVisit";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useToday } from "@/hooks/useToday";
import { formatDate } from "@/models/calendar";
import type { OrdinanceType, Visit } from "@/models/visits/visit";
import { draftsDiffer, reviewDraft, type VisitDraft } from "@/models/visits/visitDraft";
import { showToast } from "@/stores/toastStore";
import { parkDraft, parkedDraftStore } from "@/stores/parkedDraftStore";

export function useVisitForm(initial: VisitDraft, stored: Visit | null) {
  const navigation = useNavigation();
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const [draft, setDraft] = useState(() => {
    const parked = resume ? parkedDraftStore.getState().draft : null;
    return parked && (!stored || parked.id === stored.id) ? parked : initial;
  });
  const places = usePlacesById();
  const place = draft.placeId === null ? undefined : places?.get(draft.placeId);
  const review = reviewDraft(draft, place, stored, useToday());
  const { problems, obstacle, visit: input } = review;
  const picking = usePickPhoto();
  const saving = useSaveVisit();
  const deleting = useDeleteVisit();
  const finished = saving.isSuccess || deleting.isSuccess;
  const guard = useLeaveGuard(!finished && draftsDiffer(draft, initial));
  // A second tap can land before the render that disables the button.
  const inFlight = useRef(false);

  useEffect(() => {
    if (resume) void parkDraft(null);
  }, [resume]);

  // After the render that lifts the guard.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function save() {
    if (!input || inFlight.current) return;
    inFlight.current = true;
    deleting.reset();
    saving.mutate([input], {
      onError: () => (inFlight.current = false),
      // An old visit lands far down the list, where nothing else would show that it was saved.
      onSuccess: (unlocked) => unlocked.length === 0 && showToast(`Saved: ${place?.name}, ${formatDate(input.date)}`),
    });
  }

  function remove() {
    saving.reset();
    deleting.mutate(draft.id);
  }

  return {
    draft,
    place,
    loaded: places !== undefined,
    change: (patch: Partial<VisitDraft>) => setDraft((current) => ({ ...current, ...patch })),
    changeCount: (type: OrdinanceType, typed: string) =>
      setDraft((current) => ({ ...current, ordinances: { ...current.ordinances, [type]: typed } })),
    review,
    problems,
    obstacle,
    failure: saving.problem ?? deleting.problem,
    picking,
    // A save waits for a photo that is still being prepared.
    busy: picking.isPending || saving.isPending || deleting.isPending || finished,
    save,
    remove,
    guard,
  };
}
