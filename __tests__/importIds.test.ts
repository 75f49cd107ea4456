import { readImportFile } from "@/import/readFile";
import { readVisits } from "@/import/readVisits";
import type { OwnPlace } from "@/models/places/place";

const GROVES: OwnPlace[] = ["first", "second"].map((id) => ({ own: true, id, name: "Our grove", category: "other" }));

async function readCsv(text: string) {
  const bytes = new TextEncoder().encode(text);
  const file = { name: "a.csv", size: bytes.length, read: async (offset: number, length: number) => bytes.slice(offset, offset + length) };
  const { rows } = await readImportFile(file, GROVES, async () => {});
  return readVisits(rows, GROVES, "2026-01-01").visits;
}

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
