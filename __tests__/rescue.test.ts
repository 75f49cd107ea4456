import { storage } from "expo-file-system";
import { disk } from "expo-sqlite";
import { readFileSync } from "node:fs";
import { addPhoto, backUp, importFrom, restoreFrom, wholeJournal } from "./support/files";
import { eraseDevice, freezeClock } from "./support/journal";
import { MANTI } from "./support/places";
import { damagePage, DAMAGES, findPageHolding, PAGE_BYTES, readCopy, readDatabaseFile, reopen } from "./support/rescue";

const EARLIER = "journal.earlier.json";
const NO_FILE = Buffer.alloc(0);
const LONG_NOTE = `${"祖母の名前".repeat(390)} The end.`;

const visit = (id, details = {}) => ({ id, place: MANTI.id, notes: `Note of ${id}.`, ...details });
const manyVisits = (count) => Array.from({ length: count }, (_, index) => visit(`v${index}`));
const listNotes = async (app) => (await app.takeSnapshot()).visits.map(({ notes }) => notes);
const listPhotos = () => [...storage.files].flatMap(([uri, content]) => (uri.includes("/photos/") ? content.toString() : [])).sort();

/** A journal of these visits, with its copy written. */
async function withCopied(...visits) {
  const app = await reopen();
  await app.launch(() => app.save(...visits));
  return app;
}

function overwrite(text, replacement) {
  const file = readDatabaseFile();
  file.write(replacement, file.lastIndexOf(text));
  return file;
}

function damagePageHolding(text, damage = DAMAGES.zeroed) {
  const file = readDatabaseFile();
  return damagePage(file, findPageHolding(file, text), damage);
}

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  freezeClock("2027-01-06T10:00:00Z");
  await eraseDevice();
});

describe("the copy", () => {
  test.each([
    ["the end of a page of visits is zeroed", () => damagePageHolding("Note of v50.", DAMAGES["zeroed in its last 512 bytes"])],
    ["a long note's overflow page is zeroed", () => damagePageHolding("The end.")],
    ["one letter of a note changes", () => overwrite("Note of v7.", "V")],
    ["the name of a place of one's own changes", () => overwrite("ward house", "y")],
  ])("outlasts a save after %s, and the rescue loses nothing", async (_, damage) => {
    let app = await withCopied(...manyVisits(80), visit("long", { notes: LONG_NOTE }));
    const place = await app.saveOwnPlace({ name: "The old ward house", category: "other" });
    await app.save(visit("own", { place }));
    await app.updateRescueCopy();
    const [before, copy] = [await wholeJournal(app), readCopy()];
    app = await reopen(damage());
    await app.save(visit("after", { place }));
    expect(await app.launch()).toBe(true);
    expect(readCopy()).toBe(copy);
    await app.rebuild();
    expect(await wholeJournal(app)).toMatchObject({ visits: [...before.visits, { id: "after" }], places: before.places });
  });

  test("a note that damage has cut off is neither saved again nor backed up", async () => {
    await withCopied(visit("a", { notes: "First half, second half" }));
    const app = await reopen(overwrite(", second half", "\0\0\0"));
    await expect(app.saveVisits([{ ...(await app.visit("a")), starred: true }])).rejects.toThrow("cut off");
    await expect(backUp()).rejects.toThrow("cut off");
    await app.rebuild();
    expect(await listNotes(app)).toEqual(["First half, second half"]);
  });

  test("catches up after a kill that follows a save at once", async () => {
    await (await withCopied(visit("a"))).save(visit("b"));
    expect(await (await reopen()).launch()).toBe(false);
    expect(readCopy()).toContain("Note of b.");
  });

  test("a kill after an Undo that empties the journal is no loss", async () => {
    const app = await withCopied();
    await importFrom(`Date,Place\n2010-05-05,${MANTI.name}`);
    await app.updateRescueCopy();
    await app.undoMerge();
    expect(JSON.parse(readCopy()).visits).toHaveLength(1);
    expect(await (await reopen()).launch()).toBe(false);
    expect(JSON.parse(readCopy()).visits).toEqual([]);
    expect(await (await reopen()).launch()).toBe(false);
  });

  test("a failing device is not taken for damage, and the copy follows once it works", async () => {
    const app = await withCopied(visit("a"));
    await app.save(visit("b"));
    disk.beforeStatement = (source) => {
      if (source.includes("FROM goals")) throw new Error("disk I/O error");
    };
    expect(await app.launch()).toBe(false);
    disk.beforeStatement = null;
    storage.full = true;
    expect(await app.launch()).toBe(false);
    expect(JSON.parse(readCopy()).visits).toHaveLength(1);
    storage.full = false;
    await app.updateRescueCopy();
    expect(JSON.parse(readCopy()).visits).toHaveLength(2);
  });

  test("the earlier copy stands in for one that cannot be read, which never replaces it", async () => {
    await withCopied(visit("a"));
    await withCopied(visit("b"));
    const cutShort = () => storage.files.set(`${storage.document}/journal.json`, readCopy().slice(0, 200));
    cutShort();
    expect(await (await reopen()).launch()).toBe(false);
    expect(readCopy()).toContain("Note of b.");
    cutShort();
    const app = await reopen(NO_FILE);
    expect(await app.launch()).toBe(true);
    await app.rebuild();
    expect(await listNotes(app)).toEqual(["Note of a."]);
  });

  test("a deleted note leaves the earlier copy at the next launch", async () => {
    const app = await withCopied(visit("a"), visit("b"));
    await app.launch(() => app.deleteVisit("a"));
    expect([readCopy(), readCopy(EARLIER)].map((copy) => copy.includes("Note of a."))).toEqual([false, true]);
    await (await reopen()).launch();
    expect(readCopy(EARLIER)).toBe(readCopy());
  });
});

