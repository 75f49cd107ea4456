import { useDebounce } from "use-debounce";

const SEARCH_PAUSE_MS = 150;

/** What was typed, once typing pauses. Clearing takes effect at once. */
export function useSettledSearch(typed: string) {
  const [settled] = useDebounce(typed, SEARCH_PAUSE_MS);
  return typed === "" ? "" : settled;
}
