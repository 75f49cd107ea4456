// A file opened from Files or Mail arrives as a link. Its address waits here, never in a route, so that no other link can name a file to read.
import { createEmitter } from "@/utils/emitter";

const arrivals = createEmitter<void>();
let waiting: string | null = null;

export const isFileLink = (link: string) => /^(file|content):\/\//i.test(link);

export function holdOpenedFile(link: string) {
  waiting = link;
  arrivals.emit();
}

/** Reports each opened file, starting with one that launched the app. Returns the function that unsubscribes. */
export function onFileOpened(listener: () => void) {
  if (waiting) listener();
  return arrivals.subscribe(listener);
}

export function takeOpenedFile() {
  const link = waiting;
  waiting = null;
  return link;
}
