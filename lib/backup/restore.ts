import { toVisitVersion } from "@/db/visits/backedUp";
import { checkEntry, readEntry, type ZipEntry } from "@/device/files/zip";
import { newId } from "@/device/ids";
import { erasePhoto, measurePhoto, readPhoto, writePhoto } from "@/device/photos/photoStore";
import { recordBackup } from "@/journal/backups";
import { applyMerge, type MergePreview } from "@/journal/merge";
import { expectPhotos } from "@/journal/photos";
import { takeSnapshot } from "@/journal/snapshot";
import type { ReadableFile } from "@/models/files";
import { compareJournals } from "@/models/merge/compareJournals";
import { hasChanged } from "@/models/merge/history";
import { mergeVisit } from "@/models/merge/mergeVisit";
import type { Pair } from "@/models/merge/pairVisits";
import type { MergeChoices } from "@/models/merge/planMerge";
import { getThumbnailName } from "@/models/visits/photo";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { openBackup } from "./openBackup";

const isIntact = async (entry: ZipEntry | undefined) =>
  entry !== undefined &&
  checkEntry(entry).then(
    () => true,
    () => false
  );

/** Whether the stored photo is missing, or is only the start of this one, as a kill or a full disk leaves it. */
async function isPartOf(photo: string, entry: ZipEntry) {
  if ((await measurePhoto(photo)) >= entry.uncompressedSize) return false;
  const whole = await readEntry(entry).catch(() => null);
  return whole !== null && ((await readPhoto(photo)) ?? new Uint8Array()).every((byte, index) => byte === whole[index]);
}

const differInPhoto = ({ phone, file, link }: Pair) =>
  mergeVisit(phone, file, { link, editId: "" }).differences.some(({ field }) => field === "photo");

/** Works out what restoring this file would change, and checks every photo that it could take. Writes nothing. */
export async function previewRestore(file: ReadableFile, report: ReportProgress) {
  const { snapshot, findPhoto } = await openBackup(file);
  const journal = await takeSnapshot();
  const comparison = await compareJournals(journal, snapshot, reportStage(report, 0, 0.2));

  for (const [index, entry] of comparison.visits.entries()) {
    if (!entry.file.photo) continue;
    await report(0.2 + (0.7 * index) / comparison.visits.length);
    if (!entry.phone || differInPhoto(entry)) entry.file.photoIsDamaged = !(await isIntact(findPhoto(entry.file.photo)));
  }

  const repairs = new Map<string, ZipEntry>();
  for (const { phone, file: theirs } of comparison.knownPairs) {
    const entry = phone.photo && theirs.photo && !hasChanged(phone.edits, "photo", theirs.edits) && findPhoto(theirs.photo);
    if (!phone.photo || !entry) continue;
    await report(0.9);
    if (await isPartOf(phone.photo, entry)) repairs.set(phone.photo, entry);
  }

  // No name from the file is used, since it would become a path. A damaged photo gets a name too, for a good copy to fill.
  const copyPhotos: MergePreview["copyPhotos"] = async (visits, onCopy, reportCopying) => {
    const copies = visits.map(({ photo, photoIsDamaged }) => ({
      photo: String(photo),
      photoIsDamaged,
      name: `${newId()}.${photo?.endsWith(".webp") ? "webp" : "jpg"}`,
    }));
    await expectPhotos(copies.map(({ name }) => name));
    for (const [index, { photo, photoIsDamaged, name }] of copies.entries()) {
      await reportCopying(index / copies.length);
      onCopy(photo, name);
      const entry = !photoIsDamaged && findPhoto(photo);
      if (entry) await writePhoto(name, await readEntry(entry));
    }
  };

  return { kind: "restore" as const, comparison, copyPhotos, repairs, snapshot, isNewPhone: journal.visits.length === 0 };
}

export type RestorePreview = Awaited<ReturnType<typeof previewRestore>>;

export async function restore(preview: RestorePreview, choices: MergeChoices, report: ReportProgress) {
  for (const [name, entry] of preview.repairs) {
    await report(0);
    await writePhoto(name, await readEntry(entry));
    await erasePhoto(getThumbnailName(name));
  }
  const { added, updated } = await applyMerge(preview, choices, report);
  // This file is then the backup of all that is here.
  const { savedAt, visits } = preview.snapshot;
  if (preview.isNewPhone) await runIgnoringErrors(() => recordBackup({ savedAt, visits: visits.map(toVisitVersion) }));
  return { added, updated };
}
