import { storage } from "expo-file-system";
import * as fc from "fast-check";
import { isBackupDue } from "@/models/backup/reminder";
import { anyJournal, enterJournal } from "./support/anyJournal";
import { addPhoto, backUp, noProgress, previewOf, restoreFrom, tools, wholeJournal } from "./support/files";
import { emptyJournal, entry, everythingStored, failEveryStatement, freezeClock, restart } from "./support/journal";
import { unzip, withJournal, zipOf } from "./support/zips";

function flipBitIn(bytes, text) {
  const flipped = Buffer.from(bytes);
  flipped[bytes.indexOf(text)] ^= 1;
  return flipped;
}

afterEach(() => jest.useRealTimers());

test("any journal, backed up and restored into an empty app, is equal in every field, and restoring again changes nothing", async () => {
  const property = fc.asyncProperty(anyJournal, async (journal) => {
    const before = await wholeJournal(await enterJournal(journal));
    const backup = await backUp();
    const app = await emptyJournal();
    await restoreFrom(backup);
    expect(await wholeJournal(app)).toEqual(before);
    const once = everythingStored();
    expect(await restoreFrom(backup)).toEqual({ added: 0, updated: 0 });
    expect(everythingStored()).toEqual(once);
  });
  await fc.assert(property, { seed: 1836, numRuns: 15, endOnFailure: true });
});

