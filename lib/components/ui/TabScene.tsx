// A write refreshes only the chosen tab. Another catches up just before it is shown, so that it never shows old figures.
import { useNavigation, useRoute, type Tabs } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { NeedsReads } from "@/hooks/useRead";
import { hasOutdated, refreshOutdated } from "@/query/invalidation";
import { sceneLayout } from "./Scene";

let comingKey: string | undefined;

function TabScene({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  // Not the focus: the tab beneath a form must be current when the form closes.
  function isChosen() {
    const state = navigation.getState();
    return key === comingKey || key === state?.routes[state.index]?.key;
  }
  return <NeedsReads value={isChosen}>{sceneLayout({ children })}</NeedsReads>;
}

export const tabLayout = ({ children }: { children: ReactNode }) => <TabScene>{children}</TabScene>;

export const listenToTab: ComponentProps<typeof Tabs>["screenListeners"] = ({ navigation, route }) => ({
  tabPress(event) {
    comingKey = route.key;
    if (navigation.isFocused() || !hasOutdated()) return;
    event.preventDefault();
    void refreshOutdated().then(() => comingKey === route.key && navigation.navigate(route.name));
  },
  // A link reaches a tab without a press.
  focus() {
    comingKey = undefined;
    void refreshOutdated();
  },
});
