import { useEffect } from "react";
import { useDebounce } from "use-debounce";
import { wordsOfPlace } from "@/models/places/searchWords";
import { SEARCH_PAUSE_MS } from "@/models/search";
import { usePlacesById } from "./places/usePlaces";

/** What was typed, once typing pauses. Clearing takes effect at once. */
export function useSettledSearch(typed: string) {
  const [settled] = useDebounce(typed, SEARCH_PAUSE_MS);
  const places = usePlacesById();
  const typing = typed !== "";
  // Every search needs the places' words, and the first pause is idle time in which to work them out.
  useEffect(() => {
    if (typing) setTimeout(() => places?.forEach(wordsOfPlace));
  }, [typing, places]);
  return typed === "" ? "" : settled;
}
