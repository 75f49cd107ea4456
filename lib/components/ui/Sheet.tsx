import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetDepth, useSheetTurn, type SheetControl } from "@/hooks/useSheetTurn";
import { IconButton } from "./Button";
import { Heading } from "./AppText";
import { FormScrollView } from "./ScreenFrame";
import { DoubleTapShield, Tappable } from "./Tappable";

export type { SheetControl };

const SLIDE_MS = 220;
const TOP_MARGIN = 12;

/** On iOS, `onModalHide` comes before UIKit has dismissed the modal. */
const GONE_EVENT = Platform.OS === "ios" ? "onDismiss" : "onModalHide";

interface Props extends SheetControl {
  title: string;
  /** Fills the screen down to the keyboard, and leaves scrolling to its content. */
  tall?: boolean;
  scrollsItself?: boolean;
  /** Stays whole, however long the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function OpenedSheet({ title, open, onClose, onGone, tall, scrollsItself, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  // react-native-modal reads 0 as "use the default".
  const timing = useReducedMotion() ? 1 : SLIDE_MS;
  const { visible, depth, reportGone } = useSheetTurn({ open, onClose, onGone });

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackButtonPress={onClose}
      {...{ [GONE_EVENT]: reportGone }}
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
      <View style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + TOP_MARGIN, pointerEvents: "box-none" }}>
        <View
          onAccessibilityEscape={onClose}
          className={`w-full max-w-page shrink self-center rounded-t-[24px] bg-card ${tall ? "flex-1" : ""}`}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Heading kind="title" className="flex-1">
              {title}
            </Heading>
            <IconButton label={t`Close`} icon="close" look="bare" onPress={onClose} />
          </View>
          <SheetDepth value={depth + 1}>
            {tall ? (
              // `automaticOffset` would measure the sheet before it has slid in.
              <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top + TOP_MARGIN} style={{ flex: 1 }}>
                {children}
              </KeyboardAvoidingView>
            ) : scrollsItself ? (
              children
            ) : (
              <FormScrollView>
                <View className="gap-3 px-4 pb-5">{children}</View>
              </FormScrollView>
            )}
            {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
          </SheetDepth>
        </View>
      </View>
      <DoubleTapShield />
    </Modal>
  );
}

/** Most are never opened, and until then they cost their screen nothing. */
export function Sheet(props: Props) {
  const [wasOpened, setWasOpened] = useState(props.open);
  if (props.open && !wasOpened) setWasOpened(true);
  return wasOpened && <OpenedSheet {...props} />;
}
