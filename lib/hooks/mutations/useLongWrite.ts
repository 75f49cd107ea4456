import { useEffect, useRef, useState } from "react";
import { keepAwakeDuring } from "@/device/keepAwake";
import { CancelledError, trackProgress, type ReportProgress } from "@/utils/progress";
import { useWrite } from "./useWrite";

/** Work that shows its progress and keeps the screen on. It is cancelled on request, or when its screen goes. */
export function useLongWrite<Input, Result>(work: (input: Input, report: ReportProgress) => Promise<Result>, failed: string) {
  const [share, setShare] = useState(0);
  const running = useRef<AbortController>(null);
  const write = useWrite((input: Input) => {
    running.current = new AbortController();
    setShare(0);
    return keepAwakeDuring(work(input, trackProgress(setShare, running.current.signal)));
  }, failed);
  useEffect(() => () => running.current?.abort(), []);

  return {
    ...write,
    problem: write.error instanceof CancelledError ? undefined : write.problem,
    share,
    cancel: () => running.current?.abort(),
  };
}
