import { create } from "zustand";

export const SLIDE_MS = 220;

/** The open sheets, each as the function that closes it. */
export const useSheetStore = create<(() => void)[]>(() => []);

/** Counts a sheet as open until the returned function is called. */
export function trackSheet(close: () => void) {
  useSheetStore.setState((open) => [...open, close], true);
  return () => useSheetStore.setState((open) => open.filter((other) => other !== close), true);
}

/** Resolves once every sheet has slid away. A sheet would cover a screen opened from outside the app, and iOS shows only one at a time. */
export async function closeSheets() {
  const open = useSheetStore.getState();
  for (const close of open) close();
  if (open.length > 0) await new Promise((resolve) => setTimeout(resolve, 2 * SLIDE_MS));
}
