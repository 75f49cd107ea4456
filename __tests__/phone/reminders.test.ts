import { Platform } from "react-native";
import { killApp, launch, settle, startHeadless, travelTo, waitMinutes, withFreshPhone } from "../support/phone";
import { deliver, shownNotifications, system, tapNotification, watchedRegions } from "../support/phoneSystem";
import { bundledPlaces, HOME, LOGAN, MANTI, placeNamed } from "../support/places";

withFreshPhone();

const waiting = () => [...system.scheduled.values()].map(({ content }) => content.title);
const isOn = (app) => app.screen.queryByRole("switch", { name: /Leave reminders/, checked: true }) !== null;

async function turnOn(from = HOME) {
  await travelTo(from);
  const app = await launch("/settings");
  await app.press(/15 minutes/, "radio");
  await app.press(/Leave reminders/, "switch");
  expect(system.permissions).toEqual({});
  await app.press("Turn on reminders");
  return app;
}

async function visit(place, minutes = 120, home = HOME) {
  await travelTo(place);
  waitMinutes(minutes);
  await travelTo(home);
}

test("check 10: 15 minutes after leaving, a notification opens Record Visit for that place", async () => {
  const app = await turnOn();
  expect(isOn(app)).toBe(true);
  expect(waiting()).toEqual([]);
  await visit(MANTI);
  waitMinutes(14);
  expect(shownNotifications()).toEqual([]);
  waitMinutes(1);
  const [notification] = shownNotifications();
  expect(notification.content.title).toBe("Record your visit to Manti Utah Temple?");
  expect(await system.process.notificationHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  await app.act(() => tapNotification(notification));
  await app.act(() => tapNotification(notification));
  expect(app.shows("Manti Utah Temple")).toBe(true);
  await app.press("Save");
  expect(app.router.getPathname()).toBe("/settings");
  expect(await app.lastEntered()).toMatchObject({ placeId: MANTI.id, date: "2027-01-06" });
});

test("an entry outlives the process, and a tap next day cold-starts the form on the day of the visit, once", async () => {
  await turnOn();
  await startHeadless();
  await travelTo(MANTI);
  waitMinutes(13 * 60);
  await startHeadless();
  expect(waiting()).toEqual([]);
  waitMinutes(90);
  await travelTo(HOME);
  await killApp();
  waitMinutes(8 * 60);

  const [notification] = shownNotifications();
  tapNotification(notification);
  const app = await launch();
  expect(app.shows("Manti Utah Temple")).toBe(true);
  expect(app.shows("Wednesday, 6 January 2027")).toBe(true);
  await app.press("Back");
  expect(app.router.getPathname()).toBe("/");

  tapNotification(notification);
  expect((await launch()).router.getPathname()).toBe("/");
});

test("a walk around Temple Square sends one reminder, for the temple", async () => {
  const hotel = { lat: 40.755, lon: -111.9 };
  await turnOn(hotel);
  await startHeadless();
  const temple = placeNamed("Salt Lake Temple");
  const square = bundledPlaces.filter(({ id, lat, lon }) => id !== temple.id && Math.hypot(lat - temple.lat, lon - temple.lon) < 0.008);
  expect(square.length).toBeGreaterThan(8);
  for (const place of square) {
    await travelTo(place);
    waitMinutes(10);
  }
  await travelTo(hotel);
  waitMinutes(15);
  expect(waiting()).toEqual(["Record your visit to Salt Lake Temple?"]);
});

test("among Nauvoo's many sites the temple is watched, and lodging beside a site overnight does not lose its reminder", async () => {
  const temple = placeNamed("Nauvoo Illinois Temple");
  await turnOn({ lat: temple.lat - 0.022, lon: temple.lon - 0.008 });
  await startHeadless();
  expect(watchedRegions().map(({ identifier }) => identifier)).toContain(temple.id);
  await visit(temple, 120, placeNamed("Brigham and Mary Ann Young Home"));
  expect(waiting()).toEqual([]);
  waitMinutes(19 * 60);
  await startHeadless();
  expect(waiting()).toEqual(["Record your visit to Nauvoo Illinois Temple?"]);
});

test("coming back, recording the visit, or turning reminders off cancels a pending reminder", async () => {
  const app = await turnOn();
  await visit(MANTI);
  await travelTo(MANTI);
  expect(waiting()).toEqual([]);
  await travelTo(HOME);
  expect(waiting()).toHaveLength(1);

  await app.act(() => app.save({ id: "old", place: MANTI.id, date: "2027-01-05" }));
  expect(waiting()).toHaveLength(1);
  await app.act(() => app.save({ id: "today", place: MANTI.id, date: "2027-01-06" }));
  expect(waiting()).toEqual([]);
  await visit(MANTI);
  expect(waiting()).toEqual([]);

  waitMinutes(24 * 60);
  await visit(MANTI);
  expect(waiting()).toHaveLength(1);
  await app.press(/Leave reminders/, "switch");
  expect([waiting(), system.registeredTasks.size]).toEqual([[], 0]);
});

test("the 20 nearest real places are watched at 300 m, and again after moving far or a catalogue update", async () => {
  await turnOn();
  const journal = await startHeadless();
  const ids = () => watchedRegions().map(({ identifier }) => identifier);
  expect(watchedRegions().map(({ radius }) => radius)).toEqual(Array(20).fill(300));
  expect(ids()[0]).toBe(MANTI.id);

  const registrations = system.registrations;
  await travelTo(HOME);
  expect(system.registrations).toBe(registrations);
  await travelTo({ lat: LOGAN.lat, lon: LOGAN.lon + 0.03 });
  expect(ids()[0]).toBe(LOGAN.id);
  expect(ids()).not.toContain(MANTI.id);

  const [first, second, third] = ids();
  const changes = { [second]: { status: "announced" }, [third]: { locationApproximate: true } };
  await journal.publish(bundledPlaces.filter(({ id }) => id !== first).map((place) => ({ ...place, ...changes[place.id] })));
  await settle();
  expect(ids()).toHaveLength(20);
  expect(ids().filter((id) => [first, second, third].includes(id))).toEqual([]);

  await journal.publish([{ ...LOGAN, status: "announced" }]);
  await settle();
  expect(ids()).toEqual([]);
});

test("regions that the system dropped are registered again at the next movement", async () => {
  await turnOn();
  await startHeadless();
  const registrations = system.registrations;
  deliver("place-regions", null, { message: "Geofence not available." });
  await travelTo({ lat: HOME.lat + 0.03, lon: HOME.lon });
  expect(system.registrations).toBe(registrations + 1);
});

test.each([
  ["location is turned off", () => (system.locationOn = false)],
  ["location is not allowed\\.", () => (system.answers.location = "denied")],
  ["only approximate location", () => (system.precise = false)],
  ["not allowed all the time", () => (system.answers.background = "denied")],
  ["notifications are not allowed", () => (system.answers.notifications = "denied")],
])("a refusal leaves the switch off, says “%s”, and offers the system's settings", async (cause, refuse) => {
  refuse();
  const app = await turnOn();
  expect([isOn(app), app.shows(new RegExp(cause)), system.registeredTasks.size]).toEqual([false, true, 0]);
  await app.press(/Open phone settings/);
  expect(system.openedLinks).toEqual(["settings"]);
});

test("returning to the app registers again, and turns reminders off if a permission was revoked", async () => {
  const app = await turnOn();
  const registrations = system.registrations;
  await app.foreground();
  expect([isOn(app), system.registrations, waiting()]).toEqual([true, registrations + 1, []]);

  await visit(MANTI);
  if (Platform.OS === "android")
    system.channels.get("leave-reminders").importance = jest.requireMock("expo-notifications").AndroidImportance.NONE;
  else system.permissions.notifications = "denied";
  await app.foreground();
  expect([isOn(app), app.shows(/notifications are not allowed/), waiting(), system.registeredTasks.size]).toEqual([false, true, [], 0]);
});

test("switching the phone's location off for a while leaves reminders on", async () => {
  const app = await turnOn();
  system.locationOn = false;
  await app.foreground();
  system.locationOn = true;
  await app.foreground();
  await visit(MANTI);
  expect([isOn(app), waiting().length]).toEqual([true, 1]);
});

test("with the app closed, a reminder is in the phone's language", async () => {
  await turnOn();
  globalThis.phoneLocales = ["es-PE"];
  await startHeadless();
  await visit(MANTI);
  expect(waiting()).toEqual(["Templo de Manti, Utah: ¿desea registrar su visita?"]);
});
