import { expect, LOGAN, MANTI, test } from "./support/app";

test("a temple chosen on the first screen heads Summary and the picker, and a first goal takes one tap", async ({ app, page }) => {
  await app.open();
  await app.tap("Choose your temple");
  await app.pickPlace("logan", "Logan Utah Temple");
  await app.tap("Twice a month");
  await expect(app.figure("Temple visits: 0/24 (0%)")).toBeVisible();
  await app.tap("Your temple: Logan Utah Temple");
  await app.tap("Change my temple");
  await app.pickPlace("manti", "Manti Utah Temple");
  await app.open();
  await expect(app.button("Your temple: Manti Utah Temple")).toBeVisible();
  await app.tap("Record Visit");
  await expect.poll(async () => (await app.rowTexts("place-choice"))[0]).toMatch(/^Manti Utah Temple/);
});

test("the question about one's temple can be skipped for good", async ({ app, page }) => {
  await app.open();
  await app.tap("Skip");
  await expect(page.getByTestId("temple-question")).toHaveCount(0);
  await app.open();
  await expect(app.button("Record Visit")).toBeVisible();
  await expect(page.getByTestId("temple-question")).toHaveCount(0);
});

test("the wall has the temples in the order of first visits, with progress by area", async ({ app }) => {
  await app.seed(
    [
      [MANTI, "2010"],
      ["rome-italy-temple", "2020"],
      [LOGAN, "2005"],
      [LOGAN, "2021"],
    ].map(([place, date]) => ({ place, date }))
  );
  await app.tap("Your temples");
  await expect(app.rows("temple-tile")).toHaveText(["Logan2005", "Manti2010", "Rome2020"]);
  await expect(app.figure("Utah: 2 of 26 dedicated")).toBeVisible();
  await app.rows("temple-tile").filter({ hasText: "Manti" }).click();
  await expect(app.text(/May 1888, by /)).toBeVisible();
});

test("New and coming tells a date that is set from one that has passed", async ({ app }) => {
  await app.open("/places");
  await app.tap("New and coming");
  await expect(app.rows("place-row").first()).toContainText(/Fort Worth.*Dedication · Set for 10 January 2027/s);
  await expect(app.rows("place-row").filter({ hasText: "Modesto" })).toContainText("Was set for 22 November 2026");
});

test("the order of dedication can be reversed", async ({ app, page }) => {
  await app.open("/places");
  await app.tap("Filter");
  await page.getByRole("checkbox", { name: "Temples" }).click();
  await app.finishSheet(app.button(/^Show \d/));
  await app.tap("Sort");
  await app.finishSheet(app.radio("Dedication date"));
  const readFirst = async () => (await app.rowTexts("place-row"))[0];
  await expect.poll(readFirst).toMatch(/Dedicated .* 18\d\d/);
  await app.tap("Oldest first");
  await expect.poll(readFirst).toMatch(/Dedicated .* 202\d/);
});

test.describe("in Salt Lake City", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 40.76, longitude: -111.89 } });

  test("a wanted temple has its filter and its places on the way, and is cleared by the next visit", async ({ app, page }) => {
    await app.open("/place/mesa-arizona-temple");
    await page.getByRole("checkbox", { name: "Want to visit" }).click();
    await app.tap("On the way");
    await expect(app.text(/as the crow flies/)).toBeVisible();
    const stops = (await app.rowTexts("place-row")).join();
    expect(stops).toMatch(/Manti.*St\. George/s);
    expect(stops).not.toMatch(/Idaho|Wyoming/);
    await app.tap("Back");
    await app.tap("Back");

    await app.tab("places");
    await app.tap("Filter");
    await app.radio("Want to visit").click();
    await app.finishSheet(app.button("Show 1 place"));
    await app.rows("place-row").click();
    await app.tap("Record Visit");
    await app.save();
    await expect(page.getByRole("checkbox", { name: "Want to visit" })).not.toBeChecked();
    await app.tap("Back");
    await expect(app.heading("No places match")).toBeVisible();
  });
});
