export const DATABASE_NAME = "journal.db";

export const RESCUE_COPY_NAMES = { latest: "journal.json", earlier: "journal.earlier.json" };

export type CopyAge = keyof typeof RESCUE_COPY_NAMES;

/** A journal that was set aside is known by when that was, in milliseconds. */
export const getSetAsideName = (setAsideAt: number) => `damaged-${setAsideAt}`;

export const findSetAsideTimes = (names: string[]) =>
  [...new Set(names.flatMap((name) => /^damaged-(\d+)/.exec(name)?.[1] ?? []))].map(Number);
