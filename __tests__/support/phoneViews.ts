// Native views whose behaviour the presets' stand-ins leave out.
import { createContext, createElement, use, useEffect, useEffectEvent, useState } from "react";
import { system } from "./phoneSystem";

export const SCREEN_HEIGHT = 800;

const DISMISSAL_MS = 50;

const ModalDepth = createContext(0);

/** UIKit takes a moment to dismiss a modal. Until then it refuses the next, which React Native never presents again. */
export function Modal({ visible = true, onDismiss, children }) {
  const depth = use(ModalDepth);
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible || system.platform !== "ios") return;
    const { process } = system;
    if (process.presentedModals > depth) throw new Error("Attempt to present a modal on a view controller which is already presenting");
    process.presentedModals++;
    return () =>
      void setTimeout(() => {
        process.presentedModals--;
        reportDismissal();
      }, DISMISSAL_MS);
  }, [depth, visible]);
  return visible && createElement(ModalDepth, { value: depth + 1 }, createElement("Modal", null, children));
}

/** The keyboard controller's sum. It measures only on layout, when a modal's content has yet to slide in from below the screen. */
export function KeyboardAvoidingView({ automaticOffset, keyboardVerticalOffset = 0, style, children }) {
  const [frame, setFrame] = useState({ y: 0, height: 0 });
  const slide = automaticOffset && use(ModalDepth) > 0 ? SCREEN_HEIGHT : 0;
  const keyboardTop = SCREEN_HEIGHT - system.keyboardHeight - keyboardVerticalOffset;
  const paddingBottom = system.keyboardHeight && Math.max(frame.y + slide + frame.height - keyboardTop, 0);
  const onLayout = ({ nativeEvent }) => setFrame(nativeEvent.layout);
  return createElement("View", { testID: "above-keyboard", style: [style, { paddingBottom }], onLayout }, children);
}
