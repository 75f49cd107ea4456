import "../global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { MessageHost } from "@/components/messages/MessageHost";
import { sceneLayout } from "@/components/ui/Scene";
import { DoubleTapShield } from "@/components/ui/Tappable";
import { usePalette } from "@/hooks/useAppearance";
import { useLocale } from "@/hooks/useLocale";
import { useStartup } from "@/hooks/useStartup";
import { appQueryClient } from "@/query/client";
import { RescueScreen } from "@/screens/RescueScreen";
import { CrashScreen, UnopenedScreen } from "@/screens/TroubleScreens";
import { useTroubleStore } from "@/stores/troubleStore";

// A screen opened by a link has the tabs beneath it, so leaving it lands in the app.
export const unstable_settings = { anchor: "(tabs)" };

// Otherwise a browser collapses the screen beneath, and its list loses its place.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

function Screens() {
  const { settled, error, retry } = useStartup();
  const contentStyle = { backgroundColor: usePalette().ground };
  const animation = useReducedMotion() ? "none" : "default";
  const trouble = useTroubleStore((state) => state.trouble);
  const locale = useLocale();
  if (!settled) return null;
  if (trouble) return <RescueScreen trouble={trouble} />;
  if (error) return <UnopenedScreen error={error} onRetry={retry} />;
  return (
    <MessageHost key={locale}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle, animation, presentation }}
        screenLayout={sceneLayout}
        unstable_screenErrorBoundary={CrashScreen}
      />
    </MessageHost>
  );
}

export default function AppShell() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={appQueryClient}>
        <StatusBar style="auto" />
        <KeyboardProvider>
          <View role="main" className="flex-1 overflow-hidden bg-ground">
            <Screens />
            <DoubleTapShield />
          </View>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
