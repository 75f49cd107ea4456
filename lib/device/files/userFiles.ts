// Files in places that the user chooses.
import { t } from "@lingui/core/macro";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { newId } from "@/device/ids";
import { UserFacingError } from "@/models/errors";
import type { IncomingFile, ReadableFile } from "@/models/files";
import type { ReportProgress } from "@/utils/progress";
import { copyToFolder } from "./copyToFolder";
import { takeOpenedFile } from "./openedFiles";
import { eraseWorkFile, locateWorkFile, openWorkFile } from "./workFiles";

/** Android hands over an original, in which not every provider can seek. A copy that is the app's own is moved instead. */
async function takeIn(uri: string, name: string, isOwnCopy: boolean): Promise<IncomingFile> {
  const workName = newId();
  await new File(uri)[isOwnCopy ? "move" : "copy"](locateWorkFile(workName));
  return { ...(await openWorkFile(workName)), name, forget: () => eraseWorkFile(workName) };
}

/** Null if the user cancels. */
export async function pickFile() {
  // The picker's own copy would be a second one on iOS, and made on the interface's thread on Android.
  const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!picked) return null;
  const file = await takeIn(picked.uri, picked.name, Platform.OS === "ios");
  if (file.size >= (picked.size ?? 0)) return file;
  await file.forget();
  throw new UserFacingError(t`That file could not be fetched whole. Download it to this phone, then pick it there.`);
}

/** The file that Files or Mail has just handed over, if any. Some of Android's links do not hold its name. */
export async function receiveFile() {
  const link = takeOpenedFile();
  if (!link) return null;
  const name = /[^/:]+\.\w+$/.exec(decodeURIComponent(link))?.[0] ?? t`The file that you opened`;
  return takeIn(link, name, /^file:.*[/-]Inbox\/[^/]+$/.test(link));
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
