import { hasNames, selectNames, selectVisitsNaming } from "@/db/names";
import type { PersonId } from "@/models/people/person";
import { toSortKey } from "@/models/search";
import { keepPreviousDataOf, personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";
import { useRead } from "./useRead";

const MOST_WORDS = 8;

export function useNames(typed: string, limit: number) {
  const personId = usePersonId();
  const words = toSortKey(typed).split(" ").filter(Boolean).slice(0, MOST_WORDS);
  const query = personalQueryOptions("visits/names", selectNames, personId, words, limit);
  return useRead({ ...query, placeholderData: keepPreviousDataOf(personId), gcTime: 0 }).data;
}

export const hasNamesQuery = (personId: PersonId) => personalQueryOptions("visits/hasNames", hasNames, personId);

export const useHasNames = () => useRead(hasNamesQuery(usePersonId())).data;

export const useVisitsNaming = (key: string) => useRead(personalQueryOptions("visits/naming", selectVisitsNaming, usePersonId(), key)).data;
