import type { File } from "expo-file-system";
import { OutOfSpaceError } from "@/models/errors";
import type { Bytes } from "@/models/files";

/** A nearly full Android leaves a short file without throwing. This leaves none, and throws. */
export function writeWhole(file: File, bytes: Bytes) {
  file.write(bytes);
  if (file.size === bytes.length) return;
  file.delete();
  throw new OutOfSpaceError();
}
