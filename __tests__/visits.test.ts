import { storage } from "expo-file-system";
import { disk, replaceFile } from "expo-sqlite";
import { getFirstPersonId } from "./support/asPerson";
import { casePlaces, emptyJournal, entry, everythingStored, failEveryStatement, freezeClock, restart, rowsOf } from "./support/journal";

const pick = (content) => app.addPhoto({ bytes: Buffer.from(content), extension: "jpg" });

const storedPhotos = () => [...storage.files].filter(([uri]) => uri.includes("/photos/")).map(([, content]) => String(content));

let app;
beforeEach(async () => {
  app = await emptyJournal();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("a failure at any statement changes nothing", () => {
  beforeEach(async () => app.save({ id: "a", place: "t1", ordinances: { baptism: 100 }, photo: await pick("old") }));

  test("in a save", async () => {
    const visit = { id: "b", place: "t2", date: "2019-01-01", ordinances: { sealing: 500 }, photo: await pick("new") };
    expect(await failEveryStatement(() => app.save(visit))).toBeGreaterThanOrEqual(9);
    expect(storedPhotos()).toEqual(["old", "new"]);
  });

  test("in an edit", async () => {
    const visit = { id: "a", place: "t2", ordinances: { sealing: 500 }, photo: await pick("new") };
    expect(await failEveryStatement(() => app.save(visit))).toBeGreaterThanOrEqual(9);
    expect(storedPhotos()).toEqual(["new"]);
  });

  test("in a delete", async () => {
    await app.save({ id: "b", place: "t2" });
    expect(await failEveryStatement(() => app.deleteVisit("a"))).toBeGreaterThanOrEqual(6);
    await app.sweepPhotos();
    expect(storedPhotos()).toEqual([]);
  });
});

test("undoing a delete returns the visit, its photo, its order within the day and its achievements' links", async () => {
  await app.save({ id: "first", place: "t1" });
  const visit = { id: "slip", place: "t2", photo: await pick("one") };
  await app.save({ ...visit, ordinances: { baptism: 500 } });
  await app.save({ ...visit, ordinances: { baptism: 5 } });
  const before = [await app.visit("slip"), rowsOf("achievements")];

  const deleted = await app.deleteVisit("slip");
  await app.save({ id: "later", place: "t1" });
  await app.undoDelete(deleted);
  await app.sweepPhotos();
  expect([await app.visit("slip"), rowsOf("achievements")]).toEqual(before);
  expect([rowsOf("visits").map(([, id]) => id), storedPhotos()]).toEqual([["first", "slip", "later"], ["one"]]);
});

test("overlapping writes all land, and a read among them never sees one that fails", async () => {
  const doomed = app.write(async (sql) => {
    await app.storeVisits(sql, [
      app.startRecord({ ...app.NO_DETAILS, id: "x", personId: getFirstPersonId(), placeId: "t1", date: "2020-01-01" }, ""),
    ]);
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error("late failure");
  });
  const results = await Promise.allSettled([
    doomed,
    app.visit("x"),
    app.save({ id: "a", place: "t1" }),
    app.save({ id: "b", place: "t2" }),
  ]);
  expect(results.map(({ status, value }) => (status === "rejected" ? status : value))).toEqual(["rejected", null, ["visits-1"], []]);
  expect(rowsOf("visits")).toHaveLength(2);
});

test("saving one form twice stores one visit and one photo", async () => {
  const visit = { id: "a", place: "t1", photo: await pick("one") };
  await Promise.all([app.save(visit), app.save(visit)]);
  expect(rowsOf("visits")).toHaveLength(1);
  expect(storedPhotos()).toEqual(["one"]);
});

test.each([
  [{ date: "2027-01-07" }, "in the future"],
  [{ date: "2021-02-29" }, "complete date"],
  [{ date: "0026-01-01" }, "Check the year"],
  [{ ordinances: { baptism: 1000 } }, "0 to 999"],
  [{ ordinances: { baptism: 1.5 } }, "0 to 999"],
  [{ ordinances: { baptism: -1 } }, "0 to 999"],
  [{ notes: "x".repeat(2003) }, "Remove 3 characters"],
  [{ place: "nowhere" }, "not in the catalogue"],
])("bad input %#  is refused with its cause", async (fault, cause) => {
  freezeClock("2027-01-06T23:59:00");
  await expect(app.save({ id: "a", place: "t1", ...fault })).rejects.toThrow(cause);
  expect(rowsOf("visits")).toEqual([]);
});

test("a stored date that is now in the future does not block an edit, but another future date does", async () => {
  freezeClock("2027-01-07T01:00:00");
  await app.save({ id: "a", place: "t1", date: "2027-01-07" });
  freezeClock("2027-01-06T08:00:00");
  await app.save({ id: "a", place: "t1", date: "2027-01-07", notes: "after the flight" });
  expect((await app.visit("a")).notes).toBe("after the flight");
  await expect(app.save({ id: "a", place: "t1", date: "2027-01-08" })).rejects.toThrow("in the future");
});

test.each(["🙏".repeat(2000), `'); DROP TABLE visits; -- "quoted" <b>bold</b> ?1 :name`, "  שָׁלוֹם\nمرحبا\t\r\n"])(
  "notes %# come back as typed",
  async (notes) => {
    await app.save({ id: "a", place: "t1", notes });
    expect((await restart().visit("a")).notes).toBe(notes);
  }
);

test("a deleted or rewritten note cannot be read in the database file", async () => {
  await app.save({ id: "a", place: "t1", notes: "A confidence. ".repeat(100) });
  await app.save({ id: "b", place: "t1", notes: "Another confidence" });
  await app.save({ id: "c", place: "t1", notes: "Still here" });
  await app.deleteVisit("a");
  await app.save({ id: "b", place: "t1" });
  const file = Buffer.from(disk.database.export());
  expect([file.includes("confidence"), file.includes("Still here")]).toEqual([false, true]);
});

test("a pasted NUL does not cut the notes short", async () => {
  await app.save({ id: "a", place: "t1", notes: "before\0 after" });
  expect((await app.visit("a")).notes).toBe("before after");
});

test("ordinances are cleared only by moving the visit to a place that is not a temple", async () => {
  const ordinances = { endowment: 2 };
  const endowments = async () => (await app.visit("a")).ordinances.endowment;
  await app.save({ id: "a", place: "t1", ordinances });
  await app.save({ id: "a", place: "t2", ordinances });
  await app.publish(casePlaces().map((place) => (place.id === "t2" ? entry("t2", { category: "historic" }) : place)));
  await app.save({ id: "a", place: "t2", ordinances, notes: "edited" });
  expect(await endowments()).toBe(2);
  await app.save({ id: "a", place: "h1", ordinances });
  expect(await endowments()).toBe(0);
});

test("a full database refuses the save in plain words and keeps what it had", async () => {
  await app.save({ id: "kept", place: "t1" });
  disk.database.exec("PRAGMA max_page_count = 1");
  let before, error;
  for (let n = 0; n < 20 && !error; n++) {
    before = everythingStored();
    await app.save({ id: `v${n}`, place: "t1", notes: "🙏".repeat(2000) }).catch((caught) => (error = caught));
  }
  expect(app.explain(error)).toBe("This device’s storage is full. Free some space and try again.");
  expect(everythingStored()).toEqual(before);
  disk.database.exec("PRAGMA max_page_count = 100000");
  await app.save({ id: "later", place: "t1", notes: "🙏".repeat(2000) });
  expect(await app.visit("later")).not.toBeNull();
});

test("a photo that does not fit is refused in plain words", async () => {
  storage.full = true;
  expect(await pick("new").catch(app.explain)).toMatch("storage is full");
  expect(rowsOf("strayPhotos")).toEqual([]);
});

test("a form that is older than its visit does not bring back a replaced photo's name", async () => {
  const old = await pick("old");
  await app.save({ id: "a", place: "t1", photo: old });
  const replacement = await pick("new");
  await app.save({ id: "a", place: "t1", photo: replacement });
  await app.save({ id: "a", place: "t1", photo: old, notes: "from the older form" });
  expect([(await app.visit("a")).photo, storedPhotos()]).toEqual([replacement, ["new"]]);
});

test("a photo stays through edits and a move of the app's folder, and goes when removed", async () => {
  await app.save({ id: "a", place: "t1", photo: await pick("one") });
  const { photo } = await app.visit("a");
  await app.save({ id: "a", place: "t2", photo: photo });
  storage.files = new Map([...storage.files].map(([uri, content]) => [uri.replace("documents", "moved"), content]));
  storage.document = "file:///moved";
  expect(String(storage.files.get(await jest.requireActual("@/device/photos/photoStore").locatePhoto(photo)))).toBe("one");
  await app.save({ id: "a", place: "t2" });
  expect(storedPhotos()).toEqual([]);
});

test("the sweep erases a photo that was never saved, and spares a draft's and any that it does not know", async () => {
  await app.save({ id: "a", place: "t1", photo: await pick("saved") });
  await pick("abandoned");
  const inDraft = await pick("draft");
  storage.files.set("file:///documents/photos/unknown.jpg", "unknown");
  await restart().sweepPhotos([inDraft]);
  expect(storedPhotos()).toEqual(["saved", "draft", "unknown"]);
});

test("the sweep erases nothing when the database is missing", async () => {
  await app.save({ id: "a", place: "t1", photo: await pick("one") });
  await replaceFile();
  await restart().sweepPhotos();
  expect(storedPhotos()).toEqual(["one"]);
});

test("a listener that throws or rejects neither fails the save nor silences the others", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const heard = [];
  app.onCommit(() => JSON.parse("{"));
  app.onCommit(() => Promise.reject(new Error("widget")));
  app.onCommit((change) => heard.push(change));
  expect(await app.save({ id: "a", place: "t1" })).toEqual(["visits-1"]);
  await expect(app.save({ id: "b", place: "nowhere" })).rejects.toThrow();
  expect(heard).toEqual([{ kind: "visits", personIds: [getFirstPersonId()] }]);
});

test("visits are listed newest first, the last entered first within a day, and keep to their year", async () => {
  const dates = ["2020-01-01", "2021-12-31", "2020-01-01", "2019-12-31", "2020-01-01", "2020-12-31"];
  for (const [index, date] of dates.entries()) await app.save({ id: `v${index}`, place: "t1", date });
  const idsIn = async (period, count = 10) => (await app.newest(period, count)).map(({ id }) => id);
  expect(await idsIn("overall")).toEqual(["v1", "v5", "v4", "v2", "v0", "v3"]);
  expect(await idsIn("overall", 4)).toEqual(["v1", "v5", "v4", "v2"]);
  expect(await idsIn(2020)).toEqual(["v5", "v4", "v2", "v0"]);
  expect(await app.read(app.selectVisitsPerYear)).toEqual([
    { year: 2021, visits: 1 },
    { year: 2020, visits: 4 },
    { year: 2019, visits: 1 },
  ]);
});

test.each([
  ["4.5", 270],
  [" 4,5 ", 270],
  ["4:30", 270],
  ["４：３０", 270],
  ["4 hours", 240],
  ["", 0],
  ["4:75", NaN],
  ["-1", NaN],
  [".", NaN],
])("hours typed as %p are %p minutes", (typed, minutes) => {
  expect(jest.requireActual("@/models/visits/timeServed").readTimeServed(typed)).toBe(minutes);
});

test("no feed touches a place of one's own, and an “other” one counts toward nothing", async () => {
  const temple = await app.saveOwnPlace({ name: " The  hill ", category: "temple" });
  const other = await app.saveOwnPlace({ name: "The farm", category: "other" });
  expect(await app.save({ id: "a", place: other })).toEqual([]);
  expect(await app.save({ id: "b", place: temple })).toEqual(["visits-1"]);
  await app.publish([entry("h1", { id: temple })]);
  expect(await app.read((sql) => app.selectPlace(sql, temple))).toEqual({
    edits: {},
    namedAt: expect.any(String),
    own: true,
    id: temple,
    name: "The hill",
    category: "temple",
  });
  expect(await app.saveOwnPlace({ name: "the hill", category: "temple" })).toBe(temple);
});
