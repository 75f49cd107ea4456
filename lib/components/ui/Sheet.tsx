import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SLIDE_MS, trackSheet } from "@/stores/sheetStore";
import { IconButton } from "./Button";
import { Heading } from "./AppText";
import { FormScrollView } from "./ScreenFrame";
import { DoubleTapShield, Tappable } from "./Tappable";

export interface SheetControl {
  open: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onGone?: () => void;
}

interface Props extends SheetControl {
  title: string;
  /** Fills the screen's height and leaves scrolling to its content. */
  tall?: boolean;
  scrollsItself?: boolean;
  /** Stays whole, however long the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Counts a modal among the open sheets, for which messages and links wait. */
export function useTrackedSheet({ open, onClose }: SheetControl) {
  const close = useEffectEvent(onClose);
  useEffect(() => (open ? trackSheet(() => close()) : undefined), [open]);
}

export function Sheet({ title, open, onClose, onGone, tall, scrollsItself, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  // react-native-modal reads 0 as "use the default".
  const timing = useReducedMotion() ? 1 : SLIDE_MS;
  useTrackedSheet({ open, onClose });

  return (
    <Modal
      isVisible={open}
      aria-label={title}
      onBackButtonPress={onClose}
      onModalHide={onGone}
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      backdropOpacity={0.5}
      statusBarTranslucent
      // The default backdrop raises an error on the web.
      customBackdrop={<Tappable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={onClose} />}
      style={{ margin: 0 }}
    >
      <View style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + 12, pointerEvents: "box-none" }}>
        <View
          onAccessibilityEscape={onClose}
          className={`w-full max-w-page shrink self-center rounded-t-[24px] bg-card ${tall ? "flex-1" : ""}`}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Heading kind="title" className="flex-1">
              {title}
            </Heading>
            <IconButton label="Close" icon="close" look="bare" onPress={onClose} />
          </View>
          {tall || scrollsItself ? (
            children
          ) : (
            <FormScrollView>
              <View className="gap-3 px-4 pb-5">{children}</View>
            </FormScrollView>
          )}
          {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
        </View>
      </View>
      <DoubleTapShield />
    </Modal>
  );
}
