import * as fc from "fast-check";
import { casePlaces, emptyJournal, outcomeOf, play, rowsOf } from "./support/journal";
import { naiveAchievements } from "./support/naiveAchievements";

const CATEGORIES = ["temple", "historic", "visitors_center"];

// Few dates, so that ties are common.
const date = fc
  .tuple(fc.noBias(fc.nat(47)), fc.constantFrom(10, 10, 10, 7, 4))
  .map(([n, length]) => `${2019 + Math.floor(n / 36)}-${String(1 + (n % 12)).padStart(2, "0")}-${n < 12 ? 10 : 11}`.slice(0, length));
const count = fc.oneof(fc.constant(0), fc.nat(3), fc.nat(60));

function histories({ placeIds, length, saves, imported }) {
  const place = fc.constantFrom(...placeIds);
  const content = fc.record({
    place,
    date,
    ordinances: fc.record(
      { baptism: count, confirmation: count, initiatory: count, endowment: count, sealing: count },
      { requiredKeys: [] }
    ),
    minutes: fc.oneof(fc.constant(0), fc.nat(1440)),
  });
  const move = fc.oneof(
    { weight: saves, arbitrary: fc.record({ save: content }) },
    { weight: 1, arbitrary: fc.record({ batch: fc.array(content, { minLength: imported, maxLength: imported }) }) },
    { weight: 3, arbitrary: fc.record({ edit: content, pick: fc.nat(), stay: fc.boolean() }) },
    { weight: 3, arbitrary: fc.record({ pick: fc.nat() }) },
    { weight: 1, arbitrary: fc.record({ recategorise: fc.record({ place, category: fc.constantFrom(...CATEGORIES) }) }) }
  );
  return fc.array(move, { minLength: length, maxLength: length }).map(toSteps);
}

function toSteps(moves) {
  const placeOf = new Map();
  return moves.flatMap(({ save, batch, edit, pick, stay, recategorise }, index) => {
    if (recategorise) return { recategorise };
    if (batch) {
      const visits = batch.map((visit, row) => ({ id: `v${index}.${row}`, ...visit }));
      for (const { id, place } of visits) placeOf.set(id, place);
      return { import: visits };
    }
    const id = save ? `v${index}` : [...placeOf.keys()][pick % placeOf.size];
    if (!id) return [];
    if (!save && !edit) return placeOf.delete(id) && { delete: id };
    const visit = { id, ...(save ?? edit), ...(stay && { place: placeOf.get(id) }) };
    placeOf.set(id, visit.place);
    return save ? { save: visit } : { edit: visit };
  });
}

const allIds = casePlaces().map(({ id }) => id);
const fewIds = allIds.filter((id) => Number(id.slice(1)) <= 6 || id === "t31");

test.each([
  {
    name: "short histories that hover around the low thresholds",
    placeIds: fewIds,
    length: 70,
    saves: 4,
    imported: 3,
    numRuns: 20,
    reaches: 15,
  },
  { name: "long histories that reach the high ones", placeIds: allIds, length: 60, saves: 2, imported: 700, numRuns: 2, reaches: 78 },
])("$name follow the reference, never re-lock, announce once, and settle", async ({ numRuns, reaches, ...shape }) => {
  const everReached = new Set();
  const property = fc.asyncProperty(histories(shape), async (steps) => {
    const places = casePlaces();
    const reference = naiveAchievements(places);
    const app = await emptyJournal(places);
    const announced = [];
    for (const step of steps) {
      const announces = await play(app, step, places);
      const outcome = await outcomeOf(app);
      expect({ announces, ...outcome }).toEqual(reference(step));

      announced.push(...announces);
      expect(Object.keys(outcome.unlocked).sort()).toEqual([...announced].sort());

      const stored = rowsOf("achievements");
      expect(await app.write(app.reevaluate)).toEqual([]);
      expect(rowsOf("achievements")).toEqual(stored);
    }
    for (const id of announced) everReached.add(id);
  });
  await fc.assert(property, { seed: 1830, numRuns, endOnFailure: true });
  expect(everReached.size).toBeGreaterThanOrEqual(reaches);
});
