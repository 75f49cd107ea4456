import { storage } from "expo-file-system";
import { disk, replaceFile } from "expo-sqlite";
import { readdirSync } from "node:fs";
import { toVisit } from "../../scripts/sampleJournal";
import { asPerson, getFirstPersonId } from "./asPerson";

export const entry = (id, overrides = {}) => ({
  id,
  name: `Place ${id}`,
  category: { t: "temple", h: "historic", c: "visitors_center" }[id[0]],
  status: "operating",
  lat: 40,
  lon: -111,
  city: "Provo",
  country: "United States",
  updatedAt: "2025-01-10T00:00:00Z",
  ...overrides,
});

const numbered = (letter, count) => Array.from({ length: count }, (_, index) => entry(`${letter}${index + 1}`));

/** The places of the achievement cases. */
export const casePlaces = () => [
  ...numbered("t", 200).map((temple, index) => (index < 30 ? temple : { ...temple, country: `Country ${Math.floor(index / 5)}` })),
  ...numbered("h", 100),
  ...numbered("c", 20),
];

/** The app's own modules as a new process would load them, over whatever is on the disk. */
export function restart(beforeLoading = () => undefined) {
  jest.resetModules();
  beforeLoading();
  const modulesIn = (folder) =>
    readdirSync(`lib/${folder}`, { recursive: true }).flatMap((file) => (/^[^.]+\.ts$/.test(file) ? `@/${folder}/${file}` : []));
  const models = ["places/catalogueSchema", "errors", "achievements/status", "visits/ordinances", "visits/visit", "visits/visitList"].map(
    (name) => `@/models/${name}`
  );
  const app = Object.assign({}, ...[...modulesIn("journal"), ...modulesIn("db"), ...models].map((name) => jest.requireActual(name)));
  const modules = { ...app, publish: (places, version = "test") => app.applyCatalogue(app.parseCatalogue({ version, places }), "feed") };
  return { ...asPerson(modules, getFirstPersonId), as: (personId) => asPerson(modules, () => personId) };
}

export async function eraseDevice(databaseBytes = undefined) {
  await replaceFile(databaseBytes);
  globalThis.asyncItems?.clear();
  storage.files.clear();
  storage.folders.clear();
  Object.assign(storage, { full: false, nearlyFull: null, pickedFolder: null, document: "file:///documents" });
}

export async function emptyJournal(places = casePlaces()) {
  await eraseDevice();
  const app = restart();
  await app.publish(places);
  return app;
}

/** The achievements in the shape of the cases' `expect`. */
export async function outcomeOf(app) {
  const achievements = await app.achievements();
  return {
    unlocked: Object.fromEntries(
      achievements.filter(app.isUnlocked).map(({ id, unlock }) => [id, { date: unlock.date, place: unlock.placeId, visit: unlock.visitId }])
    ),
    progress: Object.fromEntries(achievements.filter(({ progress }) => progress > 0).map(({ metric, progress }) => [metric, progress])),
  };
}

const fromCase = ({ minutes = 0, ...visit }) => ({ ...visit, minutesServed: minutes });

async function importAtOnce(app, visits) {
  const personId = app.getPersonId();
  const records = visits.map((visit) => ({ ...app.startRecord(visit, new Date().toISOString()), personId }));
  const people = (await app.read(app.selectPeople)).filter(({ id }) => id === personId);
  return (await app.mergeSnapshot({ people, visits: records, goals: [], achievements: [], places: [], placeAliases: {} })).unlocked;
}

/** Plays one step of the cases' format. Returns what it newly unlocks. */
export function play(app, step, places) {
  if (step.save ?? step.edit) return app.save(fromCase(step.save ?? step.edit));
  if (step.import) return importAtOnce(app, step.import.map(fromCase).map(toVisit));
  if (step.delete) return app.deleteVisit(step.delete).then(() => []);
  if (!step.recategorise) throw new Error(`Unknown step: ${JSON.stringify(step)}`);
  places.find(({ id }) => id === step.recategorise.place).category = step.recategorise.category;
  return app.publish(places);
}

export const rowsOf = (table) => disk.database.exec(`SELECT * FROM ${table} ORDER BY 1`)[0]?.values ?? [];

export const everythingStored = () => ({
  tables: ["sqlite_schema", "pragma_user_version", "places", "catalogue", "visits", "achievements", "goals"].map(rowsOf),
  files: [...storage.files].filter(([uri]) => uri.includes("/photos/")).sort(),
});

/** Fails each statement of `action` in turn, up to `lastStatement`, checking that nothing changed, until it runs through. Returns how many it failed. */
export async function failEveryStatement(action, lastStatement = "COMMIT") {
  const before = everythingStored();
  for (let failures = 0; ; failures++) {
    let seen = 0;
    disk.beforeStatement = (source) => {
      if (seen++ === failures) throw new Error("injected failure");
      if (source === lastStatement) disk.beforeStatement = null;
    };
    const error = await action().then(
      () => null,
      (caught) => caught
    );
    disk.beforeStatement = null;
    if (seen <= failures) {
      expect(error).toBeNull();
      return failures;
    }
    expect(error?.message).toBe("injected failure");
    expect(everythingStored()).toEqual(before);
  }
}

export const freezeClock = (moment) => jest.useFakeTimers({ now: new Date(moment), doNotFake: ["nextTick", "setImmediate", "setTimeout"] });
