const WORD_CHARACTER = /[a-z\d\u00c0-\u1fff]/;

export const collapseSpaces = (text: string) => text.replace(/\s+/g, " ").trim();

/** As whole words: "For Anna" does not hold "For Ann". */
function holds(whole: string, part: string) {
  const [text, wanted] = [collapseSpaces(whole).toLowerCase(), collapseSpaces(part).toLowerCase()];
  if (wanted === "") return true;
  for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, at + 1))
    if (!WORD_CHARACTER.test(text.charAt(at - 1) + text.charAt(at + wanted.length))) return true;
  return false;
}

/** Every word of both, without repeating a line that they share. `separator` is what parts the lines. */
export function joinTexts(first: string, second: string, separator: string) {
  if (holds(first, second)) return first;
  if (holds(second, first)) return second;
  const known = new Set(first.split(separator).map(collapseSpaces).filter(Boolean));
  const lacking = second.split(separator).filter((line) => !known.has(collapseSpaces(line)));
  return [first, lacking.join(separator).trim()].filter(Boolean).join(separator === "\n" ? "\n\n" : separator);
}