describe("the rescue", () => {
  test("takes from the copy what the file has lost, and from the file what was done since", async () => {
    let app = await withCopied(...manyVisits(300));
    await app.save(visit("v1", { notes: "Rewritten." }), visit("new"));
    await app.deleteVisit("v2");
    await app.setGoal({ year: 2027, type: "visits", target: 12 });
    const before = await wholeJournal(app);
    app = await reopen(damagePageHolding("Note of v150."));
    expect((await app.findRescue()).source).toBe("both");
    await app.rebuild();
    expect(await wholeJournal(app)).toEqual(before);
  });

  test("keeps the later writing when the file has gone back to an earlier state", async () => {
    await withCopied(visit("a"));
    const earlierFile = readDatabaseFile();
    freezeClock("2027-01-06T11:00:00Z");
    await withCopied(visit("a", { notes: "Rewritten." }), visit("b"));
    const app = await reopen(earlierFile);
    expect(await app.launch()).toBe(true);
    await app.rebuild();
    expect(await listNotes(app)).toEqual(["Rewritten.", "Note of b."]);
  });

  test("without a copy, loses only the visits on the damaged page", async () => {
    const notes = await listNotes(await withCopied(...manyVisits(300)));
    storage.files.clear();
    const file = damagePageHolding("Note of v150.");
    const left = notes.filter((note) => file.includes(note));
    const app = await reopen(file);
    await app.rebuild();
    expect(left.length).toBeGreaterThan(250);
    expect(await listNotes(app)).toEqual(left);
  });

  test("without a copy, reads a file that is cut short", async () => {
    const notes = await listNotes(await withCopied(...manyVisits(300)));
    storage.files.clear();
    const whole = readDatabaseFile();
    const file = Buffer.from(whole.subarray(0, PAGE_BYTES * findPageHolding(whole, "Note of v150.")));
    const left = notes.filter((note) => file.includes(note));
    const app = await reopen(file);
    await app.rebuild();
    expect(await listNotes(app)).toEqual(left);
  });

  test("is offered again if it is interrupted", async () => {
    await (await withCopied(...manyVisits(80))).save(visit("new"));
    let app = await reopen(damagePageHolding("Note of v0."));
    jest.spyOn(jest.requireActual("@/journal/merge"), "mergeSnapshot").mockRejectedValue(new Error("killed"));
    await expect(app.rebuild()).rejects.toThrow("killed");
    app = await reopen();
    expect(await app.launch()).toBe(true);
    expect((await app.findRescue()).snapshot.visits).toHaveLength(81);
  });
});

