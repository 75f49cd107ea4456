import { Paths, type File } from "expo-file-system";
import { OutOfSpaceError } from "@/models/errors";
import type { Bytes } from "@/models/files";

const NEARLY_FULL_BYTES = 5_000_000;

/** iOS words its errors in the app's language, so a full disk is told by the room that is left. */
export function blameFullDisk(write: () => void) {
  try {
    write();
  } catch (error) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new OutOfSpaceError() : error;
  }
}

/** A nearly full Android leaves a short file without throwing. This leaves none, and throws. */
export function writeWhole(file: File, bytes: Bytes) {
  blameFullDisk(() => file.write(bytes));
  if (file.size === bytes.length) return;
  file.delete();
  throw new OutOfSpaceError();
}
