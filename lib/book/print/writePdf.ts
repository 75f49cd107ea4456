import { writeWorkFile } from "@/device/files/workFiles";

function joinChunks(chunks: Uint8Array[]) {
  const joined = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  chunks.reduce((offset, chunk) => (joined.set(chunk, offset), offset + chunk.length), 0);
  return joined;
}

/** Streams the document to a work file. `fill` calls `flush` after each page, so that only that page is in memory. */
export const writePdf = (name: string, document: PDFKit.PDFDocument, fill: (flush: () => Promise<unknown>) => Promise<void>) =>
  writeWorkFile(name, async (append) => {
    const chunks: Uint8Array[] = [];
    const flush = async () => append(joinChunks(chunks.splice(0)));
    const ended = new Promise((resolve) => document.on("end", resolve));
    document.on("data", (chunk: Uint8Array) => chunks.push(chunk));
    await fill(flush);
    document.end();
    await ended;
    await flush();
  });
