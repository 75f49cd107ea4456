import { launch, settle, travelTo, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { HOME } from "../support/places";

withFreshPhone();

const FINDING = "Finding your location…";
const FIX_MS = 5000;
const LOGAN = { lat: 41.734, lon: -111.827 };

const topRow = (app) => app.screen.getAllByTestId("place-row")[0];

async function chooseNearest(app) {
  await app.press("Sort");
  await app.press("Nearest", "radio");
}

test("the first Nearest says that it is waiting for a position, then sorts", async () => {
  await travelTo(HOME);
  system.fixMs = FIX_MS;
  const app = await launch("/places");
  await chooseNearest(app);
  expect(app.shows(FINDING)).toBe(true);
  expect(topRow(app)).toHaveTextContent(/^Aba Nigeria Temple/);

  await settle(FIX_MS);
  expect(app.shows(FINDING)).toBe(false);
  expect(topRow(app)).toHaveTextContent(/^Manti Utah Temple/);
});

test("a later Nearest sorts at once from the last position, and again when the fresh one comes", async () => {
  await travelTo(HOME);
  const app = await launch("/places");
  await chooseNearest(app);
  await travelTo(LOGAN);
  system.fixMs = FIX_MS;

  await chooseNearest(app);
  await app.press("Sort");
  expect(app.screen.getByRole("radio", { name: "Nearest" })).toBeChecked();
  expect(app.shows(FINDING)).toBe(false);
  expect(topRow(app)).toHaveTextContent(/^Manti Utah Temple/);

  await settle(FIX_MS);
  expect(topRow(app)).toHaveTextContent(/^Logan Utah Temple/);
});

test("distances follow the user, on returning to Places and while it stays open", async () => {
  await travelTo(HOME);
  const app = await launch("/places");
  await chooseNearest(app);
  await app.tab("visits");
  await travelTo(LOGAN);
  await app.tab("places");
  expect(topRow(app)).toHaveTextContent(/^Logan Utah Temple/);

  await travelTo(HOME);
  await settle(72_000);
  expect(topRow(app)).toHaveTextContent(/^Manti Utah Temple/);
});

test("a failed fix keeps the order, and says that its distances are from the last position", async () => {
  await travelTo(HOME);
  const app = await launch("/places");
  await chooseNearest(app);
  system.fixMs = 60_000;
  await settle(72_000);
  expect(topRow(app)).toHaveTextContent(/^Manti Utah Temple/);
  expect(app.shows(/from where you last were/)).toBe(true);

  system.fixMs = 0;
  await travelTo(LOGAN);
  await settle(72_000);
  expect(topRow(app)).toHaveTextContent(/^Logan Utah Temple/);
  expect(app.shows(/from where you last were/)).toBe(false);
});
