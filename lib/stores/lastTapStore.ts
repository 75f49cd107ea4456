// The one rule for double taps: for a moment after a tap, nothing takes another in the same spot, whatever has moved under it.
import { create } from "zustand";

/** A slow double tap has a gap of up to 700 ms. */
const DOUBLE_TAP_MS = 750;

/** How far a finger strays between the two halves, in points. */
export const DOUBLE_TAP_REACH = 24;

interface Spot {
  pageX: number;
  pageY: number;
}

/** The spot that is guarded. */
export const useLastTapStore = create<{ spot: Spot | null }>(() => ({ spot: null }));

let lastTap: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** After a repeatable control this is called only if it opened a sheet, which a second tap would close again. */
export const guardLastTap = () => useLastTapStore.setState({ spot: lastTap });

export function rememberTap({ pageX, pageY }: Partial<Spot> = {}) {
  // A keyboard or TalkBack presses at no spot.
  if (!pageX || !pageY) return;
  lastTap = { pageX, pageY };
  clearTimeout(timer);
  timer = setTimeout(() => {
    lastTap = null;
    useLastTapStore.setState({ spot: null });
  }, DOUBLE_TAP_MS);
  useLastTapStore.setState({ spot: null });
}

export function isSecondTap({ pageX = NaN, pageY = NaN }: Partial<Spot> = {}) {
  const { spot } = useLastTapStore.getState();
  return spot !== null && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < DOUBLE_TAP_REACH;
}
