import { buildExcerpt, parseSearchTerms } from "@/models/visits/visitSearch";
import { emptyJournal } from "./support/journal";
import { bundledPlaces, MANTI, placeNamed } from "./support/places";

let app;
beforeAll(async () => {
  app = await emptyJournal(bundledPlaces);
  await app.save(
    {
      id: "hague",
      place: placeNamed("The Hague Netherlands Temple").id,
      notes: "We planned every moment with the O’Briens, and had a Q & A",
    },
    { id: "paz", place: placeNamed("La Paz Bolivia Temple").id, title: "Our sealing", notes: "家族と神殿へ" },
    { id: "manti", place: MANTI.id, notes: "Mom cried.😊Ann and Zoë came from D.C." }
  );
});

test.each([
  ["the hague", "hague"],
  ["La Paz Bolivia Temple", "paz"],
  ["brien", "hague"],
  ["O'Brien Q&A", "hague"],
  ["SEALING", "paz"],
  ["神殿", "paz"],
  ["ann", "manti"],
  ["zoe at manti", "manti"],
  ["Ann’s d.c.", "manti"],
])("%p finds only the visit %p", async (typed, id) => {
  const selection = { ...app.WHOLE_JOURNAL, terms: parseSearchTerms(typed, bundledPlaces) };
  expect(await app.read((sql) => app.selectVisitWindow(sql, selection, 0, 10))).toMatchObject({ years: [{ visits: 1 }], visits: [{ id }] });
});

test("an excerpt marks the word itself, not one that holds it", () => {
  expect(
    buildExcerpt("We planned it. Ann came", ["ann"])
      .map(({ text, found }) => (found ? `[${text}]` : text))
      .join("")
  ).toBe("We planned it. [Ann] came");
});

test.each([
  ["Mom’s Straße… it’s Rene\u0301e’s farm", ["renee", "farm"], ["Rene\u0301e", "farm"]],
  ["We drove, and read D&C 110 with O’Brien", ["dc", "brien"], ["D&C", "Brien"]],
  ["ﬁne 😊 O'Neil in Großdorf", ["oneil", "grossdorf"], ["O'Neil", "Großdorf"]],
])("in %p, the words are marked where they stand", (notes, words, marked) => {
  expect(buildExcerpt(notes, words).flatMap(({ text, found }) => (found ? text : []))).toEqual(marked);
});
