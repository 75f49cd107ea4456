import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

const DOUBLE_TAP_MS = 400;

/** Swallows the second half of a double tap, which would land on whatever a new screen has in that spot, such as Save. */
function TapShield() {
  const [lifted, setLifted] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setLifted(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setLifted(false);
      };
    }, [])
  );
  return lifted ? null : <View collapsable={false} className="absolute inset-0" />;
}

/** A browser keeps other screens on the page, behind this one, where the keyboard would still reach them. */
const Scene = ({ children }: { children: ReactNode }) => (
  <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
);

export const tabLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;

export const stackLayout = ({ children }: { children: ReactNode }) => (
  <Scene>
    {children}
    <TapShield />
  </Scene>
);
