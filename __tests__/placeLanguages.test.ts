import { matchPlace } from "@/import/matchPlace";
import { BUNDLED_VERSION } from "@/journal/bundledCatalogue";
import { parseCatalogue } from "@/models/places/catalogueSchema";
import { keyPlaces } from "@/models/places/placeList";
import { searchPlaces } from "@/models/places/placeSearch";
import { fillInFromBundled } from "@/models/places/translation";
import catalogue from "../assets/data/catalogue.json";
import { bundledPlaces, placeNamed } from "./support/places";

const places = keyPlaces(bundledPlaces);
const match = (written) => matchPlace(places, written, null, "2026-11-01");

test("the version that a launch compares is the bundled catalogue's", () => expect(BUNDLED_VERSION).toBe(catalogue.version));

test.each(["es", "pt", "fr"])("every place has its name in %s, which finds and matches it, and its description", (language) => {
  const faulty = places.filter((place) => {
    const { name, about } = place.translations[language];
    return searchPlaces(places, name)[0] !== place || match(name) !== place || !about !== !place.about;
  });
  expect(faulty.map((place) => place.translations[language].name)).toEqual([]);
});

// Model-labelled: a name as people write it, then how the right place's English name starts.
const WRITTEN = `
  Arboleda Sagrada=Sacred Grove; Templo de Ciudad de México=Mexico City Mexico T; templo de la cd. de méxico=Mexico City Mexico T
  Templo SUD de Bogotá=Bogotá; templo mormón de Madrid=Madrid; Templo de Guayaquil Ecuador=Guayaquil; Templo de Lago Salado=Salt Lake Temple
  Templo de Londres=London England T; Templo de Roma, Italia=Rome Italy Temple; Templo de Lisboa=Lisbon; Templo de Sto. Domingo=Santo Domingo
  Templo de Tóquio=Tokyo; Templo em Curitiba=Curitiba; Templo de Porto Alegre, Brasil=Porto Alegre; Templo da Cidade do México=Mexico City Mexico T
  Temple de Berne=Bern; temple de Francfort=Frankfurt; Le temple mormon de Paris=Paris France Temple; Temple de La Haye=The Hague
  Temple de Montréal, Québec=Montreal; Temple à Kinshasa=Kinshasa; Templo de Ciudad de Guatemala=Guatemala City; Filadelfia=Philadelphia`;

test.each(WRITTEN.trim().split(/[;\n]\s*/))("%s", (line) => {
  const [written, start] = line.split("=");
  expect([searchPlaces(places, written)[0], match(written)].map((place) => place?.name.slice(0, start.length))).toEqual([start, start]);
});

test.each([
  "España",
  "México",
  "Brasil",
  "Suiza",
  "Nueva York",
  "Ciudad",
  "Hawái",
  "Panamá",
  "Templo de Lima",
  "Templo de Córdoba, España",
])("%s finds places, and is no sure match", (written) =>
  expect([searchPlaces(places, written).length > 0, match(written)?.name]).toEqual([true, undefined])
);

describe("a feed without translations or drawings", () => {
  const bundled = parseCatalogue({ version: "1", places: [placeNamed("Sacred Grove"), placeNamed("Manti Utah Temple")] }).places;
  const fillIn = (change) => {
    const bare = bundled.map(({ translations, form, stone, setting, kind, countryCode, ...place }) => ({ ...place, ...change }));
    return fillInFromBundled(parseCatalogue({ version: "2", places: bare }), bundled).places;
  };

  test("leaves the bundled ones in place", () => expect(JSON.stringify(fillIn({}))).toBe(JSON.stringify(bundled)));

  test("loses only the translation of a text that it changes", () => {
    expect(fillIn({ about: "New words." })[0].translations.es).toMatchObject({ name: "Arboleda Sagrada", about: undefined });
  });

  test("can bring one of its own", () => {
    const [{ translations }] = fillIn({ translations: { es: { name: "La Arboleda" } } });
    expect([translations.es.name, translations.fr.name]).toEqual(["La Arboleda", bundled[0].translations.fr.name]);
  });
});
