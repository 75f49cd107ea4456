import { editDatabase } from "../scripts/browserStorage";
import { insertVisits } from "../scripts/sampleJournal";
import { expect, LOGAN, MANTI, placesIn, test, yearlyVisits } from "./support/app";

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
  await expect(app.button(/^Manti.*10 temple visits/)).toBeVisible();

  await openAchievements(app);
  await expect(app.heading("2 of 13 reached")).toBeVisible();
  await expect(page.getByTestId("tile-visits-25")).toContainText("Next · 10 of 25");
  await expect(page.getByTestId("tile-visits-10")).toContainText(/6 January 2027.*Manti Utah Temple/);
  await page.getByTestId("tile-visits-10").click();
  await expect(app.text("With Ruth.")).toBeVisible();
  await expect(app.button("Reset achievement")).toHaveCount(0);
  await app.tap("Open this visit");
  await expect(app.heading("Reached with this visit")).toBeVisible();
  await app.tap("Back");
  await app.tap("Open this place");
  await expect(app.heading("Reached here")).toBeVisible();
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
  await expect(app.figure("Endowments: 0")).toBeVisible();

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
  await expect(page.getByTestId("timeline")).toContainText(/First temple visit1 June 1999 · Manti.*10 temple visits1 March 2009 · Logan/);
});

test("an edit unlocks at the old visit where the total crosses, and reads as a memory", async ({ app }) => {
  const later = { id: "b", place: MANTI, date: "2006-03-11", ordinances: { sealing: 50 } };
  await app.seed([{ id: "a", place: LOGAN, date: "2005-01-01" }, later], "/visits");
  await app.button(/^Logan/).click();
  await app.fill({ Baptisms: 60 });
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
    await app.record("Manti Utah Temple", { Baptisms: 500 });
    await expect(app.card.getByRole("heading")).toHaveText("4 achievements");
  });

  test("the card holds six unlocks within the screen, with each one reachable", async ({ app, page }) => {
    const visits = placesIn("temple")
      .slice(0, 10)
      .map(({ id }) => ({ place: id, date: "2010-01-01", ordinances: { baptism: 50 } }));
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
      "100 ordinances",
      "500 ordinances",
    ]) {
      await app.text(title, app.card).scrollIntoViewIfNeeded();
      await expect(app.text(title, app.card)).toBeInViewport();
    }
    await app.expectAccessible();
    await app.button(/^View/, app.card).click();
    await expect(page.getByText("6 of 13 reached")).toBeVisible();
  });
});
