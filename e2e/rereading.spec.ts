import { generateLifetime } from "../scripts/sampleJournal";
import { expect, LOGAN, MANTI, placesIn, test, yearlyVisits } from "./support/app";
import { choosePhoto } from "./support/photos";

const STORY = `${"A long morning. ".repeat(100)}Then Renée’s wedding lunch.`;
const JOURNAL = [
  ...yearlyVisits(3),
  { place: LOGAN, date: "2010-01-06", notes: "An ordinary day", ordinances: { baptism: 2 } },
  { id: "wedding", place: MANTI, date: "2012-01-06", title: "Family day", starred: true, notes: STORY },
];

test("search covers notes, titles and places in any order, and shows the words however deep they lie", async ({ app, page }) => {
  await app.seed(JOURNAL, "/visits");
  await app.fill({ "Search visits": "LUNCH manti renee's family" });
  await expect(app.rows("visit-row")).toHaveText([/Family day….{1,50}Renée’s wedding lunch\./]);
  await app.fill({ "Search visits": "logan 100%" });
  await expect(app.heading("No visits match")).toBeVisible();
  await app.fill({ "Search visits": "logan" });
  await expect(page.getByTestId("visit-count")).toHaveText("4 visits found");
});

test("filters narrow the list, and Place Details leads to the visits there", async ({ app, page }) => {
  await app.seed(JOURNAL, `/place/${LOGAN}`);
  await app.tap("See your visits here");
  await expect(app.rows("visit-row")).toHaveCount(4);
  await app.tap("Filter");
  await app.radio("Baptisms").click();
  await app.finishSheet(app.button("Show visits"));
  await expect(page.getByTestId("visit-count")).toHaveText("1 visit found");
  await expect(app.rows("active-filter")).toHaveText("Logan Utah Temple · Baptisms");

  await app.tap("Clear filter");
  await app.tap("Filter");
  await page.getByRole("checkbox", { name: "Starred" }).click();
  await app.tap("Choose a place");
  await app.finishSheet(app.button(/^Manti Utah Temple/));
  await expect(app.rows("visit-row")).toHaveText([/Family day/]);
});

test("Read turns the selection into pages, and follows a visit through an edit", async ({ app, page }) => {
  await app.seed(JOURNAL, "/visits");
  await app.fill({ "Search visits": "logan" });
  await expect(app.rows("visit-row")).toHaveCount(4);
  await app.tap("Read");
  await expect(page.getByTestId("visit-page")).toContainText(/Wednesday, 6 January 2010.*An ordinary day2 baptisms/);
  await app.tap("Next");
  await expect(app.text("2 of 4")).toBeVisible();
  await app.tap("Edit");
  await app.fill({ Date: "1990-01-01" });
  await app.save();
  await expect(app.text("4 of 4")).toBeVisible();
  await expect(app.heading("Reached with this visit")).toBeVisible();
});

test("On this day brings back the starred visit, whose note grows in the form and whose photo is small in the list", async ({
  app,
  page,
}) => {
  await app.seed(JOURNAL);
  await app.button(/Family day/, page.getByTestId("on-this-day")).click();
  await expect(app.text(STORY)).toBeVisible();
  await app.tap("Edit");
  expect(await app.field("Notes").evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await choosePhoto(page, 2000);
  await app.tap("Enlarge the photo");
  await app.tap("Zoom in");
  await expect.poll(async () => (await page.getByAltText("Your photo, enlarged").boundingBox()).width).toBeCloseTo(780, 0);
  await app.finishSheet(app.button("Close"));
  await app.save();
  await app.open("/visits");
  await expect
    .poll(() =>
      app
        .visit("Family day")
        .locator("img")
        .evaluate((image) => image.naturalWidth)
    )
    .toBe(441);
});

test("after a leap far down the journal, a save leaves the reader where they were, and a search starts at the top", async ({
  app,
  page,
}) => {
  // The oldest rows are the tallest, so the list revises its guess at all those that were skipped.
  const visits = generateLifetime(3000, { places: placesIn("temple").slice(0, 1), mostOrdinances: 0 });
  // A second heading at the top, which the save will push down.
  visits.push({ place: MANTI, date: "2027-01-02" });
  const story = { title: "With the family", notes: "A long day. ".repeat(20) };
  await app.seed(
    visits.map((visit) => ({ ...visit, notes: "", ...(visit.date < "2007" && story) })),
    "/visits"
  );
  const monthsInView = async () => {
    const texts = await app
      .rows("visit-row")
      .evaluateAll((rows) => rows.flatMap((row) => (Math.abs(row.getBoundingClientRect().top - 400) < 300 ? row.innerText : [])));
    return texts.map((text) => /\w+ \d{4}/.exec(text)[0]);
  };
  await app.rows("visit-row").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1e7);
    expect(await monthsInView()).toContain("January 2006");
  }).toPass();
  await app.record("Manti Utah Temple");
  await expect(app.text(/^Saved/).or(app.card)).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await monthsInView()).toContain("January 2006");
  await app.fill({ "Search visits": "temple" });
  await expect(page.getByTestId("visit-count")).toBeInViewport();
});

test("a list that was scrolled a little returns to its top, though its rows change height", async ({ app, page }) => {
  await app.seed(generateLifetime(900, { places: placesIn("temple").slice(0, 9), mostOrdinances: 1 }), "/visits");
  await app.rows("visit-row").first().hover();
  await page.mouse.wheel(0, 600);
  await expect(app.heading("2025")).not.toBeInViewport();
  await app.fill({ "Search visits": "peaches" });
  await page.waitForTimeout(1000);
  await expect(page.getByTestId("visit-count")).toBeInViewport();
});
