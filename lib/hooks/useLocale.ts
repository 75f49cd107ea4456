import { useEffect, useSyncExternalStore } from "react";
import { getLocale, onLocaleChange } from "@/config/i18n";
import { onForeground } from "@/device/lifecycle";
import { setPageLanguage } from "@/device/page";
import { forgetReads } from "@/query/invalidation";
import { loadLanguage } from "@/stores/language";
import { useSettingsStore } from "@/stores/settingsStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

// Reads hold the names of places, in the order of those names.
onLocaleChange(forgetReads);

const followLanguage = () => void runIgnoringErrors(loadLanguage);

/** Follows the setting and the phone. The screens are keyed by the result, since the React Compiler remembers each message. */
export function useLocale() {
  const locale = useSyncExternalStore(onLocaleChange, getLocale);
  useEffect(() => useSettingsStore.subscribe((now, before) => now.language !== before.language && followLanguage()), []);
  useEffect(() => onForeground(followLanguage), []);
  useEffect(() => setPageLanguage(locale), [locale]);
  return locale;
}
