import type { Place } from "../places/place";
import { placesWith, toPlainWords, withoutFiller, toSearchWords } from "../places/searchWords";
import { APOSTROPHES, fold, toSortKey } from "../search";
import type { Visit } from "./visit";

const MOST_WORDS = 12;

const ELIDED = new RegExp(`\\b[a-z]${APOSTROPHES.source}(\\S{3,})`, "gi");

/** Each word follows a space, even one that followed an emoji. "D.C." and "D&C" are one word, as they are when typed. "O'Brien" is also "Brien". */
export function buildSearchText({ title, notes }: Visit) {
  const text = `${title} ${notes}`.replace(/\b([a-z])(?:\.| ?& ?)(?=[a-z]\b)/gi, "$1").replace(ELIDED, "$& $1");
  return ` ${toSortKey(text).replace(/([^ -~])(?=[a-z\d])/g, "$1 ")}`;
}

/** A visit matches if, for every term, its text holds the word or its place is among these. */
export interface SearchTerm {
  word: string;
  placeIds: string[];
}

export const parseSearchTerms = (typed: string, places: Place[]): SearchTerm[] =>
  withoutFiller(toPlainWords(typed))
    .slice(0, MOST_WORDS)
    .map((word) => ({ word, placeIds: placesWith(places, toSearchWords(word)).map(({ id }) => id) }));

/** "ann" must start a word, or it would find "planned". Other scripts may have no spaces between words. */
export const mustStartWord = (word: string) => /^[a-z\d]/.test(word);

/** Where each word first stands in the text, in order, ignoring case and accents. */
function findWords(text: string, words: string[]) {
  /** Where folding changed the length: from that position of the folded text on, the original is this far ahead. */
  const shifts = [{ from: 0, by: 0 }];
  const folded = text
    .replace(/[^ -_a-~]/g, (character, index: number) => {
      const plain = fold(character.replace(APOSTROPHES, "'"));
      const by = (shifts.at(-1)?.by ?? 0) + 1 - plain.length;
      if (plain.length !== 1) shifts.push({ from: index + 1 - by, by });
      return plain;
    })
    .toLowerCase();
  const originOf = (position: number) => position + (shifts.findLast(({ from }) => from <= position)?.by ?? 0);
  return words
    .flatMap((word) => {
      const found = new RegExp((mustStartWord(word) ? "\\b" : "") + [...word].join("(?:['.]| ?& ?)?")).exec(folded);
      return found ? { start: originOf(found.index), end: originOf(found.index + found[0].length) } : [];
    })
    .sort((a, b) => a.start - b.start);
}

const CONTEXT = 40;

// Cut at a space where there is one, and never within an emoji.
const headOf = (text: string) => text.slice(0, CONTEXT).replace(/ \S*$|[\ud800-\udbff]$/, "");
const tailOf = (text: string) => text.slice(-CONTEXT).replace(/^\S* |^[\udc00-\udfff]/, "");

/** The words that a search found in a note, with a little of what surrounds each. Empty if it found none there. */
export function buildExcerpt(notes: string, words: string[]) {
  if (words.length === 0) return [];
  const text = notes.trim().replace(/\s+/g, " ");
  const pieces: { text: string; found: boolean }[] = [];
  let position = 0;
  for (const { start, end } of findWords(text, words)) {
    if (end <= position) continue;
    const gap = text.slice(position, start);
    const shortened = `${position > 0 ? `${headOf(gap)} ` : ""}… ${tailOf(gap)}`;
    pieces.push(
      { text: gap.length > 2 * CONTEXT ? shortened : gap, found: false },
      { text: text.slice(Math.max(position, start), end), found: true }
    );
    position = end;
  }
  const rest = text.slice(position);
  return position > 0 ? [...pieces, { text: rest.length > CONTEXT ? `${headOf(rest)} …` : rest, found: false }] : [];
}
