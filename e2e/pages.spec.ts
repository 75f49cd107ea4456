import { expect, LOGAN, MANTI, test, yearlyVisits } from "./support/app";

const withSlip = (visit) => ({ ...visit, notes: "Grandmaa came" });

test("a page that an edit takes out of the search stays until it is turned, and no page is skipped", async ({ app, page }) => {
  await app.seed(yearlyVisits(3).map(withSlip), "/visits");
  await app.fill({ "Search visits": "grandmaa" });
  await expect(page.getByTestId("visit-count")).toHaveText("3 visits found");
  await app.tap("Read");
  await app.tap("Next");

  async function correct(year) {
    await expect(app.rows("visit-page")).toContainText(new RegExp(`${year}.*Grandmaa came`));
    await app.tap("Edit");
    await app.fill({ Notes: "Grandma came" });
    await app.save();
    await expect(app.text("No longer a match")).toBeVisible();
    await expect(app.rows("visit-page")).toContainText(new RegExp(`${year}.*Grandma came`));
  }

  await correct(2002);
  await app.tap("Next");
  await expect(app.text("2 of 2")).toBeVisible();
  await correct(2001);
  await expect(app.button("Next")).toBeDisabled();
  await app.tap("Previous");
  await correct(2003);
  await expect(app.button("Next")).toBeDisabled();
  await expect(app.button("Previous")).toBeDisabled();
});

test("Read starts at the first row that is mostly in view", async ({ app }) => {
  await app.seed(
    Array.from({ length: 20 }, (_, index) => ({ place: LOGAN, date: `2010-01-${10 + index}` })),
    "/visits"
  );
  for (const [hiddenShare, day] of [
    [0.2, 26],
    [0.8, 25],
    [1.02, 25],
  ]) {
    await app.visit("26 January").evaluate(async (row, share) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
      list.scrollTop += row.getBoundingClientRect().top - list.getBoundingClientRect().top + share * row.offsetHeight;
      await new Promise((resolve) => list.addEventListener("scrollend", resolve));
    }, hiddenShare);
    await app.tap("Read");
    await expect(app.rows("visit-page")).toContainText(`${day} January`);
    await app.tap("Back");
  }
});

test("the form leads to its visit's page, asks about unsaved changes first, and leaves no screen behind", async ({ app }) => {
  await app.seed(yearlyVisits(3), "/visits");
  await app.visit("2002").click();
  await app.fill({ Notes: "Unsaved" });
  await app.tap("Read");
  await app.finishSheet(app.button("Discard changes"));
  await expect(app.rows("visit-page")).toContainText("1 March 2002");
  await app.tap("Next");
  await app.tap("Edit");
  await app.tap("Read");
  await expect(app.rows("visit-page")).toContainText("1 March 2001");
  await app.tap("Back");
  await expect(app.rows("visit-row")).toHaveCount(3);
});

test("On this day reaches every visit of this day in earlier years, and no other", async ({ app }) => {
  const dates = ["2027-01-06", "2020-01-06", "2020-01-06", "2015-01-07", "2015-01", "1999-01-06"];
  await app.seed(dates.map((date, index) => ({ place: index % 2 ? MANTI : LOGAN, date })));
  await app.tap("Read this day’s 3 visits");
  await expect(app.rows("visit-page")).toContainText(/6 January 2020Logan/);
  await app.tap("Next");
  await expect(app.rows("visit-page")).toContainText(/6 January 2020Manti/);
  await app.tap("Next");
  await expect(app.rows("visit-page")).toContainText("6 January 1999");
  await expect(app.text("3 of 3")).toBeVisible();
});
