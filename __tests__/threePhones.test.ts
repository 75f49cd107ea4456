// Three phones with wrong clocks type, edit, and pass backups and spreadsheets in any order, with every question left alone.
import * as fc from "fast-check";
import { freezeClock } from "./support/journal";
import { newPhone } from "./support/severalPhones";

const YEAR_MS = 365 * 86_400_000;
const ACTIONS = [
  "type",
  "write",
  "rewrite",
  "title",
  "count",
  "move",
  "star",
  "photo",
  "rename",
  "backUp",
  "export",
  "take",
  "take",
  "take",
];

const anyHistory = fc.array(
  fc.record({ phone: fc.nat(2), action: fc.constantFrom(...ACTIONS), pick: fc.nat(1000), yearsOff: fc.integer({ min: -3, max: 3 }) }),
  { minLength: 30, maxLength: 60 }
);

/** Its hours tell a visit apart, since no step changes them. */
const OTHER_APP = "Date,Place,Hours,Notes\n2020-01-01,Place t1,20,first\n2020-01-01,Place t1,21,\n2020-01-02,The farm,22,second";

const listWords = ({ title, notes }) => `${title} ${notes}`.match(/[a-z]+\d*/g) ?? [];

async function play(phones, history) {
  const files = [OTHER_APP];
  /** By each word that was written and that no user has removed, its visit's minutes. */
  const standing = new Map();

  for (const [step, { phone: index, action, pick, yearsOff }] of history.entries()) {
    freezeClock(Date.UTC(2027, 0, 1, 0, step) + yearsOff * YEAR_MS);
    const phone = phones[index];
    const { visits, places } = await phone.journal();
    const visit = visits[pick % visits.length];
    const word = `word${step}`;
    const edit = (change) => phone.edit(visit.id, change);

    if (action === "backUp") files.push(await phone.backUp());
    else if (action === "take") {
      await phone.take(files.at(-1 - (pick % files.length)));
      const after = await phone.visits();
      expect(after.flatMap(listWords)).toEqual(expect.arrayContaining(visits.flatMap(listWords).filter((one) => standing.has(one))));
      expect(new Set(after.map(({ minutesServed }) => minutesServed)).size).toBe(after.length);
    } else if (action === "type" || !visit) {
      const place = pick % 3 ? `t${pick % 3}` : await phone.saveOwnPlace({ name: `Room ${pick % 2}`, category: "temple" });
      await phone.save({ place, notes: word, minutesServed: step + 1 });
      standing.set(word, step + 1);
    } else if (action === "export") files.push(await phone.exportCsv());
    else if (action === "count") await edit({ ordinances: { ...visit.ordinances, baptism: pick % 3 } });
    else if (action === "move") await edit(pick % 2 ? { date: `202${pick % 3}` } : { placeId: `t${1 + (pick % 3)}` });
    else if (action === "star") await edit({ starred: !visit.starred });
    else if (action === "photo") await edit({ photo: visit.photo && pick % 2 ? null : await phone.newPhoto(word) });
    else if (action === "rename") {
      for (const place of places.filter(({ own }) => own).slice(0, 1)) await phone.saveOwnPlace({ ...place, name: word });
    } else {
      const change = action === "title" ? { title: word } : { notes: action === "write" ? `${visit.notes} ${word}` : word };
      await edit(change);
      for (const old of listWords(visit)) if (!listWords({ ...visit, ...change }).includes(old)) standing.delete(old);
      standing.set(word, visit.minutesServed);
    }
  }
  return standing;
}

async function describeJournal(phone) {
  const { visits, places } = await phone.journal();
  return visits
    .map(({ id, edits, sourceIds, createdAt, editedAt, placeId, ...shown }) => ({
      ...shown,
      place: places.find((one) => one.id === placeId).name,
    }))
    .sort((one, other) => one.minutesServed - other.minutesServed);
}

afterEach(() => jest.useRealTimers());

test("no history loses a word or doubles a visit, and passing backups round makes the journals one", async () => {
  const phones = [await newPhone(), await newPhone(), await newPhone()];
  const property = fc.asyncProperty(anyHistory, async (history) => {
    for (const phone of phones) {
      for (const { id } of await phone.visits()) await phone.deleteVisit(id);
      await phone.commit({ kind: "all" }, (sql) =>
        sql.exec("DELETE FROM achievements; DELETE FROM places WHERE own; DELETE FROM placeAliases")
      );
    }
    const standing = await play(phones, history);
    for (const [from, to] of [
      [0, 1],
      [1, 2],
      [2, 0],
      [0, 1],
    ]) {
      const backup = await phones[from].backUp();
      await phones[to].take(backup);
    }

    const journal = await describeJournal(phones[0]);
    for (const phone of phones.slice(1)) expect(await describeJournal(phone)).toEqual(journal);
    expect(new Set(journal.map(({ minutesServed }) => minutesServed)).size).toBe(journal.length);
    for (const [word, minutes] of standing)
      expect(listWords(journal.find(({ minutesServed }) => minutesServed === minutes))).toContain(word);
  });
  await fc.assert(property, { seed: 1893, numRuns: 12, endOnFailure: true });
});
