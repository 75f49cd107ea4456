import { catalogue, expect, MANTI, test } from "./support/app";

const pin = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}\\. `) });

/** Two pins' positions, which together fix the centre and the zoom, once they have stopped moving. */
async function view(page) {
  const measure = () => Promise.all(["Manti Utah Temple", "Houston Texas Temple"].map((name) => pin(page, name).boundingBox()));
  let boxes = await measure();
  await expect
    .poll(async () => JSON.stringify(boxes) === JSON.stringify((boxes = await page.waitForTimeout(400).then(measure))))
    .toBe(true);
  return boxes.flatMap(({ x, y }) => [x, y]);
}

test("check 9: the camera is kept across tabs and restarts", async ({ app, page }) => {
  await app.open("/map");
  const opening = await view(page);
  await app.tap("Zoom in");
  await view(page);
  await page.keyboard.press("ArrowLeft");
  const moved = await view(page);
  expect(moved[2] - moved[0]).toBeGreaterThan(1.9 * (opening[2] - opening[0]));

  await app.tab("places");
  await app.tab("map");
  expect(await view(page)).toEqual(moved);
  await page.reload();
  expect(await view(page)).toEqual(moved.map((pixel) => expect.closeTo(pixel, -0.5)));
});

test.describe("near Manti", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 39.27, longitude: -111.63 } });

  test("locate centres the map, a callout leads to the place, and a visit makes its pin hollow", async ({ app, page }) => {
    const chunks = [];
    page.on("request", (request) => /OutlineMap.*\.js/.test(request.url()) && chunks.push(request.url()));
    await app.open();
    expect(chunks).toEqual([]);
    await app.tab("map");
    await expect(page.locator(".leaflet-marker-icon")).toHaveCount(catalogue.places.length);
    expect(chunks).toHaveLength(1);

    await app.tap("Show my location");
    await expect.poll(async () => Math.abs((await view(page))[0] + 14 - 195)).toBeLessThan(6);
    const manti = pin(page, "Manti Utah Temple");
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
