import { catalogue, expect, LOGAN, MANTI, placesIn, test, yearlyVisits } from "./support/app";

const TEMPLE_SQUARE = { latitude: 40.7705, longitude: -111.892 };
const nameIn = (text) => text.split("\n")[0];
const names = async (app) => (await app.rowTexts("place-row")).map(nameIn);
const allNames = async (app, count) => (await app.scrollThrough("place-row", count)).map(nameIn);

async function filter(app, page, categories, visited = "All") {
  await app.tap("Filter");
  for (const name of categories) await page.getByRole("checkbox", { name }).click();
  await app.radio(visited).click();
  await app.finishSheet(app.button(/^Show \d+ places?$/));
}

async function sort(app, order) {
  await app.tap("Sort");
  await app.finishSheet(app.radio(order));
}

async function denyLocation(page) {
  const browser = await page.context().newCDPSession(page);
  const { targetInfo } = await browser.send("Target.getTargetInfo");
  await browser.send("Browser.setPermission", {
    permission: { name: "geolocation" },
    setting: "denied",
    browserContextId: targetInfo.browserContextId,
  });
}

test("check 4: Historical sites and Not visited lists only unvisited historical sites", async ({ app, page }) => {
  const [visited, ...unvisited] = placesIn("historic");
  await app.seed(
    [visited.id, MANTI].map((place) => ({ place, date: "2020-01-01" })),
    "/places"
  );
  await filter(app, page, ["Historical sites"], "Not visited");
  await expect(page.getByTestId("place-count")).toHaveText(`${unvisited.length} places · Historical sites · Not visited · Alphabetical`);
  expect((await allNames(app, unvisited.length)).sort()).toEqual(unvisited.map(({ name }) => name).sort());
});

test("check 5: Size is largest first with unknowns last, and only for Temples", async ({ app, page }) => {
  await app.open("/places");
  await app.tap("Sort");
  await expect(page.getByRole("radio")).toHaveText([/Alphabetical/, /Nearest/, /Country/]);
  await app.finishSheet(app.button("Close"));
  await filter(app, page, ["Temples"]);
  await sort(app, "Size");
  const largest = placesIn("temple").sort((a, b) => b.sizeSqFt - a.sizeSqFt);
  await expect.poll(async () => (await names(app)).slice(0, 4)).toEqual(largest.slice(0, 4).map(({ name }) => name));

  await app.field("Search places").fill("brazil");
  const inBrazil = largest.filter(({ country }) => country === "Brazil");
  await expect(page.getByTestId("place-count")).toContainText(`${inBrazil.length} places`);
  await expect.poll(async () => (await names(app))[0]).toBe(inBrazil[0].name);
  const sizes = (await allNames(app, inBrazil.length)).map((name) => inBrazil.find((place) => place.name === name).sizeSqFt);
  expect(sizes).toEqual(inBrazil.map(({ sizeSqFt }) => sizeSqFt));
  expect(sizes.at(-1)).toBeNull();

  await sort(app, "Dedication date");
  await expect.poll(async () => (await names(app))[0]).toBe("São Paulo Brazil Temple");
  await filter(app, page, ["Historical sites"]);
  await expect(page.getByTestId("place-count")).toContainText("Best match first");
});

test("check 6: with location denied, Nearest is disabled with its hint, and quick actions fall back", async ({ app, page }) => {
  await denyLocation(page);
  await app.open("/quick/nearest");
  await expect(page.getByTestId("place-count")).toContainText("Alphabetical Allow location to sort by distance");
  await app.tap("Sort");
  await expect(app.radio("Nearest")).toBeDisabled();
  await expect(app.text("Allow location to sort by distance")).toBeVisible();
  await app.expectAccessible();
  await app.open("/quick/record");
  await expect(app.sheet).toContainText("Choose a place");
});

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 39.3, longitude: -111.6 } });

  test("Nearest sorts by distance, in the chosen units, which last", async ({ app, page }) => {
    await app.open("/places");
    await sort(app, "Nearest");
    await expect.poll(async () => (await app.rowTexts("place-row"))[0]).toMatch(/^Manti Utah Temple.*2\.6 mi/s);
    await app.tab("settings");
    await app.radio("Kilometers").click();
    await app.tab("places");
    await page.reload();
    await expect.poll(async () => (await app.rowTexts("place-row"))[0]).toMatch(/^Manti Utah Temple.*4\.2 km/s);
  });

  test("quick actions open their screens, and leaving one lands in the app", async ({ app, page }) => {
    await app.open("/quick/record");
    await expect(app.sheet).toContainText("Choose a place");

    await page.context().setGeolocation(TEMPLE_SQUARE);
    await app.open("/quick/record");
    await expect(app.button("Salt Lake Temple. Change place")).toBeVisible();
    await app.tap("Back");
    await expect(app.heading("Summary")).toBeVisible();

    await app.open("/quick/nearest");
    await expect.poll(async () => (await names(app))[0]).toBe("Salt Lake Temple");

    await app.open("/quick/random");
    await expect(app.button("Record Visit")).toBeVisible();
    expect(catalogue.places.map(({ id }) => `/place/${id}`)).toContain(new URL(page.url()).pathname);
    await app.tap("Back");
    await expect(app.heading("Summary")).toBeVisible();
  });
});

