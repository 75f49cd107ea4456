import { newId } from "@/device/ids";
import { scalePhoto } from "@/device/photos/scalePhoto";
import { applyMerge, type MergePreview } from "@/journal/merge";
import { addPhoto } from "@/journal/photos";
import { readAllPlaces, takeSnapshot } from "@/journal/snapshot";
import { today } from "@/models/calendar";
import { isOutOfSpace } from "@/models/errors";
import type { ReadableFile } from "@/models/files";
import { compareJournals } from "@/models/merge/compareJournals";
import { findParts, type Destinations } from "@/models/merge/destinations";
import { indexVisits } from "@/models/merge/pairVisits";
import type { MergeChoices } from "@/models/merge/planMerge";
import { findPerson, isSameName, LONGEST_PERSON_NAME, startPerson, tidyName, UNKNOWN_PERSON, type PersonId } from "@/models/people/person";
import { isInCatalogue, type Place } from "@/models/places/place";
import { translatePlace } from "@/models/places/translation";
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
  destinations?: Destinations;
}

/** A photo's name in the file is its row's number. */
const copyPhotosFrom =
  (file: ReadableFile): MergePreview["copyPhotos"] =>
  async (visits, onCopy, report) => {
    const wanted = new Set(visits.map(({ photo }) => Number(photo)));
    await readXml(file, report, async ({ number }, picture) => {
      if (!wanted.has(number)) return;
      // A bad photo costs only itself.
      const photo = await scalePhoto(sourceOfPicture(picture), PHOTO_PIXELS).catch((error: unknown) =>
        isOutOfSpace(error) ? Promise.reject(error) : null
      );
      if (photo) onCopy(String(number), await addPhoto(photo));
    });
  };

/** Holy Places calls its first profile this until it is renamed. */
const DEFAULT_PROFILE = "me";

/** Reads the file and the journal. Returns the function that works out what importing would do. Writes nothing. */
export async function openImport(file: ReadableFile, currentId: PersonId, reportReading: ReportProgress) {
  const journal = await takeSnapshot(reportStage(reportReading, 0, 0));
  const visited = new Set(journal.places.map(({ id }) => id));
  const places = (await readAllPlaces(reportStage(reportReading, 0, 0))).filter((place) => visited.has(place.id) || isInCatalogue(place));
  const readWith = await readImportFile(file, places, today(), reportReading);

  return async (answers: ReadingAnswers, report: ReportProgress) => {
    const { visits, ...reading } = await readWith(answers, reportStage(report, 0, 0.3));
    const isDefaultProfile = isSameName(reading.profile, DEFAULT_PROFILE);
    const person = startPerson(UNKNOWN_PERSON.id, isDefaultProfile ? "" : tidyName(reading.profile).slice(0, LONGEST_PERSON_NAME));
    const identified = await identify(visits, indexVisits(journal.visits), reportStage(report, 0.3, 0.5));
    const { incoming, unmatched, names } = await toIncoming(
      identified,
      person,
      { journal, places, answers: answers.places ?? {} },
      reportStage(report, 0.5, 0.7)
    );
    const terms = {
      answers: answers.destinations ?? {},
      currentId: findPerson(journal.people, isDefaultProfile ? null : currentId).id,
      newId,
    };
    const parts = await findParts(journal, incoming, terms, reportStage(report, 0.7, 0.7));
    const comparison = await compareJournals(journal, incoming, parts, reportStage(report, 0.7, 1));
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
      suggestionsFor: (name: string): Place[] => suggestPlaces(places, name).map(translatePlace),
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
