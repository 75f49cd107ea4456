import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { View } from "react-native";

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey: string | number;
}

/** A list that mounts only the rows near the screen. */
export function LongList<Item>({ scrollResetKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <View className="w-full max-w-page flex-1 self-center">
      <FlashList
        ref={list}
        // About a row each way. Every extra one is redrawn by a sort or search.
        drawDistance={120}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Left on, it would follow a row through a new sort order, and hide a visit added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        {...rest}
      />
    </View>
  );
}
