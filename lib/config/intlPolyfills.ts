// Hermes has no plural rules or lists. They are forced everywhere, so that tests and the web word things as a phone does.
import "@formatjs/intl-listformat/polyfill-force.js";
import "@formatjs/intl-listformat/locale-data/en.js";
import "@formatjs/intl-listformat/locale-data/en-001.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";

// Lingui asks for the rules of "es-PE". The default matcher would need Intl.Locale, which Hermes also lacks, to find those of "es".
class PluralRulesByLookup extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, localeMatcher: "lookup" });
  }
}

Object.assign(Intl, { PluralRules: PluralRulesByLookup });
