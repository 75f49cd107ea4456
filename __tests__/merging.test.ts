// Where two copies of a journal meet, by a backup or a table.
import { storage } from "expo-file-system";
import { readFileSync } from "node:fs";
import { joinTexts } from "@/models/merge/joinTexts";
import { NO_ORDINANCES } from "@/models/visits/ordinances";
import { everythingStored, freezeClock, rowsOf } from "./support/journal";
import { bundledPlaces, LOGAN, MANTI } from "./support/places";
import { newPhone } from "./support/severalPhones";

const [ID, OTHER_ID] = ["11111111-1111-4111-8111-111111111111", "22222222-2222-4222-8222-222222222222"];
const PLACES = bundledPlaces.filter(({ region }) => region === "Utah");
const table = (...rows) => ["Date,Place,Baptisms,Sealings,Notes", ...rows].join("\n");
const counts = (some) => ({ ordinances: { ...NO_ORDINANCES, ...some } });
const XML = readFileSync(`${__dirname}/fixtures/import-files/ios-english.xml`);

let a, b;
beforeEach(async () => {
  [a, b] = [await newPhone(PLACES), await newPhone(PLACES)];
});
afterEach(() => jest.useRealTimers());

async function shareVisit(details = {}) {
  await a.save({ id: ID, place: MANTI.id, ordinances: { baptism: 5 }, ...details });
  const backup = await a.backUp();
  await b.take(backup);
  return backup;
}

const notesOn = async (phone) => (await phone.visits()).map(({ notes }) => notes);

describe("two backups", () => {
  test("a field changed on one side takes that side's value, with no question", async () => {
    await shareVisit();
    await a.edit(ID, { notes: "For Anna", photo: await a.newPhoto("her photo") });
    await b.edit(ID, counts({ baptism: 6 }));
    const backup = await b.backUp();
    const preview = await a.preview(backup);
    expect([preview.counts.newer, preview.questions]).toEqual([1, []]);
    await preview.accept();
    expect(await a.visits()).toMatchObject([{ notes: "For Anna", photo: "her photo", ordinances: { baptism: 6 } }]);
  });

  test("a backup made with the clock a year ahead rolls no later writing back", async () => {
    await a.save({ id: ID, place: MANTI.id });
    freezeClock(Date.now() + 365 * 86_400_000);
    await a.edit(ID, { notes: "Early" });
    const backup = await a.backUp();
    jest.useRealTimers();
    await a.edit(ID, { notes: "Later" });
    expect((await a.preview(backup)).counts).toMatchObject({ older: 1, newer: 0, toCompare: 0 });
    await a.take(backup);
    expect(await notesOn(a)).toEqual(["Later"]);
  });

  test("what both changed is asked once; left alone, both texts and the phone's count stay, on both phones", async () => {
    await shareVisit({ notes: "We went early." });
    await a.edit(ID, { title: "Hers", notes: "We went early.\nFor Anna.", ...counts({ baptism: 6 }) });
    await b.edit(ID, { title: "His", notes: "We went early.\nFor Peter.", ...counts({ baptism: 7 }) });
    const backup = await b.backUp();
    const preview = await a.preview(backup);
    expect(preview.questions).toMatchObject([{ field: "title" }, { field: "baptism", values: { phone: 6, file: 7 } }, { field: "notes" }]);
    await preview.accept();
    const merged = [{ title: "Hers / His", notes: "We went early.\nFor Anna.\n\nFor Peter.", ordinances: { baptism: 6 } }];
    expect(await a.visits()).toMatchObject(merged);
    expect((await a.preview(backup)).questions).toEqual([]);

    const answered = await a.backUp();
    expect((await b.preview(answered)).questions).toEqual([]);
    await b.take(answered);
    expect(await b.visits()).toMatchObject(merged);
  });

  test("an answer takes the file's value or photo, and an update that was turned down stays so", async () => {
    await shareVisit();
    await a.edit(ID, { notes: "Mine", photo: await a.newPhoto("mine") });
    await b.edit(ID, { notes: "Yours", photo: await b.newPhoto("yours"), date: "1999" });
    const backup = await b.backUp();
    await (await a.preview(backup)).accept({ sides: { [ID]: { notes: "file", photo: "file", date: "phone" } } });
    await a.take(backup);
    expect(await a.visits()).toMatchObject([{ notes: "Yours", photo: "yours", date: "2020-01-01" }]);
  });

  test("an imported visit's removed photo stays removed, both ways and through its file", async () => {
    await a.take(XML);
    await b.take(XML);
    const { id } = (await a.visits()).find(({ photo }) => photo);
    await a.edit(id, { photo: null });
    const withPhoto = await b.backUp();
    await a.take(withPhoto);
    const withoutPhoto = await a.backUp();
    await b.take(withoutPhoto);
    await b.take(XML);
    expect([(await a.visit(id)).photo, (await b.visit(id)).photo]).toEqual([null, null]);
  });

  test("a damaged photo replaces none that is here, and a good copy still brings it", async () => {
    await shareVisit({ photo: await a.newPhoto("old photo") });
    await b.edit(ID, { notes: "New", photo: await b.newPhoto("new photo") });
    const backup = await b.backUp();
    await a.take(Buffer.from(backup.toString("latin1").replace("new photo", "new phot0"), "latin1"));
    expect(await a.visits()).toMatchObject([{ notes: "New", photo: "old photo" }]);
    await a.take(backup);
    expect(await a.visits()).toMatchObject([{ notes: "New", photo: "new photo" }]);
  });

  test("a half-written photo is repaired, and a smaller one that is whole is left", async () => {
    const backup = await shareVisit({ photo: await a.newPhoto("a whole photo") });
    const path = `${storage.document}/photos/${(await b.visit(ID)).photo}`;
    storage.files.set(path, Buffer.from("a who"));
    await b.take(backup);
    expect(await b.visits()).toMatchObject([{ photo: "a whole photo" }]);
    storage.files.set(path, Buffer.from("rescaled"));
    expect((await b.preview(backup)).repairs.size).toBe(0);
  });

  test("a place that both renamed keeps both names", async () => {
    const place = await a.saveOwnPlace({ name: "The farm", category: "other" });
    await shareVisit({ place });
    await a.saveOwnPlace({ id: place, name: "Ruth’s farm", category: "other" });
    await b.saveOwnPlace({ id: place, name: "The ranch", category: "historic" });
    const backup = await b.backUp();
    await a.take(backup);
    expect((await a.journal()).places).toMatchObject([{ name: "Ruth’s farm / The ranch", category: "historic" }]);
  });
});

