import { disk } from "expo-sqlite";
import { formatAnnouncement, formatRemainder, formatTitle } from "@/models/achievements/wording";
import { emptyJournal, freezeClock, outcomeOf, play, restart } from "./support/journal";

const waiting = async (app) => app.unannounced(await app.achievements()).map(({ id }) => id);
const achievement = async (app, achievementId) => (await app.achievements()).find(({ id }) => id === achievementId);

afterEach(() => jest.useRealTimers());

test("an unlock waits across restarts until it is acknowledged, then never returns", async () => {
  let app = await emptyJournal();
  await app.save({ id: "a", place: "t1", ordinances: { baptism: 10 } });
  app = restart();
  expect(await waiting(app)).toEqual(["visits-1", "baptisms-10"]);
  await app.acknowledgeUnlocks(["visits-1"]);
  await app.save({ id: "earlier", place: "t2", date: "2001-01-01" });
  expect(await waiting(restart())).toEqual(["baptisms-10"]);
});

test("a release that adds an achievement unlocks it at launch, at its old crossing visit", async () => {
  const old = await emptyJournal();
  for (const day of [3, 1, 2]) await old.save({ id: `v${day}`, place: `t${day}`, date: `2020-01-0${day}` });
  await old.acknowledgeUnlocks(["visits-1"]);

  const app = restart(() => jest.requireActual("@/models/achievements/metrics").METRICS.visits.thresholds.splice(1, 0, 2));
  await app.catchUpWithRelease();
  expect(await waiting(app)).toEqual(["visits-2"]);
  expect((await outcomeOf(app)).unlocked["visits-2"]).toEqual({ date: "2020-01-02", place: "t2", visit: "v2" });
});

test("only a kept achievement can be reset, and it is then as if never earned", async () => {
  const app = await emptyJournal();
  await app.acknowledgeUnlocks(await app.save({ id: "slip", place: "t1", ordinances: { baptism: 10 } }));
  await expect(app.resetAchievements(["baptisms-10"])).rejects.toThrow("cannot be reset");
  expect(await achievement(app, "baptisms-10")).toMatchObject({ kept: false, unlock: { visitId: "slip" } });

  await app.save({ id: "slip", place: "t1", ordinances: { baptism: 1 } });
  expect(await achievement(app, "baptisms-10")).toMatchObject({ kept: true });
  await app.resetAchievements(["baptisms-10"]);
  expect(await achievement(app, "baptisms-10")).toMatchObject({ unlock: null, kept: false, next: true, progress: 1 });
  expect(await app.save({ id: "real", place: "t2", ordinances: { baptism: 9 } })).toEqual(["baptisms-10"]);
});

test("visits on one date keep their order of entry when the clock goes back and the last one is deleted", async () => {
  const app = await emptyJournal();
  freezeClock("2026-06-01");
  await app.save({ id: "z", place: "t3" });
  await app.save({ id: "gone", place: "t2" });
  await app.deleteVisit("gone");
  freezeClock("2021-06-01");
  await app.save({ id: "a", place: "t1" });
  expect((await outcomeOf(app)).unlocked["visits-1"].visit).toBe("z");
});

test("5,000 single ordinances cross at the last visit of a page, and half-hour shifts far beyond it", async () => {
  const app = await emptyJournal();
  const visits = Array.from({ length: 10_002 }, (_, index) => ({
    id: `v${index + 1}`,
    place: "t1",
    date: "2020",
    ordinances: { endowment: 1 },
    minutes: 30,
  }));
  await play(app, { import: visits });
  expect((await outcomeOf(app)).unlocked).toMatchObject({ "ordinances-5000": { visit: "v5000" }, "hours-5000": { visit: "v10000" } });
});

