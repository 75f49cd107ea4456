import { router } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { FLOATING_SHADOW } from "@/config/palette";
import { achievementRoute } from "@/hooks/routes";
import { useAnnouncement } from "@/hooks/achievements/useAnnouncement";
import { dismissToast, useToastStore } from "@/stores/toastStore";
import { useSheetStore } from "@/stores/sheetStore";
import { Tappable } from "./ui/Tappable";
import { useSpoken } from "@/hooks/useSpoken";
import { UnlockCard, type UnlockCardProps } from "./achievements/UnlockCard";
import { AppText } from "./ui/AppText";

const ABOVE_TAB_BAR = 72;
const ABOVE_ADD_BUTTON = 152;
const RISE_MS = 450;
const readingTime = (text: string) => 4000 + 60 * text.length;

function Notice({ text }: { text: string }) {
  useSpoken(text);
  return (
    <View role="alert">
      <Tappable onPress={() => dismissToast(text)} className="min-h-12 rounded-card bg-emphasis p-4" style={FLOATING_SHADOW}>
        <AppText tone="on-emphasis">{text}</AppText>
      </Tappable>
    </View>
  );
}

/** Lets taps through while it rises, since it passes over the tabs and would take one that was aimed at them. */
function Rising({ children }: { children: ReactNode }) {
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArrived(true), RISE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="w-full max-w-[560px] px-3" style={{ pointerEvents: arrived ? "auto" : "none" }}>
      {children}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const whileVisible = (isVisible: boolean, content: ReactNode) => (isVisible ? <Rising>{content}</Rising> : null);

const TOASTS: ToastConfig = {
  success: () => null,
  notice: ({ isVisible, text1 = "" }) => whileVisible(isVisible, <Notice text={text1} />),
  unlock: ({ isVisible, props }: ToastConfigParams<UnlockCardProps>) => whileVisible(isVisible, <UnlockCard {...props} />),
};

/** Shows one message at a time. Notices wait for the unlock card, and both wait for sheets, which would cover them. */
export function MessageHost() {
  const { bottom } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : RISE_MS;
  const { unlocks, due, dismiss } = useAnnouncement();
  const latest = useToastStore((state) => state.notice);
  const notice = useSheetStore((sheets) => (due || sheets.length > 0 ? null : latest));

  const onDismiss = useEffectEvent(dismiss);
  useEffect(() => {
    if (!unlocks) return;
    function onOpen() {
      onDismiss();
      router.navigate(unlocks?.[0] && unlocks.length === 1 ? achievementRoute(unlocks[0].id) : "/achievements");
    }
    Toast.show({ type: "unlock", props: { unlocks, onOpen, onDismiss: () => onDismiss() } satisfies UnlockCardProps });
    return () => Toast.hide();
  }, [unlocks]);

  useEffect(() => {
    if (!notice) return;
    Toast.show({ type: "notice", text1: notice, bottomOffset: bottom + ABOVE_ADD_BUTTON });
    const timer = setTimeout(() => dismissToast(notice), readingTime(notice));
    return () => {
      clearTimeout(timer);
      // Once seen, it does not come back after a sheet or the card.
      dismissToast(notice);
      Toast.hide();
    };
  }, [notice, bottom]);

  return (
    <Toast
      config={TOASTS}
      position="bottom"
      bottomOffset={bottom + ABOVE_TAB_BAR}
      autoHide={false}
      swipeable={false}
      animationConfig={{ type: "timing", duration }}
    />
  );
}
