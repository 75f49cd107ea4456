import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useSheetStore } from "@/stores/sheetStore";
import { DockContent } from "../ui/Dock";
import { useCards, type MessageCard } from "./useCards";

/** Clear of the tab bar, a screen's footer and the round button. */
const ABOVE_CONTROLS = 152;
const TOP_MARGIN = 8;

/** The most of the window's height that a docked card takes. Longer text scrolls. */
const DOCK_SHARE = 0.4;

/** Long enough for a screen or sheet to finish sliding away, and for a launch to reach the screen that it is headed for. */
const SETTLE_MS = 350;

/** Shows the most pressing card on the screens within it. One that floats waits for sheets, which would cover it. */
export function MessageHost({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const pathname = usePathname();
  const cards = useCards(pathname);
  const next = cards[0] ?? null;
  const covered = useSheetStore((sheets) => sheets.length > 0);
  const { key, content, docked, readAfterMs, goneAfterMs } = (!covered && next) || {};

  // A docked card stays under one that goes by itself, or the screen would shift under a finger.
  const firstToStay = cards.find((card) => card.goneAfterMs === undefined);
  const [dockHeight, setDockHeight] = useState(0);
  const dock = firstToStay?.docked && (
    <View className="border-t-2 border-emphasis bg-card" onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}>
      <View key={firstToStay.key} className="w-full max-w-page self-center" style={{ maxHeight: DOCK_SHARE * height }}>
        {firstToStay.content}
      </View>
    </View>
  );
  const bottomOffset = bottom + ABOVE_CONTROLS + (dock ? dockHeight : 0);

  // The next screen may hide the message, so the one that was read is remembered with its own way out.
  const read = useRef<MessageCard>(null);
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
      after(docked ? undefined : 0, () => Toast.show({ type: "success", text1: key, bottomOffset })),
      after(readAfterMs, () => markRead()),
      after(goneAfterMs, () => read.current?.dismiss()),
    ];
    return () => {
      for (const timer of timers) clearTimeout(timer);
      Toast.hide();
    };
  }, [key, pathname, docked, bottomOffset, readAfterMs, goneAfterMs]);

  const config: ToastConfig = {
    // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
    success: ({ isVisible, text1 }) =>
      isVisible &&
      text1 === key && (
        <View className="w-full max-w-[560px] px-3" style={{ maxHeight: height - top - TOP_MARGIN - bottomOffset }}>
          {content}
        </View>
      ),
  };

  return (
    <>
      <DockContent value={dock}>{children}</DockContent>
      {/* It appears in place. Sliding up, it would pass over the tabs and take a tap that was aimed at them. */}
      <Toast config={config} position="bottom" autoHide={false} swipeable={false} animationConfig={{ type: "timing", duration: 0 }} />
    </>
  );
}