test("no statement of a save or delete scans the visits", async () => {
  const app = await emptyJournal();
  const sources = new Set();
  disk.beforeStatement = (source) => sources.add(source);
  const ordinances = { baptism: 20, confirmation: 20, initiatory: 20, endowment: 20, sealing: 20 };
  await app.save({ id: "a", place: "t1", ordinances, minutesServed: 60 });
  await app.deleteVisit("a");
  const plans = [...sources].flatMap((source) => disk.database.exec(`EXPLAIN QUERY PLAN ${source}`)[0]?.values.map((row) => row[3]) ?? []);
  expect(plans.filter((plan) => /^SCAN (v|visits)\b/.test(plan))).toEqual([]);
  // Each of these indexes holds only the visits with that amount, in order, and its query stops at a limit.
  expect(new Set(plans.flatMap((plan) => /COVERING INDEX visitsWith_\w+/.exec(plan) ?? [])).size).toBe(7);
});

test("visits to other kinds of place never stand in for temple visits", async () => {
  const app = await emptyJournal();
  await play(app, { import: ["t1", ...Array(2001).fill("c1")].map((place) => ({ place, date: "2020-01-01" })) });
  const { unlocked, progress } = await outcomeOf(app);
  expect([Object.keys(unlocked), progress.visits]).toEqual([["visits-1"], 1]);
});

test("the nearest next achievement is one that needs no travel, and the latest goes by date", async () => {
  const app = await emptyJournal();
  expect(app.nearestNext(await app.achievements()).id).toBe("visits-1");
  await app.save({ id: "a", place: "t1", date: "2020-05-05" });
  for (let n = 1; n <= 5; n++) await app.save({ id: `h${n}`, place: `h${n}`, date: "2010-01-01" });
  const achievements = await app.achievements();
  expect(app.buildTimeline(achievements).map(({ id }) => id)).toEqual(["historic_distinct-5", "visits-1"]);
  expect(formatRemainder(app.nearestNext(achievements))).toBe("9 temple visits to go");
});

test("an old crossing reads as a memory, and today's as news", () => {
  const unlocked = { metric: "visits", threshold: 10, unlock: { date: "2006-03-11", placeName: "Manti Utah Temple" } };
  expect(formatTitle(unlocked)).toBe("10 temple visits");
  expect(formatAnnouncement(unlocked, "2027-01-06")).toBe("Your 10th temple visit was on 11 March 2006 at Manti Utah Temple.");
  expect(formatAnnouncement(unlocked, "2006-03-11")).toBe("Reached today, 11 March 2006, at Manti Utah Temple.");
  const ordinal = (threshold) => formatAnnouncement({ ...unlocked, threshold }, "2027-01-06").split(" ")[1];
  expect([2, 11, 13, 23, 101, 112, 1000].map(ordinal)).toEqual(["2nd", "11th", "13th", "23rd", "101st", "112th", "1,000th"]);
});

test("the latest achievement follows the order of entry within a day, and is never a kept one", async () => {
  const app = await emptyJournal();
  await app.save(...[1, 2, 3, 4, 5].map((n) => ({ id: `h${n}`, place: `h${n}` })), { id: "a", place: "t1" });
  expect(app.findLatest(await app.achievements()).id).toBe("visits-1");
  await app.save({ id: "a", place: "t1", ordinances: { endowment: 500 } });
  await app.save({ id: "a", place: "t1", ordinances: { endowment: 5 } });
  const achievements = await app.achievements();
  expect([app.findLatest(achievements), ...app.unlockedByVisit(achievements, "a")].map(({ id }) => id)).toEqual(["visits-1", "visits-1"]);
});

test("the locked yearly award's page becomes that of the year that is completed", async () => {
  const app = await emptyJournal();
  await app.save(...Array.from({ length: 12 }, (_, index) => ({ place: "t1", date: `2019-${String(index + 1).padStart(2, "0")}` })));
  const achievements = await app.achievements();
  expect(app.findAchievement(achievements, "every_month")).toMatchObject({ year: 2019, unlock: { date: "2019-12" } });
  expect(app.findAchievement(achievements, "every_month-2018")).toMatchObject({ metric: "every_month", unlock: null });
  expect(app.findAchievement(achievements, "visits-2018")).toBeUndefined();
});
