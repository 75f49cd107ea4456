// Runs the app's own reader on a file, and prints one line of JSON for each visit. What the preview would show goes to standard error.
import "./expandMacros";
import { parseArgs } from "node:util";
import { chooseDate, DATE_ORDERS } from "@/import/dateOrder";
import { readImportFile, type Reading } from "@/import/readFile";
import { isWorkbook } from "@/import/workbook/readWorkbook";
import { loadBundledPlaces } from "@/journal/bundledCatalogue";
import { today } from "@/models/calendar";
import { isZip } from "@/models/files";
import { ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { ignoreProgress } from "@/utils/progress";
import { openNodeFile, pathOfArgument } from "./nodeFile";

const USAGE = "Usage: pnpm journal:check FILE [--dates dmy|mdy]";

function reportChoices({ sheets, sheet, columns, order, example }: Reading) {
  if (sheets.length > 1)
    for (const [index, { name }] of sheets.entries()) console.error(`Sheet “${name}”: ${index === sheet ? "read" : "left out"}`);
  for (const { index, heading, use } of columns) console.error(`Column ${heading ? `“${heading}”` : index + 1}: ${use ?? "left out"}`);
  if (order && example) console.error(`Dates: ${order}, so “${example.written}” is ${chooseDate(example, order)}`);
}

async function check() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { dates: { type: "string" } } });
  const [path, extra] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values.dates);
  if (!path || extra || (values.dates && !dateOrder)) throw new Error(USAGE);

  const file = await openNodeFile(pathOfArgument(path));
  if ((await isZip(file)) && !(await isWorkbook(file)))
    throw new Error("This zip file is not an Excel workbook. If it is a backup, restore it in the app.");
  const readWith = await readImportFile(file, await loadBundledPlaces(), today(), ignoreProgress);
  const reading = await readWith({ dateOrder }, ignoreProgress);
  const { question, visits, skipped } = reading;
  if (question) throw new Error(`Does the day or month come first in “${question.written}”? Answer with --dates dmy or --dates mdy.`);

  reportChoices(reading);
  for (const { row, place, content } of visits) {
    const { date, ordinances, minutesServed, starred, notes, title, names } = content;
    const counts = ORDINANCE_TYPES.map((type) => ordinances[type]);
    const visit = { place: place.match?.id ?? null, date, ordinances: counts, hours: minutesServed / 60, starred, notes };
    console.log(JSON.stringify({ ...visit, photo: row.photo === "readable", title, names, name: place.name, row: row.number }));
    if (row.photo === "unreadable") console.error(`Row ${row.number}: Its photo could not be read.`);
  }
  for (const { row, reason } of skipped) console.error(`Row ${row}: ${reason}`);
  for (const name of new Set(visits.flatMap(({ place }) => (place.match ? [] : place.name)))) console.error(`No sure match: ${name}`);
}

check().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
