import { create } from "zustand";

export const useMessages = create(() => ({
  /** A newer notice replaces it. */
  notice: null as string | null,
}));

export const notify = (notice: string) => useMessages.setState({ notice });

export const dropNotice = (text: string) => useMessages.setState(({ notice }) => ({ notice: notice === text ? null : notice }));
