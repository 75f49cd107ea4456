import { formatDistance, haversineKm } from "@/models/geo";
import { permittedPhoto, phoneLink, websiteLink } from "@/models/places/links";
import { keyPlaces, sortPlaces } from "@/models/places/placeList";
import { placeAt } from "@/models/places/nearby";
import { randomPlace } from "@/models/quickActions";
import { searchPlaces } from "@/models/places/placeSearch";
import { bundledPlaces, MANTI } from "./support/places";

const places = keyPlaces(bundledPlaces);
const names = (some) => some.map(({ name }) => name);

test.each([
  ["sao paulo", "São Paulo Brazil Temple"],
  ["  GEORGE, st. ", "St. George Utah Temple"],
  ["saint george", "St. George Utah Temple"],
  ["mt timpanogos", "Mount Timpanogos Utah Temple"],
  ["washington dc", "Washington D.C. Temple"],
  ["côte d’ivoire", "Abidjan Ivory Coast Temple"],
  ["Manti, Utah, U.S.A.", "Manti Utah Temple"],
  ["Washington, D.C.", "Washington D.C. Temple"],
  ["st.george", "St. George Utah Temple"],
  ["the Manti temple", "Manti Utah Temple"],
  ["Mesa, AZ", "Mesa Arizona Temple"],
  ["Joseph Smith’s birthplace", "Joseph Smith Birthplace"],
  ["martin's cove", "Martin's Cove"],
  ["abia nigeria", "Aba Nigeria Temple"],
])("“%s” finds %s, among few others", (typed, name) => {
  expect(names(searchPlaces(places, typed))).toContainEqual(expect.stringContaining(name));
  expect(searchPlaces(places, typed).length).toBeLessThan(12);
});

test("orders ignore accents, settle ties by name, and put unknowns last", () => {
  const some = keyPlaces([
    { ...MANTI, name: "Zion", country: "Éire", sizeSqFt: 5, dedicationDate: "1900-01-01" },
    { ...MANTI, name: "Évora", country: "Fiji", sizeSqFt: null, dedicationDate: "2000-01-01" },
    { ...MANTI, name: "faro", country: "Éire", sizeSqFt: 40, dedicationDate: null },
  ]);
  expect(["alphabetical", "country", "dedication", "size"].map((order) => names(sortPlaces(some, order, null)).join(" "))).toEqual([
    "Évora faro Zion",
    "faro Zion Évora",
    "Zion Évora faro",
    "faro Zion Évora",
  ]);
});

test("distance is along the globe, across the date line too", () => {
  expect(haversineKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.195, 2);
  expect([formatDistance(1.609344, "mi"), formatDistance(12345.6, "km")]).toEqual(["1.0 mi", "12,346 km"]);
  expect([formatDistance(0.0734, "mi"), formatDistance(0.0734, "km")]).toEqual(["240 ft", "70 m"]);
});

test("only web links and plain numbers are opened", () => {
  const sites = ["https://example.org/a b", "javascript:alert(1)", "file:///etc", "example"];
  expect(sites.map((website) => websiteLink({ website }))).toEqual(["https://example.org/a%20b", null, null, null]);
  const phones = ["+1 (435) 835-2291 ext. 4", "+44 (0)20 7946 0000", "*#06#", null];
  expect(phones.map((phone) => phoneLink({ phone }))).toEqual(["tel:+14358352291", "tel:+442079460000", null, null]);
});

test.each([
  ["+49 6172/5900", "+4961725900"],
  ["801/240-2640", "8012402640"],
  ["801-240-2640 / 801-240-2641", "8012402640"],
  ["+1\u00a0801\u2011240\u20112640", "+18012402640"],
  ["801-240-2640 (24 hours)", "8012402640"],
  ["(Office) 801.240.2640", "8012402640"],
])("%s dials %s", (phone, number) => expect(phoneLink({ phone })).toBe(`tel:${number}`));

test("a website may leave out its scheme, and a photo may be relative to the feed", () => {
  expect(websiteLink({ website: "www.example.org/visit" })).toBe("https://www.example.org/visit");
  expect(permittedPhoto({ imageUrl: "photos/a.jpg" }, "https://feed.example/v1/c.json", false)).toBe(
    "https://feed.example/v1/photos/a.jpg"
  );
});

test.each([
  ["//other.example/a.jpg", false, false],
  ["https://feed.example/a.jpg", true, true],
  ["https://content.churchofjesuschrist.org/a.jpg", false, true],
  ["https://notchurchofjesuschrist.org/a.jpg", false, false],
  ["https://churchofjesuschrist.org@other.example/a.jpg", false, false],
  ["https://feed.example.other.example/a.jpg", false, false],
])("%s loads unasked: %p, and once agreed: %p", (imageUrl, ...loads) => {
  expect([false, true].map((agreed) => permittedPhoto({ imageUrl }, "https://feed.example/c.json", agreed) !== null)).toEqual(loads);
});

test("quick actions skip retired places, and the preset skips those that cannot be arrived at", () => {
  const skipped = [{ retired: true }, { status: "announced" }, { locationApproximate: true }].map((flaw) => ({ ...MANTI, ...flaw }));
  const north = (km) => ({ ...MANTI, lat: MANTI.lat + km / 111.195 });
  expect(placeAt([...skipped, north(0.99)], MANTI)).toEqual(north(0.99));
  expect(placeAt([...skipped, north(1.01)], MANTI)).toBeUndefined();
  expect(randomPlace([skipped[0], MANTI], 0)).toBe(MANTI);
});
