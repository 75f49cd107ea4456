import { expect, LOGAN, MANTI, placesIn, test, yearlyVisits } from "./support/app";

test("check 1: a fresh install shows nothing visited, the true totals, and no visits", async ({ app }) => {
  await app.open();
  for (const label of [
    `Temples: 0 / ${placesIn("temple").length}`,
    `Historical sites: 0 / ${placesIn("historic").length}`,
    `Visitors’ centers: 0 / ${placesIn("visitors_center").length}`,
  ])
    await expect(app.figure(label)).toBeVisible();
  await app.tab("visits");
  await expect(app.heading("No visits yet")).toBeVisible();
  await expect(app.button("Record Visit")).toBeVisible();
});

test("check 7: three visits toward a goal of 12 read 3/12 (25%)", async ({ app }) => {
  await app.open();
  await app.tap("Set a goal");
  await app.tap("Add a goal");
  for (const refused of ["0", "1000", "2.5", ""]) {
    await app.fill({ Target: refused });
    await app.tap("Save goal");
    await expect(app.sheet).toContainText("A target is a whole number from 1 to 999.");
  }
  await app.fill({ Target: " 12" });
  await expect(app.sheet).not.toContainText("A target is");
  await app.finishSheet(app.button("Save goal"));
  await app.tap("Back");
  await app.record("Manti Utah Temple");
  await app.dismissCard();
  await app.record("Manti Utah Temple");
  await app.record("Logan Utah Temple");
  await app.tab("summary");
  await expect(app.figure("Temple visits: 3/12 (25%)")).toBeVisible();
  await expect(app.text("3 visits in 2027")).toBeVisible();
  await expect(app.figure(`Temples: 2 / ${placesIn("temple").length}`)).toBeVisible();
});

test("goals are added once per type, changed, made primary and removed", async ({ app, page }) => {
  await app.seed([{ place: MANTI, date: "2027-01-02", ordinances: { sealing: 60 } }], "/goals");
  for (const type of ["Sealings", "Temple visits"]) {
    await app.tap("Add a goal");
    await app.sheet.getByRole("radio", { name: type }).click();
    await app.fill({ Target: 52 });
    await app.finishSheet(app.button("Save goal"));
  }
  const primary = (type) => page.getByTestId(`goal-${type}`).getByRole("radio");
  await expect(app.figure("Sealings: 60/52 (100%)")).toBeVisible();
  await expect(primary("visits")).toBeChecked();
  await primary("sealing").click();
  await expect(primary("visits")).not.toBeChecked();

  await app.tap("Change target for Sealings");
  await expect(app.field("Target")).toHaveValue("52");
  await app.fill({ Target: 90 });
  await app.finishSheet(app.button("Save goal"));
  await expect(app.figure("Sealings: 60/90 (67%)")).toBeVisible();
  await app.tap("Add a goal");
  await expect(app.sheet.getByRole("radio")).toHaveText([/Baptisms/, /Confirmations/, /Initiatories/, /Endowments/]);
  await app.finishSheet(app.button("Close"));

  await app.tap("Remove Sealings");
  await app.finishSheet(app.button("Remove goal"));
  await expect(page.getByTestId("goal-sealing")).toHaveCount(0);
  await expect(primary("visits")).toBeChecked();
});

test("the year picker holds this year and last, the years with visits, and Overall", async ({ app, page }) => {
  await app.seed([
    { place: MANTI, date: "2006-03-11", ordinances: { baptism: 5 } },
    { place: LOGAN, date: "2019-12-31", ordinances: { baptism: 2 } },
  ]);
  await app.tap("Year: 2027");
  await expect(page.getByRole("radio")).toHaveText([/Overall/, /2027/, /2026/, /2019/, /2006/]);
  await app.finishSheet(app.radio("2006"));
  await expect(app.figure("Baptisms: 5")).toBeVisible();
  await expect(app.heading("Goals for 2006")).toBeVisible();
  await app.tap("Year: 2006");
  await app.finishSheet(app.radio("Overall"));
  await expect(app.figure("Baptisms: 7")).toBeVisible();
  await expect(page.getByTestId("year-figure")).toContainText("2temple visits overall7 ordinances");
  await expect(page.getByRole("img", { name: "2006: 1, 2019: 1" })).toBeVisible();
  await expect(app.heading("Goals for 2027")).toBeVisible();
});

test("tapping the quote goes through all 50 without a repeat", async ({ app, page }) => {
  await app.open();
  const quote = page.getByTestId("quote");
  const seen = new Set();
  for (let taps = 0; taps < 50; taps++) {
    const text = await quote.textContent();
    seen.add(text);
    await quote.click();
    await expect(quote).not.toHaveText(text);
  }
  expect(seen.size).toBe(50);
});

test("last year's goals return in one tap, say what remains, and have their moment when met", async ({ app, page }) => {
  await app.seed([{ place: MANTI, date: "2027-01-02" }], "/goals?year=2026");
  await app.tap("Add a goal");
  await app.fill({ Target: 2 });
  await app.finishSheet(app.button("Save goal"));
  await app.tap("Back");
  await app.tap("Use my 2026 goals again");
  await expect(app.text("1 to go")).toBeVisible();
  await app.tap("Manti again");
  await app.save();
  await expect(page.getByTestId("goal-card")).toContainText(/You met your goal.*2 temple visits in 2027/);
});

test("a year with no visit yet recalls the whole journal", async ({ app, page }) => {
  await app.seed(yearlyVisits(12));
  await expect(page.getByTestId("year-figure")).toContainText("12 visits in all, since 2001");
  await expect(app.button("Restore or import")).toHaveCount(0);
});

test("a save uncovers Summary with the visit already counted", async ({ app, page }) => {
  await app.seed([{ place: MANTI, date: "2027-01-02" }]);
  await app.tap(/^Manti.* again/);
  await expect(app.rows("year-figure")).toHaveCount(0);
  const firstSeen = page.getByTestId("year-figure").evaluate(async (figure) => {
    while (!figure.checkVisibility({ visibilityProperty: true })) await new Promise(requestAnimationFrame);
    return figure.textContent;
  });
  await app.save();
  expect(await firstSeen).toMatch(/^2temple visits/);
});
