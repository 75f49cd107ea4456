import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { useSteadyRows } from "@/hooks/useSteadyRows";

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey: string | number;
}

/** A list that mounts only the rows near the screen. */
export function LongList<Item>({ scrollResetKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const steadyRows = useSteadyRows(scrollResetKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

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
