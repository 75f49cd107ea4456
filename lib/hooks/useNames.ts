import { useQuery } from "@tanstack/react-query";
import { hasNames, selectNames, selectVisitsNaming } from "@/db/names";
import { toSortKey } from "@/models/search";
import { keepPreviousDataOf, personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";

const MOST_WORDS = 8;

export function useNames(typed: string, limit: number) {
  const personId = usePersonId();
  const words = toSortKey(typed).split(" ").filter(Boolean).slice(0, MOST_WORDS);
  const query = personalQueryOptions("visits/names", selectNames, personId, words, limit);
  return useQuery({ ...query, placeholderData: keepPreviousDataOf(personId), gcTime: 0 }).data;
}

export const useHasNames = () => useQuery(personalQueryOptions("visits/hasNames", hasNames, usePersonId())).data;

export const useVisitsNaming = (key: string) =>
  useQuery(personalQueryOptions("visits/naming", selectVisitsNaming, usePersonId(), key)).data;