describe("with a backup of two visits", () => {
  let app, backup, original;
  beforeEach(async () => {
    app = await emptyJournal();
    await app.save({ id: "a", place: "t1", notes: "As backed up", photo: await addPhoto(app, "first photo") });
    await app.save({ id: "b", place: "t2", photo: await addPhoto(app, "second photo") });
    await app.acknowledgeUnlocks(["visits-1"]);
    await app.setGoal({ year: 2020, type: "visits", target: 12 });
    [backup, original] = [await backUp(), await wholeJournal(app)];
  });

  test("the later edit wins, the phone's goals win, and nothing is deleted", async () => {
    freezeClock(Date.now() + 60_000);
    await app.save({ id: "a", place: "t1", notes: "Edited later", photo: await addPhoto(app, "later photo") });
    const later = await backUp();
    expect((await previewOf(backup)).counts).toMatchObject({ added: 0, newer: 0, older: 1, same: 1, photos: 0 });

    app = await emptyJournal();
    await app.save({ id: "c", place: "t3" });
    await app.setGoal({ year: 2020, type: "visits", target: 52 });
    await restoreFrom(backup);
    expect(await restoreFrom(later)).toEqual({ added: 0, updated: 1 });
    await restoreFrom(backup);
    expect(await wholeJournal(app)).toMatchObject({
      visits: [{ id: "c" }, { id: "a", notes: "Edited later", photo: "later photo" }, { id: "b", photo: "second photo" }],
      goals: [{ target: 52 }],
      achievements: [{ id: "visits-1", announced: true }],
    });
    // The photo that was replaced is kept for as long as Undo could bring it back.
    expect(everythingStored().files).toHaveLength(3);
    await app.saveVisits([{ ...(await app.visit("a")), starred: true }]);
    await app.sweepPhotos();
    expect(everythingStored().files).toHaveLength(2);
  });

  test("a place that this catalogue lacks keeps its visits", async () => {
    app = await emptyJournal([entry("t1")]);
    await restoreFrom(backup);
    expect((await wholeJournal(app)).places).toMatchObject([{ retired: false }, { name: "Place t2", retired: true }]);
  });

  test("a missing photo is reported, and does not stop a backup", async () => {
    storage.files.delete(`${storage.document}/photos/${(await app.visit("a")).photo}`);
    expect((await tools().makeBackup(noProgress)).withoutPhoto).toMatchObject([{ id: "a" }]);
  });

  test("a file that a restore would refuse is not made", async () => {
    storage.files.set(`${storage.document}/photos/${(await app.visit("a")).photo}`, Buffer.alloc(51 * 2 ** 20));
    freezeClock(Date.now() + 60_000);
    const before = [...storage.files.keys()];
    await expect(backUp()).rejects.toThrow("larger than 50 MB");
    expect([...storage.files.keys()]).toEqual(before);
  });

  test.each(["/", "\\"])("zipped again inside a folder, with %s in its names, it restores", async (slash) => {
    const inFolder = Object.entries(await unzip(backup)).map(([name, content]) => [`My backup/${name}`.replaceAll("/", slash), content]);
    app = await emptyJournal();
    await restoreFrom(await zipOf({ "__MACOSX/My backup/._journal.json": "attributes", ...Object.fromEntries(inFolder) }));
    expect(await wholeJournal(app)).toEqual(original);
  });

  test.each([
    ["cut off", () => backup.subarray(0, -30)],
    ["does not match its checksum", () => flipBitIn(backup, "As backed up")],
    ["not a backup from Temple Visit Tracker", () => zipOf({ "notes.txt": "Someone else's" })],
    ["not a backup from Temple Visit Tracker", () => zipOf({ "journal.json": "[]" })],
    ["CSV UTF-8", () => zipOf({ "xl/workbook.xml": "" })],
    ["newer version", () => withJournal(backup, (json) => json.replace('"version":2', '"version":3'))],
    ["“visits 0 date” is not valid", () => withJournal(backup, (json) => json.replace("2020-01-01", "2020-13-01"))],
  ])("a bad file is refused with: %s", async (cause, make) => {
    await expect(previewOf(await make())).rejects.toThrow(cause);
  });

  test("a file past the limit is refused unread", async () => {
    const read = jest.fn();
    await expect(tools().openRestore({ size: 6e10, read }, noProgress)).rejects.toThrow("larger than 50,000 MB");
    expect(read).not.toHaveBeenCalled();
  });

  test("a photo's name in the file is never used as a path", async () => {
    const { photo } = await app.visit("a");
    app = await emptyJournal();
    await restoreFrom(await withJournal(backup, (json) => json.replace(photo, "../journal.json")));
    expect((await app.visit("a")).photo).toMatch(/^[\da-f-]{36}\.jpg$/);
  });

  test("a damaged photo costs only itself, and a good copy fills it in later", async () => {
    app = await emptyJournal();
    const damaged = flipBitIn(backup, "first photo");
    expect((await previewOf(damaged)).counts).toMatchObject({ added: 2, photos: 1, damagedPhotos: 1 });
    await restoreFrom(damaged);
    expect((await wholeJournal(app)).visits.map(({ photo }) => photo)).toEqual([undefined, "second photo"]);
    await restoreFrom(backup);
    expect(await wholeJournal(app)).toEqual(original);
  });

  test("a good copy fills a photo in though its visit was edited meanwhile", async () => {
    app = await emptyJournal();
    await restoreFrom(flipBitIn(backup, "first photo"));
    await app.saveVisits([{ ...(await app.visit("a")), starred: true }]);
    await restoreFrom(backup);
    expect((await wholeJournal(app)).visits[0]).toMatchObject({ starred: true, photo: "first photo" });
  });

  test("a restore is all or nothing through a cancel, full storage, a kill, or a failure at any statement", async () => {
    app = await emptyJournal();
    const before = everythingStored();
    await expect(restoreFrom(backup, async (share) => share > 0 && Promise.reject(new Error("cancelled")))).rejects.toThrow("cancelled");
    await expect(restoreFrom(backup, async (share) => (storage.full = share > 0))).rejects.toThrow("ENOSPC");
    expect(everythingStored()).toEqual(before);
    storage.full = false;

    await new Promise((killed) => restoreFrom(backup, (share) => new Promise((goOn) => (share === 1 ? killed() : goOn()))));
    expect(everythingStored().files).toHaveLength(2);
    app = restart();
    await app.sweepPhotos();
    expect(everythingStored()).toEqual(before);

    const { snapshot } = await previewOf(backup);
    expect(await failEveryStatement(() => app.mergeSnapshot(snapshot))).toBeGreaterThan(8);
  });
});

test.each([
  [10, "2027-01-05", "", true],
  [9, "2027-01-05", "", false],
  [1, "2026-10-07", "", true],
  [1, "2026-10-10", "", false],
  [12, "2026-01-01", "2027-01-01", false],
  [12, "2026-01-01", "2026-10-01", true],
  [0, null, "", false],
])("%i visits waiting since %s, last dismissed %p: reminding is %p", (count, earliest, dismissedAt, due) => {
  expect(isBackupDue({ count, earliest }, { at: dismissedAt, count: dismissedAt ? count : 0 }, "2027-01-06")).toBe(due);
});

test("a zip of over 250,000 files is refused on the count in its directory", async () => {
  await emptyJournal();
  const bytes = Buffer.from(await zipOf({ a: "", b: "" }, { zip64: true }));
  const directoryEnd = bytes.lastIndexOf("PK\x06\x06");
  for (const offset of [24, 32]) bytes.writeUInt32LE(250_001, directoryEnd + offset);
  await expect(previewOf(bytes)).rejects.toThrow("more than 250,000 files");
});
