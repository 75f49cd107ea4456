import { lightFormat } from "date-fns/lightFormat";
import { toVisitVersion, type VisitVersion } from "@/db/visits/backedUp";
import { eraseWorkFile, openWorkFile, writeWorkFile } from "@/device/files/workFiles";
import { checkEntry, listZip, writeZip } from "@/device/files/zip";
import { readPhoto } from "@/device/photos/photoStore";
import { takeSnapshot } from "@/journal/snapshot";
import { serializeSnapshot, type Snapshot, type SnapshotVisit } from "@/models/backup/snapshot";
import { UserFacingError } from "@/models/errors";
import type { ReadableFile } from "@/models/files";
import { buildSpreadsheet } from "@/models/visits/spreadsheet";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { openBackup } from "./openBackup";
import { checkJournal } from "./rescueCopy";
import { getPhotoEntryName, JOURNAL_ENTRY } from "./entryNames";

/** A work file that is ready for the user to keep. */
export interface MadeFile {
  file: ReadableFile;
  savedAt: string;
  visits: VisitVersion[];
  /** The visits whose photo is missing from the device. */
  withoutPhoto: SnapshotVisit[];
}

/** To the second, since Android cannot safely write over a file in a chosen folder. */
const datedName = (extension: string) => `temple-visits-${lightFormat(Date.now(), "yyyy-MM-dd-HHmmss")}.${extension}`;

async function pack(name: string, snapshot: Snapshot, report: ReportProgress) {
  const withoutPhoto: SnapshotVisit[] = [];
  await writeZip(name, async (add) => {
    await add(JOURNAL_ENTRY, new TextEncoder().encode(serializeSnapshot(snapshot)));
    await add("visits.csv", buildSpreadsheet(snapshot));
    for (const [index, visit] of snapshot.visits.entries()) {
      if (!visit.photo) continue;
      await report(index / snapshot.visits.length);
      const bytes = await readPhoto(visit.photo).catch(() => null);
      if (bytes) await add(getPhotoEntryName(visit.photo), bytes);
      else withoutPhoto.push(visit);
    }
  });
  return withoutPhoto;
}

function refuseUnreadable(): never {
  throw new UserFacingError("The file did not read back as it was written. This device’s storage may be full or failing.");
}

async function readBack(file: ReadableFile, report: ReportProgress) {
  const entries = await listZip(file).catch(refuseUnreadable);
  for (const [index, entry] of entries.entries()) {
    await report(index / entries.length);
    await checkEntry(entry).catch(refuseUnreadable);
  }
  // A file that a restore would refuse is no backup.
  const { snapshot, findPhoto } = await openBackup(file);
  for (const { photo } of snapshot.visits) if (photo) findPhoto(photo);
}

export async function makeBackup(report: ReportProgress): Promise<MadeFile> {
  await checkJournal();
  const snapshot = await takeSnapshot();
  const name = datedName("zip");
  try {
    const withoutPhoto = await pack(name, snapshot, reportStage(report, 0, 0.6));
    const file = await openWorkFile(name);
    await readBack(file, reportStage(report, 0.6, 1));
    return { file, savedAt: snapshot.savedAt, visits: snapshot.visits.map(toVisitVersion), withoutPhoto };
  } catch (error) {
    await runIgnoringErrors(() => eraseWorkFile(name));
    throw error;
  }
}

export async function makeSpreadsheet(): Promise<MadeFile> {
  const snapshot = await takeSnapshot();
  const name = datedName("csv");
  await writeWorkFile(name, async (append) => append(buildSpreadsheet(snapshot)));
  return { file: await openWorkFile(name), savedAt: snapshot.savedAt, visits: snapshot.visits.map(toVisitVersion), withoutPhoto: [] };
}
