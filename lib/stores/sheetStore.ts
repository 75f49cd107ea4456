// iOS refuses a sheet while another is on screen or leaving it, and never tries again. So sheets take turns.
import { create } from "zustand";

interface QueuedSheet {
  id: string;
  close: () => void;
  leaving?: true;
}

/** The sheets that are on screen, then those that wait for them. */
export const useSheetStore = create<QueuedSheet[]>(() => []);

export const queueSheet = (sheet: QueuedSheet) => useSheetStore.setState((sheets) => [...sheets, sheet], true);

export const markSheetLeaving = (id: string) =>
  useSheetStore.setState((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, leaving: true } : sheet)), true);

export const dropSheet = (id: string) => useSheetStore.setState((sheets) => sheets.filter((sheet) => sheet.id !== id), true);

/** `depth` counts the sheets that this one lies within, for which it does not wait. */
export function getSheetPhase(sheets: QueuedSheet[], id: string, depth: number) {
  const position = sheets.findIndex((sheet) => sheet.id === id);
  if (position < 0) return "away";
  if (sheets[position]?.leaving) return "leaving";
  return position > depth ? "waiting" : "shown";
}

/** Resolves once they have all left the screen. A sheet would cover a screen that is opened from outside the app. */
export async function closeSheets() {
  const closing = useSheetStore.getState();
  if (closing.length === 0) return;
  await new Promise<void>((resolve) => {
    const stop = useSheetStore.subscribe((sheets) => {
      if (sheets.some(({ id }) => closing.some((sheet) => sheet.id === id))) return;
      stop();
      resolve();
    });
    for (const { close } of closing) close();
  });
}
