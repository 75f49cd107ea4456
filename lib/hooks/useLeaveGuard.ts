import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { guardPage } from "@/device/page";

/** While `active`, holds any navigation away from the screen until the user answers. */
export function useLeaveGuard(active: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [asking, setAsking] = useState(false);

  const isLifted = useRef(false);
  usePreventRemove(active, ({ data }) => {
    if (isLifted.current) return navigation.dispatch(data.action);
    setHeld(data.action);
    setAsking(true);
  });
  useEffect(() => (active ? guardPage(() => navigation.goBack()) : undefined), [active, navigation]);

  function goBackUnasked() {
    isLifted.current = true;
    navigation.goBack();
  }

  return { asking, stopAsking: () => setAsking(false), leave: () => held && navigation.dispatch(held), goBackUnasked };
}
