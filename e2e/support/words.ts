import { readFileSync } from "node:fs";
import { setupI18n } from "@lingui/core";
import { formatter } from "@lingui/format-po";

/** Returns the function that gives an English message as the app words it in that language. */
export function wordsIn(language) {
  const entries = language === "en" ? [] : Object.values(formatter().parse(readFileSync(`lib/locales/${language}/messages.po`, "utf8")));
  const i18n = setupI18n({
    locale: language,
    messages: { [language]: Object.fromEntries(entries.filter((one) => !one.context).map((one) => [one.message, one.translation])) },
  });
  return (message, values = {}) => i18n._(message, values).replace(/\s/g, " ");
}
