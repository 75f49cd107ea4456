import { read } from "@/db/connection";
import { selectPlaces } from "@/db/places";
import { scalePhoto } from "@/device/photos/scalePhoto";
import { commitImport } from "@/journal/imports";
import { addPhoto, discardPhotos } from "@/journal/photos";
import { readAllVisits } from "@/journal/snapshot";
import { getLastEdit } from "@/models/backup/snapshot";
import { today } from "@/models/calendar";
import { isOutOfSpace } from "@/models/errors";
import type { ReadableFile } from "@/models/files";
import { isInCatalogue, type OwnPlace, type Place } from "@/models/places/place";
import { PHOTO_PIXELS } from "@/models/visits/photo";
import { describeOrdinances } from "@/models/visits/visit";
import type { ReportProgress } from "@/utils/progress";
import { findNewVisits, type NewVisit } from "./findNewVisits";
import { seemsTemple, suggestPlaces } from "./matchPlace";
import type { DateOrder } from "./readDate";
import { readImportFile } from "./readFile";
import { readVisits } from "./readVisits";
import { readXml, sourceOfPicture } from "./readXml";

/** A name with no sure match. Unless the user chooses a place for it, it becomes `ownPlace`. */
export interface UnmatchedName {
  ownPlace: OwnPlace;
  doubtful: boolean;
  visits: NewVisit[];
}

function gatherUnmatched(visits: NewVisit[], places: Place[]) {
  const names = new Map<string, UnmatchedName>();
  for (const visit of visits.filter(({ place }) => !place.match)) {
    const { name, category, own, ownId } = visit.place;
    const entry = names.get(ownId) ?? {
      ownPlace: { own: true, id: ownId, name, category: category ?? (seemsTemple(name, places) ? "temple" : "other") },
      doubtful: !own,
      visits: [],
    };
    if (!category && describeOrdinances(visit.content.ordinances)) entry.ownPlace.category = "temple";
    entry.visits.push(visit);
    names.set(ownId, entry);
  }
  return [...names.values()];
}

/** Reads the file and the journal. Returns the function that works out what importing would do. Writes nothing. */
export async function openImport(file: ReadableFile, report: ReportProgress) {
  const stored = await readAllVisits();
  const visited = new Set(stored.map(({ placeId }) => placeId));
  const places = (await read(selectPlaces)).filter((place) => visited.has(place.id) || isInCatalogue(place));
  const { rows, ignoredColumns } = await readImportFile(file, places, report);

  return (answer?: DateOrder) => {
    const { question, visits, skipped } = readVisits(rows, places, today(), answer);
    const { added, known } = findNewVisits(visits, stored);
    // As when an export with photos follows one without. An edited visit may have had its photo removed.
    const gainingPhoto = known.filter(({ row, visit }) => row.photo === "readable" && !visit.photo && !getLastEdit(visit));
    const suggestionsFor = (name: string): Place[] => suggestPlaces(places, name);
    return {
      file,
      rows: rows.length,
      question,
      added,
      alreadyHere: known.length,
      gainingPhoto,
      skipped,
      ignoredColumns,
      unmatched: gatherUnmatched(added, places),
      suggestionsFor,
    };
  };
}

export type ImportPreview = ReturnType<Awaited<ReturnType<typeof openImport>>>;

/** `choices` gives a place's id for an unmatched name, by the id of its `ownPlace`. All or nothing: the photos are strays until the one commit. */
export async function importVisits(
  { file, added, gainingPhoto, unmatched }: ImportPreview,
  choices: Record<string, string>,
  report: ReportProgress
) {
  const wanted = new Set([...added, ...gainingPhoto].flatMap(({ row }) => (row.photo === "readable" ? row.number : [])));
  const photos = new Map<number, string>();
  try {
    if (wanted.size > 0) {
      await readXml(file, report, async ({ number }, picture) => {
        if (!wanted.has(number)) return;
        // A bad photo costs only itself.
        const photo = await scalePhoto(sourceOfPicture(picture), PHOTO_PIXELS).catch((error: unknown) =>
          isOutOfSpace(error) ? Promise.reject(error) : null
        );
        if (photo) photos.set(number, await addPhoto(photo));
      });
    }
    await report(1);
    const chosen = new Map(unmatched.flatMap(({ ownPlace: { id }, visits }) => visits.map((visit) => [visit, choices[id] ?? id] as const)));
    const visits = added.map((visit) => ({
      ...visit.content,
      id: visit.id,
      placeId: visit.place.match?.id ?? chosen.get(visit) ?? "",
      photo: photos.get(visit.row.number) ?? null,
    }));
    const ownPlaces = unmatched.map(({ ownPlace }) => ownPlace).filter(({ id }) => (choices[id] ?? id) === id);
    await commitImport(
      visits,
      ownPlaces,
      gainingPhoto.map(({ row, visit }) => ({ ...visit, photo: photos.get(row.number) ?? null }))
    );
    return { added: visits.length, rowsWithoutPhoto: added.flatMap(({ row }) => (row.photo && !photos.has(row.number) ? row.number : [])) };
  } finally {
    await discardPhotos([...photos.values()]);
  }
}
