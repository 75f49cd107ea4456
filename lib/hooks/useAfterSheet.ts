import { useRef } from "react";

/** Closes a sheet and acts once it is gone. iOS shows one sheet at a time, and can freeze when a screen is removed under one. */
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
