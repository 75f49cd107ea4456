import { t } from "@lingui/core/macro";
import { toVisitVersion } from "@/db/visits/backedUp";
import { eraseWorkFile, openWorkFile, writeWorkFile } from "@/device/files/workFiles";
import { checkEntry, listZip, writeZip } from "@/device/files/zip";
import { readPhoto } from "@/device/photos/photoStore";
import { takeSnapshot } from "@/journal/snapshot";
import { narrowToPerson, serializeSnapshot, type Snapshot, type SnapshotVisit } from "@/models/backup/snapshot";
import { UserFacingError } from "@/models/errors";
import { nameFile, type MadeFile, type ReadableFile } from "@/models/files";
import { findPerson, type PersonId } from "@/models/people/person";
import { buildSpreadsheet } from "@/models/visits/spreadsheet";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { openBackup } from "./openBackup";
import { checkJournal } from "./rescueCopy";
import { getPhotoEntryName, JOURNAL_ENTRY } from "./entryNames";

/** Where there are several people, a file of one is named after them. */
function nameFileOf({ people }: Snapshot, personId: PersonId | undefined, extension: string) {
  return nameFile(personId && people.length > 1 ? findPerson(people, personId).name : "", extension);
}

async function pack(name: string, snapshot: Snapshot, report: ReportProgress) {
  const withoutPhoto: SnapshotVisit[] = [];
  const packed = new Set<string>();
  await writeZip(name, async (add) => {
    await add(JOURNAL_ENTRY, new TextEncoder().encode(serializeSnapshot(snapshot)));
    for (const [index, { id }] of snapshot.people.entries())
      await add(index === 0 ? "visits.csv" : `visits-${index + 1}.csv`, buildSpreadsheet(narrowToPerson(snapshot, id)));
    for (const [index, visit] of snapshot.visits.entries()) {
      if (!visit.photo || packed.has(visit.photo)) continue;
      await report(index / snapshot.visits.length);
      const bytes = await readPhoto(visit.photo).catch(() => null);
      if (bytes) await add(getPhotoEntryName(visit.photo), bytes);
      if (bytes) packed.add(visit.photo);
      else withoutPhoto.push(visit);
    }
  });
  return withoutPhoto;
}

function refuseUnreadable(): never {
  throw new UserFacingError(t`The file did not read back as it was written. This device’s storage may be full or failing.`);
}

async function readBack(file: ReadableFile, report: ReportProgress) {
  const entries = await listZip(file).catch(refuseUnreadable);
  for (const [index, entry] of entries.entries()) {
    await report(index / entries.length);
    await checkEntry(entry).catch(refuseUnreadable);
  }
  // A file that a restore would refuse is no backup.
  const { snapshot, findPhoto } = await openBackup(file, reportStage(report, 1, 1));
  for (const { photo } of snapshot.visits) if (photo) findPhoto(photo);
}

/** Of everyone, or of one person. */
export async function makeBackup(report: ReportProgress, personId?: PersonId): Promise<MadeFile> {
  await checkJournal(reportStage(report, 0, 0));
  const journal = await takeSnapshot();
  const snapshot = personId ? narrowToPerson(journal, personId) : journal;
  const name = nameFileOf(journal, personId, "zip");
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

export async function makeSpreadsheet(personId: PersonId): Promise<MadeFile> {
  const journal = await takeSnapshot();
  const snapshot = narrowToPerson(journal, personId);
  const name = nameFileOf(journal, personId, "csv");
  await writeWorkFile(name, async (append) => append(buildSpreadsheet(snapshot)));
  return { file: await openWorkFile(name), savedAt: snapshot.savedAt, visits: snapshot.visits.map(toVisitVersion), withoutPhoto: [] };
}
