import { deleteDatabaseAsync, deserializeDatabaseAsync } from "expo-sqlite";
import { createStore, delMany, get, keys, set } from "idb-keyval";
import { DATABASE_NAME, findSetAsideTimes, getSetAsideName, RESCUE_COPY_NAMES, type CopyAge } from "@/config/fileNames";

const files = createStore("temple-visit-tracker-rescue", "files");

const COPIES = Object.values(RESCUE_COPY_NAMES);

const getKey = (name: string, setAsideAt?: number) => (setAsideAt === undefined ? name : `${getSetAsideName(setAsideAt)}/${name}`);

export const readRescueCopy = async (age: CopyAge, setAsideAt?: number) =>
  (await get<string>(getKey(RESCUE_COPY_NAMES[age], setAsideAt), files)) ?? null;

export const writeRescueCopy = (json: string) => set(RESCUE_COPY_NAMES.latest, json, files);

export const keepCopyAsEarlier = async () => set(RESCUE_COPY_NAMES.earlier, await readRescueCopy("latest"), files);

export const eraseRescueCopies = () => delMany(COPIES, files);

/** expo-sqlite keeps a pool of files, each starting with this many bytes that name what it holds. */
const POOL_HEADER_BYTES = 4096;

export async function setAside(setAsideAt: number) {
  for (const name of COPIES) await set(getKey(name, setAsideAt), await get(name, files), files);
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const entry of pool.values()) {
    const file = await (entry as FileSystemFileHandle).getFile();
    const holdsDatabase = (await file.slice(0, POOL_HEADER_BYTES).text()).includes(`${DATABASE_NAME}\0`);
    if (holdsDatabase) await set(getKey(DATABASE_NAME, setAsideAt), await file.slice(POOL_HEADER_BYTES).arrayBuffer(), files);
  }
  await deleteDatabaseAsync(DATABASE_NAME);
}

export const listSetAside = async () => findSetAsideTimes(await keys<string>(files));

export async function openSetAsideDatabase(setAsideAt: number) {
  const bytes = await get<ArrayBuffer>(getKey(DATABASE_NAME, setAsideAt), files);
  return bytes ? deserializeDatabaseAsync(new Uint8Array(bytes)) : null;
}

export const eraseSetAsideFiles = (setAsideAt: number) =>
  delMany(
    [DATABASE_NAME, ...COPIES].map((name) => getKey(name, setAsideAt)),
    files
  );
