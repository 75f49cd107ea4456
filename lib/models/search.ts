/** How long typing must pause before a search runs. */
export const SEARCH_PAUSE_MS = 150;

const UNACCENTED: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" };
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~¡-¿\u2000-\u206f]+/g;

/** Lower case without accents. Plain text skips `normalize`, which on Android is a call into Java. */
function fold(text: string) {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower.normalize("NFKD").replace(/[\u0300-\u036f]|[ßæœøłđðþı]/g, (letter) => UNACCENTED[letter] ?? "");
}

/** Compares with `<`, since Hermes' `localeCompare` is too slow to sort with. */
export const sortKeyOf = (text: string) => fold(text.replace(APOSTROPHES, "")).replace(SEPARATORS, " ").trim();

const SYNONYMS = [
  ["st", "saint"],
  ["mt", "mount"],
  ["ft", "fort"],
  ["center", "centre"],
  ["united states", "usa"],
  ["united kingdom", "uk"],
];

/** The text's words, each after a space. Punctuation both splits and joins, so "D.C." is found by "d c" and by "dc". */
export function searchKeyOf(text: string) {
  const folded = fold(text.replace(APOSTROPHES, "'"));
  const key = ` ${folded.replace(SEPARATORS, " ")} ${folded.replace(/['.-]/g, "").replace(SEPARATORS, " ")} `;
  const synonyms = SYNONYMS.filter((words) => words.some((word) => key.includes(` ${word} `)));
  return key + synonyms.flat().join(" ");
}

const POSSESSIVE = new RegExp(`${APOSTROPHES.source}s(?![a-zÀ-ɏ])`, "gi");
const INITIALS = /(?:^|[\s,])[a-z](?:\.[a-z](?![a-zÀ-ɏ]))+/gi;

/** Keeps the items in which every typed word starts some word, in any order. */
export function searchIn<Item extends { searchKey: string }>(items: Item[], typed: string) {
  const words = sortKeyOf(typed.replace(POSSESSIVE, "").replace(INITIALS, (initials) => initials.replaceAll(".", ""))).split(" ");
  const starts = words.filter((word) => word !== "the" || words.length === 1).map((word) => ` ${word}`);
  return items.filter(({ searchKey }) => starts.every((start) => searchKey.includes(start)));
}
