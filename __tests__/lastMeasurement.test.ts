import { disk } from "expo-sqlite";
import { emptyJournal, restart } from "./support/journal";

async function readShownProgress(app) {
  const shown = await app.read(app.selectEvaluatedAchievements);
  expect(shown).toEqual(await app.read(app.selectAchievements));
  return Object.fromEntries(shown.map(({ metric, progress }) => [metric, progress]));
}

test("what a failed save measured reaches neither the screens nor the next save", async () => {
  const app = await emptyJournal();
  await app.save({ place: "t1", ordinances: { baptism: 3 } });
  disk.beforeStatement = (source) => {
    if (source === "COMMIT") throw new Error("injected failure");
  };
  await expect(app.save({ place: "t2", ordinances: { baptism: 40 } })).rejects.toThrow("injected failure");
  disk.beforeStatement = null;
  expect(await readShownProgress(app)).toMatchObject({ visits: 1, baptisms: 3 });

  expect(await app.save({ place: "h1" })).toEqual([]);
  expect(await readShownProgress(app)).toMatchObject({ visits: 1, baptisms: 3, historic_distinct: 1 });
});

test("with nothing measured since the app started, the screens and the first save measure everything", async () => {
  await (await emptyJournal()).save({ place: "t1", ordinances: { baptism: 3 } });
  const app = restart();
  expect(await readShownProgress(app)).toMatchObject({ visits: 1, baptisms: 3 });
  await app.save({ place: "h1" });
  expect(await readShownProgress(app)).toMatchObject({ visits: 1, baptisms: 3, historic_distinct: 1 });
});

test("a save in one year leaves the complete years around it supported", async () => {
  const app = await emptyJournal();
  const months = Array.from({ length: 24 }, (_, index) => `${2019 + Math.floor(index / 12)}-${String(1 + (index % 12)).padStart(2, "0")}`);
  await app.save(...months.map((date) => ({ id: date, place: "t1", date })));
  await app.save({ id: "2020-06", place: "t1", date: "2021-06" });
  const yearly = (await app.read(app.selectEvaluatedAchievements)).filter(({ year }) => year);
  expect(yearly).toMatchObject([
    { year: 2019, kept: false },
    { year: 2020, kept: true },
  ]);
});
