import { disk } from "expo-sqlite";
import { readFileSync } from "node:fs";
import { importFrom } from "./support/files";
import { emptyJournal, entry, eraseDevice, restart } from "./support/journal";

let app;
const newPhone = async () => (app = await emptyJournal([entry("t1")]));
const waiting = () => app.read(app.selectGoalsToAnnounce);
const acknowledge = async () => app.acknowledgeGoals((await waiting()).map(({ id }) => id));
const setTarget = (target) => app.setGoal({ year: 2020, type: "endowment", target });
const record = (endowment) => app.save({ id: "a", place: "t1", ordinances: { endowment } });

async function moveToNewPhone(editFile = (json) => json, prepare = async () => undefined) {
  const { parseSnapshot } = jest.requireActual("@/models/backup/parseSnapshot");
  const { serializeSnapshot } = jest.requireActual("@/models/backup/snapshot");
  const file = editFile(serializeSnapshot(await app.takeSnapshot()));
  await newPhone();
  await prepare();
  await app.mergeSnapshot(await parseSnapshot(file));
}

beforeEach(async () => {
  await newPhone();
  await setTarget(12);
});

test("a goal waits to be announced only while it is met, and through a restart", async () => {
  await record(500);
  app = restart();
  expect(await waiting()).toMatchObject([{ target: 12 }]);
  await record(5);
  expect(await waiting()).toEqual([]);
});

test("an import can meet a goal", async () => {
  await importFrom("Date,Place,Endowments\n2020-05-05,Place t1,12");
  expect(await waiting()).toMatchObject([{ target: 12 }]);
});

test("a goal is announced once, until its target is raised", async () => {
  await record(12);
  await acknowledge();
  await app.deleteVisit("a");
  await setTarget(12);
  await record(12);
  expect(await waiting()).toEqual([]);
  await setTarget(24);
  await record(24);
  expect(await waiting()).toMatchObject([{ target: 24 }]);
});

test("a target that is met as it is set is no news, and the next year's copy of it is", async () => {
  await record(5);
  await setTarget(3);
  expect(await waiting()).toEqual([]);
  await app.repeatGoals(2021);
  await app.save({ id: "b", place: "t1", date: "2021-05-05", ordinances: { endowment: 3 } });
  expect(await waiting()).toMatchObject([{ year: 2021 }]);
});

test("a backup carries whether a goal was announced, also to a phone that has that goal", async () => {
  await record(12);
  await moveToNewPhone();
  expect(await waiting()).toMatchObject([{ target: 12 }]);
  await acknowledge();
  await record(5);
  await moveToNewPhone(undefined, () => setTarget(12));
  await record(12);
  expect(await waiting()).toEqual([]);
});

test("from a backup that does not say, only the goals that are met later are announced", async () => {
  await record(12);
  await app.setGoal({ year: 2020, type: "visits", target: 2 });
  await moveToNewPhone((json) => {
    const file = JSON.parse(json);
    for (const goal of file.goals) delete goal.announced;
    return JSON.stringify(file);
  });
  expect(await waiting()).toEqual([]);
  await app.save({ id: "b", place: "t1" });
  expect(await waiting()).toMatchObject([{ type: "visits" }]);
});

test("after an upgrade, only the goals that are met later are announced", async () => {
  await eraseDevice(readFileSync(`${__dirname}/fixtures/release-1/journal.db`));
  disk.database.run("UPDATE goals SET target = CASE type WHEN 'sealing' THEN 5 ELSE 2 END");
  app = restart();
  expect(await app.read((sql) => app.selectGoals(sql, 2006))).toMatchObject([
    { type: "visits", progress: 1, announced: false },
    { type: "sealing", progress: 5, announced: true },
  ]);
  await app.save({ id: "later", place: "t1", date: "2006" });
  expect(await waiting()).toMatchObject([{ type: "visits" }]);
});
