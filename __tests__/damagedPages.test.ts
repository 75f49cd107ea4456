// Damages each page of a real database file in turn.
import { storage } from "expo-file-system";
import { generateLifetime } from "../scripts/sampleJournal";
import { addPhoto, wholeJournal } from "./support/files";
import { entry, eraseDevice, freezeClock, rowsOf } from "./support/journal";
import { damagePage, DAMAGES, PAGE_BYTES, readCopy, readDatabaseFile, reopen } from "./support/rescue";

const mockPlaces = ["t1", "t2", "t3", "t4", "t5", "h1"].map((id) => entry(id));

// The real catalogue would add a hundred pages of one kind, and most of the time.
jest.mock("../assets/data/catalogue.json", () => ({ version: "small", places: mockPlaces }));

// Each page starts the app anew, which need not load this library anew.
jest.mock("zod", () => (globalThis.loadedZod ??= jest.requireActual("zod")));

let file, files, copied, current, rootPages;

beforeAll(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  freezeClock("2027-01-06T10:00:00Z");
  await eraseDevice();
  const app = await reopen();
  await app.openJournal();
  const visits = generateLifetime(60, { places: mockPlaces, mostOrdinances: 3, mostHours: 2 }).map((visit, index) => ({
    ...visit,
    id: `v${index}`,
  }));
  await app.acknowledgeUnlocks(await app.save(...visits));
  const place = await app.saveOwnPlace({ name: "The old ward house", category: "other" });
  await app.save({ id: "long", place, notes: "祖母の名前".repeat(400), photo: await addPhoto(app, "a photo") });
  await app.save({ id: "slip", place: "t1", ordinances: { sealing: 900 } });
  await app.deleteVisit("slip");
  await app.setGoal({ year: 2026, type: "visits", target: 12 });
  await app.updateRescueCopy();
  copied = await wholeJournal(app);

  freezeClock("2027-01-06T11:00:00Z");
  await app.save({ ...visits[3], notes: "Rewritten since the copy" }, { id: "new", place: "t2", notes: "Added since the copy" });
  await app.deleteVisit("v30");
  current = await wholeJournal(app);
  rootPages = Object.fromEntries(rowsOf("sqlite_schema").map(([, name, , page]) => [name, page]));
  [file, files] = [readDatabaseFile(), [...storage.files]];
});

const findVisit = ({ visits }, id) => visits.find((visit) => visit.id === id);

test.each(Object.keys(DAMAGES))("any one page, %s, never harms the copy and leads to a whole journal", async (kind) => {
  const pages = file.length / PAGE_BYTES;
  let offers = 0;
  for (let page = 1; page <= pages; page++) {
    await eraseDevice();
    for (const [uri, content] of files) storage.files.set(uri, content);
    const goodCopy = readCopy();
    const app = await reopen(damagePage(file, page, DAMAGES[kind]));
    if (await app.launch()) {
      offers++;
      expect({ page, copy: readCopy() }).toEqual({ page, copy: goodCopy });
      await app.rebuild();
      expect({ page, offeredAgain: await app.launch() }).toEqual({ page, offeredAgain: false });
    }

    // What was done since the copy is on one page only. If that page, or the way to it, is hit, the visit may be as the copy had it.
    const content = file.subarray((page - 1) * PAGE_BYTES, page * PAGE_BYTES);
    const journal = await wholeJournal(app);
    const isOnPage = { v3: content.includes("Rewritten since"), new: content.includes("Added since"), v30: page === rootPages.changeLog };
    const leadsToVisits = page === 1 || page === rootPages.visits || content.includes("CREATE ");
    const atRisk = Object.keys(isOnPage).filter((id) => isOnPage[id] || leadsToVisits);
    const setBack = atRisk.filter((id) => JSON.stringify(findVisit(journal, id)) !== JSON.stringify(findVisit(current, id)));
    const ids = new Set([...copied.visits, ...current.visits].map(({ id }) => id));
    const visits = [...ids].flatMap((id) => findVisit(setBack.includes(id) ? copied : current, id) ?? []);
    const achievements =
      setBack.length > 0
        ? expect.arrayContaining(copied.achievements.map(({ id }) => expect.objectContaining({ id })))
        : current.achievements;
    expect({ page, ...journal }).toEqual({ page, ...current, visits, achievements });
    expect({ page, visits: JSON.parse(readCopy()).visits }).toEqual({ page, visits: (await app.takeSnapshot()).visits });
  }
  expect(offers).toBeGreaterThan(pages / 4);
});
