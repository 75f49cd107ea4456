// Files in places that the user chooses.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { UserFacingError } from "@/models/errors";
import type { ReadableFile } from "@/models/files";
import type { ReportProgress } from "@/utils/progress";
import { copyToFolder } from "./copyToFolder";
import { eraseWorkFile, locateWorkFile, openWorkFile } from "./workFiles";

const PICKED = "picked";

export const forgetPickedFile = () => eraseWorkFile(PICKED);

/** Null if the user cancels. */
export async function pickFile(): Promise<ReadableFile | null> {
  // The picker's own copy would be a second one on iOS, and made on the interface's thread on Android.
  const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!picked) return null;
  await forgetPickedFile();
  // iOS hands over a copy. Android hands over the original, in which not every provider can seek.
  await new File(picked.uri)[Platform.OS === "ios" ? "move" : "copy"](locateWorkFile(PICKED));
  const file = await openWorkFile(PICKED);
  if (file.size < (picked.size ?? 0))
    throw new UserFacingError("That file could not be fetched whole. Download it to this phone, then pick it there.");
  return { ...file, name: picked.name };
}

/** Copies a work file to a folder that the user picks. False if they cancel. */
export async function saveFile(file: ReadableFile, report: ReportProgress) {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (!/cancel/i.test(String(error))) throw error;
  });
  if (!folder) return false;
  await copyToFolder(file, folder, report);
  return true;
}

/** The share sheet does not tell whether the file went anywhere. A browser has none. */
export const shareFile: ((file: ReadableFile) => Promise<void>) | null = ({ name }) => shareAsync(locateWorkFile(name).uri);
