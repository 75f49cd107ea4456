import { openAsBlob, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import type { ReadableFile } from "@/models/files";

/** pnpm runs scripts from the project's root, and INIT_CWD is where it was called. */
export const pathOfArgument = (argument: string) => resolve(process.env.INIT_CWD ?? ".", argument);

export async function openNodeFile(path: string): Promise<ReadableFile> {
  if (!statSync(path).isFile()) throw new Error("This is not a file.");
  const blob = await openAsBlob(path);
  return {
    name: basename(path),
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
