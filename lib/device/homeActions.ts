import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import { QUICK_ACTIONS } from "@/models/quickActions";

export const offerHomeActions = () =>
  QuickActions.setItems(
    QUICK_ACTIONS.map(({ id, title, symbol }) => ({ id, title, icon: Platform.OS === "ios" ? `symbol:${symbol}` : null }))
  );

// The library keeps `initial` for the life of the process.
let launchReported = false;

/** Reports each chosen action's id, starting with the one that launched the app. */
export function onHomeAction(listener: (id: string) => void) {
  if (!launchReported && QuickActions.initial) listener(QuickActions.initial.id);
  launchReported = true;
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  return () => subscription.remove();
}
