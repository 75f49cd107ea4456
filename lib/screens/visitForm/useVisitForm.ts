import { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useToday } from "@/hooks/useToday";
import { useOrdinanceHabits } from "@/hooks/visits/useVisits";
import { reviewDraft } from "@/models/visits/reviewDraft";
import type { Visit } from "@/models/visits/visit";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { listVisitors, withVisitors, type Visitor } from "@/models/visits/visitors";
import { usePeopleStore, usePersonId } from "@/stores/peopleStore";
import { useDraft } from "./useDraft";

export function useVisitForm(initial: VisitDraft, stored: Visit | null) {
  const personId = usePersonId();
  const people = usePeopleStore();
  const habits = useOrdinanceHabits(people);
  const picking = usePickPhoto();
  const fields = useDraft(initial, stored !== null, picking.isPending);
  const { draft, change } = fields;
  const places = usePlacesById();
  const place = draft.placeId === null ? undefined : places?.get(draft.placeId);
  const visitors = listVisitors(draft, personId, people);

  return {
    ...fields,
    stored,
    place,
    loaded: places !== undefined && habits !== undefined,
    habits,
    visitors,
    changeVisitors: (update: (current: Visitor[]) => Visitor[]) =>
      change((current) => withVisitors(update(listVisitors(current, personId, people)), personId)),
    review: reviewDraft(draft, visitors, place, stored, useToday()),
    picking,
  };
}

export interface FormProps {
  form: ReturnType<typeof useVisitForm>;
}
