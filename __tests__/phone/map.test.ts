import { Platform } from "react-native";
import { launch, travelTo, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { HOME, MANTI } from "../support/places";

withFreshPhone();

const mapOf = (app) => app.screen.getByTestId("map");
const pinsOf = (app) => mapOf(app).findAllByType("Marker");
const pinOf = (app, { id }) => pinsOf(app).find(({ props }) => props.identifier === id);

const pictureOf = ({ props }) => props[{ ios: "icon", android: "image" }[Platform.OS]].testUri;

async function openMap() {
  system.build = { hasMapKey: { [Platform.OS]: true } };
  const app = await launch("/map");
  await app.fire(mapOf(app), "mapReady");
  return app;
}

test("without this platform's key, no map is mounted and the screen points to Places", async () => {
  system.build = { hasMapKey: { ios: true, android: true, [Platform.OS]: false } };
  const app = await launch("/map");
  expect(app.screen.queryByTestId("map")).toBeNull();
  await app.press("Go to Places");
  expect(app.router.getPathname()).toBe("/places");
});

test("a cluster on Google's map opens down to a pin, hollow once visited, with a callout to its details", async () => {
  const app = await openMap();
  expect(mapOf(app).props).toMatchObject({ provider: "google", userInterfaceStyle: "light" });
  await app.act(() => app.save({ id: "a", place: MANTI.id }));
  while (!pinOf(app, MANTI))
    await app.act(pinsOf(app).find(({ props }) => props.accessibilityLabel.endsWith("places, 1 visited")).props.onPress);
  expect(pictureOf(pinOf(app, MANTI))).toMatch(/temple-visited\.png$/);

  await app.act(pinOf(app, MANTI).findByType("Callout").props.onPress);
  expect(app.router.getPathname()).toBe(`/place/${MANTI.id}`);
  await app.press(/Map$/);
  await app.press(/Call$/);
  const at = `${MANTI.lat},${MANTI.lon}`;
  const maps = { ios: `https://maps.apple.com/?ll=${at}&q=Manti%20Utah%20Temple`, android: `geo:${at}?q=${at}(Manti%20Utah%20Temple)` };
  expect(system.openedLinks).toEqual([maps[Platform.OS], `tel:${MANTI.phone}`]);
});

test("zooming and crossing the date line move no marker among the others, which would blank its badge", async () => {
  const app = await openMap();
  const { instance } = mapOf(app).props;
  const lookAt = (longitude, zoom) =>
    app.act(() => instance.setCamera({ center: { latitude: 30, longitude }, zoom, pitch: 0, heading: 0 }));
  for (const zoom of [2, 3, 4, 5, 6, 5, 4]) await lookAt(MANTI.lon, zoom);
  for (const longitude of [-170, 170, 0]) await lookAt(longitude, 3);
  expect(pinsOf(app).length).toBeGreaterThan(10);
  expect(instance.rebuiltMarkers).toEqual([]);
});

test("check 9: the camera is kept across tabs and restarts, and an event before the map is ready does not disturb it", async () => {
  const camera = { center: { latitude: 48.8, longitude: 2.1 }, zoom: 7.5, pitch: 0, heading: 0 };
  let app = await openMap();
  await app.act(() => mapOf(app).props.instance.setCamera(camera));
  await app.tab("visits");
  await app.tab("map");
  expect(mapOf(app).props.instance.camera).toEqual(camera);

  app = await launch("/map");
  await app.act(() => mapOf(app).props.instance.setCamera({ ...camera, zoom: 2 }));
  app = await launch("/map");
  expect(mapOf(app).props.initialCamera).toEqual(camera);
});

test("locate asks for permission only then, centres on the user, and says when there is no fix", async () => {
  const app = await openMap();
  expect(system.permissions).toEqual({});
  await app.press("Show my location");
  expect(app.shows(/could not be found/)).toBe(true);
  await travelTo(HOME);
  await app.press("Show my location");
  expect(mapOf(app).props.instance.camera).toMatchObject({ center: { latitude: HOME.lat, longitude: HOME.lon }, zoom: 9 });
  expect(mapOf(app).props.showsUserLocation).toBe(true);
});
