import { LineBreaker } from "linebreak";

/** A flag, or a character with its accents, skin tone and the emoji joined to it. Hermes has no `Intl.Segmenter`. */
const CLUSTER = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u0300-\u036f\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.){0,8}/gu;

/** No line holds as many characters, so a longer word is not measured whole. */
const LONGEST_WORD = 300;

/** Breaks one paragraph where Unicode allows, and a word that is longer than a line wherever the line ends. */
export function breakLines(paragraph: string, width: number, measure: (text: string) => number) {
  const lines: string[] = [];
  let [line, used] = ["", 0];

  function add(piece: string) {
    const advance = measure(piece);
    // Spaces may hang past the end of a line.
    if (line !== "" && used + advance > width && used + measure(piece.trimEnd()) > width) {
      lines.push(line.trimEnd());
      [line, used] = ["", 0];
    }
    line += piece;
    used += advance;
  }

  const breaker = new LineBreaker(paragraph);
  for (let start = 0, next = breaker.nextBreak(); next; start = next.position, next = breaker.nextBreak()) {
    const word = paragraph.slice(start, next.position);
    if (word.length <= LONGEST_WORD && (measure(word) <= width || measure(word.trimEnd()) <= width)) add(word);
    else word.match(CLUSTER)?.forEach(add);
  }
  return [...lines, line.trimEnd()].filter(Boolean);
}
