import { t } from "@lingui/core/macro";
import { useState } from "react";
import { newId } from "@/device/ids";
import { useDeleteVisit } from "@/hooks/mutations/visits/useDeleteVisit";
import { useHandOverVisit } from "@/hooks/mutations/visits/useHandOverVisit";
import { useSaveVisits } from "@/hooks/mutations/visits/useSaveVisits";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { Handover } from "@/journal/visits";
import { formatDate } from "@/models/calendar";
import { findPerson, formatPerson, type Person } from "@/models/people/person";
import { blankDraft } from "@/models/visits/visitDraft";
import { withVisitors } from "@/models/visits/visitors";
import { formatList, formatVisitCount } from "@/models/wording";
import { usePeopleStore, usePersonId } from "@/stores/peopleStore";
import { showToast } from "@/stores/toastStore";
import type { FormProps } from "./useVisitForm";

/** The ways to end the form. Apart from its fields, so that a save does not draw them anew. */
export function useFormActions(
  { draft, stored, place, visitors, review, changed, picking, close }: FormProps["form"],
  setClosing: (isClosing: boolean) => void
) {
  const personId = usePersonId();
  const people = usePeopleStore();
  const handing = useHandOverVisit();
  const saving = useSaveVisits();
  const deleting = useDeleteVisit();
  const [justSaved, setJustSaved] = useState<string>();
  const guard = useLeaveGuard(changed);

  function finish() {
    close();
    guard.goBackUnasked();
  }

  /** With `addAnother`, the form stays, emptied but for its place, date and visitors. */
  function save(addAnother: boolean) {
    const { visits } = review;
    if (!visits) return;
    deleting.reset();
    setClosing(!addAnother);
    saving.mutate(visits, {
      onError: () => setClosing(false),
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
    justSaved,
    failure: saving.problem ?? deleting.problem ?? handing.problem,
    busy: picking.isPending || saving.isPending || deleting.isPending || handing.isPending,
    guard,
    save,
    finish,
    remove,
    handOver,
    discard,
  };
}

export interface ActionProps extends FormProps {
  actions: ReturnType<typeof useFormActions>;
}
