import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A browser keeps other screens on the page, behind this one, where the keyboard would still reach them. */
const Scene = ({ children }: { children: ReactNode }) => (
  <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
);

export const sceneLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
