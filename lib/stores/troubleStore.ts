import { create } from "zustand";

export type Trouble = "damaged" | "lost";

/** While the journal is in trouble, the app shows only the way to rescue it. */
export const useTroubleStore = create(() => ({ trouble: null as Trouble | null }));