describe("a released journal", () => {
  const readFixture = (release) => readFileSync(`${__dirname}/fixtures/release-${release}/journal.db`);

  test.each([1, 2])("of release %i passes the checks, and is salvaged as it would have opened", async (release) => {
    const { snapshot } = await (await reopen(readFixture(release))).findRescue();
    const app = await reopen(readFixture(release));
    expect(await app.launch()).toBe(false);
    expect(JSON.parse(readCopy()).visits).toEqual(snapshot.visits.map((visit) => ({ ...visit, personId: app.getPersonId() })));
  });

  test("may be ahead of its copy, but not differ in a note that was not edited", async () => {
    await (await reopen(readFixture(2))).launch();
    const copy = JSON.parse(readCopy());
    const [first, , , second] = copy.visits;
    const stale = [first, { ...second, notes: "Older", editedAt: "2001-01-01T00:00:00.000Z", edits: {} }, { ...second, id: "deleted" }];
    const leaveStaleCopy = () => storage.files.set(`${storage.document}/journal.json`, JSON.stringify({ ...copy, visits: stale }));
    leaveStaleCopy();
    expect(await (await reopen(readFixture(2))).launch()).toBe(false);

    leaveStaleCopy();
    const file = readFixture(2);
    file.write("T", file.lastIndexOf("Mom & Dad"));
    const app = await reopen(file);
    expect(await app.launch()).toBe(true);
    await app.rebuild();
    expect((await listNotes(app)).slice(0, 2)).toEqual([first.notes, second.notes]);
  });

  test("that release 2 set aside is listed, and comes back whole", async () => {
    storage.folders.add(`${storage.document}/damaged-1700000000000`);
    storage.files.set(`${storage.document}/damaged-1700000000000/journal.db`, readFixture(2));
    const app = await withCopied(visit("a"));
    expect(await app.listSetAside()).toEqual([1700000000000]);
    await app.mergeSnapshot((await app.findRescue(1700000000000)).snapshot);
    expect(await app.takeSnapshot()).toMatchObject({
      visits: [{ id: "a" }, { id: "sealing", title: "Our sealing" }, { id: "shift" }, { id: "own" }, { placeId: "h1" }],
      goals: [{ year: 1998, target: 20 }],
    });
  });
});

describe("a journal that was set aside", () => {
  async function setAsideWithPhoto(id, moment) {
    freezeClock(moment);
    const app = await reopen();
    await app.launch(async () => app.save(visit(id, { photo: await addPhoto(app, `photo of ${id}`) })));
    await app.rebuildJournal(null);
    return Date.now();
  }

  test("brings no warning at the next launch, and comes back beside what was recorded since", async () => {
    const setAsideAt = await setAsideWithPhoto("old", "2027-01-06T10:00:00Z");
    expect(await (await reopen()).launch()).toBe(false);
    const app = await withCopied(visit("new", { date: "2021-01-01" }));
    await app.sweepPhotos();
    await app.mergeSnapshot((await app.findRescue(setAsideAt)).snapshot);
    expect((await wholeJournal(app)).visits).toMatchObject([{ id: "new" }, { id: "old", notes: "Note of old.", photo: "photo of old" }]);
  });

  test("doubles nothing when it comes back after a restore, and adds what the backup lacked", async () => {
    const app = await withCopied();
    const photo = await addPhoto(app, "a photo");
    await app.save(visit("a", { photo }));
    const backup = await backUp();
    await app.save(visit("a", { photo, notes: "Rewritten." }), visit("b"));
    const before = await wholeJournal(app);
    await app.rebuildJournal(null);
    await restoreFrom(backup);
    await app.mergeSnapshot((await app.findRescue(Date.now())).snapshot);
    await app.eraseSetAside(Date.now());
    expect(await wholeJournal(app)).toEqual(before);
    expect(listPhotos()).toEqual(["a photo"]);
  });

  test("is erased with the photos that only it has", async () => {
    const first = await setAsideWithPhoto("a", "2027-01-06T10:00:00Z");
    const second = await setAsideWithPhoto("b", "2027-01-06T11:00:00Z");
    const app = await withCopied();
    await addPhoto(app, "photo of a draft");
    storage.files.set(`${storage.document}/photos/unnamed.jpg`, "photo whose name was lost");
    await app.eraseSetAside(first);
    expect(await app.listSetAside()).toEqual([second]);
    expect(listPhotos()).toEqual(["photo of a draft", "photo of b", "photo whose name was lost"]);

    await app.mergeSnapshot((await app.findRescue(second)).snapshot);
    storage.files.set(`${storage.document}/photos/small-${(await app.visit("b")).photo}`, "thumbnail of b");
    await app.eraseSetAside(second);
    expect(listPhotos()).toEqual(["photo of a draft", "photo of b", "thumbnail of b"]);
    expect([...storage.files.keys()].filter((uri) => uri.includes("damaged-"))).toEqual([]);
  });
});

test("a journal from a newer release is not taken for a damaged one", async () => {
  await eraseDevice();
  await (await reopen()).launch();
  disk.database.run("PRAGMA user_version = 99");
  expect(await (await reopen()).launch()).toBe(false);
});
