import { toVisitVersion } from "@/db/visits/backedUp";
import { checkEntry, readEntry, type ZipEntry } from "@/device/files/zip";
import { newId } from "@/device/ids";
import { erasePhoto, measurePhoto, readPhoto, writePhoto } from "@/device/photos/photoStore";
import { recordBackup } from "@/journal/backups";
import { applyMerge, type MergePreview } from "@/journal/merge";
import { expectPhotos } from "@/journal/photos";
import { takeSnapshot } from "@/journal/snapshot";
import type { ReadableFile } from "@/models/files";
import { compareJournals, type Comparison } from "@/models/merge/compareJournals";
import { findParts, type Destinations } from "@/models/merge/destinations";
import { hasChanged } from "@/models/merge/history";
import { mergeVisit } from "@/models/merge/mergeVisit";
import type { Pair } from "@/models/merge/pairVisits";
import type { MergeChoices } from "@/models/merge/planMerge";
import { getThumbnailName } from "@/models/visits/photo";
import { memoize } from "@/utils/memoize";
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

type FindPhoto = (photo: string) => ZipEntry | undefined;

/** By each stored photo that is missing or cut short, the entry that holds it whole. */
async function findRepairs({ knownPairs }: Comparison, findPhoto: FindPhoto, report: ReportProgress) {
  const repairs = new Map<string, ZipEntry>();
  for (const { phone, file } of knownPairs) {
    const entry = phone.photo && file.photo && !hasChanged(phone.edits, "photo", file.edits) && findPhoto(file.photo);
    if (!phone.photo || !entry) continue;
    await report(1);
    if (await isPartOf(phone.photo, entry)) repairs.set(phone.photo, entry);
  }
  return repairs;
}

/** No name from the file is used, since it would become a path. A damaged photo gets a name too, for a good copy to fill. */
const copyPhotosFrom =
  (findPhoto: FindPhoto): MergePreview["copyPhotos"] =>
  async (visits, onCopy, report) => {
    const damageByPhoto = new Map(visits.map(({ photo, photoIsDamaged }) => [String(photo), photoIsDamaged]));
    const copies = [...damageByPhoto].map(([photo, isDamaged]) => ({
      photo,
      isDamaged,
      name: `${newId()}.${photo.endsWith(".webp") ? "webp" : "jpg"}`,
    }));
    await expectPhotos(copies.map(({ name }) => name));
    for (const [index, { photo, isDamaged, name }] of copies.entries()) {
      await report(index / copies.length);
      onCopy(photo, name);
      const entry = !isDamaged && findPhoto(photo);
      if (entry) await writePhoto(name, await readEntry(entry));
    }
  };

/** Reads the file and the journal. Returns the function that works out what restoring would change, and checks the photos that it could take. */
export async function openRestore(file: ReadableFile, reportReading: ReportProgress) {
  const { snapshot, findPhoto } = await openBackup(file, reportStage(reportReading, 0, 0.7));
  const journal = await takeSnapshot(reportStage(reportReading, 0.7, 1));
  const checkPhoto = memoize((photo: string) => isIntact(findPhoto(photo)));

  return async (answers: { destinations?: Destinations }, report: ReportProgress) => {
    const parts = await findParts(journal, snapshot, { answers: answers.destinations ?? {}, newId }, reportStage(report, 0, 0));
    const comparison = await compareJournals(journal, snapshot, parts, reportStage(report, 0, 0.2));
    for (const [index, entry] of comparison.visits.entries()) {
      if (!entry.file.photo) continue;
      await report(0.2 + (0.8 * index) / comparison.visits.length);
      if (!entry.phone || differInPhoto(entry)) entry.file.photoIsDamaged = !(await checkPhoto(entry.file.photo));
    }
    const repairs = await findRepairs(comparison, findPhoto, report);
    const isNewPhone = journal.visits.length === 0;
    return { kind: "restore" as const, answers, comparison, copyPhotos: copyPhotosFrom(findPhoto), repairs, snapshot, isNewPhone };
  };
}

export type PreviewRestore = Awaited<ReturnType<typeof openRestore>>;
export type RestorePreview = Awaited<ReturnType<PreviewRestore>>;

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
