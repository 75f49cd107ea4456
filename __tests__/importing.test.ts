import { storage } from "expo-file-system";
import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { anyJournal, enterJournal } from "./support/anyJournal";
import { acceptImport, exportCsv, importFrom, previewImport, wholeJournal } from "./support/files";
import { emptyJournal, everythingStored, rowsOf } from "./support/journal";
import { bundledPlaces, LOGAN, MANTI } from "./support/places";

const fixture = (name) => readFileSync(`${__dirname}/fixtures/import-files/${name}`);
const table = (...rows) => ["Date,Place,Baptisms,Notes", ...rows].join("\n");

async function visitsIn(app) {
  const { visits, places } = await app.takeSnapshot();
  return visits.sort(app.inJournalOrder).map(({ placeId, date, title, starred, ordinances, minutesServed, notes }) => {
    const { own, name, category } = places.find(({ id }) => id === placeId);
    return { own, name, category, date, title, starred, ordinances, minutesServed, notes };
  });
}

test("any journal's spreadsheet holds no formula, adds nothing to that journal, and imports elsewhere as the same visits", async () => {
  const property = fc.asyncProperty(anyJournal, async (journal) => {
    const before = await visitsIn(await enterJournal(journal));
    const csv = await exportCsv();
    expect(String(csv)).toMatch(/^\uFEFFDate,/);
    expect(
      jest
        .requireActual("papaparse")
        .parse(String(csv))
        .data.flat()
        .filter((cell) => /^[=+\-@]/.test(cell))
    ).toEqual([]);
    expect((await previewImport(csv)).plan.added).toEqual([]);
    const app = await emptyJournal();
    await importFrom(csv);
    expect(await visitsIn(app)).toEqual(before);
  });
  await fc.assert(property, { seed: 1847, numRuns: 15, endOnFailure: true });
});

describe("with the bundled places", () => {
  let app;
  beforeEach(async () => {
    app = await emptyJournal(bundledPlaces);
  });

  test("identical rows are two visits; the same file adds nothing after an edit; a later export brings only what is new or changed", async () => {
    const rows = ["2020-01-01,Manti,1,", "2020-01-01,Manti,1,", "2020-02-02,Logan,0,Snow", "2020-03-03,The farm,0,"];
    expect((await importFrom(table(...rows))).added).toBe(4);
    const [first] = await app.readAllVisits();
    await app.save({ id: first.id, place: LOGAN.id, date: "2019", notes: "Corrected" });
    expect(await previewImport(table(...rows))).toMatchObject({ counts: { added: 0, same: 4 }, unmatched: [] });

    const later = await previewImport(table(...rows, rows[0], "2021-01-01,Logan,0,").replace("Snow", "Snow, then sun"));
    expect(later.comparison.visits.map(({ file, phone }) => [file.date, phone?.notes])).toEqual([
      ["2020-02-02", "Snow"],
      ["2020-01-01", undefined],
      ["2021-01-01", undefined],
    ]);
  });

  test("another visit at the same place and date is new, even in a file that shares a row", async () => {
    await importFrom(table("2020-03-15,Draper,0,", "1998,Logan,0,My endowment"));
    expect((await importFrom(table("2020-03-15,Draper,0,", "1998,Logan,12,Youth trip"))).added).toBe(1);
    expect((await importFrom(table("2020-03-15,Draper,0,", "1998,Logan,0,Open house"))).added).toBe(1);
  });

  test("an export with photos, after one without, brings only the photos", async () => {
    const xml = String(fixture("ios-english.xml"));
    await importFrom(xml.replace(/\/9j\/[^\]]+/, ""));
    expect((await importFrom(xml)).added).toBe(0);
    expect((await wholeJournal(app)).visits.at(-1).photo).toContain("2048x1536");
  });

  test("one journal's XML and CSV are the same visits", async () => {
    await importFrom(fixture("ios-english.xml"));
    expect((await previewImport(fixture("ios-us.csv"))).plan.added).toEqual([]);
  });

  test("a doubtful name is listed once, and becomes the chosen place or one's own", async () => {
    const sheet = table("2020,Provo,1,", "2021,provo,0,", "2022,Mantti,0,");
    const preview = await previewImport(sheet);
    expect(preview.unmatched.map(({ ownPlace, visits }) => [ownPlace.name, visits.length])).toEqual([
      ["Provo", 2],
      ["Mantti", 1],
    ]);
    await importFrom(sheet, { places: { [preview.unmatched[1].ownPlace.id]: MANTI.id } });
    expect(await visitsIn(app)).toMatchObject([{ own: true, name: "Provo", category: "temple" }, { name: "Provo" }, { name: MANTI.name }]);
  });

  test("a photo is bounded as a picked one is, and a bad one costs only itself", async () => {
    await importFrom(fixture("android-portuguese.xml"));
    expect((await wholeJournal(app)).visits.at(-1).photo).toContain("2048x1536");
    expect(await importFrom(fixture("ios-ill-formed.xml"))).toEqual({ added: 4, updated: 0, rowsWithoutPhoto: [4] });
    const cutPhoto = String(fixture("ios-current.xml")).replace(/\/9j\/[^\]]+/, "/9j/AAAA");
    expect(await importFrom(cutPhoto)).toEqual({ added: 4, updated: 0, rowsWithoutPhoto: [4] });
  });

  test("a cancel or full storage leaves nothing", async () => {
    const before = everythingStored();
    const preview = await previewImport(fixture("ios-english.xml"));
    await expect(acceptImport(preview, {}, async (share) => share === 1 && Promise.reject(new Error("cancelled")))).rejects.toThrow(
      "cancelled"
    );
    storage.full = true;
    await expect(acceptImport(preview)).rejects.toThrow("ENOSPC");
    expect(everythingStored()).toEqual(before);
  });

  test("an import is one event, and undoing it takes its photos and the achievements that only it earned", async () => {
    await app.save({ id: "slip", place: MANTI.id, ordinances: { sealing: 100 } });
    await app.save({ id: "slip", place: MANTI.id });
    const before = [rowsOf("visits"), rowsOf("achievements")];
    const heard = jest.fn();
    app.onCommit(heard);
    await importFrom(String(fixture("ios-english.xml")).replace("<baptisms>1<", "<baptisms>600<"));
    expect(heard).toHaveBeenCalledTimes(1);
    expect(rowsOf("achievements").map(([id]) => id)).toContain("ordinances-500");

    await app.undoMerge();
    expect([rowsOf("visits"), rowsOf("achievements")]).toEqual(before);
    expect([everythingStored().files, await app.read(app.selectLastMerge)]).toEqual([[], null]);
  });
});
