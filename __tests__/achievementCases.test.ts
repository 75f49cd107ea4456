import { disk } from "expo-sqlite";
import { generateLifetime, insertVisits } from "../scripts/sampleJournal";
import cases from "./fixtures/achievement-cases.json";
import { casePlaces, emptyJournal, freezeClock, outcomeOf, play } from "./support/journal";

beforeAll(() => freezeClock("9000-01-01T12:00:00"));

async function besideFullJournal(places) {
  const phone = await emptyJournal(places);
  insertVisits(disk.database, generateLifetime(1500, { places, mostOrdinances: 9, mostHours: 8 }));
  await phone.write(phone.reevaluateEveryone);
  return phone.as((await phone.addPerson("Ana")).id);
}

const SETTINGS = [
  { setting: "alone", open: emptyJournal },
  { setting: "beside another's full journal", open: besideFullJournal },
];

test.each(SETTINGS.flatMap((setting) => cases.map((one) => ({ ...one, ...setting }))))("$name, $setting", async ({ steps, open }) => {
  const places = casePlaces();
  const app = await open(places);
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
