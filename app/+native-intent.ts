import type { NativeIntent } from "expo-router";
import { holdOpenedFile, isFileLink } from "@/device/files/openedFiles";

/** Keeps the router from taking a file's address for a screen's. The launch tasks open its preview. */
export const redirectSystemPath: NativeIntent["redirectSystemPath"] = ({ path, initial }) => {
  if (!isFileLink(path)) return path;
  holdOpenedFile(path);
  return initial ? "/" : null;
};
