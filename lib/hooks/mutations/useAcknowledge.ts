import { belongingTo, type Personal, type PersonId } from "@/models/people/person";
import { useWrite } from "./useWrite";

/** Notes that news was told, for each person that it is about. */
export const useAcknowledge = (acknowledge: (personId: PersonId, ids: string[]) => Promise<void>, failed: string) =>
  useWrite(async (items: Personal<{ id: string }>[]) => {
    for (const personId of new Set(items.map((item) => item.personId)))
      await acknowledge(
        personId,
        belongingTo(personId, items).map(({ id }) => id)
      );
  }, failed);
