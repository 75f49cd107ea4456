import { useIsFocused } from "expo-router";
import { createContext, use, type ReactNode } from "react";

/** What the screen in front makes room for under its content, so that it covers nothing. */
export const DockContent = createContext<ReactNode>(null);

const WhileFocused = ({ children }: { children: ReactNode }) => (useIsFocused() ? children : null);

export function Dock() {
  const content = use(DockContent);
  // A screen outside the navigator has no content, and must not ask about its focus.
  return content ? <WhileFocused>{content}</WhileFocused> : null;
}
