import { ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { emptyJournal, outcomeOf } from "./support/journal";

/** A visit in every month, each with five hours and one ordinance of every kind. */
const busyYear = (place) =>
  Array.from({ length: 12 }, (_, month) => ({
    id: `v${month + 1}`,
    place,
    date: `2020-${String(month + 1).padStart(2, "0")}-01`,
    minutesServed: 300,
    ordinances: Object.fromEntries(ORDINANCE_TYPES.map((type) => [type, 1])),
  }));

test("hours at an “Other” place unlock nothing, and do not bring a crossing forward", async () => {
  const app = await emptyJournal();
  const farm = await app.saveOwnPlace({ name: "The farm", category: "other" });
  expect(await app.save(...busyYear(farm))).toEqual([]);
  expect(await outcomeOf(app)).toEqual({ unlocked: {}, progress: {} });

  await app.save(...[3, 6, 9].map((month) => ({ id: `site${month}`, place: "h1", date: `2020-0${month}-15`, minutesServed: 1200 })));
  expect(await outcomeOf(app)).toEqual({
    unlocked: { "hours-50": { date: "2020-09-15", place: "h1", visit: "site9" } },
    progress: { historic_distinct: 1, hours: 60 },
  });
});

test("a temple of one's own that becomes “Other” counts toward nothing, until it is a temple again", async () => {
  const app = await emptyJournal();
  const id = await app.saveOwnPlace({ name: "The hill", category: "temple" });
  const earned = await app.save(...busyYear(id));
  expect(earned).toEqual(expect.arrayContaining(["visits-10", "sealings-10", "hours-50", "every_month-2020"]));
  const asTemple = await outcomeOf(app);

  await app.saveOwnPlace({ id, name: "The hill", category: "other" });
  expect((await outcomeOf(app)).progress).toEqual({});
  expect((await app.achievements()).filter(app.isUnlocked)).toMatchObject(
    earned.map((achievementId) => ({ id: achievementId, kept: true, unlock: { visitId: null, placeId: id } }))
  );

  await app.saveOwnPlace({ id, name: "The hill", category: "temple" });
  expect(await outcomeOf(app)).toEqual(asTemple);
});
