import { storage } from "expo-file-system";
import { disk, replaceFile } from "expo-sqlite";
import { seededRandom } from "../../scripts/sampleJournal";
import { restart } from "./journal";

export const PAGE_BYTES = 4096;

/** Each changes one page in place. */
export const DAMAGES = {
  zeroed: (page) => page.fill(0),
  "zeroed in its last 512 bytes": (page) => page.fill(0, PAGE_BYTES - 512),
  "garbled in 512 bytes": (page, number) => {
    const random = seededRandom(7919 * number);
    const start = 512 * random(8);
    for (let offset = start; offset < start + 512; offset++) page[offset] = random(256);
  },
};

export const readDatabaseFile = () => Buffer.from(disk.database.export());

export function damagePage(file, number, damage = DAMAGES.zeroed) {
  const bytes = Buffer.from(file);
  damage(bytes.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES), number);
  return bytes;
}

export const findPageHolding = (file, text) => Math.floor(file.lastIndexOf(text) / PAGE_BYTES) + 1;

export const readCopy = (name = "journal.json") => storage.files.get(`${storage.document}/${name}`)?.toString();

/** A new process, over these bytes if any are given, with all that it needs for a rescue. */
export async function reopen(databaseBytes = readDatabaseFile()) {
  await replaceFile(databaseBytes);
  const journal = restart();
  const modules = ["backup/rescueCopy", "backup/rebuild", "backup/setAside", "device/files/rescueFiles"];
  const app = Object.assign(journal, ...modules.map((name) => jest.requireActual(`@/${name}`)));
  let damaged = false;
  app.onDamage(() => (damaged = true));
  return {
    ...app,
    /** What a launch does, up to its first copy. Resolves to whether that leads to the rescue. */
    async launch(meanwhile = async () => undefined) {
      try {
        await app.openJournal();
        if (await app.isJournalLost()) return true;
        await app.catchUpWithRelease().catch(() => undefined);
        await meanwhile();
        await app.updateRescueCopy();
      } catch {
        await app.checkJournal().catch(() => undefined);
      }
      return damaged;
    },
    async rebuild() {
      await app.rebuildJournal((await app.findRescue()).snapshot);
      damaged = false;
    },
  };
}
