import { LANGUAGES } from "@/config/languages";

export const LANGUAGE_CHOICES = ["phone", ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export interface PhoneLocale {
  /** ISO 639 codes, the most wanted first. */
  languages: (string | null)[];
  region: string | null;
}

/** The first of the phone's languages that the app speaks, unless one was chosen. The region is always the phone's. */
export function chooseLocale(choice: LanguageChoice, { languages, region }: PhoneLocale) {
  const [language = "en"] = [choice, ...languages].flatMap((wanted) => LANGUAGES.filter((known) => known === wanted));
  return { language, locale: region ? `${language}-${region}` : language };
}
