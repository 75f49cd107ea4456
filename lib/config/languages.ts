/** The source is written in English. Each of these has a folder in `lib/locales`. */
export const TRANSLATED_LANGUAGES = ["es", "pt", "fr"] as const;
export type TranslatedLanguage = (typeof TRANSLATED_LANGUAGES)[number];

export const LANGUAGES = ["en", ...TRANSLATED_LANGUAGES] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", es: "Español", pt: "Português", fr: "Français" };
