// Each fixture was written by its release and never changes. Every later release must open it whole.
import { readFileSync } from "node:fs";
import settings1 from "./fixtures/release-1/settings.json";
import settings2 from "./fixtures/release-2/settings.json";
import settings3 from "./fixtures/release-3/settings.json";
import { wholeJournal, previewImport, previewOf, restoreFrom, tools } from "./support/files";
import { eraseDevice, failEveryStatement, outcomeOf, restart, rowsOf } from "./support/journal";
import { withJournal } from "./support/zips";

async function openStore(items, file, name) {
  restart();
  const { setItem } = jest.requireMock("@react-native-async-storage/async-storage");
  for (const [key, value] of Object.entries(items)) await setItem(key, value);
  const store = jest.requireActual(`@/stores/${file}`)[name];
  await store.load();
  return store.getState();
}

test("release 1's journal opens whole", async () => {
  await eraseDevice(readFileSync(`${__dirname}/fixtures/release-1/journal.db`));
  const app = restart();
  expect(await app.read(app.selectCatalogueStamp)).toMatchObject({ version: "fixture", origin: "feed" });
  await app.openJournal();
  expect(await app.newest("overall", 10)).toMatchObject([
    { id: "second", placeId: "h1", date: "2006-03-11", notes: "", photo: null },
    {
      id: "first",
      placeId: "t1",
      date: "2006-03-11",
      notes: "Ruth’s first 🙏\nשלום",
      photo: "first.jpg",
      ordinances: { baptism: 1, confirmation: 2, initiatory: 3, endowment: 4, sealing: 5 },
    },
  ]);
  expect((await outcomeOf(app)).unlocked).toMatchObject({
    "visits-1": { date: "2006-03-11", place: "t1", visit: "first" },
    "ordinances-100": { date: "2010-05-05", place: "t2", visit: null },
  });
  expect(app.unannounced(await app.achievements())).toEqual([]);
  expect(await app.read((sql) => app.selectGoals(sql, 2006))).toMatchObject([
    { type: "visits", target: 12, progress: 1, isPrimary: false },
    { type: "sealing", target: 20, progress: 5, isPrimary: true },
  ]);
  expect(await app.read((sql) => app.selectPlace(sql, "h1"))).toMatchObject({ name: "Place h1", retired: true });
});

test("the migration keeps every link, and a failure at any of its statements leaves format 1 as it was", async () => {
  await eraseDevice(readFileSync(`${__dirname}/fixtures/release-1/journal.db`));
  const unlocks = rowsOf("achievements");
  const app = restart();
  expect(await failEveryStatement(() => app.read(async () => undefined))).toBeGreaterThan(app.FORMAT_2.length);
  expect(rowsOf("achievements")).toEqual(unlocks.map((row) => [...row, app.getPersonId()]));
});

test.each(["catalogue", "places", "goals"])("release 1's visits are rescued when a page of %s is destroyed", async (table) => {
  const bytes = readFileSync(`${__dirname}/fixtures/release-1/journal.db`);
  await eraseDevice(Buffer.from(bytes));
  const page = rowsOf("sqlite_schema").find(([, name]) => name === table)[3];
  await eraseDevice(bytes.fill(0, (page - 1) * 4096, page * 4096));
  const app = restart();
  await expect(app.openJournal()).rejects.toThrow("malformed");
  await tools().rebuildJournal((await tools().findRescue()).snapshot);
  expect(await app.readAllVisits()).toMatchObject([{ id: "first", photo: "first.jpg" }, { id: "second" }]);
  expect((await outcomeOf(app)).unlocked["ordinances-100"]).toMatchObject({ date: "2010-05-05" });
});

async function openFixture(release, name) {
  const bytes = readFileSync(`${__dirname}/fixtures/release-${release}/${name}`);
  await eraseDevice(name === "journal.db" ? bytes : undefined);
  const app = restart();
  await app.openJournal();
  if (name === "backup.zip") await restoreFrom(bytes);
  return app;
}

