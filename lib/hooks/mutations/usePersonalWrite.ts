import type { PersonId } from "@/models/people/person";
import { usePersonId } from "@/stores/peopleStore";
import { useWrite } from "./useWrite";

/** A write to the journal that is on screen. */
export function usePersonalWrite<Input, Result>(write: (personId: PersonId, input: Input) => Promise<Result>, failed: string) {
  const personId = usePersonId();
  return useWrite((input: Input) => write(personId, input), failed);
}
