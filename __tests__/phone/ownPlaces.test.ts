import { launch, waitMinutes, withFreshPhone } from "../support/phone";

withFreshPhone();

const NAME = "Zarahemla Iowa Temple";

async function addPlace() {
  const app = await launch("/record");
  await app.type("Search places", NAME);
  await app.press(/Add a place of your own/);
  expect(app.screen.getByRole("radio", { name: /Temple/ })).toBeChecked();
  await app.press("Save place");
  return app;
}

const countChoices = (app) => app.screen.queryAllByRole("button", { name: /Zarahemla/ }).length;

test("a new place can be picked before it has a visit, after a restart too, and drops out if it never gets one", async () => {
  await addPlace();
  let app = await launch("/record");
  expect([app.shows("Just added"), countChoices(app)]).toEqual([true, 1]);
  await app.type("Search places", "zarahemla");
  expect(countChoices(app)).toBe(1);

  waitMinutes(2 * 24 * 60);
  app = await launch("/record");
  await app.type("Search places", "zarahemla");
  expect(countChoices(app)).toBe(0);
});

test("a new place's kind can be changed from the form, and then no longer follows its name", async () => {
  const app = await addPlace();
  await app.press(/Edit name or kind/);
  await app.press(/Historical site/, "radio");
  await app.type("Name", "Old Zarahemla Temple");
  await app.press("Save place");
  await app.press("Save");
  expect((await app.takeSnapshot()).places).toMatchObject([{ name: "Old Zarahemla Temple", category: "historic" }]);
});

test("moving visits away from a temple says how many ordinances it would clear", async () => {
  let app = await launch();
  let place;
  await app.act(async () => {
    place = await app.saveOwnPlace({ name: NAME, category: "temple" });
    await app.save({ id: "a", place, ordinances: { endowment: 1, sealing: 3 } });
    await app.save({ id: "b", place, ordinances: { sealing: 4 } });
  });
  app = await launch(`/place/${place}`);
  async function chooseTarget(search) {
    await app.press(/Move its visits/);
    await app.type("Search places", search);
    await app.fire(app.screen.getAllByTestId("place-choice")[0], "press");
  }
  await chooseTarget("manti utah temple");
  expect([app.shows("They will be at Manti Utah Temple."), app.shows(/clears/)]).toEqual([true, false]);
  await app.press("Leave them");
  await chooseTarget("carthage jail");
  expect(app.shows(/is not a temple, so moving there clears 1 endowment, 7 sealings\./)).toBe(true);
  await app.press("Clear and move");
  expect(await app.visit("b")).toMatchObject({ placeId: expect.stringContaining("carthage"), ordinances: { sealing: 0 } });
});
