import type { TranslatedLanguage } from "@/config/languages";

const LOADERS = {
  es: () => import("./es"),
  pt: () => import("./pt"),
  fr: () => import("./fr"),
};

/** A language's messages, quotations and rules of grammar. Those of the others are never loaded. */
export const loadTranslation = (language: TranslatedLanguage) => LOADERS[language]();
