import * as fc from "fast-check";
import { addPhoto } from "./files";
import { emptyJournal } from "./journal";

const text = fc.oneof(
  fc.constantFrom("", 'Mom & Dad <3 "yes" ]]> 😊', "=SUM(A1)", "'-1", "@home; +1,\n\t'next' ", "שלום"),
  fc.string({ unit: "grapheme", maxLength: 12 })
);

const visit = fc.record({
  place: fc.constantFrom("t1", "t2", "t3", "h1", "c1", "temple", "other"),
  // Few dates, so that ties are common. Samoa skipped the last.
  date: fc.constantFrom("1974", "1998-06", "1998-06-01", "2011-12-30"),
  title: text,
  notes: text,
  starred: fc.boolean(),
  minutesServed: fc.nat(1440),
  ordinances: fc.record({ baptism: fc.nat(90), sealing: fc.nat(3) }),
  photo: fc.option(fc.constantFrom("PK\x07\x08 in a photo", "\0\xff")),
});

export const anyJournal = fc.record({
  visits: fc.array(visit, { minLength: 2, maxLength: 25 }),
  goals: fc.array(
    fc.record({ year: fc.constantFrom(1998, 2011), type: fc.constantFrom("visits", "sealing"), target: fc.integer({ min: 1, max: 999 }) })
  ),
  deleted: fc.nat(),
});

const toUuid = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;

export async function enterJournal({ visits, goals, deleted }) {
  const app = await emptyJournal();
  for (const [index, { place, photo, ...rest }] of visits.entries()) {
    // One of these has a catalogue place's very name.
    const placeId = place.length > 2 ? await app.saveOwnPlace({ name: "Place t1", category: place }) : place;
    const unlocked = await app.save({ ...rest, id: toUuid(index), place: placeId, photo: photo && (await addPhoto(app, photo)) });
    if (rest.starred) await app.acknowledgeUnlocks(unlocked);
  }
  await app.deleteVisit(toUuid(deleted % visits.length));
  for (const goal of goals) await app.setGoal(goal);
  for (const { id } of (await app.read(app.selectAllGoals)).slice(-1)) await app.setPrimaryGoal(id);
  return app;
}
