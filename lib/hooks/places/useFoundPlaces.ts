import { useShallow } from "zustand/react/shallow";
import { searchAndFilter } from "@/models/places/placeList";
import { useCurrentPerson } from "@/stores/peopleStore";
import { usePlaceListStore, usePlaceSearchStore } from "@/stores/placeListStore";
import { useDebouncedSearch } from "../useDebouncedSearch";
import { useListedPlaces } from "./usePlaces";

export function usePlaceFilter() {
  const chosen = usePlaceListStore(useShallow(({ categories, statuses, visited }) => ({ categories, statuses, visited })));
  const { wanted } = useCurrentPerson();
  return { ...chosen, wanted };
}

/** What the Places tab's search and filter find among the listed places. */
export function useFoundPlaces() {
  const listed = useListedPlaces();
  const filter = usePlaceFilter();
  const search = useDebouncedSearch(usePlaceSearchStore(({ typed }) => typed));
  return listed && { listed, filter, search, ...searchAndFilter(listed.places, search, filter, listed.visits) };
}

export type FoundPlaces = NonNullable<ReturnType<typeof useFoundPlaces>>;
