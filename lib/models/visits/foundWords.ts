// Where a search's words stand in what a row shows.
import { toPlainWords, toSearchWords } from "../places/searchWords";
import { APOSTROPHES, fold } from "../search";
import { isShortNumber, mustStartWord } from "./searchText";

export interface TextPiece {
  text: string;
  found: boolean;
}

const toPattern = (word: string) =>
  new RegExp((mustStartWord(word) ? "\\b" : "") + [...word].join("(?:['.]| ?& ?)?") + (isShortNumber(word) ? "(?!\\d)" : ""));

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
      const found = toPattern(word).exec(folded);
      return found ? { start: originOf(found.index), end: originOf(found.index + found[0].length) } : [];
    })
    .sort((a, b) => a.start - b.start);
}

export const hasWord = (text: string, word: string) => findWords(text, [word]).length > 0;

/** The whole text. Found pieces alternate with the others, which start and end it and may be empty. */
export function markWords(text: string, words: string[]): TextPiece[] {
  const pieces: TextPiece[] = [];
  let position = 0;
  for (const { start, end } of words.length > 0 ? findWords(text, words) : []) {
    if (end <= position) continue;
    pieces.push({ text: text.slice(position, start), found: false }, { text: text.slice(Math.max(position, start), end), found: true });
    position = end;
  }
  return [...pieces, { text: text.slice(position), found: false }];
}

/** Also marks "Salt Lake" for "slc", and "St." for "saint". */
export function markPlaceName(name: string, words: string[]) {
  if (words.length === 0) return markWords(name, words);
  const meant = words.flatMap(toSearchWords);
  const standsForMeant = (shown: string) => meant.some((word) => !shown.startsWith(word) && toSearchWords(shown)[0]?.startsWith(word));
  return markWords(name, [...words, ...meant, ...toPlainWords(name).filter(standsForMeant)]);
}

const CONTEXT = 40;

// Cut at a space where there is one, and never within an emoji.
const takeHead = (text: string) => text.slice(0, CONTEXT).replace(/ \S*$|[\ud800-\udbff]$/, "");
const takeTail = (text: string) => text.slice(-CONTEXT).replace(/^\S* |^[\udc00-\udfff]/, "");

/** The words that a search found in a note, with a little of what surrounds each. Empty if it found none there. */
export function buildExcerpt(notes: string, words: string[]): TextPiece[] {
  const pieces = words.length > 0 ? markWords(notes.trim().replace(/\s+/g, " "), words) : [];
  if (pieces.length <= 1) return [];

  function shorten(gap: string, index: number) {
    if (index === pieces.length - 1) return gap.length > CONTEXT ? `${takeHead(gap)} …` : gap;
    return gap.length > 2 * CONTEXT ? `${index > 0 ? `${takeHead(gap)} ` : ""}… ${takeTail(gap)}` : gap;
  }

  return pieces.map(({ text, found }, index) => ({ text: found ? text : shorten(text, index), found }));
}
