import { defineConfig } from "@lingui/conf";
import { formatter } from "@lingui/format-po";
import { TRANSLATED_LANGUAGES } from "./lib/config/languages";

export default defineConfig({
  sourceLocale: "en",
  locales: [...TRANSLATED_LANGUAGES],
  catalogs: [{ path: "<rootDir>/lib/locales/{locale}/messages", include: ["<rootDir>/app", "<rootDir>/lib"], exclude: ["**/*.d.ts"] }],
  format: formatter({ lineNumbers: false }),
  orderBy: "origin",
  runtimeConfigModule: ["@/config/i18n", "i18n"],
});
