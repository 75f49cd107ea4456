import { getDocumentAsync } from "expo-document-picker";
import type { IncomingFile, ReadableFile } from "@/models/files";
import { locateWorkFile, toReadableFile } from "./workFiles.web";

export async function pickFile(): Promise<IncomingFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { ...toReadableFile(file), forget: async () => undefined } : null;
}

export const receiveFile = async () => null;

export const download = (href: string, name: string) => Object.assign(document.createElement("a"), { href, download: name }).click();

export async function saveFile({ name }: ReadableFile) {
  download(URL.createObjectURL(await (await locateWorkFile(name)).getFile()), name);
  return true;
}

export const shareFile = null;
