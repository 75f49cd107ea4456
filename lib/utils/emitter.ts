import { runIgnoringErrors } from "./runIgnoringErrors";

/** A listener that fails affects neither the sender nor the others. */
export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    /** Returns the function that unsubscribes. */
    subscribe(listener: (event: Event) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event) {
      for (const listener of listeners) void runIgnoringErrors(() => listener(event));
    },
  };
}
