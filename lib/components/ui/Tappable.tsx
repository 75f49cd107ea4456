import { Pressable, View, type GestureResponderEvent, type PressableProps } from "react-native";
import { DOUBLE_TAP_REACH, guardLastTap, isSecondTap, rememberTap, useLastTapStore } from "@/stores/lastTapStore";

export interface TappableProps extends PressableProps {
  /** Every tap counts, as on a stepper. */
  repeatable?: boolean;
  onPress?: () => void;
}

/** Anything that can be tapped. It dims while pressed. */
export function Tappable({ className = "", disabled, repeatable, onPress, ...rest }: TappableProps) {
  function press(event: GestureResponderEvent) {
    // The second tap can come before the shield is drawn.
    if (isSecondTap(event?.nativeEvent)) return;
    rememberTap(event?.nativeEvent);
    if (!repeatable) guardLastTap();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      // Without this, VoiceOver and Switch Control press by touching the control's middle, and a second press would pass for a double tap.
      onAccessibilityTap={disabled ? undefined : () => onPress?.()}
      className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...rest}
    />
  );
}

/** Covers the spot just tapped, which also keeps a second tap from fields, tabs and the map. Each window needs one: the app's and a sheet's. */
export function DoubleTapShield() {
  const spot = useLastTapStore((state) => state.spot);
  if (!spot) return null;
  const side = 2 * DOUBLE_TAP_REACH;
  const box = { left: spot.pageX - DOUBLE_TAP_REACH, top: spot.pageY - DOUBLE_TAP_REACH, width: side, height: side };
  return <View collapsable={false} className="absolute select-none" style={box} />;
}
