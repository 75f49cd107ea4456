import { editDatabase, editDatabaseFile } from "../scripts/browserStorage";
import { expect, MANTI, test, yearlyVisits } from "./support/app";
import { choosePhoto, storedPhotos } from "./support/photos";

async function damageFirstPageOf(page, table, bytesFromEnd = undefined) {
  const query = `SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = '${table}'`;
  const [number, size] = await editDatabase(page, (database) => database.exec(query)[0].values[0]);
  await editDatabaseFile(page, (bytes) => bytes.fill(0, number * size - (bytesFromEnd ?? size), number * size));
}

/** Runs in the page. */
const readRescueCopy = () =>
  new Promise((resolve) => {
    const opening = indexedDB.open("temple-visit-tracker-rescue");
    opening.onsuccess = () => {
      const reading = opening.result.transaction("files").objectStore("files").get("journal.json");
      reading.onsuccess = () => resolve(reading.result ?? "");
    };
  });

async function recordThenDestroyFile(app, page) {
  await app.open(`/record?place=${MANTI}`);
  await app.fill({ Notes: "Before the damage" });
  await choosePhoto(page, 400);
  await app.save();
  await app.dismissCard();
  await expect.poll(() => page.evaluate(readRescueCopy)).toContain("Before the damage");
  await editDatabaseFile(page, (bytes) => bytes.fill(7));
  await app.open();
}

async function startEmpty(app) {
  await app.tap("Use a backup instead");
  await app.finishSheet(app.button("Start empty"));
  await app.tab("settings");
}

async function eraseSetAside(app) {
  await app.tap("Erase");
  await app.finishSheet(app.button("Erase for good"));
  await expect(app.heading("Journals set aside")).toHaveCount(0);
}

for (const table of ["catalogue", "places", "quotes"]) {
  test(`a destroyed page of ${table} locks no visit away`, async ({ app, page }) => {
    await app.seed(yearlyVisits(3));
    await damageFirstPageOf(page, table);
    await app.open("/visits");
    await expect(app.text(/3 visits can still be read/)).toBeVisible();
    await app.expectAccessible();
    await app.tap("Rebuild my journal");
    await app.tab("visits");
    await expect(app.rows("visit-row")).toHaveText(Array(3).fill(/Logan Utah Temple/));
  });
}

test("damage that SQLite reads past leads to the offer too, and to every visit", async ({ app, page }) => {
  await app.seed(yearlyVisits(9));
  await expect.poll(() => page.evaluate(readRescueCopy)).toContain('"v1"');
  await damageFirstPageOf(page, "visits", 512);
  await app.open("/visits");
  await expect(app.text(/9 visits can be recovered/)).toBeVisible();
  await app.tap("Rebuild my journal");
  await app.tab("settings");
  await expect(app.figure("Visits in it: 9")).toBeVisible();
  await expect(app.figure("Not in your journal: 0")).toBeVisible();
});

test("a file that is no database at all is rebuilt from the app's own copy, with its photos", async ({ app, page }) => {
  await recordThenDestroyFile(app, page);
  await expect(app.text(/its own copy, with 1 visit, on 6 January 2027/)).toBeVisible();
  await app.tap("Rebuild my journal");
  await app.tab("settings");
  await eraseSetAside(app);
  await app.tab("visits");
  await app.rows("visit-row").click();
  await expect(page.getByAltText("Your photo of this visit")).toBeVisible();
});

test("after starting empty and recording a visit, the old journal is brought back from its damaged file", async ({ app, page }) => {
  await app.seed(yearlyVisits(3));
  await damageFirstPageOf(page, "catalogue");
  await app.open();
  await startEmpty(app);
  await app.open("/visits");
  await app.record("Manti Utah Temple", { Notes: "After the damage" });
  await app.dismissCard();
  await app.tab("settings");
  await expect(app.figure("Not in your journal: 3")).toBeVisible();
  await app.expectAccessible();
  await app.tap("Bring back");
  await expect(app.figure("Not in your journal: 0")).toBeVisible();
  await app.open("/visits");
  await expect(app.rows("visit-row")).toHaveCount(4);
});

test("after starting empty, no warning returns, and the old journal is erased with its photo", async ({ app, page }) => {
  await recordThenDestroyFile(app, page);
  await startEmpty(app);
  await app.open("/settings");
  await expect(app.figure("Not in your journal: 1")).toBeVisible();
  expect(await storedPhotos(page)).not.toEqual([]);
  await eraseSetAside(app);
  expect(await storedPhotos(page)).toEqual([]);
});
