import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useSheetStore } from "@/stores/sheetStore";
import { useNextMessage, type Message } from "./useNextMessage";

/** Clear of the tab bar, a screen's footer and the round button. */
const ABOVE_CONTROLS = 152;
const TOP_MARGIN = 8;

/** Long enough for a screen or sheet to finish sliding away, and for a launch to reach the screen that it is headed for. */
const SETTLE_MS = 350;

/** Shows one message at a time. All wait for sheets, which would cover them. */
export function MessageHost() {
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - TOP_MARGIN - bottom - ABOVE_CONTROLS;
  const pathname = usePathname();
  const next = useNextMessage(pathname);
  const covered = useSheetStore((sheets) => sheets.length > 0);
  const { key, content, readAfterMs, goneAfterMs } = (!covered && next) || {};

  // The next screen may hide the message, so the one that was read is remembered with its own way out.
  const read = useRef<Message>(null);
  const markRead = useEffectEvent(() => (read.current = next));
  useEffect(() => {
    read.current?.dismiss();
    read.current = null;
  }, [pathname]);
  useEffect(() => {
    read.current = null;
  }, [next?.key]);

  useEffect(() => {
    if (!key) return;
    const after = (milliseconds: number | undefined, act: () => void) =>
      milliseconds === undefined ? undefined : setTimeout(act, SETTLE_MS + milliseconds);
    const timers = [
      after(0, () => Toast.show({ type: "success", text1: key })),
      after(readAfterMs, () => markRead()),
      after(goneAfterMs, () => read.current?.dismiss()),
    ];
    return () => {
      for (const timer of timers) clearTimeout(timer);
      Toast.hide();
    };
  }, [key, pathname, readAfterMs, goneAfterMs]);

  const config: ToastConfig = {
    // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
    success: ({ isVisible, text1 }) =>
      isVisible &&
      text1 === key && (
        <View className="w-full max-w-[560px] px-3" style={{ maxHeight }}>
          {content}
        </View>
      ),
  };

  // It appears in place. Sliding up, it would pass over the tabs and take a tap that was aimed at them.
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_CONTROLS}
      autoHide={false}
      swipeable={false}
      animationConfig={{ type: "timing", duration: 0 }}
    />
  );
}
