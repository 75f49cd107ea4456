import { t } from "@lingui/core/macro";
import { File, type Directory } from "expo-file-system";
import { Platform } from "react-native";
import { UserFacingError } from "@/models/errors";
import { CHUNK_BYTES, type ReadableFile } from "@/models/files";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { locateWorkFile } from "./workFiles";

/** Not through a handle, which the garbage collector may close in a picked folder. */
async function writeInPieces(copy: File, { size, read }: ReadableFile, report: ReportProgress) {
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    await report(offset / size);
    copy.write(await read(offset, CHUNK_BYTES), { append: offset > 0 });
  }
}

/** Copies a work file to a picked folder. A copy that fails or is cancelled is erased, or it would pass for a backup. */
export async function copyToFolder(file: ReadableFile, folder: Directory, report: ReportProgress) {
  const original = locateWorkFile(file.name);
  // On Android the folder's provider chooses a copy's address. `copy` does not tell it, and listing the folder freezes the screen.
  const isAndroid = Platform.OS === "android";
  const copy = isAndroid ? folder.createFile(file.name, original.type) : new File(folder, file.name);
  // A name holds the second at which its file was made, so this is the same file, which the share sheet has put there.
  if (copy.exists && copy.size === file.size) return;
  try {
    await (isAndroid ? writeInPieces(copy, file, report) : original.copy(copy, { overwrite: true }));
    if (copy.size !== file.size) throw new UserFacingError(t`The file did not arrive whole in that folder. Try another.`);
  } catch (error) {
    await runIgnoringErrors(() => copy.delete());
    throw error;
  }
}
