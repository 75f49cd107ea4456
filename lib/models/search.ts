/** How long typing must pause before a search runs. */
export const SEARCH_PAUSE_MS = 150;

const UNACCENTED: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" };
export const APOSTROPHES = /['`´‘’ʻʼ]/g;
// A lone space between words is left as it is, which spares most replacements in a long note.
const SEPARATORS = /(?! [a-z\d])[\s!-/:-@[-`{-~¡-¿\u2000-\u206f]+/g;

/** Lower case without accents. Plain text skips `normalize`, which on Android is a call into Java. */
export function fold(text: string) {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower.normalize("NFKD").replace(/[\u0300-\u036f]|[ßæœøłđðþı]/g, (letter) => UNACCENTED[letter] ?? "");
}

/** Compares with `<`, since Hermes' `localeCompare` is too slow to sort with. */
export const toSortKey = (text: string) => fold(text.replace(APOSTROPHES, "")).replace(SEPARATORS, " ").trim();
