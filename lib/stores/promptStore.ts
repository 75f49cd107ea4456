import { z } from "zod";
import { toPersonalKey } from "@/models/people/person";
import { usePersonId } from "./peopleStore";
import { savedStore } from "./savedStore";

/** The questions and offers on Summary that someone has turned down or taken. */
export const usePromptStore = savedStore("prompts", z.object({ dismissed: z.array(z.string()).catch([]) }));

/** One that is put once to the current person. */
export function usePrompt(id: string) {
  const key = toPersonalKey({ personId: usePersonId(), id });
  const dismissed = usePromptStore((state) => state.dismissed);
  return {
    isDismissed: dismissed.includes(key),
    dismiss: () => void usePromptStore.save({ dismissed: [...dismissed, key] }).catch(console.warn),
  };
}
