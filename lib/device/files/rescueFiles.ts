import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME, findSetAsideTimes, getSetAsideName, RESCUE_COPY_NAMES, type CopyAge } from "@/config/fileNames";
import { writeWhole } from "./writeWhole";

const getFolder = (setAsideAt: number) => new Directory(Paths.document, getSetAsideName(setAsideAt));

const getCopy = (age: CopyAge, setAsideAt?: number) =>
  new File(setAsideAt === undefined ? Paths.document : getFolder(setAsideAt), RESCUE_COPY_NAMES[age]);

const listCopies = () => [getCopy("earlier"), getCopy("latest")].filter(({ exists }) => exists);

/** The journal's, or that of one that was set aside. */
export async function readRescueCopy(age: CopyAge, setAsideAt?: number) {
  const copy = getCopy(age, setAsideAt);
  return copy.exists ? copy.text() : null;
}

/** Through a second file, so that an interrupted write leaves the old copy. */
export async function writeRescueCopy(json: string) {
  const next = new File(Paths.document, `${RESCUE_COPY_NAMES.latest}.new`);
  writeWhole(next, new TextEncoder().encode(json));
  await next.move(getCopy("latest"), { overwrite: true });
}

export const keepCopyAsEarlier = () => getCopy("latest").copy(getCopy("earlier"), { overwrite: true });

export async function eraseRescueCopies() {
  for (const copy of listCopies()) copy.delete();
}

/** Moves the closed database into a folder, beside duplicates of the rescue copies. */
export async function setAside(setAsideAt: number) {
  const folder = getFolder(setAsideAt);
  folder.create({ idempotent: true });
  for (const copy of listCopies()) await copy.copy(folder);
  // The log goes first: left behind, it would be played into the new database.
  for (const suffix of ["-wal", "-shm", ""]) {
    const file = new File(Paths.document, "SQLite", DATABASE_NAME + suffix);
    if (file.exists) await file.move(folder);
  }
}

export const listSetAside = async () => findSetAsideTimes(Paths.document.list().map(({ name }) => name));

/** Null if no database was there to set aside. */
export async function openSetAsideDatabase(setAsideAt: number) {
  const folder = getFolder(setAsideAt);
  return new File(folder, DATABASE_NAME).exists ? openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, folder.uri) : null;
}

export const eraseSetAsideFiles = async (setAsideAt: number) => getFolder(setAsideAt).delete();
