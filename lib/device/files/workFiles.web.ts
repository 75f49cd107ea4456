import type { Bytes, ReadableFile } from "@/models/files";

const FOLDER = "work";

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });

export const toReadableFile = (file: File): ReadableFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export const locateWorkFile = async (name: string) => (await folder()).getFileHandle(name, { create: true });

export const openWorkFile = async (name: string) => toReadableFile(await (await locateWorkFile(name)).getFile());

export async function writeWorkFile(name: string, fill: (append: (bytes: Bytes) => unknown) => Promise<unknown>) {
  const writable = await (await locateWorkFile(name)).createWritable();
  try {
    await fill((bytes) => writable.write(bytes));
    await writable.close();
  } catch (error) {
    await writable.abort();
    throw error;
  }
}

export async function eraseWorkFile(name: string) {
  await locateWorkFile(name);
  await (await folder()).removeEntry(name);
}

export async function eraseWorkFiles() {
  await folder();
  await (await navigator.storage.getDirectory()).removeEntry(FOLDER, { recursive: true });
}
