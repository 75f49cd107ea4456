import { getLocale, i18n } from "@/config/i18n";
import { readPhoneLocale } from "@/device/locale";
import { loadTranslation } from "@/locales";
import { chooseLocale } from "@/models/locale";
import { createQueue } from "@/utils/queue";
import { useSettingsStore } from "./settingsStore";

const enqueue = createQueue();

/** Brings the language in line with the setting and the phone. Whatever can start without a screen awaits this before it words anything. */
export const loadLanguage = () =>
  enqueue(async () => {
    await useSettingsStore.load();
    const { language, locale } = chooseLocale(useSettingsStore.getState().language, readPhoneLocale());
    if (locale === getLocale()) return;
    const messages = language === "en" ? {} : (await loadTranslation(language)).messages;
    i18n.loadAndActivate({ locale: language, locales: [locale], messages });
  });
