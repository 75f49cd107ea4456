import { disk } from "expo-sqlite";
import bundled from "../assets/data/catalogue.json";
import { emptyJournal, entry, eraseDevice, everythingStored, restart, rowsOf } from "./support/journal";
import { placesIn } from "./support/places";

const formatOnDisk = () => disk.database.exec("PRAGMA user_version")[0].values[0][0];
const stampOf = (app) => app.read(app.selectCatalogueStamp);

async function withOlderBundle() {
  await eraseDevice();
  const app = restart();
  await app.applyCatalogue(app.parseCatalogue({ version: "older", places: [entry("t1")] }), "bundled");
  await app.save({ id: "a", place: "t1" });
  return restart();
}

afterEach(() => jest.restoreAllMocks());

test("the first launch seeds every place and quote, exactly as bundled", async () => {
  await eraseDevice();
  const app = restart();
  await app.openJournal();
  expect((await app.read((sql) => app.selectSummary(sql, "overall"))).places).toMatchObject([
    {
      category: "temple",
      visited: 0,
      total: placesIn("temple").length,
      dedicated: placesIn("temple").filter((place) => place.dedicationDate).length,
    },
    { category: "historic", visited: 0, total: placesIn("historic").length },
    { category: "visitors_center", visited: 0, total: placesIn("visitors_center").length },
  ]);
  expect(await app.read(app.selectPlaces)).toMatchObject(bundled.places.map((place) => ({ ...place, retired: false })));
  expect(await app.read(app.selectQuotes)).toHaveLength(50);
  expect(await stampOf(app)).toMatchObject({ version: bundled.version, origin: "bundled" });
});

test("a later launch writes nothing", async () => {
  await eraseDevice();
  await restart().openJournal();
  const changes = () => disk.database.exec("SELECT total_changes()")[0].values;
  const before = changes();
  const app = restart();
  await app.openJournal();
  await app.catchUpWithRelease();
  expect(changes()).toEqual(before);
});

test("a new build replaces an older bundled catalogue, keeps the visits, and reports their retired place once", async () => {
  const app = await withOlderBundle();
  expect(await app.openJournal()).toMatchObject([{ id: "t1" }]);
  expect(await app.openJournal()).toEqual([]);
  expect((await stampOf(app)).version).toBe(bundled.version);
  expect(await app.read((sql) => app.selectPlace(sql, "t1"))).toMatchObject({ retired: true });
  expect(await app.visit("a")).not.toBeNull();
});

test.each([
  ["2025-01-01T00:00:00Z", "bundled"],
  ["2099-01-01T00:00:00Z", "feed"],
])("after a feed updated at %s, a new build leaves the %s catalogue", async (updatedAt, origin) => {
  await emptyJournal([entry("t1", { updatedAt })]);
  const app = restart();
  await app.openJournal();
  expect((await stampOf(app)).origin).toBe(origin);
});

test("the same build does not undo the feed at every launch", async () => {
  await eraseDevice();
  await restart().openJournal();
  await restart().publish([entry("t1")]);
  const app = restart();
  await app.openJournal();
  expect((await stampOf(app)).origin).toBe("feed");
});

test("a phone too full for the new catalogue still opens its journal", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const app = await withOlderBundle();
  disk.database.exec("PRAGMA max_page_count = 1");
  await app.openJournal();
  expect((await stampOf(app)).version).toBe("older");
  expect(await app.visit("a")).not.toBeNull();
});

test("a journal from a newer release is explained and left alone", async () => {
  await (await emptyJournal()).save({ id: "a", place: "t1" });
  disk.database.exec("PRAGMA user_version = 999");
  const before = everythingStored();
  await expect(restart().openJournal()).rejects.toThrow("newer version of the app");
  expect(everythingStored()).toEqual(before);
  expect(formatOnDisk()).toBe(999);
});

test("a file that is no database is reported and left alone", async () => {
  await eraseDevice(new Uint8Array(8192).fill(7));
  const file = disk.database;
  const sources = [];
  disk.beforeStatement = (source) => sources.push(source);
  await expect(restart().openJournal()).rejects.toThrow("not a database");
  expect(disk.database).toBe(file);
  expect(sources.filter((source) => !source.startsWith("PRAGMA"))).toEqual([]);
});

test("a migration that stops halfway leaves the old format, and runs whole at the next try", async () => {
  await (await emptyJournal()).save({ id: "a", place: "t1", notes: "kept" });
  const format = formatOnDisk();
  const app = restart();
  const { MIGRATIONS } = jest.requireActual("@/db/migrations");
  const script = "ALTER TABLE visits ADD COLUMN companion TEXT; UPDATE visits SET companion = notes";
  MIGRATIONS.push([script, "SELECT interrupted()"]);
  const before = everythingStored();
  await expect(app.openJournal()).rejects.toThrow("interrupted");
  expect([formatOnDisk(), everythingStored()]).toEqual([format, before]);

  MIGRATIONS.splice(-1, 1, [script]);
  await app.openJournal();
  expect([formatOnDisk(), rowsOf("visits")[0].at(-1)]).toEqual([format + 1, "kept"]);
});

test("a migration that would break a link is refused", async () => {
  await (await emptyJournal()).save({ id: "a", place: "t1" });
  const app = restart();
  jest.requireActual("@/db/migrations").MIGRATIONS.push(["DELETE FROM visits"]);
  const before = everythingStored();
  await expect(app.openJournal()).rejects.toThrow("link from achievements to visits");
  expect(everythingStored()).toEqual(before);
});

test.each([
  "DELETE FROM places WHERE id = 't1'",
  "UPDATE visits SET placeId = 'nowhere'",
  "UPDATE visits SET date = '2020-02-30'",
  "UPDATE visits SET date = 'yesterday'",
  "UPDATE visits SET sealing = -1",
  "INSERT INTO goals (personId, id, year, type, target) SELECT id, 'g', 2020, 'visits', 0 FROM people",
  "UPDATE visits SET personId = ''",
])("the schema refuses: %s", async (statement) => {
  const app = await emptyJournal();
  await app.save({ id: "a", place: "t1" });
  await expect(app.write((sql) => sql.run(statement))).rejects.toThrow("constraint failed");
});
