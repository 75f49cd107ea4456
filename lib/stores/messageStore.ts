import { create } from "zustand";

export const useMessages = create(() => ({
  /** A newer notice replaces it. */
  notice: null as string | null,
  /** Toasts are drawn behind sheets, so they wait until this is 0. */
  openSheets: 0,
}));

export const notify = (notice: string) => useMessages.setState({ notice });

export const dropNotice = (text: string) => useMessages.setState(({ notice }) => ({ notice: notice === text ? null : notice }));

/** Holds messages back until the returned function is called. */
export function holdMessages() {
  const add = (count: number) => useMessages.setState(({ openSheets }) => ({ openSheets: openSheets + count }));
  add(1);
  return () => add(-1);
}
