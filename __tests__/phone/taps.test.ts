import { launch, settle, withFreshPhone } from "../support/phone";
import { MANTI } from "../support/places";

withFreshPhone();

const SPOT = { pageX: 200, pageY: 700 };

const button = (app, name) => app.screen.getByRole("button", { name });
const templesPill = (app) => app.screen.getByRole("checkbox", { name: /Temples/ });

async function openFilter() {
  const app = await launch("/places");
  await app.press(/Filter/);
  return app;
}

test("a double tap on a pill chooses it once, and a later tap unchooses it", async () => {
  const app = await openFilter();
  app.tapAt(templesPill(app), SPOT);
  app.tapAt(templesPill(app), { pageX: 205, pageY: 695 });
  await settle(800);
  expect(templesPill(app)).toBeChecked();
  app.tapAt(templesPill(app), SPOT);
  expect(templesPill(app)).not.toBeChecked();
});

test("the second half of a slow double tap on Delete visit does not answer the question that has slid under it", async () => {
  let app = await launch();
  await app.act(() => app.save({ id: "a", place: MANTI.id }));
  app = await launch("/visit/a");
  app.tapAt(button(app, /Delete visit/), SPOT);
  await settle(700);
  app.tapAt(button(app, "Delete"), SPOT);
  await settle();
  expect(await app.visit("a")).not.toBeNull();
  app.tapAt(button(app, "Delete"), SPOT);
  await settle();
  expect(await app.visit("a")).toBeNull();
});

test("two quick taps on Back leave two screens, but a screen that is leaving takes only one", async () => {
  const app = await launch("/places");
  await app.fire(app.screen.getAllByTestId("place-row")[0], "press");
  await app.press(/Record Visit/);
  const { onClick } = button(app, "Back").props;
  await app.act(() => [onClick({ nativeEvent: SPOT }), onClick({ nativeEvent: SPOT })]);
  expect(app.router.getPathname()).toMatch(/^\/place\//);
  app.tapAt(button(app, "Back"), SPOT);
  expect(app.router.getPathname()).toBe("/places");
});

test("every press by a screen reader counts, but none on a disabled control", async () => {
  let app = await openFilter();
  app.activate(templesPill(app));
  expect(templesPill(app)).toBeChecked();
  app.activate(templesPill(app));
  expect(templesPill(app)).not.toBeChecked();

  app = await launch(`/record?place=${MANTI.id}`);
  expect(button(app, "Fewer sealings").props.onAccessibilityTap).toBeUndefined();
});
