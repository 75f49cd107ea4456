import { expect, LOGAN, test, yearlyVisits } from "./support/app";

const [ON_ITS_SIDE, UPRIGHT] = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
];

test.use({ viewport: ON_ITS_SIDE, textScale: 1.6 });

async function turnAndTurnBack(app, page) {
  await page.setViewportSize(UPRIGHT);
  await expect(app.rows("detail-pane")).toHaveCount(0);
  await page.setViewportSize(ON_ITS_SIDE);
}

test("Visits shows its list beside the page, and turning keeps the page, the search and a half-typed note", async ({ app, page }) => {
  await app.seed(yearlyVisits(3), "/visits");
  const pane = app.rows("detail-pane");
  await expect(pane).toContainText("1 March 2003");
  await app.fill({ "Search visits": "logan" });
  await expect(app.rows("visit-count")).toHaveText("3 visits found");
  await app.visit("2001").click();
  await expect(app.button("Previous")).toContainText("Previous");
  await app.tap("Previous");
  await turnAndTurnBack(app, page);
  await expect(pane).toContainText("1 March 2002");
  await expect(app.visit("2002")).toHaveAttribute("aria-current", "true");
  await expect(app.field("Search visits")).toHaveValue("logan");

  await app.tap("Edit");
  await app.fill({ Notes: "Half a thought" });
  await turnAndTurnBack(app, page);
  await app.save();
  await expect(pane).toContainText(/1 March 2002.*Half a thought/);
});

test("Places and Map show a place beside them, and Summary takes two columns", async ({ app, page }) => {
  await app.seed([{ place: LOGAN, date: "2020-01-04" }]);
  await expect(app.heading("Achievements")).toBeInViewport();
  expect((await app.heading("Achievements").boundingBox()).x).toBeGreaterThan(ON_ITS_SIDE.width / 2);

  await app.tab("places");
  await app.fill({ "Search places": "manti utah temple" });
  await app.rows("place-row").filter({ hasText: "Manti Utah Temple" }).click();
  await turnAndTurnBack(app, page);
  await expect(app.rows("detail-pane").getByRole("heading").first()).toHaveText("Manti Utah Temple");

  await app.tab("map");
  await app.tap("Filter");
  await app.radio("Visited").click();
  await app.finishSheet(app.button("Show 1 place"));
  await page.getByAltText(/^Logan Utah Temple/).click();
  await app.tap(/Open details/);
  await expect(app.rows("detail-pane").getByRole("heading").first()).toHaveText("Logan Utah Temple");
  await expect(page.getByAltText(/^Logan Utah Temple/)).toBeVisible();
});
