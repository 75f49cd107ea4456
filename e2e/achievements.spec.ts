import { readFileSync } from "node:fs";
import { editDatabase, editDatabaseFile } from "../scripts/browserStorage";
import { insertVisits } from "../scripts/sampleJournal";
import { expect, LOGAN, MANTI, placesIn, test, yearlyVisits } from "./support/app";
import { downloadBy } from "./support/files";

async function openAchievements(app) {
  await app.tab("summary");
  await app.tap("See all achievements");
}

test("check 8: the 10th temple visit is announced, and listed with its place", async ({ app, page }) => {
  await app.seed(yearlyVisits(9));
  await expect(app.button(/Next 10 temple visits 9 of 10/)).toBeVisible();
  await app.record("Manti Utah Temple", { Notes: "With Ruth." });
  await expect(app.card).toContainText(/10 temple visits.*Manti Utah Temple/);
  await expect(app.card).not.toContainText("First temple visit");
  await expect(app.visit(/Manti.*10 temple visits/)).toBeVisible();

  await openAchievements(app);
  await expect(app.heading("2 reached")).toBeVisible();
  await expect(page.getByTestId("tile-visits-25")).toContainText("Next · 10 of 25");
  await expect(page.getByTestId("tile-visits-10")).toContainText(/6 January 2027.*Manti Utah Temple/);
  await page.getByTestId("tile-visits-10").click();
  await expect(app.text("With Ruth.")).toBeVisible();
  await expect(app.button("Reset achievement")).toHaveCount(0);
  await app.tap("Open this visit");
  await expect(app.heading("Reached with this visit")).toBeVisible();
  await app.tap("Back");
  await app.tap("Open this place");
  await app.tap(/achievements? reached here/);
  await expect(app.sheet).toContainText("10 temple visits");
});

test("check 12: a delete lowers the counts and keeps the achievement, which can then be reset and earned again", async ({ app, page }) => {
  await app.open();
  await app.record("Manti Utah Temple", { Endowments: 2 });
  await app.dismissCard();
  await app.rows("visit-row").click();
  await app.tap("Delete visit");
  await expect(app.sheet).toContainText("achievements stay unlocked");
  await app.finishSheet(app.button("Keep visit"));
  await app.deleteOpenVisit();
  await expect(app.heading("No visits yet")).toBeVisible();
  await app.button("Dismiss", app.offer).click();
  await app.tab("summary");
  await expect(app.figure(`Temples: 0 / ${placesIn("temple").length}`)).toBeVisible();
  await expect(app.text(/0\sendowments/)).toBeVisible();

  await expect(app.button(/^Latest/)).toHaveCount(0);
  await app.tap("See all achievements");
  await app.button(/First temple visit Kept · 6 January 2027 Manti Utah Temple/).click();
  await expect(app.heading("Kept for you")).toBeVisible();
  await expect(app.button("Open this visit")).toHaveCount(0);
  await app.expectAccessible();
  await app.tap("Reset achievement");
  await app.finishSheet(app.button("Reset"));
  await expect(app.text("1 temple visit to go")).toBeVisible();

  await app.tap("Record Visit");
  await app.pickPlace("logan", "Logan Utah Temple");
  await app.save();
  await expect(app.card).toContainText(/First temple visit.*Logan/);
  await expect(page.getByText("The visit that reached it")).toBeVisible();
});

test("a back-dated visit moves achievements without announcing them again", async ({ app, page }) => {
  await app.seed(yearlyVisits(10));
  await app.record("Manti Utah Temple", { Date: "1999-06-01" });
  await expect(app.text("Saved: Manti Utah Temple, 1 June 1999")).toBeVisible();
  await expect(app.card).toHaveCount(0);
  await openAchievements(app);
  await app.radio("Timeline").click();
  await expect(app.button(/First temple visit 1 June 1999 · Manti/)).toBeVisible();
  await expect(app.button(/10 temple visits 1 March 2009 · Logan/)).toBeVisible();
});

test("an edit unlocks at the old visit where the total crosses, and reads as a memory", async ({ app }) => {
  const later = { id: "b", place: MANTI, date: "2006-03-11", ordinances: { sealing: 50, baptism: 45 } };
  await app.seed([{ id: "a", place: LOGAN, date: "2005-01-01" }, later], "/visits");
  await app.visit("Logan").click();
  await app.fill({ Sealings: 9 });
  await app.save();
  await expect(app.card).toContainText("Your 100th ordinance was on 11 March 2006 at Manti Utah Temple.");
  await app.button(/^View/, app.card).click();
  await expect(app.heading("100 ordinances")).toBeVisible();
  await expect(app.card).toHaveCount(0);
});

test("an unlock is shown again after a restart until it is dismissed, or read and left", async ({ app, page }) => {
  await app.open();
  await app.record("Manti Utah Temple");
  await expect(app.card).toBeVisible();
  await page.reload();
  await expect(app.card).toContainText("First temple visit");

  await page.waitForTimeout(2500);
  await app.tab("summary");
  await expect(app.card).toHaveCount(0);
  await app.record("Logan Utah Temple", { Baptisms: 100 });
  await expect(app.card).toContainText("100 ordinances");
  await page.reload();
  await expect(app.card).toContainText("100 ordinances");
  await expect(app.card).not.toContainText("First temple visit");
});

test("the card steps aside for a sheet and comes back", async ({ app }) => {
  await app.open();
  await app.tap("Record Visit");
  await app.pickPlace("manti", "Manti Utah Temple");
  await app.save();
  await expect(app.card).toBeVisible();
  await app.tap("Year: 2027");
  await expect(app.card).toHaveCount(0);
  await app.finishSheet(app.radio("Overall"));
  await expect(app.card).toBeVisible();
});

