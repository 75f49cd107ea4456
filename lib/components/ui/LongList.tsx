import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSteadyRows } from "@/hooks/useSteadyRows";

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, and at a tap on its own tab. */
  scrollResetKey: string | number;
}

/** A list that mounts only the rows near the screen. */
export function LongList<Item>({ scrollResetKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [tabTaps, setTabTaps] = useState(0);
  useScrollToTop(useRef({ scrollToTop: () => setTabTaps((taps) => taps + 1) }));
  const resetKey = `${scrollResetKey} ${tabTaps}`;
  const steadyRows = useSteadyRows(resetKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  return (
    <View className="w-full max-w-page flex-1 self-center">
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        // Not keyboardDismissMode, which a browser also applies to the return to the top, in the middle of a word.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        {...steadyRows}
        {...rest}
      />
    </View>
  );
}
