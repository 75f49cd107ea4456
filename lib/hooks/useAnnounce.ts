import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks the text when it appears or changes. On the web, the element's role does that. */
export function useAnnounce(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
