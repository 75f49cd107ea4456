// zip.js over the app's own files. A phone has no workers, and its Blob cannot hold bytes.
import { t } from "@lingui/core/macro";
import { configure, Reader, Uint8ArrayReader, ZipReader, ZipWriter, type FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js";
import { UserFacingError } from "@/models/errors";
import { CHUNK_BYTES, type Bytes, type ReadableFile } from "@/models/files";
import { formatCount } from "@/models/wording";
import { CancelledError, ignoreProgress } from "@/utils/progress";
import { writeWorkFile } from "./workFiles";

configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES / 4 });

export type ZipEntry = FileEntry;

/** Entries are stored as they are, since photos are nearly all of a backup and do not compress. */
export const writeZip = (name: string, fill: (add: (entry: string, bytes: Uint8Array) => Promise<unknown>) => Promise<void>) =>
  writeWorkFile(name, async (append) => {
    const zip = new ZipWriter(new WritableStream({ write: async (bytes) => void (await append(bytes)) }), { level: 0 });
    await fill((entry, bytes) => zip.add(entry, new Uint8ArrayReader(bytes)));
    await zip.close();
  });

const MOST_ENTRIES = 250_000;

/** The zip's files, or the `most` that come first. */
export async function listZip(file: ReadableFile, report = ignoreProgress, most = Infinity) {
  const reader = Object.assign(new Reader(file), { size: file.size, readUint8Array: file.read });
  const files: ZipEntry[] = [];
  let total = 0;
  try {
    for await (const entry of new ZipReader(reader).getEntriesGenerator({ onprogress: (_, count) => void (total = count) })) {
      if (total > MOST_ENTRIES || files.length === most) break;
      if (!entry.directory) files.push(entry);
      await report(files.length / total);
    }
  } catch (error) {
    throw error instanceof CancelledError ? error : new UserFacingError(t`This zip file is cut off or damaged. Copy or download it again.`);
  }
  if (total > MOST_ENTRIES) throw new UserFacingError(t`This zip file holds more than ${{ limit: formatCount(MOST_ENTRIES) }} files.`);
  return files;
}

/** Throws if the entry does not match its checksum. */
export const checkEntry = (entry: ZipEntry, write?: (bytes: Bytes) => void | Promise<void>) =>
  entry.getData(new WritableStream({ write }), { checkCrc32: true });

/** Also throws if the entry unpacks to more than it declares. */
export async function readEntry(entry: ZipEntry, report = ignoreProgress) {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let filled = 0;
  await checkEntry(entry, (chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
    return report(filled / bytes.length);
  });
  return bytes;
}
