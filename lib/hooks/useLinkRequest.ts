import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Acts when a link to the screen carries this parameter, and removes it, so that reloading the page does not act again. */
export function useLinkRequest(parameter: string, act: () => void) {
  const requested = useLocalSearchParams<Record<string, string>>()[parameter];
  const actOnce = useEffectEvent(act);
  useEffect(() => {
    if (!requested) return;
    actOnce();
    router.setParams({ [parameter]: undefined });
  }, [parameter, requested]);
}
