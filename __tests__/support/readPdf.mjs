// Reads a PDF from standard input with PDF.js, which Jest cannot load, and prints what it holds as JSON.
import { readFileSync } from "node:fs";
import { getDocumentProxy, getResolvedPDFJS } from "unpdf";

// PDF.js reads fonts with this, which Node 20 lacks.
Object.assign(ArrayBuffer.prototype, {
  transferToFixedLength(length) {
    return this.slice(0, length);
  },
});

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(readFileSync(0)), { verbosity: 0 });
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const [, , width, height] = page.view;
  const texts = (await page.getTextContent()).items
    .filter(({ str }) => str.trim())
    .map(({ str, width, transform }) => ({
      text: str,
      size: transform[0],
      left: transform[4],
      right: transform[4] + width,
      y: height - transform[5],
    }));
  const { fnArray, argsArray } = await page.getOperatorList();
  const photos = fnArray.flatMap((operator, index) => {
    if (operator !== OPS.paintImageXObject) return [];
    const [across, , , down] = argsArray[fnArray.lastIndexOf(OPS.transform, index)];
    return Math.abs(across / down);
  });
  pages.push({ width, height, texts, photos });
}
const toTree = (items) => items.map(({ title, items: within }) => (within.length > 0 ? [title, toTree(within)] : title));
console.log(JSON.stringify({ pages, outline: toTree((await pdf.getOutline()) ?? []) }));
