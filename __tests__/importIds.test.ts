import type { OwnPlace } from "@/models/places/place";
import importedByRelease2 from "./fixtures/imported-by-release-2.json";
import { importFrom, previewImport } from "./support/files";
import { read } from "./support/importFiles";
import { emptyJournal } from "./support/journal";
import { bundledPlaces, LOGAN } from "./support/places";

const GROVES: OwnPlace[] = ["first", "second"].map((id) => ({ own: true, id, name: "Our grove", category: "other" }));

const readCsv = async (text: string) => (await read(text, {}, GROVES)).readVisits;

test.each([
  ["Visit ID", "abc"],
  ["ID", undefined],
])("a column headed %s gives the id %s", async (heading, id) => {
  const [visit] = await readCsv(`Date,Place,${heading}\n2020-01-02,Our grove,abc\n`);
  expect(visit?.row.cells).toEqual({ date: "2020-01-02", place: "Our grove", id });
});

test.each([
  ["Our grove", "own:second", "second", "second"],
  ["Our grove", "own:gone", "gone", "first"],
  ["Our grove", "own", null, "first"],
  ["Our cabin", "own:second", "second", undefined],
])("%s with the place id %s", async (name, cell, writtenId, match) => {
  const [visit] = await readCsv(`Date,Place,Category,Place ID\n2020-01-02,${name},Other,${cell}\n`);
  expect(visit?.place).toMatchObject({ own: true, writtenId });
  expect(visit?.place.match?.id).toBe(match);
});

// The ids are those that version 2.0.0 gave. The visits have since been edited out of all likeness.
test.each(importedByRelease2)("a file with $about, imported by 2.0.0, adds nothing", async ({ text, answers, ids }) => {
  const app = await emptyJournal(bundledPlaces);
  await app.save(...ids.map((id) => ({ id, place: LOGAN.id, date: "1990", notes: "Edited" })));
  expect((await previewImport(text, answers)).counts).toMatchObject({ added: 0, same: ids.length });
});

test("rows that differ only in what 2.0.0 left out are different visits", async () => {
  await emptyJournal(bundledPlaces);
  await importFrom("Year,Month,Temple\n2019,March,Manti\n");
  expect((await previewImport("Year,Month,Temple\n2019,June,Manti\n")).counts).toMatchObject({ added: 1, same: 0 });
});

test("a file adds nothing when it comes again with a column added to the notes", async () => {
  await emptyJournal(bundledPlaces);
  const text = "Date,Temple,Who\n2019,Manti,Ruth\n";
  await importFrom(text);
  const columns = (await previewImport(text)).columns.map((column) => ({ ...column, use: column.use ?? "addedNotes" }));
  expect((await previewImport(text, { columns })).counts).toMatchObject({ added: 0, same: 1 });
});
