import { useEffect, useEffectEvent } from "react";
import { useDebounce } from "use-debounce";
import { wordsOfPlace } from "@/models/places/searchWords";
import { SEARCH_PAUSE_MS } from "@/models/search";
import { usePlacesById } from "./places/usePlaces";

/** What was typed, once typing pauses. Clearing takes effect at once. The pause is idle time, in which `prepare` is called. */
export function useDebouncedSearch(typed: string, prepare?: (typed: string) => void) {
  const [settled] = useDebounce(typed, SEARCH_PAUSE_MS);
  const places = usePlacesById();
  const prepareSearch = useEffectEvent(() => {
    places?.forEach(wordsOfPlace);
    prepare?.(typed);
  });
  useEffect(() => {
    if (typed === "") return;
    const timer = setTimeout(prepareSearch);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed === "" ? "" : settled;
}
