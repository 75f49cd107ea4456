import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

/** Pulses in the place of content that is loading. Reanimated holds it still under reduced motion. */
export function Placeholder({ blocks = 3 }: { blocks?: number }) {
  const opacity = useSharedValue(0.35);
  useEffect(() => opacity.set(withRepeat(withTiming(0.9, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View role="progressbar" aria-label={t`Loading`} style={pulse}>
      <View className="gap-3">
        {Array.from({ length: blocks }, (_, index) => (
          <View key={index} className="h-20 rounded-card bg-line" />
        ))}
      </View>
    </Animated.View>
  );
}
