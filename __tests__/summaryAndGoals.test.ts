import { goalReading, findPrimaryGoal } from "@/models/goals/goal";
import { emptyJournal, entry } from "./support/journal";

let app;
const summary = (period) => app.read((sql) => app.selectSummary(sql, period));
const goals = (year) => app.read((sql) => app.selectGoals(sql, year));

beforeEach(async () => {
  app = await emptyJournal(["t1", "t2", "t3", "h1"].map((id) => entry(id)));
  await app.save({ id: "a", place: "t1", date: "2020-01-01", ordinances: { endowment: 2 } });
  await app.save({ id: "b", place: "t1", date: "2020-12-31", ordinances: { endowment: 1, baptism: 5 } });
  await app.save({ id: "c", place: "h1", date: "2020-06-01" });
  await app.save({ id: "d", place: "t2", date: "2021-01-01", ordinances: { endowment: 7 } });
});

test("a year counts its own visits, and each place once", async () => {
  expect(await summary(2020)).toEqual({
    templeVisits: 2,
    minutesServed: 0,
    mostVisited: [
      { id: "t1", name: "Place t1", visits: 2 },
      { id: "h1", name: "Place h1", visits: 1 },
    ],
    overTime: [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1].map((visits) => ({ date: expect.stringMatching(/^2020-/), visits })),
    period: 2020,
    visits: 3,
    places: [
      { category: "temple", visited: 1, total: 3, dedicated: 0 },
      { category: "historic", visited: 1, total: 1, dedicated: 0 },
      { category: "visitors_center", visited: 0, total: 0, dedicated: 0 },
    ],
    ordinances: { baptism: 5, confirmation: 0, initiatory: 0, endowment: 3, sealing: 0 },
  });
  expect(await summary("overall")).toMatchObject({ visits: 4, ordinances: { endowment: 10 } });
});

test("a retired place stays in the totals only while it has visits", async () => {
  await app.publish([entry("h1")]);
  expect((await summary("overall")).places[0]).toEqual({ category: "temple", visited: 2, total: 2, dedicated: 0 });
  await app.deleteVisit("d");
  expect((await summary("overall")).places[0]).toEqual({ category: "temple", visited: 1, total: 1, dedicated: 0 });
});

test("goals count the year's temple visits or one ordinance, and there is one per year and type", async () => {
  await app.setGoal({ year: 2020, type: "visits", target: 12 });
  await app.setGoal({ year: 2020, type: "endowment", target: 2 });
  await app.setGoal({ year: 2020, type: "visits", target: 3 });
  await app.setGoal({ year: 2021, type: "visits", target: 52 });
  expect((await goals(2020)).map(goalReading)).toEqual(["2/3 (67%)", "3/2 (100%)"]);
  expect((await goals(2021)).map(goalReading)).toEqual(["1/52 (2%)"]);
});

test.each([
  [1, 6, "1/6 (17%)"],
  [29, 100, "29/100 (29%)"],
  [998, 999, "998/999 (99%)"],
])("%i of %i reads %s", (progress, target, reading) => {
  expect(goalReading({ progress, target })).toBe(reading);
});

test.each([0, 1000, 2.5, -3, NaN])("a target of %p is refused", async (target) => {
  await expect(app.setGoal({ year: 2020, type: "visits", target })).rejects.toThrow("whole number from 1 to 999");
  expect(await goals(2020)).toEqual([]);
});

test("the primary goal is the year's marked one, else its visits goal, else its first", async () => {
  const primary = async (year) => findPrimaryGoal(await goals(year))?.type;
  const idOf = async (year, type) => (await goals(year)).find((goal) => goal.type === type).id;
  await app.setGoal({ year: 2020, type: "sealing", target: 5 });
  await app.setGoal({ year: 2020, type: "baptism", target: 5 });
  expect(await primary(2020)).toBe("sealing");
  await app.setGoal({ year: 2020, type: "visits", target: 5 });
  expect(await primary(2020)).toBe("visits");
  await app.setPrimaryGoal(await idOf(2020, "sealing"));
  await app.setPrimaryGoal(await idOf(2020, "baptism"));
  await app.setGoal({ year: 2021, type: "sealing", target: 5 });
  await app.setPrimaryGoal(await idOf(2021, "sealing"));
  expect([await primary(2020), await primary(2021), await primary(2022)]).toEqual(["baptism", "sealing", undefined]);
  await app.removeGoal(await idOf(2020, "baptism"));
  expect(await primary(2020)).toBe("visits");
});
