import { drawPlace, FORMS } from "@/drawings/drawPlace";
import { bundledPlaces, MANTI } from "./support/places";

const drawPaths = (place) =>
  drawPlace(place, "day", "thumbnail")
    .shapes.map(({ path }) => path)
    .join();

test("each form of the catalogue has a drawing of its own", () => {
  const forms = [...new Set(bundledPlaces.flatMap(({ form }) => form ?? []))];
  expect(forms.sort()).toEqual(Object.keys(FORMS).sort());
  expect(new Set(forms.map((form) => drawPaths({ ...MANTI, form }))).size).toBe(forms.length);
});

test.each(["ziggurat", "constructor"])("a feed's unknown form, stone and setting, such as %s, draw a plain temple", (name) => {
  const plain = drawPlace({ ...MANTI, form: null, stone: null, setting: null }, "day", "wide");
  expect(drawPlace({ ...MANTI, form: name, stone: name, setting: name }, "day", "wide")).toEqual(plain);
  expect(plain).not.toEqual(drawPlace({ ...MANTI, form: null, status: "announced", stone: null, setting: null }, "day", "wide"));
});

test.each(["day", "dusk"])("every place has whole paths and colours by %s", (light) => {
  const isWhole = ({ path, fill }) => !/NaN|undefined|Infinity/.test(path) && /^#[\da-f]{6}$/i.test(fill.top?.colour ?? fill);
  expect(bundledPlaces.filter((place) => !drawPlace(place, light, "square").shapes.every(isWhole)).map(({ id }) => id)).toEqual([]);
});
