import { getLocales } from "expo-localization";
import type { PhoneLocale } from "@/models/locale";

export function readPhoneLocale(): PhoneLocale {
  const locales = getLocales();
  // Some Androids have a region setting of their own, and Intl throws on one that is not a region's code.
  const region = locales[0].regionCode?.toUpperCase().match(/^([A-Z]{2}|\d{3})$/)?.[0] ?? null;
  return { languages: locales.map(({ languageCode }) => languageCode), region };
}
