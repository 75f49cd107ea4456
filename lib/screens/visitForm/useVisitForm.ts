import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { newId } from "@/device/ids";
import { useDeleteVisit } from "@/hooks/mutations/visits/useDeleteVisit";
import { useHandOverVisit } from "@/hooks/mutations/visits/useHandOverVisit";
import { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import { useSaveVisits } from "@/hooks/mutations/visits/useSaveVisits";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useToday } from "@/hooks/useToday";
import { useOrdinanceHabits } from "@/hooks/visits/useVisits";
import type { Handover } from "@/journal/visits";
import { formatDate } from "@/models/calendar";
import { findPerson, formatPerson, type Person } from "@/models/people/person";
import { reviewDraft } from "@/models/visits/reviewDraft";
import type { Visit } from "@/models/visits/visit";
import { blankDraft, type VisitDraft } from "@/models/visits/visitDraft";
import { listVisitors, withVisitors, type Visitor } from "@/models/visits/visitors";
import { formatList, formatVisitCount } from "@/models/wording";
import { usePeopleStore, usePersonId } from "@/stores/peopleStore";
import { showToast } from "@/stores/toastStore";
import { useDraft } from "./useDraft";

export function useVisitForm(initial: VisitDraft, stored: Visit | null) {
  const navigation = useNavigation();
  const personId = usePersonId();
  const people = usePeopleStore();
  const habits = useOrdinanceHabits(people);
  const handing = useHandOverVisit();
  const picking = usePickPhoto();
  const saving = useSaveVisits();
  const deleting = useDeleteVisit();
  const { draft, draftKey, changed, change, close, unfinished } = useDraft(initial, stored !== null, picking.isPending);
  const places = usePlacesById();
  const place = draft.placeId === null ? undefined : places?.get(draft.placeId);
  const visitors = listVisitors(draft, personId, people);
  const review = reviewDraft(draft, visitors, place, stored, useToday());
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

  /** With `addAnother`, the form stays, emptied but for its place, date and visitors. */
  function save(addAnother: boolean) {
    const { visits } = review;
    if (!visits) return;
    deleting.reset();
    saving.mutate(visits, {
      onSuccess(unlocked) {
        const what = visits.length > 1 ? formatVisitCount(visits.length) : (place?.name ?? "");
        const who = people.length > 1 && formatList(visitors.map((visitor) => formatPerson(findPerson(people, visitor.personId))));
        const saved = [t`Saved: ${what}, ${{ date: formatDate(draft.date) }}`, who].filter(Boolean).join(" · ");
        if (addAnother) {
          setJustSaved(saved);
          const blank = blankDraft(newId(), draft.placeId, draft.date);
          const again = visitors.map((visitor) => ({ ...visitor, id: newId(), ordinances: blank.ordinances }));
          return close({ ...blank, ...withVisitors(again, personId) });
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

  function handOver(how: Handover["how"], to: Person) {
    if (!review.visits) return;
    const name = formatPerson(to);
    function onSuccess() {
      showToast(how === "copy" ? t`The visit was copied to ${name}.` : t`The visit was moved to ${name}.`);
      finish();
    }
    handing.mutate({ id: draft.id, to: to.id, how, edited: changed ? review.visits : [] }, { onSuccess });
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
    loaded: places !== undefined && habits !== undefined,
    habits,
    visitors,
    changeVisitors: (update: (current: Visitor[]) => Visitor[]) =>
      change((current) => withVisitors(update(listVisitors(current, personId, people)), personId)),
    handOver,
    review,
    justSaved,
    changed,
    failure: saving.problem ?? deleting.problem ?? handing.problem,
    picking,
    busy: picking.isPending || saving.isPending || deleting.isPending || handing.isPending || finished,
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
