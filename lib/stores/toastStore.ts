import { create } from "zustand";

export const useToastStore = create(() => ({
  /** A newer notice replaces it. */
  notice: null as string | null,
}));

export const showToast = (notice: string) => useToastStore.setState({ notice });

export const dismissToast = (text: string) => useToastStore.setState(({ notice }) => ({ notice: notice === text ? null : notice }));
