import "@formatjs/intl-listformat/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";

export { messages } from "./messages.po";
export { default as quotes } from "./quotes.json";
