import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { guardPage } from "@/device/page";

/** While `active`, holds any navigation away from the screen until the user answers. */
export function useLeaveGuard(active: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [asking, setAsking] = useState(false);

  usePreventRemove(active, ({ data }) => {
    setHeld(data.action);
    setAsking(true);
  });
  useEffect(() => (active ? guardPage(() => navigation.goBack()) : undefined), [active, navigation]);

  return { asking, stopAsking: () => setAsking(false), leave: () => held && navigation.dispatch(held) };
}
