import { useDebounce } from "use-debounce";
import { SEARCH_PAUSE_MS } from "@/models/search";

/** What was typed, once typing pauses. Clearing takes effect at once. */
export function useSettledSearch(typed: string) {
  const [settled] = useDebounce(typed, SEARCH_PAUSE_MS);
  return typed === "" ? "" : settled;
}
