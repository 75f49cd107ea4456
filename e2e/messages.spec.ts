import { expect, test, yearlyVisits } from "./support/app";

async function expectAbove(control, card) {
  await control.evaluate((element) => element.scrollIntoView({ block: "end" }));
  const [{ y, height }, below] = [await control.boundingBox(), await card.boundingBox()];
  expect(y + height).toBeLessThanOrEqual(below.y);
}

for (const [name, options] of Object.entries({
  "a phone": {},
  "a small phone at 200% text": { viewport: { width: 320, height: 568 }, textScale: 2 },
})) {
  test.describe(`on ${name}`, () => {
    test.use(options);

    test("the Undo card names the place, and every screen makes room for it", async ({ app, page }) => {
      await app.seed(yearlyVisits(9), "/visit/v9");
      await app.deleteOpenVisit();
      await expect(app.offer).toContainText("The visit to Logan Utah Temple was deleted.1 March 2009");
      await expectAbove(app.rows("page"), app.offer);
      await expectAbove(app.offer, page.getByTestId("tab-visits"));
      await app.tab("visits");
      await expectAbove(app.button("Add a visit"), app.offer);
      await app.expectAccessible();
      await app.tab("map");
      await expectAbove(page.getByRole("application"), app.offer);
      await app.tab("places");
      await app.rows("place-row").first().click();
      await expect(app.heading("Place Details")).toBeVisible();
      await expectAbove(app.offer, app.button("Record Visit"));
      await expectAbove(app.rows("page"), app.offer);
      await app.tap("Undo");
      await expect(app.text(/is back/)).toBeVisible();
    });

    test("the unlock card shows its place, for one achievement or several", async ({ app }) => {
      await app.open();
      await app.record("Manti Utah Temple");
      await expect(app.text(/Manti Utah Temple/, app.card)).toBeInViewport({ ratio: 1 });
      await app.dismissCard();
      await app.record("Mount Timpanogos Utah Temple", { Baptisms: 100 });
      await expect(app.text(/Mount Timpanogos Utah Temple/, app.card).first()).toBeInViewport({ ratio: 1 });
    });
  });
}
