import { msg, t } from "@lingui/core/macro";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { listenToTab, tabLayout } from "@/components/ui/TabScene";
import { FONTS } from "@/config/palette";
import { usePalette } from "@/hooks/useAppearance";
import { useLaunchTasks } from "@/hooks/useLaunchTasks";
import { usePreparedTabs } from "@/hooks/usePreparedTabs";
import { CrashScreen } from "@/screens/TroubleScreens";

const TABS = [
  { name: "index", title: msg`Summary`, icon: "home" },
  { name: "places", title: msg`Places`, icon: "list" },
  { name: "map", title: msg`Map`, icon: "map" },
  { name: "visits", title: msg`Visits`, icon: "book" },
  { name: "settings", title: msg`Settings`, icon: "settings" },
] as const;

export default function TabBar() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  // Here and not in the root layout, because these navigate, and need the stack to exist.
  useLaunchTasks();
  const prepared = usePreparedTabs();

  return (
    <Tabs
      unstable_screenErrorBoundary={CrashScreen}
      screenLayout={tabLayout}
      screenListeners={listenToTab}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.ground },
        tabBarActiveTintColor: palette.emphasis,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: FONTS.strong, fontWeight: "normal", fontSize: 12, lineHeight: 16, maxWidth: 64 },
        tabBarStyle: { height: 62 + bottom, paddingTop: 3, backgroundColor: palette.card, borderColor: palette.line },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            lazy: !prepared.includes(name),
            tabBarButtonTestID: `tab-${name === "index" ? "summary" : name}`,
            tabBarIcon: ({ focused }) => <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? "emphasis" : "muted"} size={26} />,
          }}
        />
      ))}
    </Tabs>
  );
}
