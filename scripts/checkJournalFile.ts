// Runs the app's own reader on a file, and prints one line of JSON for each visit.
import "./expandMacros";
import { parseArgs } from "node:util";
import { DATE_ORDERS } from "@/import/readDate";
import { readImportFile } from "@/import/readFile";
import { readVisits } from "@/import/readVisits";
import { bundledPlaces } from "@/journal/open";
import { today } from "@/models/calendar";
import { isZip, SAVE_AS_CSV } from "@/models/files";
import { ORDINANCE_TYPES } from "@/models/visits/visit";
import { ignoreProgress } from "@/utils/progress";
import { openNodeFile, pathOfArgument } from "./nodeFile";

async function check() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { dates: { type: "string" } } });
  const [path, extra] = positionals;
  const answer = DATE_ORDERS.find((order) => order === values.dates);
  if (!path || extra || (values.dates && !answer)) throw new Error("Usage: pnpm journal:check FILE [--dates dmy|mdy]");

  const file = await openNodeFile(pathOfArgument(path));
  if (await isZip(file)) throw new Error(`This file is a workbook, or a backup to restore in the app. ${SAVE_AS_CSV}`);
  const places = bundledPlaces();
  const { rows, ignoredColumns } = await readImportFile(file, places, ignoreProgress);
  const { question, visits, skipped } = readVisits(rows, places, today(), answer);
  if (question) throw new Error(`Does the day or month come first in “${question.written}”? Answer with --dates dmy or --dates mdy.`);

  for (const { row, place, content } of visits) {
    const { date, ordinances, minutesServed, starred, notes, title } = content;
    const counts = ORDINANCE_TYPES.map((type) => ordinances[type]);
    const visit = { place: place.match?.id ?? null, date, ordinances: counts, hours: minutesServed / 60, starred, notes };
    console.log(JSON.stringify({ ...visit, photo: row.photo === "readable", title, name: place.name, row: row.number }));
    if (row.photo === "unreadable") console.error(`Row ${row.number}: Its photo could not be read.`);
  }
  for (const { row, reason } of skipped) console.error(`Row ${row}: ${reason}`);
  for (const name of new Set(visits.flatMap(({ place }) => (place.match ? [] : place.name)))) console.error(`No sure match: ${name}`);
  for (const column of ignoredColumns) console.error(`Ignored column: ${column}`);
}

check().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