describe("two tables", () => {
  const SHARED = "2019-01-05,Logan,1,0,";

  test.each([
    ["another note", '2020-03-07,Manti,1,0,"Morning, for Anna"', '2020-03-07,Manti,1,0,"Evening, for Peter"'],
    ["other ordinances", "2020-03-07,Manti,5,0,", "2020-03-07,Manti,0,12,"],
    ["a corrected spelling", "2020-03-07,Mantti,5,0,", "2020-03-07,Manti,5,0,"],
    ["a corrected place", "2020-03-07,Draper,5,0,", "2020-03-07,Manti,5,0,"],
    ["a corrected date", "2020-03-07,Manti,5,0,", "1998-06-12,Manti,5,0,"],
    ["a corrected place and date", "2020-03-07,Draper,5,0,For Anna", "2020-03-08,Manti,5,0,For Anna"],
  ])("a row with %s is shown beside its visit: left alone it is added, and marked the same it is known", async (_, first, second) => {
    for (const phone of [a, b]) await phone.take(table(SHARED, first));
    const preview = await a.preview(table(SHARED, second));
    expect([preview.lookalikes.length, preview.counts.same]).toEqual([1, 1]);
    await preview.accept();
    expect(await a.visits()).toHaveLength(3);

    const again = await b.preview(table(SHARED, second));
    await again.accept({ isSameVisit: again.allTheSame });
    expect(await b.visits()).toHaveLength(2);
    for (const phone of [a, b]) expect((await phone.preview(table(SHARED, first, second))).counts).toMatchObject({ same: 3 });
  });

  test("a routine on other days resembles nothing", async () => {
    const year = (number) => table(...["01", "02", "03", "04"].map((month) => `${number}-${month}-15,Manti,1,0,`));
    await a.take(year(2019));
    expect(await a.preview(year(2020))).toMatchObject({ lookalikes: [], counts: { added: 4 } });
  });

  test("an answer about a name is applied first, remembered, and travels in backups", async () => {
    await a.save({ place: MANTI.id, date: "2020-03-07", ordinances: { baptism: 5 } });
    const sheet = table("2020-03-07,Our hill,5,0,");
    const { id } = (await a.preview(sheet)).unmatched[0].ownPlace;
    expect(await a.take(sheet, { places: { [id]: MANTI.id } })).toMatchObject({ added: 0 });
    const backup = await a.backUp();
    await b.take(backup);
    for (const phone of [a, b]) {
      await phone.take(`${sheet}\n2021-01-01,our hill,1,0,`);
      expect((await phone.visits()).map(({ placeId }) => placeId)).toEqual([MANTI.id, MANTI.id]);
    }
    await a.take(table("2022,Our hill,0,0,"), { places: { [id]: id } });
    await a.take(table("2023,Our hill,0,1,"));
    expect((await a.visits()).slice(2)).toMatchObject([{ placeId: id }, { placeId: id }]);
  });
});

