// The fixture was written by release 1.0.0 and never changes. Every later release must open it whole.
import { readFileSync } from "node:fs";
import settings from "./fixtures/release-1/settings.json";
import { eraseDevice, failEveryStatement, outcomeOf, restart, rowsOf } from "./support/journal";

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
  expect(rowsOf("achievements")).toEqual(unlocks);
});

test.each([
  ["settingsStore", "useSettingsStore", { units: "km", placePhotos: "on", reminderOn: true, reminderDelayMin: 120 }],
  ["placeListStore", "usePlaceListStore", { categories: ["temple"], visited: "visited", order: "size" }],
  ["cameraStore", "useCameraStore", { camera: { lat: 39.27, lon: -111.63, zoom: 9 } }],
])("release 1's %s opens whole", async (file, name, state) => {
  const { setItem } = jest.requireMock("@react-native-async-storage/async-storage");
  for (const [key, value] of Object.entries(settings)) await setItem(key, value);
  const store = jest.requireActual(`@/stores/${file}`)[name];
  await store.load();
  expect(store.getState()).toMatchObject(state);
});
