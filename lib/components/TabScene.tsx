import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A browser keeps the other tabs on the page, behind this one, where the keyboard would still reach them. */
export const TabScene = ({ children }: { children: ReactNode }) => (
  <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
);
