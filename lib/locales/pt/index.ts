import "@formatjs/intl-listformat/locale-data/pt.js";
import "@formatjs/intl-pluralrules/locale-data/pt.js";

export { messages } from "./messages.po";
export { default as quotes } from "./quotes.json";