test.each(["journal.db", "backup.zip"])("release 2's %s opens whole", async (name) => {
  const app = await openFixture(2, name);
  expect(await app.takeSnapshot()).toMatchObject({
    visits: [
      { id: "sealing", date: "1974", title: "Our sealing", starred: true, notes: 'Mom & Dad <3 "yes" ]]> 😊', photo: expect.any(String) },
      { id: "shift", date: "1998-06", minutesServed: 270, ordinances: { baptism: 1 } },
      { id: "own", date: "2006-03-11" },
      { placeId: "h1", date: "2010-05-06" },
    ],
    goals: [{ year: 1998, type: "baptism", target: 20, isPrimary: true }],
    achievements: [
      { id: "visits-1", visitId: "sealing", date: "1974", announced: false, kept: false },
      { id: "baptisms-10", visitId: "shift", announced: true, kept: true },
    ],
    places: expect.arrayContaining([expect.objectContaining({ own: true, name: "The old ward house", category: "other" })]),
  });
  // That last visit was imported from this row, and then edited.
  expect((await previewImport("Date,Place\n2010-05-05,Place h1")).counts.same).toBe(1);
});

test("release 2's backup cannot tell which field was edited, so a difference is asked, and left alone loses no text", async () => {
  await eraseDevice(readFileSync(`${__dirname}/fixtures/release-2/journal.db`));
  const app = restart();
  await app.openJournal();
  const { id } = (await app.takeSnapshot()).visits[0];
  const backup = await withJournal(readFileSync(`${__dirname}/fixtures/release-2/backup.zip`), (json) => {
    const journal = JSON.parse(json);
    Object.assign(journal.visits[0], { notes: "From the other phone", date: "1975", editedAt: "2099-01-01T00:00:00.000Z" });
    return JSON.stringify(journal);
  });
  expect((await previewOf(backup)).counts).toMatchObject({ added: 0, same: 3, toCompare: 1 });
  await restoreFrom(backup);
  expect(await app.visit(id)).toMatchObject({ date: "1974", notes: 'Mom & Dad <3 "yes" ]]> 😊\n\nFrom the other phone' });
});

test.each([
  ["settingsStore", "useSettingsStore", { units: "km", placePhotos: "on", reminderOn: true, reminderDelayMin: 120 }],
  ["placeListStore", "usePlaceListStore", { categories: ["temple"], visited: "visited", order: "size" }],
  ["cameraStore", "useCameraStore", { camera: { lat: 39.27, lon: -111.63, zoom: 9 } }],
  ["draftStore", "useDraftStore", { drafts: [{ placeId: "t1", notes: "Half a thought" }] }],
  ["backupStore", "useBackupStore", { lastBackupAt: "2027-01-06T17:00:00.000Z" }],
])("a released %s opens whole", async (file, name, state) =>
  expect(await openStore({ ...settings1, ...settings2 }, file, name)).toMatchObject(state)
);

test.each(["journal.db", "backup.zip"])("release 3's %s opens whole", async (name) => {
  const app = await openFixture(3, name);
  const { people, visits, placeAliases } = await app.takeSnapshot();
  expect(people).toMatchObject([
    { name: "Rosa", templeId: "t1" },
    { name: "Ana", wanted: { t2: "2027-01-09" } },
  ]);
  expect([visits[0].photo, visits[1].photo, ...Object.values(placeAliases)]).toEqual([expect.any(String), visits[0].photo, "h1"]);
  expect(await wholeJournal(app)).toMatchObject({
    visits: [
      { id: "mother", person: "Rosa", title: "Together", notes: "¡Juntas! 😊", names: [{ name: "Karen Hansen", ordinance: "endowment" }] },
      { id: "daughter", person: "Ana", ordinances: { baptism: 10 } },
      { person: "Rosa", placeId: "h1", date: "2010-05-05" },
    ],
    goals: [{ person: "Ana", year: 2026, type: "baptism", target: 10, announced: true }],
    achievements: [
      { person: "Rosa", id: "visits-1", announced: true },
      { person: "Ana", id: "visits-1", announced: false },
      { person: "Ana", id: "baptisms-10", visitId: "daughter" },
    ],
  });
  expect((await previewImport("Date,Place\n2010-05-05,The old mill")).counts.same).toBe(1);
});

test.each([
  ["settingsStore", "useSettingsStore", { language: "es" }],
  ["placeListStore", "usePlaceListStore", { visited: "wanted", reversed: true }],
  ["peopleStore", "useChosenPeopleStore", { currentId: expect.any(String), widgetId: expect.any(String) }],
  ["promptStore", "usePromptStore", { dismissed: [expect.stringMatching(/temple$/)] }],
])("release 3's %s opens whole", async (file, name, state) => expect(await openStore(settings3, file, name)).toMatchObject(state));
