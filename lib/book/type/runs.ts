// pdfkit prints a character that its font lacks as an empty box, and says nothing. So every character is given a font here.
import type { Face } from "@/device/files/bookFonts";
import type { Fonts } from "./fonts";

/** Text that one font can print. */
export interface Run {
  face: Face;
  text: string;
}

/** Stands in the book for each stretch of characters that cannot be printed. */
export const UNPRINTABLE_MARK = "[\ufffd]";

/** What nearly all text consists of. Each serif face has all of it. */
// eslint-disable-next-line lingui/no-unlocalized-strings
export const PLAIN_CHARACTERS = "\n -~\xa0-\xac\xae-\u017f–—‘’“”…";

const PLAIN = new RegExp(`^[${PLAIN_CHARACTERS}]*$`);

const LINE_ENDS = /\r\n?|[\v\f\x85\u2028\u2029]/g;

/** Controls, soft hyphens, marks of direction and the like. */
const INVISIBLE = /[^\n -~\xa0-\uffff]|[\xad\u061c\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0e\ufeff\ufffc]/g;

/** What joins emoji into one, or makes an emoji of a plain character. */
const EMOJI_JOINER = /[\u200d\u20e3\ufe0f\u{e0020}-\u{e007f}]/u;

const EMOJI_SELECTORS = ["\ufe0f", "\u20e3"];

const isPrintable = (fonts: Fonts, text: string) =>
  Array.from(text).every((character) => character === "\n" || fonts.regular.has(character) || fonts.emoji.has(character));

/** The text as the book can print it, and whether any of it had to be marked. */
export function toPrintable(fonts: Fonts, typed: string) {
  if (PLAIN.test(typed)) return { text: typed, isWhole: true };
  let [text, isWhole] = ["", true];
  let isMarked = false;
  for (const character of typed.replace(LINE_ENDS, "\n").replaceAll("\t", "\u2003").replace(INVISIBLE, "")) {
    // Decorative and full-width letters have plain forms.
    const form = isPrintable(fonts, character) ? character : character.normalize("NFKC");
    const canPrint = isPrintable(fonts, form);
    if (canPrint) text += form;
    else if (!isMarked) text += UNPRINTABLE_MARK;
    isMarked = !canPrint;
    isWhole &&= canPrint;
  }
  return { text, isWhole };
}

/** Takes one line of printable text. */
export function splitIntoRuns(fonts: Fonts, text: string, wanted: Face): Run[] {
  if (PLAIN.test(text)) return [{ face: wanted, text }];
  const runs: Run[] = [];
  const characters = Array.from(text);
  for (const [index, character] of characters.entries()) {
    const last = runs.at(-1);
    if (EMOJI_JOINER.test(character)) {
      if (last?.face === "emoji") last.text += character;
      continue;
    }
    const first = EMOJI_SELECTORS.includes(characters[index + 1] ?? "") ? "emoji" : wanted;
    const face = ([first, wanted, "regular"] as const).find((candidate) => fonts[candidate].has(character)) ?? "emoji";
    if (last?.face === face) last.text += character;
    else runs.push({ face, text: character });
  }
  return runs;
}
