import { useQuery } from "@tanstack/react-query";
import type { VisitSelection } from "@/models/visits/visitList";
import { usePersonId } from "@/stores/peopleStore";
import { loadBookTools } from "./loadBookTools";

/** If the fonts cannot be read, making the book fails too, and says why. */
export function useUnprintable(selection: VisitSelection) {
  const personId = usePersonId();
  return useQuery({
    queryKey: ["visits", personId, "unprintable", selection],
    queryFn: async () => (await loadBookTools()).findUnprintable(personId, selection),
    gcTime: 0,
    throwOnError: false,
  });
}
