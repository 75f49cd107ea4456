import "@formatjs/intl-listformat/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";

export { messages } from "./messages.po";
export { default as quotes } from "./quotes.json";
