import cases from "./fixtures/achievement-cases.json";
import { casePlaces, emptyJournal, freezeClock, outcomeOf, play } from "./support/journal";

beforeAll(() => freezeClock("9000-01-01T12:00:00"));

test.each(cases)("$name", async ({ steps }) => {
  const places = casePlaces();
  const app = await emptyJournal(places);
  for (const [index, step] of steps.entries()) {
    if (step.expect) {
      expect({ index, ...(await outcomeOf(app)) }).toEqual({ index, ...step.expect });
      continue;
    }
    const returned = await play(app, step, places);
    const shown = app.unannounced(await app.achievements()).map(({ id }) => id);
    const announces = step.announces ?? [];
    expect({ index, returned, shown }).toEqual({ index, returned: announces, shown: announces });
    await app.acknowledgeUnlocks(shown);
  }
});
