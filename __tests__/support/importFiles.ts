import { readImportFile } from "@/import/readFile";
import { fileOf, noProgress } from "./files";
import { bundledPlaces } from "./places";

export const TODAY = "2027-01-06";

/** What the reader makes of a file, with each visit as `journal:check` prints it. */
export async function read(content, answers = {}, places = bundledPlaces) {
  const readWith = await readImportFile(fileOf(content), places, TODAY, noProgress);
  const reading = await readWith(answers, noProgress);
  const visits = reading.visits.map(({ row, place, content: { date, ordinances, minutesServed, starred, notes } }) => ({
    place: place.match?.id ?? null,
    date,
    ordinances: Object.values(ordinances),
    hours: minutesServed / 60,
    starred,
    notes,
    photo: row.photo === "readable",
  }));
  const ignoredColumns = reading.columns.filter(({ use }) => !use).map(({ heading }) => heading);
  return { ...reading, visits, readVisits: reading.visits, ignoredColumns };
}
