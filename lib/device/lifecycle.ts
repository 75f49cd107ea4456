import { AppState, type AppStateStatus } from "react-native";

/** Each returns the function that unsubscribes its listener. */
const onBecoming = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener("change", (state) => state === wanted && listener());
  return () => subscription.remove();
};

export const onForeground = onBecoming("active");

export const onBackground = onBecoming("background");

export const isInBackground = () => AppState.currentState === "background";
