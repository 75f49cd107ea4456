import { useSyncExternalStore } from "react";
import { onForeground } from "@/device/lifecycle";
import { today, getYear } from "@/models/calendar";

// Polled, because a timer set for midnight would miss a change of clock or time zone.
const POLL_MS = 10_000;

function subscribe(recheck: () => void) {
  const timer = setInterval(recheck, POLL_MS);
  const stop = onForeground(recheck);
  return () => {
    clearInterval(timer);
    stop();
  };
}

export const useToday = () => useSyncExternalStore(subscribe, today);

export const useThisYear = () => getYear(useToday());
