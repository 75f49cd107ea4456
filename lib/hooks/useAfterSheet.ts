import { useRef } from "react";

/** Closes a sheet and acts once it is gone. iOS can freeze when a screen is removed under a sheet. */
export function useAfterSheet(onClose: () => void) {
  const pending = useRef<() => void>(undefined);

  function closeThen(act?: () => void) {
    pending.current = act;
    onClose();
  }

  function onGone() {
    pending.current?.();
    pending.current = undefined;
  }

  return { closeThen, onGone };
}
