import { useQuery } from "@tanstack/react-query";
import type { BookScope } from "@/models/book/options";
import { usePersonId } from "@/stores/peopleStore";
import { loadBookTools } from "./loadBookTools";

/** If the fonts cannot be read, making the book fails too, and says why. */
export function useUnprintable(scope: BookScope) {
  const personId = usePersonId();
  return useQuery({
    queryKey: ["visits", personId, "unprintable", scope],
    queryFn: async () => (await loadBookTools()).findUnprintable(personId, scope),
    gcTime: 0,
    throwOnError: false,
  });
}
