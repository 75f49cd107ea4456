/** Long work awaits this with the share that it has done, from 0 to 1. It throws once the work is cancelled. */
export type ReportProgress = (share: number) => Promise<void>;

export class CancelledError extends Error {}

export const ignoreProgress: ReportProgress = async () => undefined;

/** Reports one stage's progress as that stretch of the whole. */
export const reportStage =
  (report: ReportProgress, from: number, to: number): ReportProgress =>
  (share) =>
    report(from + share * (to - from));

/** Awaiting after every item would cost more than most items do. */
const ITEMS_PER_REPORT = 20;

/** `forEach` for a list as long as a journal. */
export async function forEachInTurns<Item>(items: readonly Item[], report: ReportProgress, take: (item: Item, index: number) => unknown) {
  for (let start = 0; start < items.length; start += ITEMS_PER_REPORT) {
    await report(start / items.length);
    items.slice(start, start + ITEMS_PER_REPORT).forEach((item, offset) => take(item, start + offset));
  }
}

/** `map` for a list as long as a journal. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  report: ReportProgress,
  convert: (item: Item, index: number) => Result
) {
  const results: Result[] = [];
  await forEachInTurns(items, report, (item, index) => results.push(convert(item, index)));
  return results;
}

/** A phone's file calls are synchronous, so work that never waited for a timer would freeze the screen. */
const LONGEST_TURN_MS = 9;
const SHOWN_EVERY_MS = 100;

/** Without arguments, it only gives the screen its turns. */
export function trackProgress(show?: (share: number) => void, signal?: AbortSignal): ReportProgress {
  let turnStart = Date.now();
  let lastShown = turnStart;
  return async (share) => {
    if (Date.now() - turnStart > LONGEST_TURN_MS) {
      if (Date.now() - lastShown > SHOWN_EVERY_MS) {
        show?.(share);
        lastShown = Date.now();
      }
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
