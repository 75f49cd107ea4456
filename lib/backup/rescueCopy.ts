// The app's own copy of journal.json, outside the database.
import { read } from "@/db/connection";
import { hasAnyVisit } from "@/db/visits/visits";
import { readRescueCopy, writeRescueCopy } from "@/device/files/rescueFiles";
import { onCommit } from "@/journal/commit";
import { takeSnapshot } from "@/journal/snapshot";
import { parseSnapshot, serializeSnapshot } from "@/models/backup/snapshot";
import { useBackupStore } from "@/stores/backupStore";
import { createQueue } from "@/utils/queue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

const IDLE_MS = 10_000;

const enqueue = createQueue();
let commits = 0;

/** Null if there is none, or it is unreadable or holds no visit. */
export async function findRescueCopy() {
  try {
    const copy = parseSnapshot((await readRescueCopy()) ?? "");
    return copy.visits.length > 0 ? copy : null;
  } catch {
    return null;
  }
}

/** A damaged database fails to be read. An empty one is written only when the user has just deleted its last visit. */
export const updateRescueCopy = ({ emptiedByUser = false } = {}) =>
  enqueue(() =>
    runIgnoringErrors(async () => {
      if (useBackupStore.getState().rescueCopyIsCurrent) return;
      const seen = commits;
      const snapshot = await takeSnapshot();
      if (snapshot.visits.length === 0 && !emptiedByUser) return;
      await writeRescueCopy(serializeSnapshot(snapshot));
      // SQLite's log would otherwise keep the old pages, with any note that was removed.
      await read((sql) => sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"));
      await useBackupStore.save({ rescueCopyIsCurrent: seen === commits });
    })
  );

/** Updates the copy whenever the journal has been left alone for a while. Returns the function that stops this. */
export function keepRescueCopy() {
  let timer = setTimeout(updateRescueCopy, IDLE_MS);
  const unsubscribe = onCommit(async (change) => {
    commits++;
    clearTimeout(timer);
    timer = setTimeout(updateRescueCopy, IDLE_MS);
    await useBackupStore.save({ rescueCopyIsCurrent: false });
    // At once, or the next launch would take the empty journal for a lost one.
    if (change === "visits" && !(await read(hasAnyVisit))) await updateRescueCopy({ emptiedByUser: true });
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Whether the database is empty though the copy is not. */
export const isJournalLost = async () => !(await read(hasAnyVisit)) && (await findRescueCopy()) !== null;
