// Files on their way into or out of the app. They lie in its cache, and go at the next launch at the latest.
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import type { Bytes, ReadableFile } from "@/models/files";
import { blameFullDisk } from "./writeWhole";

const folder = () => new Directory(Paths.cache, "work");

export function locateWorkFile(name: string) {
  folder().create({ idempotent: true });
  return new File(folder(), name);
}

async function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Promise<Result>) {
  const handle = file.open(mode);
  return work(handle).finally(() => handle.close());
}

export async function openWorkFile(name: string): Promise<ReadableFile> {
  const file = locateWorkFile(name);
  const read = (offset: number, length: number) =>
    withHandle(file, FileMode.ReadOnly, async (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  return { name, size: file.size, read };
}

export async function writeWorkFile(name: string, fill: (append: (bytes: Bytes) => unknown) => Promise<unknown>) {
  const file = locateWorkFile(name);
  file.create({ overwrite: true });
  await withHandle(file, FileMode.WriteOnly, (handle) => fill((bytes) => blameFullDisk(() => handle.writeBytes(bytes))));
}

export async function eraseWorkFile(name: string) {
  const file = locateWorkFile(name);
  if (file.exists) file.delete();
}

export async function eraseWorkFiles() {
  if (folder().exists) folder().delete();
}
