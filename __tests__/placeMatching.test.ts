import { matchPlace, seemsTemple, suggestPlaces } from "@/import/matchPlace";
import { toSortKey } from "@/models/search";
import { bundledPlaces, placesIn } from "./support/places";

const LATELY = "2026-11-01";
const match = (written, date = LATELY) => matchPlace(bundledPlaces, written, null, date);
const splitCases = (text) => text.trim().split(/[;\n]\s*/);

// Model-labelled: a name, its date where that matters, then how the right place's name starts.
const SURE = `
  Draper=Draper Utah; Salt Lake City Utah Temple=Salt Lake Temple; SLC=Salt Lake Temple; Salt Lake City=Salt Lake Temple
  Saint George=St. George Utah Temple; Ogden, UT=Ogden; Timpanogos=Mount Timpanogos; Mt. Timpanogos Temple=Mount Timpanogos; Oquirrh=Oquirrh
  Lima Peru=Lima Peru Temple; Lima Los Olivos=Lima Peru Los Olivos; Nauvoo=Nauvoo Illinois; Boise Mormon Temple=Boise; Oakland, Calif.=Oakland California
  Idaho Falls=Idaho Falls Idaho; Houston=Houston Texas Temple; Mexico City=Mexico City Mexico; Portland=Portland Oregon; Portland, OR=Portland Oregon
  Los Angeles=Los Angeles California; Washington DC=Washington D.C. Temple; DC temple=Washington D.C. Temple; NYC=Manhattan; New York City=Manhattan
  Vancouver=Vancouver British; Birmingham=Birmingham Alabama; Santiago=Santiago Chile; Buenos Aires=Buenos Aires Argentina; Seoul=Seoul; Cebu=Cebu
  American Fork=Mount Timpanogos; Omaha=Winter Quarters; Tooele=Deseret Peak; Bellevue, Washington=Seattle; Hong Kong=Hong Kong; Brisbane=Brisbane Australia Temple
  Provo@2010=Provo Utah Rock; Provo, UT@2015-06=Provo Utah Rock; Lima@2019-03-09=Lima Peru Temple; South Jordan@2000=Jordan River
  Lehi@2026=Lehi; Lehi Utah Temple@2012=Lehi; Payson@2015-05-01=Payson; Templo de Madrid=Madrid; El Templo de Bogotá=Bogotá
  Oaxaca=Oaxaca; Colonia Juarez=Colonia Juárez; Ciudad Juárez=Ciudad Juárez; São Paulo=São Paulo Brazil Temple; O Templo de Campinas=Campinas
  Temple d’Accra=Accra; Le temple de Paris=Paris France Temple; Templo do Rio de Janeiro=Rio de Janeiro; Salvador, Bahia=Salvador Brazil`;

test.each(splitCases(SURE))("%s", (line) => {
  const [written, start] = line.split("=");
  expect(match(...written.split("@"))?.name.slice(0, start.length)).toBe(start);
});

const DOUBTFUL = `
  Beach; India; Canada; Star; Falls; Spring; Central; Temple; ???; Arizona; New Zealand; New York; Washington; Russia; Utah Temple; El Salvador
  Lehi@2012; Lehi Utah@2012; Lehi Temple@2012; Nauvoo@1990; Palmyra@1995-07; Rome@2005; Honolulu; Liverpool; Victoria; Chihuahua; Porto
  Provo; Provo, Utah; Provo@2016; Provo@2016-02-01; Lima; South Jordan; Juárez; Columbia; Provo Canyon@2000; Independence; Independence Temple; Franklin
  Columbus, IN; Paris, Idaho; London, Ontario; Panama City, Florida; Córdoba, España; Santiago de Compostela; near Logan; Logan and Manti; Kirtland`;

test.each(splitCases(DOUBTFUL))("%s is a name to check", (line) => {
  expect(match(...line.split("@"))).toBeNull();
});

test.each([
  ["Provo", "Provo City Center Temple"],
  ["L.A. Temple", "Los Angeles California Temple"],
  ["Bountifull", "Bountiful Utah Temple"],
  ["Manti pageant", "Manti Utah Temple"],
  ["Fiji Temple", "Suva Fiji Temple"],
])("%p is doubtful, and suggests %s", (written, name) => {
  expect(match(written)).toBeNull();
  expect(suggestPlaces(bundledPlaces, written).map((place) => place.name)).toContain(name);
});

test("a word shared with another temple's name does not make it that temple", () => {
  expect(["Mexico City Mexico Temple", undefined]).toContain(match("Templo de Ciudad de México")?.name);
});

test("every catalogue name, former name and other name means its own place, on any date", () => {
  const missed = bundledPlaces.flatMap((place) =>
    [place.name, ...(place.formerNames ?? []), ...(place.otherNames ?? [])].filter((name) => match(name, "1900") !== place)
  );
  expect(missed).toEqual([]);
});

test("a country or region means a temple only where it is also the name of that temple's city", () => {
  const listMatching = (field) => [...new Set(bundledPlaces.map((place) => place[field]))].filter((area) => area && match(area));
  expect(listMatching("country")).toEqual(["Hong Kong"]);
  expect(listMatching("region").filter((region) => !match(region).name.startsWith(region.split(" ")[0]))).toEqual([]);
});

test("a single word of the catalogue means a temple only if it starts that temple's name, or is a known short form", () => {
  const isInName = (word, { name, translations }) =>
    toSortKey(name).startsWith(`${word} `) ||
    (word.length > 2 && new RegExp(`templ[eo] (d[aeou]l? (la )?|d)${word} `).test(toSortKey(JSON.stringify(translations))));
  const words = new Set(bundledPlaces.flatMap((place) => toSortKey(JSON.stringify(place)).split(" ")));
  expect([...words].filter((word) => match(word) && !isInName(word, match(word))).sort()).toEqual(
    "chesnay chorley dc friedrichsdorf hague kailua longueuil mckinney omaha prosper sl swiss tananarive timpanogos tooele vegas zoetermeer zollikofen".split(
      " "
    )
  );
});

test("no temple's short name or city means it in the year before it was announced", () => {
  const early = placesIn("temple").filter(
    (temple) =>
      temple.announcedDate &&
      [temple.name.replace(" Temple", ""), temple.city].some((name) => match(name, String(parseInt(temple.announcedDate) - 1)) === temple)
  );
  expect(early).toEqual([]);
});

test("a short name is no temple's where the file says that the place is a site", () => {
  expect(matchPlace(bundledPlaces, "Nauvoo", "historic", LATELY)).toBeNull();
});

test("a kept name is taken for a temple only if it says so, or is the short name of several", () => {
  const names = ["Zarahemla Iowa Temple", "Templo de Zarahemla", "Provo", "Beach", "India", "Lehi"];
  expect(names.filter((name) => seemsTemple(name, bundledPlaces))).toEqual(names.slice(0, 3));
});
