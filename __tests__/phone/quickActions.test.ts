import { Platform } from "react-native";
import { launch, travelTo, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { HOME, MANTI } from "../support/places";

withFreshPhone();

const choose = (app, title) =>
  app.act(() => {
    const action = system.quickActions.find((one) => one.title === title);
    // Android records every new intent's action as well as sending it.
    if (Platform.OS === "android") system.launchAction = action;
    system.process.actionListeners.forEach((listener) => listener(action));
  });

test("a cold start by Record Visit presets the place within 1 km, once, and leaving lands in the app", async () => {
  await travelTo({ lat: MANTI.lat + 0.008, lon: MANTI.lon });
  system.launchAction = { id: "record", title: "Record Visit" };
  const app = await launch();
  expect([app.router.getPathname(), app.shows("Manti Utah Temple"), app.shows("Choose a place")]).toEqual(["/record", true, false]);
  await app.press("Back");
  expect(app.router.getPathname()).toBe("/");

  await app.router.unmountAsync();
  await app.mount();
  expect(app.router.getPathname()).toBe("/");
});

test("each action works from a warm start", async () => {
  await travelTo(HOME);
  const app = await launch("/settings");
  expect(system.quickActions.map(({ title }) => title)).toEqual(["Nearest Places", "Random Place", "Record Visit"]);

  await choose(app, "Random Place");
  expect(app.shows("Your visits")).toBe(true);
  await choose(app, "Nearest Places");
  expect(app.router.getPathname()).toBe("/places");
  expect(app.screen.getAllByTestId("place-row")[0]).toHaveTextContent(/^Manti Utah Temple/);
  await choose(app, "Record Visit");
  expect(app.screen.getAllByTestId("place-choice")[0]).toHaveTextContent(/^Manti Utah Temple/);
});

test("an action closes an open sheet before it opens its screen", async () => {
  const app = await launch("/places");
  await app.press(/Filter/);
  await choose(app, "Random Place");
  await app.press("Back");
  expect([app.router.getPathname(), app.shows("Filter places")]).toEqual(["/places", false]);
});

test("an action that was handled is not replayed when the screens are mounted again", async () => {
  const app = await launch();
  await choose(app, "Random Place");
  await app.router.unmountAsync();
  await app.mount();
  expect(app.router.getPathname()).toBe("/");
});

test("a start in the background holds the launch tasks until the app is opened", async () => {
  system.appState = "background";
  // Refused before any request, with a message that shows whether the check ran.
  system.build = { feedUrl: "file:///catalogue.json" };
  const app = await launch();
  expect([app.shows(/does not use HTTPS/), system.quickActions.length]).toEqual([false, 0]);
  await app.foreground();
  expect([app.shows(/does not use HTTPS/), system.quickActions.length]).toEqual([true, 3]);
});

if (Platform.OS === "android") {
  test("an action that starts a new activity in the old process is not lost", async () => {
    const app = await launch();
    await app.router.unmountAsync();
    system.launchAction = { id: "random", title: "Random Place" };
    await app.mount();
    expect(app.shows("Your visits")).toBe(true);
  });
}

test("without location, Nearest Places is alphabetical and Nearest is disabled", async () => {
  system.answers.location = "denied";
  system.launchAction = { id: "nearest", title: "Nearest Places" };
  const app = await launch();
  expect(app.shows(/places · Alphabetical\sAllow location to sort by distance/)).toBe(true);
  await app.press(/Sort/);
  expect(app.screen.getByRole("radio", { name: /Nearest/ })).toBeDisabled();
  expect(app.shows("Open phone settings")).toBe(true);
});

test("an action never discards a changed form without asking", async () => {
  await travelTo(HOME);
  const app = await launch(`/record?place=${MANTI.id}`);
  await app.type("Notes", "Half a thought");
  await choose(app, "Nearest Places");
  await app.press("Keep editing");
  expect(app.screen.getByLabelText("Notes").props.value).toBe("Half a thought");
});
