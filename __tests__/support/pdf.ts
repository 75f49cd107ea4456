import { execFileSync } from "node:child_process";

/** What a reader finds in a PDF. `bodies` and `texts` leave out each page's running head and number. */
export function readPdf(input) {
  const { pages, outline } = JSON.parse(execFileSync(process.execPath, ["__tests__/support/readPdf.mjs"], { input, maxBuffer: 1e8 }));
  const bodies = pages.map(({ texts, height }) => texts.filter(({ y }) => y > 70 && y < height - 62));
  const texts = bodies.map((body) => body.map(({ text }) => text).join(" "));
  return { pages, outline, bodies, texts, text: texts.join(" ") };
}
