import { APOSTROPHES, toSortKey } from "../search";
import type { Visit } from "./visit";

/** What follows an apostrophe within a word, unless it only ends an English contraction. */
const AFTER_ELISION = new RegExp(`\\S${APOSTROPHES.source}(?!(?:[dmst]|ll|re|ve)(?![a-zÀ-ɏ]))(?=(\\S{1,40}))`, "gi");

/**
 * Each word follows a space, even one that followed an emoji. "D.C." and "D&C" are one word, as they are when typed. "O'Brien" is also
 * "Brien", and "qu'Étienne" is also "Étienne".
 */
export function toSearchText(text: string) {
  const elided = Array.from(text.matchAll(AFTER_ELISION), ([, word]) => word);
  const joined = [text.replace(/\b([a-z])(?:\.| ?& ?)(?=[a-z]\b)/gi, "$1"), ...elided].join(" ");
  return ` ${toSortKey(joined).replace(/([^ -~])(?=[a-z\d])/g, "$1 ")}`;
}

/** What is stored of a visit to search it by. Its date, place and work are worded at each search, in the language of that moment. */
export const buildSearchText = ({ title, notes, names }: Visit) => toSearchText([title, notes, ...names.map(({ name }) => name)].join(" "));

/** "ann" must start a word, or it would find "planned". Other scripts may have no spaces between words. */
export const mustStartWord = (word: string) => /^[a-z\d]/.test(word);

/** Such a number is found only whole, or the "20" of "20 March" would find every year since 2000. */
export const isShortNumber = (word: string) => /^\d\d?$/.test(word);
