import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from "react";
import { Keyboard, View } from "react-native";
import { useSteadyRows } from "@/hooks/useSteadyRows";

export interface LongListHandle<Item> {
  /** From the top, without a row of which only the end still shows. */
  listRowsInView: () => Item[];
}

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<LongListHandle<Item>>;
  /** The list returns to its top when this changes, and at a tap on its own tab. */
  scrollResetKey: string | number;
}

function listRowsInView<Item>(list: FlashListRef<Item>, rows: readonly Item[]) {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const first = list.getLayout(startIndex);
  const mostlyGone = first !== undefined && first.y + first.height - top < Math.min(first.height, list.getWindowSize().height) / 2;
  return rows.slice(startIndex + Number(mostlyGone), endIndex + 1);
}

/** A list that mounts only the rows near the screen. */
export function LongList<Item>({ ref, scrollResetKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [tabTaps, setTabTaps] = useState(0);
  useScrollToTop(useRef({ scrollToTop: () => setTabTaps((taps) => taps + 1) }));
  const resetKey = `${scrollResetKey} ${tabTaps}`;
  const steadyRows = useSteadyRows(resetKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  useImperativeHandle(ref, () => ({
    listRowsInView: () => (list.current && rest.data?.length ? listRowsInView(list.current, rest.data) : []),
  }));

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
