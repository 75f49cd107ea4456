import { Directory, File, Paths } from "expo-file-system";

const copy = () => new File(Paths.document, "journal.json");

export const readRescueCopy = async () => (copy().exists ? copy().text() : null);

/** Through a second file, so that an interrupted write leaves the old copy. */
export async function writeRescueCopy(json: string) {
  const next = new File(Paths.document, "journal.json.new");
  next.write(json);
  await next.move(copy(), { overwrite: true });
}

/** Moves a closed database into a folder of that name, beside a duplicate of the rescue copy. */
export async function setAside(database: string, folderName: string) {
  const folder = new Directory(Paths.document, folderName);
  folder.create({ idempotent: true });
  if (copy().exists) await copy().copy(folder);
  // The log goes first: left behind, it would be played into the new database.
  for (const suffix of ["-wal", "-shm", ""]) {
    const file = new File(Paths.document, "SQLite", database + suffix);
    if (file.exists) await file.move(folder);
  }
}
