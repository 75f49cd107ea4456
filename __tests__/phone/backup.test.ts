import { randomBytes } from "node:crypto";
import { storage } from "expo-file-system";
import { disk, replaceFile } from "expo-sqlite";
import { addPhoto, wholeJournal } from "../support/files";
import { eraseDevice } from "../support/journal";
import { killApp, launch, settle, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { MANTI } from "../support/places";

withFreshPhone();

const FOLDER = system.platform === "android" ? "content://downloads" : "file:///icloud";

const filesIn = (folder) => [...storage.files].filter(([uri]) => uri.startsWith(folder));
const rescueCopy = () => JSON.parse(storage.files.get(`${storage.document}/journal.json`) ?? "null");

async function withOneVisit(photo = "a photo") {
  const app = await launch("/settings");
  await app.act(async () => app.acknowledgeUnlocks(await app.save({ id: "a", place: MANTI.id, photo: await addPhoto(app, photo) })));
  return app;
}

function offerFile(uri, content) {
  storage.files.set(uri, content);
  system.pickedFile = { uri, name: "picked.zip", size: content.length };
}

test("a backup counts once it is whole in a chosen folder, and restores on a new phone", async () => {
  let app = await withOneVisit();
  const before = await wholeJournal(app);
  await app.press(/Back up now/);
  await app.press(/Share/);
  await app.press("No, not yet");
  await app.press("Save to a folder");
  expect([system.shared.length, app.shows(/No backup yet/)]).toEqual([1, true]);

  storage.pickedFolder = FOLDER;
  await app.press("Save to a folder");
  expect(app.shows(/Last backup: 6 January 2027.*0 visits/)).toBe(true);
  const [[uri, content]] = filesIn(storage.pickedFolder);

  await killApp();
  await eraseDevice();
  offerFile(uri, content);
  app = await launch("/visits");
  await app.press(/Restore or import/);
  expect(await app.lastEntered()).toBeNull();
  await app.press("Add 1 visit");
  await app.press("See your visits");
  expect(await wholeJournal(app)).toEqual(before);
  expect(filesIn("file:///cache")).toEqual([]);
});

test("a backup of several pieces arrives whole, and the screen stays on only while it is made and saved", async () => {
  const app = await withOneVisit(randomBytes(1_500_000).toString("hex"));
  const awake = jest.spyOn(system.process.awakeTags, "add");
  await app.press(/Back up now/);
  storage.pickedFolder = FOLDER;
  await app.press("Save to a folder");
  const [[[, made]], [[uri, saved]]] = [filesIn("file:///cache/work"), filesIn(FOLDER)];
  expect([uri, saved.length > 3_000_000, saved.equals(made)]).toEqual([expect.stringMatching(/\d\.zip$/), true, true]);
  expect([awake.mock.calls.length, system.process.awakeTags.size]).toEqual([2, 0]);
});

test.each([
  ["is cut short", { nearlyFull: FOLDER }, /did not arrive whole/],
  ["is refused", { full: true }, /storage is full/],
])("a copy that %s is explained, counts as no backup, and does not stay in the folder", async (_, fault, message) => {
  const app = await withOneVisit();
  await app.press(/Back up now/);
  storage.files.set(`${FOLDER}/letter.txt`, "Not ours");
  Object.assign(storage, { pickedFolder: FOLDER, ...fault });
  await app.press("Save to a folder");
  expect([app.shows(message), app.shows(/No backup yet/), filesIn(FOLDER)]).toEqual([true, true, [[`${FOLDER}/letter.txt`, "Not ours"]]]);
});

test("a file that its provider will not hand over whole is explained", async () => {
  offerFile("content://piped/backup.zip", "PK");
  const app = await launch("/restore");
  await app.press(/Choose a file/);
  expect(app.shows(/Download it to this phone/)).toBe(true);
});

test("the rescue copy is written when the app is idle or in the background, and an empty database never overwrites it", async () => {
  let app = await withOneVisit();
  expect(rescueCopy()).toBeNull();
  await settle(12_000);
  await app.act(() => app.save({ id: "b", place: MANTI.id }));
  expect(rescueCopy().visits).toHaveLength(1);
  await app.act(() => [...system.process.appStateListeners].forEach((listener) => listener("background")));
  const before = await wholeJournal(app);

  await killApp();
  await replaceFile();
  await launch();
  await settle(60_000);
  app = await launch();
  expect(app.shows(/its own copy, with 2 visits, on 6 January 2027/)).toBe(true);
  await app.press("Rebuild my journal");
  expect(await wholeJournal(app)).toEqual(before);
  expect(filesIn(`${storage.document}/damaged-`).map(([uri]) => uri.split("/").at(-1))).toEqual([
    "journal.earlier.json",
    "journal.json",
    "journal.db",
  ]);
});

test("deleting one's only visit is not taken for a loss", async () => {
  const app = await withOneVisit();
  await settle(12_000);
  await app.act(() => app.deleteVisit("a"));
  expect((await launch()).shows(/Rebuild/)).toBe(false);
});

test("damage that shows only while the app is open leads to the rescue too", async () => {
  const app = await withOneVisit();
  disk.beforeStatement = (source) => {
    if (source.includes("FROM places")) throw new Error("database disk image is malformed");
  };
  await app.act(() => app.save({ id: "b", place: MANTI.id }).catch(() => undefined));
  await app.press("Rebuild my journal");
  expect((await wholeJournal(app)).visits).toMatchObject([{ id: "a", placeId: MANTI.id, photo: "a photo" }]);
});