describe("the app's own spreadsheet", () => {
  let sheet;
  beforeEach(async () => {
    await a.save({ id: ID, place: MANTI.id, notes: "As typed" });
    sheet = await a.exportCsv();
  });

  test("ends with the visit's id", () => expect(sheet).toMatch(new RegExp(`,Visit ID\r\n.*,${ID}\r\n$`)));

  test("a changed row is offered; left alone, the phone's stays", async () => {
    const preview = await a.preview(sheet.replace("As typed", "From Excel"));
    expect(preview).toMatchObject({ counts: { added: 0 }, questions: [{ values: { phone: "As typed", file: "From Excel" } }] });
    await preview.accept();
    expect(await notesOn(a)).toEqual(["As typed"]);
    await preview.accept({ sides: { [ID]: { notes: "file" } } });
    expect(await notesOn(a)).toEqual(["From Excel"]);
  });

  test("a row that was typed over can be added as another visit, once", async () => {
    const typedOver = sheet.replace("As typed", "Another day");
    await (await a.preview(typedOver)).accept({ isSameVisit: { [ID]: false } });
    expect((await a.preview(typedOver)).counts).toMatchObject({ same: 1 });
    expect(await notesOn(a)).toEqual(["As typed", "Another day"]);
  });

  test.each(["above", "below"])("a row copied %s its original is a new visit, once, on any phone", async (where) => {
    const [header, row] = sheet.split("\r\n");
    const copy = row.replace("2020-01-01", "2020-02-02");
    const copied = [header, ...(where === "above" ? [copy, row] : [row, copy]), ""].join("\r\n");
    for (const phone of [a, a, b, b]) await phone.take(copied);
    const backup = await b.backUp();
    await a.take(backup);
    expect(await a.visits()).toMatchObject([{ id: ID, date: "2020-01-01" }, { date: "2020-02-02" }]);
  });

  test("an edit on the phone that imported it comes back to the one visit", async () => {
    await b.take(sheet);
    await b.edit(ID, { notes: "Rewritten", placeId: LOGAN.id });
    const backup = await b.backUp();
    await a.take(backup);
    expect(await a.visits()).toMatchObject([{ notes: "Rewritten", placeId: LOGAN.id }]);
  });

  test("words written in Excel on the way to another phone survive this phone's backup", async () => {
    await a.edit(ID, { notes: "Edited" });
    const [changed, backup] = [(await a.exportCsv()).replace("Edited", "From Excel"), await a.backUp()];
    await b.take(changed);
    await b.take(backup);
    expect(await notesOn(b)).toEqual(["From Excel\n\nEdited"]);
  });

  test("numbers under “Visit ID” in other tables identify nothing", async () => {
    await b.take("Date,Place,Visit ID\n2019,Logan,1");
    expect(await b.take("Date,Place,Visit ID\n2020,Manti,1")).toMatchObject({ added: 1 });
  });
});

