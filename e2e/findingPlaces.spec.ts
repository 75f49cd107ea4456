import { expect, MANTI, test } from "./support/app";
import { openMapAt } from "./support/map";

const topName = async (app) => (await app.rowTexts("place-row"))[0]?.split("\n")[0];

async function showVisited(app) {
  await app.tap("Filter");
  await app.radio("Visited").click();
  await app.finishSheet(app.button(/^Show \d+ places?$/));
}

async function sortByNearest(app) {
  await app.tap("Sort");
  await app.finishSheet(app.radio("Nearest"));
}

test("a search says when the filter hides its match, and one tap shows it", async ({ app }) => {
  await app.seed([{ place: MANTI, date: "2020" }], "/places");
  await showVisited(app);
  await app.fill({ "Search places": "logan utah temple" });
  await expect(app.text("The filter hides Logan Utah Temple.")).toBeVisible();
  await expect(app.rows("place-row")).toHaveCount(0);
  await app.expectAccessible();
  await app.tap("Search without the filter");
  await expect.poll(() => topName(app)).toBe("Logan Utah Temple");
});

test.describe("near Manti", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 39.3, longitude: -111.6 } });

  test("choosing Nearest again returns to the top, and a named place still comes first", async ({ app, page }) => {
    await app.open("/places");
    await sortByNearest(app);
    await app.rows("place-row").first().hover();
    await page.mouse.wheel(0, 3000);
    await expect(app.text("Manti Utah Temple")).not.toBeInViewport();
    await sortByNearest(app);
    await expect(app.text("Manti Utah Temple")).toBeInViewport();
    await app.fill({ "Search places": "nauvoo" });
    await expect.poll(() => topName(app)).toBe("Nauvoo Illinois Temple");
  });
});

test("a map that the filter empties says so", async ({ app }) => {
  await app.open("/map");
  await showVisited(app);
  await expect(app.text("No places match")).toBeVisible();
  await app.expectAccessible();
  await app.tap("Show all places");
  await expect(app.button(/ places, 0 visited/).first()).toBeVisible();
});

test("a map whose places are all out of view leads to the nearest", async ({ app, page }) => {
  await openMapAt(page, { lat: 40, lon: -111, zoom: 5 });
  await app.seed([{ place: "rome-italy-temple", date: "2020" }], "/map");
  await showVisited(app);
  await app.tap("Go to the nearest");
  await expect(app.button(/^Rome Italy Temple\. /)).toBeInViewport();
  await expect(app.text("No places in view")).toHaveCount(0);
});

for (const lon of [179, -179]) {
  test(`Fiji and Tonga are both on a map centred at ${lon}°`, async ({ app, page }) => {
    await openMapAt(page, { lat: -19, lon, zoom: 5 });
    await app.open("/map");
    for (const name of [/^Suva Fiji Temple/, /^Nuku'alofa Tonga Temple/]) await expect(app.button(name)).toBeInViewport();
  });
}
