import { t } from "@lingui/core/macro";
import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import { QUICK_ACTIONS } from "@/models/quickActions";

export const offerQuickActions = () =>
  QuickActions.setItems(
    QUICK_ACTIONS.map(({ id, title, symbol }) => ({ id, title: t(title), icon: Platform.OS === "ios" ? `symbol:${symbol}` : null }))
  );

let unreported = QuickActions.initial?.id;

/** The library's `initial` is fixed for the life of the process, which on Android can span several launches. */
function takeLaunchAction() {
  const id = QuickActions.takeInitialId ? QuickActions.takeInitialId() : unreported;
  unreported = undefined;
  return id;
}

/** Reports each chosen action's id, starting with the one that launched the app. */
export function onQuickAction(listener: (id: string) => void) {
  const launchAction = takeLaunchAction();
  if (launchAction) listener(launchAction);
  const subscription = QuickActions.addListener(({ id }) => {
    // Android also records it, in case the app was not yet listening.
    takeLaunchAction();
    listener(id);
  });
  return () => subscription.remove();
}
