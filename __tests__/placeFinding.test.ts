import { buildCountryHeadings, filterPlaces, keyPlaces, putNamedFirst, searchAndFilter, sortPlaces } from "@/models/places/placeList";
import { searchPlaces } from "@/models/places/placeSearch";
import { describeKind } from "@/models/places/wording";
import { bundledPlaces, HOME, LOGAN, MANTI, placeNamed } from "./support/places";

const listed = keyPlaces(bundledPlaces);
const visits = new Map([MANTI, placeNamed("Nauvoo House"), placeNamed("Santiago Chile Temple")].map(({ id }) => [id, { visits: 1 }]));
const NO_FILTER = { categories: [], statuses: [], visited: "all" };
const toNames = (places) => places.map(({ name }) => name);

function list(typed, order = "alphabetical", filter = {}) {
  const { places, named, hidden } = searchAndFilter(listed, typed, { ...NO_FILTER, ...filter }, visits);
  const sorted = sortPlaces(places, order, HOME);
  return { sorted, shown: putNamedFirst(sorted, named, order), hidden };
}

test.each([
  ["logan utah temple", [], [LOGAN.name]],
  ["logna", [], [LOGAN.name]],
  ["nauvoo", ["Nauvoo House"], ["Nauvoo Illinois Temple"]],
  ["santiago", ["Santiago Chile Temple"], []],
  ["tonga", [], ["Nuku'alofa Tonga Temple", "Neiafu Tonga Temple"]],
  ["utah", [MANTI.name], []],
  ["zzz", [], []],
])("Visited and %p shows %p, and says that it hides %p", (typed, shown, hidden) => {
  const found = list(typed, "alphabetical", { visited: "visited" });
  expect([toNames(found.shown), toNames(found.hidden)]).toEqual([shown, hidden]);
});

test.each(["alphabetical", "nearest", "country", "dedication", "size"])("a place that the search names is first by %s", (order) => {
  const firsts = ["nauvoo", "navoo", "kirtland", "salt lake", "sao paulo", "la temple"].map((typed) => list(typed, order).shown[0].id);
  expect(firsts).toEqual(
    ["nauvoo-illinois", "nauvoo-illinois", "kirtland", "salt-lake", "sao-paulo-brazil", "los-angeles-california"].map(
      (id) => `${id}-temple`
    )
  );
});

test.each(["brazil", "arizona", "temples in alberta", "new zealand", "mexico", "guatemala"])(
  "%p names no place, and stays in order",
  (typed) => {
    for (const order of ["size", "nearest"]) expect(toNames(list(typed, order).shown)).toEqual(toNames(list(typed, order).sorted));
  }
);

test("by Country, a named place brings its country along", () => {
  const { shown } = list("victoria", "country");
  expect([...buildCountryHeadings(shown, listed, visits).values()].map(({ title }) => title)).toEqual(["Canada", "Australia"]);
});

test.each([
  ["hoston", "Houston Texas Temple"],
  ["pason", "Payson Utah Temple"],
  ["bostin", "Boston Massachusetts Temple"],
  ["mnati", "Manti Utah Temple"],
  ["oren", "Orem Utah Temple"],
  ["hoston texas", "Houston Texas Temple"],
])("%p is corrected to %s", (typed, name) => {
  expect(searchPlaces(listed, typed)[0].name).toBe(name);
});

test("a retired temple is not called operating, nor listed as such", () => {
  const retired = keyPlaces([{ ...MANTI, retired: true }]);
  expect(describeKind(retired[0])).toBe("Temple · Retired");
  expect(filterPlaces(retired, { ...NO_FILTER, statuses: ["operating"] }, visits)).toEqual([]);
});