describe("Undo", () => {
  test.each([
    ["As backed up", "Rewritten"],
    ["Written after the backup", "Rewritten\n\nWritten after the backup"],
  ])("of a delete keeps what was written since a restore brought the visit back (%s)", async (notes, expected) => {
    const backup = await shareVisit({ notes: "As backed up", photo: await a.newPhoto("a photo") });
    await a.edit(ID, { notes });
    const deleted = await a.deleteVisit(ID);
    await a.take(backup);
    await a.edit(ID, { notes: "Rewritten" });
    await a.undoDelete(deleted);
    expect(await a.visits()).toMatchObject([{ notes: expected, photo: "a photo" }]);
    expect(everythingStored().files).toHaveLength(1);
  });

  describe("of a restore", () => {
    let backup, before;
    beforeEach(async () => {
      const place = await a.saveOwnPlace({ name: "The old room", category: "temple" });
      await shareVisit({ place, notes: "As it was", photo: await a.newPhoto("old photo") });
      await b.edit(ID, { notes: "Changed", photo: await b.newPhoto("new photo") });
      await b.save({ id: OTHER_ID, place: LOGAN.id, ordinances: { sealing: 600 }, photo: await b.newPhoto("added photo") });
      await b.edit(OTHER_ID, counts({ sealing: 100 }));
      await b.saveOwnPlace({ id: place, name: "Renamed", category: "temple" });
      await b.setGoal({ year: 2020, type: "visits", target: 12 });
      backup = await b.backUp();
      before = await a.journal();
      await a.take(backup);
    });

    test("puts back visits, photos, places, goals and achievements, and the file can be restored again", async () => {
      const restored = await a.journal();
      expect(await a.read(a.selectLastMerge)).toMatchObject({ kind: "restore", added: 1, updated: 1 });
      await a.sweepPhotos();
      await a.undoMerge();
      expect(await a.journal()).toEqual(before);
      expect([everythingStored().files.length, await a.read(a.selectLastMerge)]).toEqual([1, null]);
      await a.take(backup);
      expect(await a.journal()).toEqual(restored);
    });

    test.each([
      [false, ["Later", "Later too"]],
      [true, ["Later"]],
    ])("takes later writing only when told to (%p)", async (withEdited, expected) => {
      await a.edit(ID, { notes: "Later" });
      await a.edit(OTHER_ID, { notes: "Later too" });
      expect(await a.read(a.selectLastMerge)).toMatchObject({ addedAndEdited: 1, updated: 0, updatedAndEdited: 1 });
      await a.undoMerge({ withEdited });
      expect(await notesOn(a)).toEqual(expected);
    });

    test("keeps no word of a visit that was deleted since, and does not bring it back", async () => {
      expect(String(rowsOf("lastMergeVisits"))).toContain("As it was");
      await a.deleteVisit(ID);
      expect(String(rowsOf("lastMergeVisits"))).not.toContain("As it was");
      await a.undoMerge();
      expect(await a.visits()).toEqual([]);
    });
  });
});

test("what is written between a preview and its acceptance is kept", async () => {
  await shareVisit();
  await b.edit(ID, { notes: "From the file" });
  const backup = await b.backUp();
  const preview = await a.preview(backup);
  await a.edit(ID, { notes: "Meanwhile" });
  await preview.accept();
  expect(await notesOn(a)).toEqual(["Meanwhile\n\nFrom the file"]);
});

test("“changed since the backup” counts what that backup lacks", async () => {
  freezeClock("2021-01-01");
  await b.save(...Array.from({ length: 17 }, (_, index) => ({ place: LOGAN.id, date: String(2000 + index) })));
  const older = await b.backUp();
  jest.useRealTimers();
  await a.save({ id: ID, place: MANTI.id });
  await a.backUpAndKeep();
  const seen = [await a.changedSinceBackup()];
  for (const step of [
    () => a.take(older),
    () => a.undoMerge(),
    async () => a.undoDelete(await a.deleteVisit(ID)),
    () => a.edit(ID, {}),
    () => a.edit(ID, { starred: true }),
    () => a.backUpAndKeep(),
  ])
    seen.push(await step().then(() => a.changedSinceBackup()));
  expect(seen).toEqual([0, 17, 0, 0, 0, 1, 0]);
});

test.each([
  ["Snow", "Snow, then sun", "Snow, then sun"],
  ["For Anna", "For Ann", "For Anna\n\nFor Ann"],
  ["", "Only there", "Only there"],
  ["One\n\nTwo", "Two\n\nOne", "One\n\nTwo"],
  ["Joy", ":)", "Joy\n\n:)"],
])("%p and %p are joined as %p", (first, second, joined) => expect(joinTexts(first, second, "\n")).toBe(joined));
