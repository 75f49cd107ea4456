import { useIsFocused, useNavigation, useRoute } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IsTabChosen } from "@/hooks/useRead";

/** A browser keeps other screens on the page, behind this one, where the keyboard would still reach them. */
const Scene = ({ children }: { children: ReactNode }) => (
  <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
);

export const sceneLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;

function TabScene({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  // Not the focus: the tab beneath a form must be current when the form closes.
  function isChosen() {
    const state = navigation.getState();
    return state?.routes[state.index]?.key === key;
  }
  return (
    <IsTabChosen value={isChosen}>
      <Scene>{children}</Scene>
    </IsTabChosen>
  );
}

export const tabLayout = ({ children }: { children: ReactNode }) => <TabScene>{children}</TabScene>;
