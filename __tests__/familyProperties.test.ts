import * as fc from "fast-check";
import { emptyJournal, entry } from "./support/journal";

const PLACES = ["t1", "t2", "t3", "t4", "t5", "h1", "c1"].map((id, index) => entry(id, { country: `Country ${index % 3}` }));

const anyStep = fc.record({
  people: fc.uniqueArray(fc.nat(2), { minLength: 1 }),
  action: fc.constantFrom("save", "save", "save", "delete", "goal", "acknowledge", "reset"),
  slot: fc.nat(12),
  place: fc.constantFrom(...PLACES.map(({ id }) => id)),
  date: fc.constantFrom("1974", "2019-03-09", "2020-03", "2020-03-09", "2020-11-30"),
  count: fc.nat(70),
  names: fc.constantFrom([], [{ name: "Ole", ordinance: null }]),
  starred: fc.boolean(),
  notes: fc.constantFrom("", "For Anna"),
});

/** `journals` has the people who are on this phone, by their number. A save is one outing for them all. */
async function play({ people, action, slot, count, ...details }, journals) {
  const present = people.filter((number) => journals[number]);
  const toVisit = (number) => ({
    ...details,
    id: `${number}-${slot}`,
    personId: journals[number].getPersonId(),
    ordinances: { baptism: count + number },
  });
  if (action === "save") return journals[present[0]]?.save(...present.map(toVisit));
  for (const number of present) {
    const app = journals[number];
    const listIds = async (isWanted) => (await app.achievements()).filter(isWanted).map(({ id }) => id);
    if (action === "delete") await app.deleteVisit(`${number}-${slot}`);
    if (action === "goal") await app.setGoal({ year: 2020, type: details.starred ? "visits" : "baptism", target: 1 + count });
    if (action === "acknowledge") await app.acknowledgeUnlocks(await listIds(app.isUnlocked));
    if (action === "reset") await app.resetAchievements(await listIds(({ kept }) => kept));
  }
}

/** Without what differs between any two phones: generated ids, times of entry and row numbers. */
async function readEverything(app) {
  const search = { ...app.WHOLE_JOURNAL, terms: [{ word: "anna", placeIds: ["t2"], visitIds: [], dates: [], work: [] }] };
  const reads = {
    selectAchievements: [],
    selectEvaluatedAchievements: [],
    selectGoals: [2020],
    selectGoalsToAnnounce: [],
    selectGoalYears: [],
    selectLastTemple: [],
    selectMostVisitedTemple: [],
    selectNames: [[], 10],
    selectOnThisDay: ["2027-03-09"],
    selectOrdinanceHabits: [],
    selectReadingPage: [search, { position: 1 }],
    selectRecentlyEntered: [],
    selectStarredVisits: [],
    selectSummary: ["overall"],
    selectUsualVisit: [],
    selectVisitsPerPlace: [],
    selectVisitsPerYear: [],
    selectVisitWindow: [app.WHOLE_JOURNAL, 0, 60],
  };
  const results = {};
  for (const [name, parameters] of Object.entries(reads)) results[name] = await app.read((sql) => app[name](sql, ...parameters));
  const isLocal = (key, value) =>
    ["seq", "personId", "createdAt", "editedAt", "edits"].includes(key) || (key === "id" && value.length === 36);
  return JSON.parse(JSON.stringify(results, (key, value) => (isLocal(key, value) ? undefined : value instanceof Map ? [...value] : value)));
}

test("after any interleaved history, each of three people reads what they would alone", () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 45 }), async (steps) => {
      const phone = await emptyJournal(PLACES);
      const family = [phone, phone.as((await phone.addPerson("Ana")).id), phone.as((await phone.addPerson("Luis")).id)];
      for (const step of steps) await play(step, family);
      const together = [];
      for (const journal of family) together.push(await readEverything(journal));

      for (const [number, expected] of together.entries()) {
        const alone = await emptyJournal(PLACES);
        for (const step of steps) await play(step, { [number]: alone });
        expect(await readEverything(alone)).toEqual(expected);
      }
    }),
    { seed: 1978, numRuns: 6, endOnFailure: true }
  ));
