import { AppState } from "react-native";

/** Calls the listener each time the app returns to the foreground. Returns the function that unsubscribes it. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}

export const isInBackground = () => AppState.currentState === "background";
