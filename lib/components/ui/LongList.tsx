import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, memo, use, useEffect, useRef, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useSteadyRows } from "@/hooks/useSteadyRows";

const Pausable = memo(
  function Pausable({ children }: { paused: boolean; children: ReactNode }) {
    return children;
  },
  (_before, { paused }) => paused
);

const JustReset = createContext(false);

/** After a sort or search the rows in sight are drawn first, and the others a frame later. */
const Row = ({ inSight, children }: { inSight: boolean; children: ReactNode }) => (
  <Pausable paused={use(JustReset) && !inSight}>{children}</Pausable>
);

/** The rest of the list is then under the keyboard or a sheet. */
const SHARE_IN_SIGHT = 0.6;

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey: string | number;
}

/** A list that mounts only the rows near the screen. */
export function LongList<Item>({ scrollResetKey, renderItem, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const steadyRows = useSteadyRows(scrollResetKey);
  const justReset = useAfterPaint(scrollResetKey) !== scrollResetKey;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  function isInSight(index: number) {
    const { current } = list;
    return !current || current.getFirstItemOffset() + (current.getLayout(index)?.y ?? 0) < SHARE_IN_SIGHT * current.getWindowSize().height;
  }

  return (
    <View className="w-full max-w-page flex-1 self-center">
      <JustReset value={justReset}>
        <FlashList
          ref={list}
          // About a row each way. Every extra one is redrawn by a sort or search.
          drawDistance={120}
          keyboardShouldPersistTaps="handled"
          // Not keyboardDismissMode, which a browser also applies to the return to the top, in the middle of a word.
          onScrollBeginDrag={() => Keyboard.dismiss()}
          {...steadyRows}
          renderItem={(row) => <Row inSight={isInSight(row.index)}>{renderItem?.(row)}</Row>}
          {...rest}
        />
      </JustReset>
    </View>
  );
}
