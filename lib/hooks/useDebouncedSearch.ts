import { useEffect, useEffectEvent } from "react";
import { useDebounce } from "use-debounce";
import { SEARCH_PAUSE_MS } from "@/models/search";

/** What was typed, once typing pauses. Clearing takes effect at once. The pause is idle time, in which `prepare` is called. */
export function useDebouncedSearch(typed: string, prepare?: (typed: string) => void) {
  const [settled] = useDebounce(typed, SEARCH_PAUSE_MS);
  const prepareSearch = useEffectEvent(() => prepare?.(typed));
  useEffect(() => {
    if (typed === "") return;
    const timer = setTimeout(prepareSearch);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed === "" ? "" : settled;
}
