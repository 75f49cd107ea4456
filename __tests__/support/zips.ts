import * as zip from "@zip.js/zip.js/lib/zip-core-native.js";

zip.configure({ useWebWorkers: false });

export async function unzip(bytes) {
  const entries = await new zip.ZipReader(new zip.Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
  return Object.fromEntries(
    await Promise.all(entries.map(async (one) => [one.filename, Buffer.from(await one.getData(new zip.Uint8ArrayWriter()))]))
  );
}

/** Compressed, as a computer would. */
export async function zipOf(files, options = {}) {
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), options);
  for (const [name, content] of Object.entries(files))
    await writer.add(name, new zip.Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return writer.close();
}

export const withJournal = async (bytes, change) => {
  const files = await unzip(bytes);
  return zipOf({ ...files, "journal.json": change(String(files["journal.json"])) });
};
