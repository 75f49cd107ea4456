// The app's own copy of journal.json, outside the database. Only a journal that passes every check replaces it.
import { t } from "@lingui/core/macro";
import { forgetChanges, selectChangeLog, selectLastChange } from "@/db/backup/changeLog";
import { checkIntegrity, checkPages, checkTexts } from "@/db/backup/integrity";
import { read, reportDamageAndThrow, runAlone, write } from "@/db/connection";
import type { Sql } from "@/db/sql";
import { hasAnyVisit } from "@/db/visits/visits";
import { keepCopyAsEarlier, readRescueCopy, writeRescueCopy } from "@/device/files/rescueFiles";
import { onCommit, onFailedCommit } from "@/journal/commit";
import { takeSnapshot } from "@/journal/snapshot";
import { parseSnapshot } from "@/models/backup/parseSnapshot";
import { agreesWithCopy, type RescueCopy } from "@/models/backup/rescue";
import { serializeSnapshot } from "@/models/backup/snapshot";
import { DamageError, UserFacingError } from "@/models/errors";
import { useDraftStore } from "@/stores/draftStore";
import { useLastTapStore } from "@/stores/lastTapStore";
import { ignoreProgress, type ReportProgress } from "@/utils/progress";
import { createQueue } from "@/utils/queue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

const IDLE_MS = 10_000;

/** Runs a job while nothing else touches the copies. */
export const holdCopies = createQueue();

let checkedSinceLaunch = false;

/** The latest that a restore would accept: the journal's, or that of one that was set aside. */
export async function findRescueCopy(setAsideAt?: number, report = ignoreProgress): Promise<RescueCopy | null> {
  for (const age of ["latest", "earlier"] as const) {
    const copy = await readRescueCopy(age, setAsideAt)
      .then((json) => (json ? parseSnapshot(json, report) : null))
      .catch(() => null);
    if (copy) return { ...copy, isLatest: age === "latest" };
  }
  return null;
}

/** These come from what was read. Any other failure is the device's, and says nothing about the file. */
function blameContents(error: unknown): never {
  throw [SyntaxError, TypeError, UserFacingError].some((kind) => error instanceof kind) ? new DamageError(String(error)) : error;
}

/** Null if the journal was written to meanwhile, since its parts may then disagree. */
async function readChecked(report: ReportProgress) {
  await read(checkTexts);
  const lastChange = await read(selectLastChange);
  const json = serializeSnapshot(await takeSnapshot());
  if ((await read(selectLastChange)) !== lastChange) return null;
  const journal = await parseSnapshot(json, report);
  const copy = await findRescueCopy(undefined, report);
  if (copy && !agreesWithCopy(journal, copy, await read(selectChangeLog)))
    throw new DamageError(t`The journal differs from its copy by more than was written.`);
  return { json, lastChange, hasLatestCopy: copy?.isLatest };
}

async function inspect(checkFile: (sql: Sql) => Promise<void>, report = ignoreProgress) {
  // This also opens the file, and one that is refused as too new is not damaged.
  await read(checkFile);
  return readChecked(report).catch(blameContents).catch(reportDamageAndThrow);
}

/** If the journal is damaged, this leads to the rescue, and throws. */
export const checkJournal = (report?: ReportProgress) => holdCopies(async () => void (await inspect(checkIntegrity, report)));

export const lookForDamage = () => void runIgnoringErrors(checkJournal);

/** The first after a launch checks the journal even if nothing was written, and lets the earlier copy catch up. */
export const updateRescueCopy = () =>
  holdCopies(() =>
    runIgnoringErrors(async () => {
      if (checkedSinceLaunch && (await read(selectLastChange)) === 0) return;
      const checked = await inspect(checkedSinceLaunch ? checkPages : checkIntegrity);
      if (!checked) return;
      checkedSinceLaunch = true;
      if (checked.hasLatestCopy) await keepCopyAsEarlier();
      if (checked.hasLatestCopy && checked.lastChange === 0) return;
      await writeRescueCopy(checked.json);
      await write((sql) => forgetChanges(sql, checked.lastChange));
      // SQLite's own log would otherwise keep the old pages, with any note that was removed.
      await runAlone((sql) => sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"));
    })
  );

/** Updates the copy whenever the app has been left alone for a while, so that no save waits for it. Returns the function that stops this. */
export function keepRescueCopy() {
  let timer = setTimeout(updateRescueCopy, IDLE_MS);
  function putOff() {
    clearTimeout(timer);
    timer = setTimeout(updateRescueCopy, IDLE_MS);
  }
  const stops = [
    onCommit(putOff),
    useLastTapStore.subscribe(putOff),
    useDraftStore.subscribe(putOff),
    onFailedCommit(lookForDamage),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Whether the database is empty, though the copy holds a visit that the user did not delete. */
export async function isJournalLost() {
  if (await read(hasAnyVisit)) return false;
  const { changes } = await read(selectChangeLog);
  return (await findRescueCopy())?.visits.some(({ id }) => changes.get(id) !== "deleted") ?? false;
}