test.describe("on a small phone at 200% text", () => {
  test.use({ viewport: { width: 320, height: 568 }, textScale: 2 });

  test("one save's several unlocks share one card", async ({ app }) => {
    const nine = placesIn("temple").slice(0, 9);
    await app.seed(nine.map(({ id }, index) => ({ place: id, date: `2010-01-0${index + 1}` })));
    await app.record("Manti Utah Temple", { Baptisms: 10 });
    await expect(app.card.getByRole("heading")).toHaveText("3 achievements");
    await expect(app.button("View all 3")).toBeInViewport({ ratio: 1 });
  });

  test("the card holds six unlocks within the screen, with each one reachable", async ({ app, page }) => {
    const visits = placesIn("temple")
      .filter(({ region }) => region === "Utah")
      .slice(0, 10)
      .map(({ id }) => ({ place: id, date: "2010-01-01", ordinances: { baptism: 5 } }));
    await app.open();
    await editDatabase(page, (database) => insertVisits(database, visits));
    await app.open();
    await expect(app.card.getByRole("heading")).toHaveText("6 achievements");
    await expect(app.card).toBeInViewport({ ratio: 1 });
    for (const title of [
      "First temple visit",
      "10 temple visits",
      "5 different temples",
      "10 different temples",
      "50 baptisms",
      "10 baptisms",
    ]) {
      await app.text(title, app.card).scrollIntoViewIfNeeded();
      await expect(app.text(title, app.card)).toBeInViewport();
    }
    await app.expectAccessible();
    await app.button(/^View/, app.card).click();
    await expect(page.getByText("6 reached")).toBeVisible();
  });
});

test("a journal from 1.0.0 gets its new achievements at their old visits, on one card", async ({ app, page }) => {
  await app.open();
  await editDatabaseFile(page, () => readFileSync("__tests__/fixtures/release-1/journal.db"));
  await editDatabase(page, (database) =>
    database.run(`
      PRAGMA journal_mode = DELETE;
      INSERT INTO visits (id, placeId, category, date, baptism, confirmation, initiatory, endowment, sealing, createdAt, notes)
      VALUES ('old', 't1', 'temple', '2008-02-02', 260, 100, 0, 0, 0, '2026-01-01T00:00:00.000Z', 'With Zoë')`)
  );
  await app.open();
  await app.button("Dismiss", app.offer.filter({ hasText: "no longer in the catalogue" })).click();
  await expect(app.card.getByRole("heading")).toHaveText("7 achievements");
  await expect(app.card).toContainText("Your 250th baptism was on 2 February 2008");
  await expect(app.card).not.toContainText("10 baptisms");
  await app.dismissCard();
  await app.tab("visits");
  await app.fill({ "Search visits": "zoe" });
  await expect(app.rows("visit-row")).toHaveText([/With Zoë/]);
});

test("a year with a visit in every month has its own award, which can be shared without the notes", async ({ app, page }) => {
  const months = ["01", "02", "03", "04", "05", "07", "08", "09", "10", "11", "12"];
  await app.seed(months.map((month) => ({ place: LOGAN, date: `2019-${month}-10`, notes: "Private", starred: month === "01" })));
  await app.record("Manti Utah Temple", { Date: "2019-06-01" });
  await expect(app.card).toContainText("Every month of 2019Completed on 10 December 2019 at Logan Utah Temple.");
  await app.tap("View");
  await app.tap("Share");
  await expect(page.getByTestId("picture")).toHaveText("2019Every month of 201910 December 2019Logan Utah Temple");
  expect(readFileSync(await downloadBy(app, page, "Download picture")).toString("latin1", 1, 4)).toBe("PNG");

  await app.open("/achievements");
  await expect(page.getByTestId("tile-visits-50")).toHaveCount(0);
  await app.tap(/^Temple visits: \d+ more/);
  await expect(await app.scrollTo(page.getByTestId("tile-visits-2000"), "grid")).toContainText("12 of 2,000");
  await app.button("Show other achievements").scrollIntoViewIfNeeded();
  await expect(app.heading("Sealings")).toHaveCount(0);
  await app.tap("Show other achievements");
  await app.scrollTo(app.heading("Sealings"), "grid");
  await app.radio("Timeline").click();
  await expect(app.button(/^10 January 2019 Starred Logan/)).toBeVisible();
});

test("a yearly award's page outlasts its reset, and the other kept achievements are reset together", async ({ app, page }) => {
  const months = Array.from({ length: 11 }, (_, index) => ({ place: LOGAN, date: `2019-${String(index + 1).padStart(2, "0")}-10` }));
  await app.seed([...months, { place: MANTI, date: "2019-12-10", ordinances: { sealing: 100 } }], "/visits");
  await app.visit("Manti").click();
  await app.deleteOpenVisit();
  await app.button("Dismiss", app.offer).click();
  await openAchievements(app);
  await expect(app.heading("5 kept for you")).toBeVisible();

  await (await app.scrollTo(page.getByTestId("tile-every_month-2019"), "grid")).click();
  await app.tap("Reset achievement");
  await app.finishSheet(app.button("Reset"));
  await expect(app.heading("Every month of a year")).toBeVisible();

  await app.tap("Back");
  await app.tap("Reset 4 achievements");
  await expect(app.sheet).toContainText(/100 ordinances\s10 sealings\s50 sealings\s100 sealings/);
  await app.finishSheet(app.button("Reset"));
  await expect(app.heading("2 reached")).toBeVisible();
  await expect(app.text(/kept/i)).toHaveCount(0);
});
