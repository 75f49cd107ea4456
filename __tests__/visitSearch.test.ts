import { buildExcerpt, markPlaceName, markWords } from "@/models/visits/foundWords";
import { listWordsToMark, parseSearchTerms } from "@/models/visits/visitSearch";
import { emptyJournal } from "./support/journal";
import { bundledPlaces, MANTI, placeNamed } from "./support/places";

const GEORGE = placeNamed("St. George Utah Temple");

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
    { id: "manti", place: MANTI.id, notes: "Mom cried.😊Ann and Zoë came from D.C." },
    { id: "march", place: MANTI.id, date: "2019-03-02", notes: "Alma 32", ordinances: { endowment: 1 } },
    { id: "month", place: GEORGE.id, date: "2018-03", notes: " \n", ordinances: { endowment: 2, initiatory: 5 } },
    { id: "year", place: GEORGE.id, date: "1974", minutesServed: 240 },
    {
      id: "paris",
      place: placeNamed("Salt Lake Temple").id,
      date: "2019-05-20",
      notes: "Lorsqu'il a vu qu’Étienne, l'an passé",
      minutesServed: 45,
    }
  );
});

async function find(typed, filter = {}) {
  const selection = { ...app.WHOLE_JOURNAL, ...filter, terms: parseSearchTerms(typed, bundledPlaces, await app.achievements()) };
  const { years, visits } = await app.read((sql) => app.selectVisitWindow(sql, selection, 0, 10));
  expect(app.sumVisits(years)).toBe(visits.length);
  return visits.map(({ id }) => id);
}

const bracket = (pieces) => pieces.map(({ text, found }) => (found ? `[${text}]` : text)).join("");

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
  ["etienne", "paris"],
  ["qu'Étienne", "paris"],
  ["il an", "paris"],
  ["manti 2019", "march"],
  ["2 March 2019", "march"],
  ["2 march", "march"],
  ["2 endowments", "month"],
  ["initiatory", "month"],
  ["20", "paris"],
  ["197", "year"],
  ["4 hours", "year"],
  ["minutes", "paris"],
  ["first temple visit", "year"],
  ["slc", "paris"],
  ["alma 32", "march"],
])("%p finds only the visit %p", async (typed, id) => {
  expect(await find(typed)).toEqual([id]);
});

test.each([
  ["march", ["march", "month"]],
  ["endowment", ["march", "month"]],
  ["endowments", ["march", "month"]],
  ["served", ["paris", "year"]],
  ["saint george", ["month", "year"]],
  ["united", []],
  ["zoetermeer", []],
  ["alma 3", []],
])("%p finds the visits whose rows show it: %p", async (typed, ids) => {
  expect(await find(typed)).toEqual(ids);
});

test("With notes leaves out notes of only white space", async () => {
  expect(await find("", { withNotes: true })).toEqual(["manti", "paz", "hague", "paris", "march"]);
});

test.each([
  ["20 may", "[20] [May] 2020"],
  ["2 endowments", "1 [endowment], 25 sealings"],
  ["endow", "2 [endow]ments"],
  ["served", "1 hour 2 minutes [served]"],
  ["etienne", "qu’[Étienne]"],
])("%p marks %p", (typed, marked) => {
  const words = listWordsToMark(parseSearchTerms(typed, [], []));
  expect(bracket(markWords(marked.replace(/[[\]]/g, ""), words))).toBe(marked);
});

test.each([
  [["slc"], "[Salt] [Lake] Temple"],
  [["saint", "geo"], "[St]. [Geo]rge Utah Temple"],
])("%p marks the place %p", (words, marked) => {
  expect(bracket(markPlaceName(marked.replace(/[[\]]/g, ""), words))).toBe(marked);
});

test("an excerpt marks the word itself, not one that holds it", () => {
  expect(bracket(buildExcerpt("We planned it. Ann came", ["ann"]))).toBe("We planned it. [Ann] came");
});

test.each([
  ["Mom’s Straße… it’s Rene\u0301e’s farm", ["renee", "farm"], ["Rene\u0301e", "farm"]],
  ["We drove, and read D&C 110 with O’Brien", ["dc", "brien"], ["D&C", "Brien"]],
  ["ﬁne 😊 O'Neil in Großdorf", ["oneil", "grossdorf"], ["O'Neil", "Großdorf"]],
])("in %p, the words are marked where they stand", (notes, words, marked) => {
  expect(buildExcerpt(notes, words).flatMap(({ text, found }) => (found ? text : []))).toEqual(marked);
});
