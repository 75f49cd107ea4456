import { createServer } from "node:http";
import { addressOfBuild, TEST_FEED_PORT, WEB_BUILDS } from "../scripts/webBuilds";
import { catalogue, expect, LOGAN, MANTI, test } from "./support/app";
import { openMapAt } from "./support/map";
import { TOUR_TIMEOUT_MS, tourEveryScreen } from "./support/tour";

// One feed server, on the port that the build was given.
test.describe.configure({ mode: "default" });
test.use({ locale: "en-US", baseURL: addressOfBuild("with-feed") });

const OFFLINE = "Offline – showing saved places";
const feed = { body: null, requests: [] };
const publish = (version, places) => (feed.body = JSON.stringify({ version, places }));
const server = createServer(({ url }, response) => {
  feed.requests.push(url);
  response.writeHead(feed.body === null ? 503 : 200, { "Access-Control-Allow-Origin": "*" }).end(feed.body);
});

test.beforeAll(() => new Promise((resolve) => server.listen(TEST_FEED_PORT, "127.0.0.1", resolve)));
test.afterAll(() => server.close());
test.beforeEach(() => Object.assign(feed, { body: null, requests: [] }));

test("check 11: with the network off, an update says so and changes nothing", async ({ app, page }) => {
  publish("first", catalogue.places);
  await app.open("/settings");
  await expect(app.text(/Last updated January 6, 2027 at 10:\d\d\sAM \(version first\)/)).toBeVisible();
  await page.reload();
  await expect(app.text(/version first/)).toBeVisible();

  publish("second", catalogue.places.slice(0, 3));
  await page.context().setOffline(true);
  await app.tap("Check for place updates");
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.text(/version first/)).toBeVisible();
  await app.tab("places");
  await expect(page.getByTestId("place-count")).toContainText(`${catalogue.places.length} places`);
  expect(feed.requests).toEqual(["/catalogue.json"]);
});

test("a failed launch check is not repeated that day, and is told after the unlock card", async ({ app, page }) => {
  await app.open();
  await expect(app.text(OFFLINE)).toBeVisible();
  await page.reload();
  await app.record("Manti Utah Temple");
  await expect(app.card).toBeVisible();
  expect(feed.requests).toHaveLength(1);

  await page.addInitScript(() => (globalThis.clockJump = 25 * 3600_000));
  await page.reload();
  await expect.poll(() => feed.requests.length).toBe(2);
  await expect(app.card).toBeVisible();
  await expect(app.text(OFFLINE)).toHaveCount(0);
  await app.dismissCard();
  await expect(app.text(OFFLINE)).toBeVisible();
});

test("an update renames, retires and hides places on open screens, keeps the journal, and shows its text as text", async ({
  app,
  page,
  outside,
}) => {
  await openMapAt(page, { lat: 25, lon: -98, zoom: 3 });
  await app.seed(
    [MANTI, LOGAN].map((place) => ({ place, date: "2027-01-02" })),
    "/places"
  );
  await app.tab("settings");
  feed.body = "<!doctype html><title>Hotel sign-in</title>";
  await app.tap("Check for place updates");
  await expect(app.text(/Places were not updated. A web page came instead/)).toBeVisible();

  const logan = catalogue.places.find(({ id }) => id === LOGAN);
  const name = '<img src="https://example.org/x"> Temple';
  const ownPhoto = new URL("/logan.jpg", WEB_BUILDS["with-feed"].feedUrl).href;
  publish("second", [
    { ...logan, name: "Logan Renamed Temple", imageUrl: ownPhoto },
    { ...logan, id: "odd id/100%?#&", name, lat: 20, lon: -100, website: "javascript:alert(1)", imageUrl: "https://example.org/x.jpg" },
  ]);
  await app.tap("Check for place updates");
  await expect(
    app.text(new RegExp(`1 added, 1 changed, and ${catalogue.places.length - 1} removed. Manti Utah Temple is no longer`))
  ).toBeVisible();
  await app.tab("places");
  await expect
    .poll(async () => (await app.rowTexts("place-row")).join())
    .toMatch(/^<img.*Logan Renamed.*Visited.*Manti.*Retired.*Visited$/s);
  await expect.poll(() => feed.requests).toContain("/logan.jpg");
  await app.tab("summary");
  await expect(app.figure("Temples: 2 / 3")).toBeVisible();

  await app.tab("map");
  await expect(app.button("2 places, 2 visited (2/2)")).toBeVisible();
  await app.button(/^<img/).click();
  await app.button(/^<img.*Open details/).click();
  await expect(app.heading(name)).toBeVisible();
  await expect(app.button("Website")).toHaveCount(0);
  await app.tap("Record Visit");
  await expect(app.button(`${name}. Change place`)).toBeVisible();
  expect(outside).toEqual([]);
});

test("the update at launch says what changed, and names a visited place that it retires", async ({ app, page }) => {
  await app.seed([{ place: MANTI, date: "2027-01-02" }], `/place/${MANTI}`);
  publish(
    "second",
    catalogue.places.filter(({ id }) => id !== MANTI)
  );
  await page.addInitScript(() => (globalThis.clockJump = 25 * 3600_000));
  await page.reload();
  await expect(app.offer).toContainText("Places were updated: 1 removed. Manti Utah Temple is no longer in the catalogue.");
  await expect(app.text("Temple · Retired")).toBeVisible();

  publish("third", catalogue.places);
  await page.addInitScript(() => (globalThis.clockJump = 50 * 3600_000));
  await page.reload();
  await expect(app.text("Places were updated: 1 added.")).toBeVisible();
});

test("privacy: with default settings, every screen asks only for the app's own files and the feed", async ({ app, page, outside }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const requests = [];
  page.context().on("request", (request) => requests.push({ url: request.url(), method: request.method() }));
  publish("first", catalogue.places);
  await tourEveryScreen(app, page, () => undefined);
  const own = new RegExp(`^(data:|(blob:)?${addressOfBuild("with-feed")}/)`);
  expect(requests.filter(({ url, method }) => method !== "GET" || !own.test(url))).toEqual([
    { url: WEB_BUILDS["with-feed"].feedUrl, method: "GET" },
  ]);
  expect(outside).toEqual([]);
});

test("a build with no feed says so, and does not claim to be offline", async ({ app }) => {
  await app.open(`${addressOfBuild("plain")}/settings`);
  await expect(app.text(/This build has no update source/)).toBeVisible();
  await expect(app.text(/need the phone app/)).toBeVisible();
  await expect(app.text(OFFLINE)).toHaveCount(0);
  expect(feed.requests).toEqual([]);
});
