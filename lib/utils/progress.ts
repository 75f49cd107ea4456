/** Long work awaits this with the share that it has done, from 0 to 1. It throws once the work is cancelled. */
export type ReportProgress = (share: number) => Promise<void>;

export class CancelledError extends Error {}

export const ignoreProgress: ReportProgress = async () => undefined;

/** Reports one stage's progress as that stretch of the whole. */
export const reportStage =
  (report: ReportProgress, from: number, to: number): ReportProgress =>
  (share) =>
    report(from + share * (to - from));

/** A phone's file calls are synchronous, so work that never waited for a timer would freeze the screen. */
const LONGEST_TURN_MS = 50;

export function trackProgress(show: (share: number) => void, signal: AbortSignal): ReportProgress {
  let turnStart = Date.now();
  return async (share) => {
    if (Date.now() - turnStart > LONGEST_TURN_MS) {
      show(share);
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = Date.now();
    }
    if (signal.aborted) throw new CancelledError();
  };
}