test("a position that comes late does not override the next choice of order", async ({ app, page }) => {
  await page.context().grantPermissions(["geolocation"]);
  await page.addInitScript(() => {
    const asked = [];
    navigator.geolocation.getCurrentPosition = (answer) => asked.push(answer);
    window.givePosition = () => asked.forEach((answer) => answer({ coords: { latitude: 39.3, longitude: -111.6 }, timestamp: Date.now() }));
  });
  await app.open("/places");
  await app.tap("Sort");
  await app.radio("Nearest").click();
  await app.finishSheet(app.radio("Alphabetical"));
  await page.evaluate("givePosition()");
  await expect(app.rows("place-row").first()).toContainText(/\d mi/);
  await expect(page.getByTestId("place-count")).toContainText("Alphabetical");
});

test("with no fix, Nearest says so and the order stays", async ({ app, page }) => {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation(null);
  await app.open("/places");
  await app.tap("Sort");
  await app.radio("Nearest").click();
  await expect(app.text(/Your location could not be found/)).toBeVisible();
  await expect(app.radio("Alphabetical")).toBeChecked();
});

test("an empty result offers to clear the search and filter", async ({ app, page }) => {
  await app.open("/places");
  await filter(app, page, [], "Visited");
  await app.field("Search places").fill("zzz");
  await expect(app.heading("No places match")).toBeVisible();
  await app.tap("Clear search and filter");
  await expect(page.getByTestId("place-count")).toHaveText(`${catalogue.places.length} places · Alphabetical`);
});

test("the list keeps its place while a detail is open", async ({ app, page }) => {
  await app.open("/places");
  await app.rows("place-row").first().hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(async () => (await names(app))[0]).toMatch(/^B/);
  const name = (await names(app))[6];
  await app.text(name).click();
  await app.tap("Back");
  await expect(app.text(name)).toBeInViewport();
});

test("Place Details shows the facts, and only the links that exist", async ({ app, page, outside }) => {
  const logan = catalogue.places.find(({ id }) => id === LOGAN);
  await app.open(`/place/${LOGAN}`);
  for (const fact of ["Temple · Operating", `${logan.address}, Logan, Utah, United States`, "17 May 1884, by John Taylor", /sq ft/])
    await expect(app.text(fact)).toBeVisible();
  await app.tap("Website");
  await expect.poll(() => outside).toEqual([logan.website]);
  await app.tap("Map");
  await expect.poll(() => outside.at(-1)).toContain(`${logan.lat},${logan.lon}`);
  await page.evaluate(() => (window.open = () => null));
  await app.tap("Call");
  await expect(app.text(`The call was not placed. The number is ${logan.phone}.`)).toBeVisible();

  await app.open(`/place/${catalogue.places.find(({ phone, website }) => !phone && !website).id}`);
  await expect(app.button("Map")).toBeVisible();
  await expect(app.button(/^(Call|Website)$/)).toHaveCount(0);

  const rising = catalogue.places.find(({ status }) => status === "construction");
  await app.open(`/place/${rising.id}`);
  await expect(app.text("Temple · Under construction")).toBeVisible();
  await expect(app.heading("Progress").locator("../..")).toContainText(/Ground broken\s*15 March 2025/);
});

test("photos are requested only after the offer is accepted, and only from the Church's site", async ({ app, page, outside }) => {
  await app.open("/places");
  await expect(app.text(/They load from churchofjesuschrist.org/)).toBeVisible();
  await app.tap("No thanks");
  await page.reload();
  await expect(app.rows("place-row").first()).toBeVisible();
  await expect(app.button("Show photos")).toHaveCount(0);
  expect(outside).toEqual([]);

  await app.tab("settings");
  await page.getByRole("switch", { name: "Place photos" }).click();
  await app.tab("places");
  await expect.poll(() => outside.length).toBeGreaterThan(0);
  expect(outside.filter((url) => !/^https:\/\/(\w+\.)?churchofjesuschrist\.org\//.test(url))).toEqual([]);
  await expect(app.rows("place-row").first().locator("svg")).toBeVisible();
  await app.expectAccessible();
});

test("search leads with the temple, a site tells its story and its neighbours, and closure shows wherever a place does", async ({
  app,
  page,
}) => {
  await app.seed([{ place: "salt-lake-temple", date: "1974" }], "/places");
  await app.fill({ "Search places": "salt lake" });
  await expect.poll(async () => (await app.rowTexts("place-row"))[0]).toMatch(/^Salt Lake Temple.*Utah.*Temporarily closed/s);
  await app.tap("Clear search");
  await filter(app, page, ["Temporarily closed"]);
  await sort(app, "Country");
  const closedAtHome = catalogue.places.filter(({ closed, country }) => closed && country === "United States");
  await expect(app.text(`1 of ${closedAtHome.length} visited`)).toBeVisible();

  await app.open("/place/carthage-jail");
  const { about, scripture } = catalogue.places.find(({ id }) => id === "carthage-jail");
  for (const fact of ["Historical site", about, scripture]) await expect(app.text(fact)).toBeVisible();
  await app.tap(/^Carthage Jail Visitors.* ft$/);
  await expect(app.text("Visitors’ center · Operating")).toBeVisible();
});

test("a list that was scrolled a little takes a whole typed name, and shows its best match", async ({ app, page }) => {
  await app.seed(yearlyVisits(3));
  await app.tap("Record Visit");
  await app.rows("place-choice").first().hover();
  await page.mouse.wheel(0, 600);
  await expect(app.rows("place-choice").filter({ hasText: "Aba Nigeria" })).not.toBeInViewport();
  await app.field("Search places").click();
  await page.keyboard.type("salt lake", { delay: 300 });
  await expect(app.field("Search places")).toHaveValue("salt lake");
  await expect(app.text("Salt Lake Temple")).toBeInViewport();
});
