import { expect, LOGAN, MANTI, test, yearlyVisits } from "./support/app";
import { choosePhoto, storedPhotos } from "./support/photos";

/** Both taps are timed inside the page, so that the gap holds whatever the machine's speed. */
async function doubleTap(control, gap) {
  await control.click({ trial: true });
  await control.evaluate(async (element, milliseconds) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const spot = { clientX: x + width * 0.8, clientY: y + height / 2, bubbles: true };
    const tap = () => document.elementFromPoint(spot.clientX, spot.clientY).dispatchEvent(new MouseEvent("click", spot));
    const second = new Promise((resolve) => setTimeout(() => resolve(tap()), milliseconds));
    tap();
    await second;
  }, gap);
}

for (const gap of [0, 300, 700]) {
  test(`a double tap ${gap} ms apart does what one tap does`, async ({ app }) => {
    await app.seed([{ place: MANTI, date: "2020-01-01", notes: "As stored" }], "/visits");
    await doubleTap(app.rows("visit-row"), gap);
    await app.fill({ Notes: "Never saved" });
    await doubleTap(app.button("Delete visit"), gap);
    await doubleTap(app.button("Keep visit"), gap);
    await doubleTap(app.button("Back"), gap);
    await doubleTap(app.button("Keep editing"), gap);
    await app.tap("Back");
    await doubleTap(app.button("Discard changes"), gap);
    await expect(app.rows("visit-row")).toHaveText([/As stored/]);

    await doubleTap(app.button("Add a visit"), gap);
    await doubleTap(app.rows("place-choice").nth(3), gap);
    for (const count of ["Baptisms", "Confirmations"]) await expect(app.field(count)).toHaveValue("0");
    await doubleTap(app.button("More sealings"), gap);
    await doubleTap(app.button("Save"), gap);
    await expect
      .poll(() => app.rowTexts("visit-row"))
      .toEqual([expect.stringContaining("2 sealings"), expect.stringContaining("As stored")]);
  });
}

test("a delete can be undone, with its photo and its achievement", async ({ app, page }) => {
  await app.open(`/record?place=${MANTI}`);
  await choosePhoto(page, 400);
  await app.save();
  await app.dismissCard();
  await app.tab("visits");
  await app.rows("visit-row").click();
  await app.deleteOpenVisit();
  await page.waitForTimeout(3000);
  await app.tab("summary");
  await app.tap("Undo");
  await app.tab("visits");
  await app.rows("visit-row").filter({ hasText: "First temple visit" }).click();
  await expect(page.getByAltText("Your photo of this visit")).toBeVisible();
});

test("a half-written visit outlives the app with its photo, until it is saved or discarded", async ({ app, page }) => {
  await app.open(`/record?place=${MANTI}`);
  await app.fill({ Notes: "Half a thought" });
  await choosePhoto(page, 400);
  await expect(page.getByAltText("Your photo of this visit")).toBeVisible();
  await app.open();
  await expect(app.offer).toContainText("You were writing a visit to Manti Utah Temple");
  await app.tap("Continue");
  await expect(app.field("Notes")).toHaveValue("Half a thought");
  await expect(page.getByAltText("Your photo of this visit")).toBeVisible();

  await app.open();
  await app.tap("Discard");
  await app.button("Dismiss", app.offer.filter({ hasText: "discarded" })).click();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
  await app.record("Manti Utah Temple", { Notes: "A whole one" });
  await app.open();
  await expect(app.card).toBeVisible();
  await expect(app.offer).toHaveCount(0);
});

test("a visit's form offers its unfinished edit, and says when it holds it", async ({ app, page }) => {
  await app.seed(yearlyVisits(1), "/visit/v1");
  await app.fill({ Notes: "A long story" });
  await page.reload();
  await expect(page.getByTestId("draft-card")).toContainText("1 March 2001 · “A long story” · Notes changed");
  await expect(app.field("Notes")).toHaveValue("");
  await app.expectAccessible();
  await app.tap("Continue");
  await expect(app.field("Notes")).toHaveValue("A long story");
  await expect(page.getByTestId("resumed-draft")).toContainText("It is not saved yet.");
  await app.save();
  await expect(app.text(/^Saved: /)).toBeVisible();
});

test("correcting a slip marks its achievements as kept, and offers to reset them together", async ({ app, page }) => {
  await app.seed([{ place: MANTI, date: "2020-01-01", ordinances: { endowment: 500 } }], "/visits");
  await app.rows("visit-row").click();
  await app.fill({ Endowments: 5 });
  await app.save();
  await expect(app.offer).toContainText("Your journal no longer reaches");
  await expect(app.rows("visit-row")).not.toContainText("500");
  await app.tap("Reset");
  await app.tab("summary");
  await expect(app.button(/^Latest First temple visit/)).toBeVisible();
  await app.tap("See all achievements");
  await expect(await app.scrollTo(page.getByTestId("tile-ordinances-100"), "grid")).toContainText("5 of 100");
});

test("a card that could not be read comes back, and a toast does not follow to the next screen", async ({ app, page }) => {
  await app.seed(yearlyVisits(9));
  const left = page.evaluate(async () => {
    while (!document.querySelector('[data-testid="unlock-card"]')) await new Promise(requestAnimationFrame);
    const { x, y } = document.querySelector('[aria-label="Add a visit"]').getBoundingClientRect();
    document.elementFromPoint(x + 32, y + 8).click();
  });
  await app.tab("visits");
  await app.tap("Add a visit");
  await app.pickPlace("manti", "Manti Utah Temple");
  await app.tap("Save");
  await left;
  await app.pickPlace("logan", "Logan Utah Temple");
  await app.save();
  await expect(app.card).toContainText("10 temple visits");
  await app.dismissCard();
  await expect(app.text(/^Saved: Logan/)).toBeVisible();
  await app.rows("visit-row").first().click();
  await expect(app.text(/^Saved: Logan/)).toHaveCount(0, { timeout: 2000 });
});

test("a year that is emptied stays unchosen, and the year sheet opens at the chosen year", async ({ app }) => {
  await app.seed(yearlyVisits(25), "/visits");
  await app.tap("Year: All years");
  await app.finishSheet(app.radio("2001"));
  await app.tap("Year: 2001");
  await expect(app.radio("2001")).toBeInViewport();
  await app.finishSheet(app.button("Close"));
  await app.rows("visit-row").click();
  await app.deleteOpenVisit();
  await expect(app.button("Year: All years")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text(/is back/)).toBeVisible();
  await expect(app.button("Year: All years")).toBeVisible();
});

test("a transparent picture gets a white ground", async ({ app, page }) => {
  await app.open(`/record?place=${LOGAN}`);
  await choosePhoto(page, 400);
  const corner = await page.getByAltText("Your photo of this visit").evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(400, 200).getContext("2d");
    context.drawImage(image, 0, 0);
    return [...context.getImageData(399, 199, 1, 1).data];
  });
  expect(corner).toEqual([255, 255, 255, 255]);
});

test("the browser is asked to keep the journal at the first save", async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await app.open(`/record?place=${LOGAN}`);
  expect(await page.evaluate("window.asked")).toBeUndefined();
  await app.save();
  expect(await page.evaluate("window.asked")).toBe(true);
});

test("the app opens after a first launch that had room for only one of SQLite's files", async ({ app, page }) => {
  await page.goto("/metadata.json");
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("only", { create: true });
  });
  await app.open();
  await expect(app.heading("Summary")).toBeVisible();
});
