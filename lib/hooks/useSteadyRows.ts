import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** In points. Nearer the top, no row can have been skipped. */
const FAR_DOWN = 3000;

/**
 * FlashList guesses the heights of rows that were scrolled past unseen, and revises them at any time. Given keys, it holds the first
 * row in view steady meanwhile. It gets none until it is far down, since it would also hold against a return to the top.
 */
export function useSteadyRows(scrollResetKey: string | number) {
  const [state, setState] = useState({ scrollResetKey, resets: 0, farDown: false });
  if (state.scrollResetKey !== scrollResetKey) setState({ scrollResetKey, resets: state.resets + 1, farDown: false });
  return {
    keyExtractor: state.farDown ? (_row: unknown, index: number) => `${index} ${state.resets}` : undefined,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (!state.farDown && nativeEvent.contentOffset.y > FAR_DOWN) setState({ ...state, farDown: true });
    },
  };
}
