import "./intlPolyfills";
import { setupI18n } from "@lingui/core";
import { compileMessage, type CompiledMessage } from "@lingui/message-utils/compileMessage";
import type { Language } from "./languages";

/** Until the app has read the phone's locale, and always in scripts. */
export const INTERNATIONAL_ENGLISH = "en-001";

/** What every `t` compiles to a call of. */
export const i18n = setupI18n({ locale: "en", messages: { en: {} } });

const compiled = new Map<string, CompiledMessage>();

// English has no catalogue: its messages stay in the code, and each is compiled when it is first shown.
i18n.setMessagesCompiler((message) => {
  const tokens = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, tokens);
  return tokens;
});

export const getLanguage = () => i18n.locale as Language;

/** The app's language in the phone's region, such as "es-US". */
export const getLocale = () => i18n.locales?.[0] ?? INTERNATIONAL_ENGLISH;

/** Returns the function that unsubscribes its listener. */
export const onLocaleChange = (listener: () => void) => i18n.on("change", listener);
