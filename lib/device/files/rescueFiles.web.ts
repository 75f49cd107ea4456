import { deleteDatabaseAsync } from "expo-sqlite";
import { createStore, get, set } from "idb-keyval";

const COPY = "journal.json";
const files = createStore("temple-visit-tracker-rescue", "files");

export const readRescueCopy = async () => (await get<string>(COPY, files)) ?? null;

export const writeRescueCopy = (json: string) => set(COPY, json, files);

/** expo-sqlite keeps a pool of files, each starting with this many bytes that name what it holds. */
const POOL_HEADER_BYTES = 4096;

export async function setAside(database: string, folderName: string) {
  await set(`${folderName}/${COPY}`, await readRescueCopy(), files);
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const entry of pool.values()) {
    const file = await (entry as FileSystemFileHandle).getFile();
    const holdsDatabase = (await file.slice(0, POOL_HEADER_BYTES).text()).includes(`${database}\0`);
    if (holdsDatabase) await set(`${folderName}/${database}`, await file.slice(POOL_HEADER_BYTES).arrayBuffer(), files);
  }
  await deleteDatabaseAsync(database);
}
