import { t } from "@lingui/core/macro";
import { listZip, readEntry } from "@/device/files/zip";
import { explainForeignZip, parseSnapshot } from "@/models/backup/parseSnapshot";
import { UserFacingError } from "@/models/errors";
import { refuseOver, UNREADABLE_WORKBOOK, type ReadableFile } from "@/models/files";
import { CancelledError, ignoreProgress, reportStage } from "@/utils/progress";
import { getPhotoEntryName, JOURNAL_ENTRY } from "./entryNames";

const LARGEST_BACKUP_MB = 50_000;
const LARGEST_JOURNAL_MB = 200;
const LARGEST_PHOTO_MB = 50;

/** Binary Excel, OpenDocument and Numbers files are zips too. */
const WORKBOOK_ENTRY = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

/** Reads a backup's journal, or refuses the file with the cause. */
export async function openBackup(file: ReadableFile, report = ignoreProgress) {
  refuseOver(LARGEST_BACKUP_MB, file.size);
  const entries = await listZip(file, reportStage(report, 0, 0.2));

  // Zipped again by a computer, the backup lies in a folder.
  const [journal, another] = entries.filter(({ filename }) => filename.split(/[\\/]/).at(-1) === JOURNAL_ENTRY);
  if (!journal) {
    const isWorkbook = entries.some(({ filename }) => WORKBOOK_ENTRY.test(filename));
    throw isWorkbook ? new UserFacingError(t(UNREADABLE_WORKBOOK)) : explainForeignZip();
  }
  if (another) throw new UserFacingError(t`This zip file holds several backups. Zip each folder by itself, and restore them in turn.`);
  if (journal.encrypted) throw new UserFacingError(t`This zip file has a password. Unzip it, and zip it again without one.`);
  refuseOver(LARGEST_JOURNAL_MB, journal.uncompressedSize, (limit) => t`The journal in this backup is larger than ${limit} MB.`);
  const bytes = await readEntry(journal, reportStage(report, 0.2, 0.4)).catch((error: unknown) => {
    if (error instanceof CancelledError) throw error;
    throw new UserFacingError(t`The journal in this backup is damaged: it does not match its checksum. Try another copy of the file.`);
  });

  const withSlashes = (name: string) => name.replaceAll("\\", "/");
  const byName = new Map(entries.map((entry) => [withSlashes(entry.filename), entry]));
  const folder = withSlashes(journal.filename).slice(0, -JOURNAL_ENTRY.length);

  function findPhoto(photo: string) {
    const entry = byName.get(folder + getPhotoEntryName(photo));
    if (entry) refuseOver(LARGEST_PHOTO_MB, entry.uncompressedSize, (limit) => t`A photo in this backup is larger than ${limit} MB.`);
    return entry;
  }

  const json = new TextDecoder().decode(bytes);
  await report(0.4);
  return { snapshot: await parseSnapshot(json, reportStage(report, 0.4, 1)), findPhoto };
}
