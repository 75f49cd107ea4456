import { editDatabase } from "../scripts/browserStorage";
import { catalogue, expect, LOGAN, MANTI, test } from "./support/app";

// The map opens on the phone’s part of the world.
test.use({ locale: "en-US" });

/** Where every cluster in view stands, which fixes the centre and the zoom, once they have stopped moving. */
async function view(app, page) {
  const measure = () =>
    app.button(/ places, \d+ visited/).evaluateAll((clusters) =>
      clusters
        .map((cluster) => cluster.getBoundingClientRect())
        .filter(({ x, y }) => x > 0 && x < innerWidth && y > 0 && y < innerHeight)
        .map(({ x, y }) => x + y)
        .sort((a, b) => a - b)
    );
  let spots = await measure();
  await expect
    .poll(async () => (String(spots) === String((spots = await page.waitForTimeout(400).then(measure))) ? spots.length : 0))
    .toBeGreaterThan(2);
  return spots;
}

test("check 9: the camera is kept across tabs and restarts", async ({ app, page }) => {
  await app.open("/map");
  const opening = await view(app, page);
  await app.tap("Zoom in");
  await view(app, page);
  await page.keyboard.press("ArrowLeft");
  const moved = await view(app, page);
  expect(moved).not.toEqual(opening);

  await app.tab("places");
  await app.tab("map");
  expect(await view(app, page)).toEqual(moved);
  await page.reload();
  expect(await view(app, page)).toEqual(moved.map((pixel) => expect.closeTo(pixel, -0.8)));
});

test("a cluster counts its visited places, follows the filter, and offers two on one spot as a list", async ({ app, page }) => {
  await app.seed([MANTI, LOGAN, "provo-city-center-temple"].map((place) => ({ place, date: "2020" })));
  const { lat, lon } = catalogue.places.find(({ id }) => id === MANTI);
  await editDatabase(page, (database) => database.run("UPDATE places SET lat = ?, lon = ? WHERE id = ?", [lat, lon, LOGAN]));
  await app.open("/map");
  await app.tap("Filter");
  await app.radio("Visited").click();
  await app.finishSheet(app.button("Show 3 places"));
  await app.tap("3 places, 3 visited (3/3)");
  await expect(app.text("Utah")).toBeVisible();
  await app.tap("2 places, 2 visited (2/2)");
  await app.tap(/^Logan Utah Temple/);
  await expect(app.heading("Logan Utah Temple")).toBeVisible();
});

test.describe("near Manti", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 39.27, longitude: -111.63 } });

  test("locate centres the map, a callout leads to the place, and a visit makes its pin hollow", async ({ app, page }) => {
    const chunks = [];
    page.on("request", (request) => /(OutlineMap|fileTools).*\.js/.test(request.url()) && chunks.push(request.url()));
    await app.open();
    expect(chunks).toEqual([]);
    await app.tab("map");
    await view(app, page);
    expect(chunks).toHaveLength(1);

    await app.tap("Show my location");
    await expect(app.button(/^\d\d+ places, /).first()).not.toBeInViewport();
    // Manti shares a cluster with Ephraim, in the middle of the map.
    const manti = app.button(/^Manti Utah Temple\. /);
    await expect(async () => {
      await page.getByRole("application").click({ position: { x: 205, y: 300 } });
      await expect(manti).toBeVisible({ timeout: 2000 });
    }).toPass();
    const solid = await manti.getAttribute("src");
    await manti.click();
    await app.button(/Open details/).click();
    await expect(page).toHaveURL(`/place/${MANTI}`);
    await app.tap("Record Visit");
    await app.save();
    await app.tap("Back");
    await expect(manti).toHaveAttribute("alt", "Manti Utah Temple. Temple · Visited");
    await expect(manti).not.toHaveAttribute("src", solid);
    await expect(manti).toBeInViewport();
  });
});
