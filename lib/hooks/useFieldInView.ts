import { useRef } from "react";
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

const MARGIN = 16;

/** Scrolls to the focused field when the keyboard shrinks its scroll view. Android and browsers do this themselves; iOS does not. */
export function useFieldInView() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  const handlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      const { height: room } = nativeEvent.layout;
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
        const needed = top + height + MARGIN - room;
        if (needed > offset.current) scroller.current?.scrollTo({ y: needed });
      });
    },
  };
  return { scroller, content, handlers: Platform.OS === "ios" ? handlers : null };
}
