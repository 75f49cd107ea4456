import { read } from "@/db/connection";
import { selectPlaces } from "@/db/places";
import { scalePhoto } from "@/device/photos/scalePhoto";
import { applyMerge, type MergePreview } from "@/journal/merge";
import { addPhoto } from "@/journal/photos";
import { takeSnapshot } from "@/journal/snapshot";
import { today } from "@/models/calendar";
import { isOutOfSpace } from "@/models/errors";
import type { ReadableFile } from "@/models/files";
import { compareJournals } from "@/models/merge/compareJournals";
import { indexVisits } from "@/models/merge/pairVisits";
import type { MergeChoices } from "@/models/merge/planMerge";
import { isInCatalogue, type Place } from "@/models/places/place";
import { PHOTO_PIXELS } from "@/models/visits/photo";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { identify } from "./importedIds";
import { suggestPlaces } from "./matchPlace";
import { readImportFile, type TableAnswers } from "./readFile";
import { readXml, sourceOfPicture } from "./readXml";
import { toIncoming, type PlaceAnswers } from "./toIncoming";

/** The user's answers about how the file is read. They come before any visit is compared. */
export interface ReadingAnswers extends TableAnswers {
  places?: PlaceAnswers;
}

/** A photo's name in the file is its row's number. */
const copyPhotosFrom =
  (file: ReadableFile): MergePreview["copyPhotos"] =>
  (visits, onCopy, report) => {
    const wanted = new Set(visits.map(({ photo }) => Number(photo)));
    return readXml(file, report, async ({ number }, picture) => {
      if (!wanted.has(number)) return;
      // A bad photo costs only itself.
      const photo = await scalePhoto(sourceOfPicture(picture), PHOTO_PIXELS).catch((error: unknown) =>
        isOutOfSpace(error) ? Promise.reject(error) : null
      );
      if (photo) onCopy(String(number), await addPhoto(photo));
    });
  };

/** Reads the file and the journal. Returns the function that works out what importing would do. Writes nothing. */
export async function openImport(file: ReadableFile, reportReading: ReportProgress) {
  const journal = await takeSnapshot();
  const visited = new Set(journal.places.map(({ id }) => id));
  const places = (await read(selectPlaces)).filter((place) => visited.has(place.id) || isInCatalogue(place));
  const readWith = await readImportFile(file, places, today(), reportReading);
  const stored = indexVisits(journal.visits);

  return async (answers: ReadingAnswers, report: ReportProgress) => {
    const { visits, ...reading } = await readWith(answers, reportStage(report, 0, 0.3));
    const identified = await identify(visits, stored, reportStage(report, 0.3, 0.5));
    const { incoming, unmatched, names } = await toIncoming(
      identified,
      journal,
      places,
      answers.places ?? {},
      reportStage(report, 0.5, 0.7)
    );
    const comparison = await compareJournals(journal, incoming, reportStage(report, 0.7, 1));
    const newRowIds = new Set(comparison.visits.map(({ file: { rowId } }) => rowId));
    return {
      kind: "import" as const,
      comparison,
      copyPhotos: copyPhotosFrom(file),
      answers,
      ...reading,
      rowsWithBadPhoto: identified.flatMap(({ row, rowId }) => (row.photo === "unreadable" && newRowIds.has(rowId) ? row.number : [])),
      names,
      unmatched,
      suggestionsFor: (name: string): Place[] => suggestPlaces(places, name),
    };
  };
}

export type PreviewImport = Awaited<ReturnType<typeof openImport>>;
export type ImportPreview = Awaited<ReturnType<PreviewImport>>;

export async function importVisits(preview: ImportPreview, choices: MergeChoices, report: ReportProgress) {
  const { added, updated, withoutPhoto } = await applyMerge(preview, choices, report);
  const rowsWithoutPhoto = [...preview.rowsWithBadPhoto, ...withoutPhoto.map(({ photo }) => Number(photo))].sort((a, b) => a - b);
  return { added, updated, rowsWithoutPhoto };
}
