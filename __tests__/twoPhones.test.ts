// A restore into a journal that has some of the backup's visits already, by another way.
import * as fc from "fast-check";
import { anyJournal, enterJournal } from "./support/anyJournal";
import { addPhoto, backUp, exportCsv, importFrom, previewImport, previewOf, restoreFrom, wholeJournal } from "./support/files";
import { emptyJournal, freezeClock } from "./support/journal";

afterEach(() => jest.useRealTimers());

async function editLast(app, change) {
  freezeClock(Date.now() + 60_000);
  await app.saveVisits([{ ...(await app.lastEntered()), ...change }]);
}

test("restoring a backup after importing its spreadsheet doubles no visit, and brings the photos", async () => {
  const property = fc.asyncProperty(anyJournal, async (journal) => {
    const photosOf = async (app) => (await wholeJournal(app)).visits.map(({ date, photo }) => `${date} ${photo}`).sort();
    const before = await photosOf(await enterJournal(journal));
    const [sheet, backup] = [await exportCsv(), await backUp()];
    const app = await emptyJournal();
    await importFrom(sheet);
    await restoreFrom(backup);
    expect(await photosOf(app)).toEqual(before);
    expect((await previewOf(backup)).counts).toMatchObject({ same: before.length, photos: 0 });
  });
  await fc.assert(property, { seed: 1877, numRuns: 6, endOnFailure: true });
});

test("an imported visit that was edited since is still the backup's, and two typed alike are still two", async () => {
  let app = await emptyJournal();
  await app.save({ place: "t1" });
  const sheet = await exportCsv();
  await app.save({ place: "t2" });
  const backup = await backUp();
  app = await emptyJournal();
  await importFrom(sheet);
  freezeClock(Date.now() + 60_000);
  await app.saveVisits([{ ...(await app.lastEntered()), notes: "Edited" }]);
  await app.save({ place: "t2" });
  await restoreFrom(backup);
  expect((await wholeJournal(app)).visits).toMatchObject([{ placeId: "t1", notes: "Edited" }, { placeId: "t2" }, { placeId: "t2" }]);
});

test("an edit and a renamed place of one's own win over the same file imported later", async () => {
  const sheet = "Date,Place\n2020,The farm";
  let app = await emptyJournal();
  await importFrom(sheet);
  const visit = await app.lastEntered();
  freezeClock(Date.now() + 60_000);
  await app.saveVisits([{ ...visit, notes: "Edited" }]);
  await app.saveOwnPlace({ id: visit.placeId, name: "Renamed", category: "historic" });
  const backup = await backUp();

  freezeClock(Date.now() + 60_000);
  app = await emptyJournal();
  await importFrom(sheet);
  await restoreFrom(backup);
  expect((await previewImport(`${sheet}\n2021,The farm`)).unmatched).toEqual([]);
  expect(await wholeJournal(app)).toMatchObject({ visits: [{ id: visit.id, notes: "Edited" }], places: [{ name: "Renamed" }] });
});

test("renaming a place on one phone does not undo an earlier edit of its visit on another", async () => {
  let app = await emptyJournal();
  const place = await app.saveOwnPlace({ name: "The farm", category: "other" });
  await app.save({ id: "a", place });
  const first = await backUp();
  freezeClock(Date.now() + 120_000);
  await app.saveOwnPlace({ id: place, name: "Renamed", category: "other" });
  const renamed = await backUp();

  freezeClock(Date.now() - 60_000);
  app = await emptyJournal();
  await restoreFrom(first);
  await app.save({ id: "a", place, notes: "Her story" });
  expect((await previewOf(renamed)).counts).toMatchObject({ newer: 0, places: 1 });
  await restoreFrom(renamed);
  await restoreFrom(first);
  expect(await wholeJournal(app)).toMatchObject({ visits: [{ notes: "Her story" }], places: [{ name: "Renamed" }] });
});

test("a place that two phones imported keeps the category that it has here", async () => {
  await emptyJournal();
  await importFrom("Date,Place\n2019,Zzyzx");
  const backup = await backUp();
  const app = await emptyJournal();
  await importFrom("Date,Place,Baptisms\n2020,Zzyzx,5");
  await restoreFrom(backup);
  expect((await wholeJournal(app)).places).toMatchObject([{ category: "temple" }]);
});

test("a visit and its place stay one through later backups", async () => {
  let app = await emptyJournal();
  const place = await app.saveOwnPlace({ name: "The old room", category: "temple" });
  await app.save({ place, notes: "First" }, { place, notes: "Second" });
  const [sheet, first] = [await exportCsv(), await backUp()];
  await editLast(app, { notes: "Rewritten" });
  const later = await backUp();

  app = await emptyJournal();
  await importFrom(sheet);
  await restoreFrom(first);
  await restoreFrom(later);
  expect(await wholeJournal(app)).toMatchObject({
    visits: [{ notes: "First" }, { notes: "Rewritten" }],
    places: [{ name: "The old room" }],
  });
});

test("twins keep each other's star and photo, whichever was edited later", async () => {
  let app = await emptyJournal();
  await app.save({ place: "t2", starred: true }, { place: "t1" });
  freezeClock(Date.now() + 600_000);
  await editLast(app, {});
  const backup = await backUp();

  jest.useRealTimers();
  app = await emptyJournal();
  await importFrom("Date,Place,Starred\n2020-01-01,Place t2,\n2020-01-01,Place t1,yes");
  await editLast(app, { photo: await addPhoto(app, "only here") });
  await restoreFrom(backup);
  expect((await wholeJournal(app)).visits).toMatchObject([{ starred: true }, { starred: true, photo: "only here" }]);
});
