import { storage } from "expo-file-system";
import { fakeJpeg } from "../scripts/sampleJournal";
import { noProgress } from "./support/files";
import { emptyJournal, play } from "./support/journal";
import { readPdf } from "./support/pdf";

jest.mock("@/device/photos/scalePhoto", () => ({
  convertForPrint: async () => jest.requireActual("../scripts/sampleJournal").fakeJpeg(300, 900),
}));

const OPTIONS = { title: "Temple Journal", dedication: "", paper: "a4", printSize: "ordinary" };

let app;
beforeEach(async () => {
  app = await emptyJournal();
});

const tools = () => jest.requireActual("@/hooks/book/bookTools");

async function print(options = {}, scope = { selection: app.WHOLE_JOURNAL }) {
  const made = await tools().makeBook(app.getPersonId(), scope, { ...OPTIONS, ...options }, noProgress);
  return { made, ...readPdf(await made.file.read(0, made.file.size)) };
}

const squeeze = (text) => text.replace(/[\s\ufe0f]/g, "");

const AWKWARD = [
  { date: "1974", notes: "Known only by its year." },
  { date: "1974-06", notes: "Tabs\tbetween\twords,\r\nand a line from Windows." },
  {
    date: "1980-01-05",
    title: "The long drive",
    notes: Array.from({ length: 9000 }, (_, index) => `word${index}${index % 170 ? "" : "\n\n"}`).join(" "),
  },
  { date: "1980-01-05", place: "h1", notes: `A link: https://example.org/${"abcdefghij".repeat(60)} and its end.` },
  { date: "1999-12-31", notes: "Ευχαριστώ, спасибо, cảm ơn 🙏❤️ office fluff <b>&amp;</b> (a) \\ b" },
].map((visit) => ({ place: "t1", ...visit }));

test.each([
  ["a4", "ordinary"],
  ["letter", "large"],
])("every note is whole, in order and within the margins, on %s in %s print", async (paper, printSize) => {
  await play(app, { import: AWKWARD });
  const { text, pages, bodies } = await print({ paper, printSize });
  const positions = AWKWARD.map(({ notes }) => squeeze(text).indexOf(squeeze(notes)));
  expect(positions).not.toContain(-1);
  expect(positions).toEqual([...positions].sort((a, b) => a - b));
  expect(pages.length).toBeGreaterThan(23);
  for (const [index, body] of bodies.entries()) {
    const [left, right] = index % 2 ? [63, 81] : [81, 63];
    expect(body.filter((one) => one.left < left - 13 || one.right > pages[index].width - right + 1)).toEqual([]);
  }
});

test("the contents and the index name the pages that things are on, and the outline follows them", async () => {
  await play(app, { import: AWKWARD });
  await app.save({ place: "t2", date: "2001-03-03", ordinances: { endowment: 1 }, names: [{ name: "Karen Hansen", ordinance: null }] });
  const { texts, outline } = await print({ dedication: "For the grandchildren" });
  const findPage = (words) => texts.findIndex((text, index) => index > 2 && text.includes(words)) + 1;
  expect(texts[1]).toContain("For the grandchildren");
  expect(texts[2]).toContain(`The long drive ${findPage("The long drive")} `);
  expect(texts[2]).toContain(`Temples visited ${findPage("Temples visited")} `);
  expect(texts.at(-1)).toContain(`Karen Hansen, ${findPage("For Karen Hansen")}`);
  expect(outline).toEqual([
    "Contents",
    "1974",
    ["1980", ["The long drive"]],
    "1999",
    "2001",
    "Temples visited",
    "Other places visited",
    "Achievements",
    "Index of names",
  ]);
});

test("no page ends on a heading, whatever the length of the notes before it", async () => {
  await app.save(
    ...Array.from({ length: 80 }, (_, index) => ({
      place: "t1",
      date: `2020-0${1 + (index % 9)}-1${Math.floor(index / 9)}`,
      title: `Heading ${index}`,
      notes: "A line.\n".repeat(1 + ((index * 7) % 13)),
    }))
  );
  const { bodies } = await print();
  expect(bodies.length).toBeGreaterThan(20);
  expect(
    bodies
      .slice(3, -1)
      .map((body) => body.at(-1).text)
      .filter((last) => /^Heading|^Place/.test(last))
  ).toEqual([]);
});

test("a year of routine visits is one table, in which like days share a row", async () => {
  await app.save(...["07", "14", "21", "28"].map((day) => ({ place: "t1", date: `2020-03-${day}`, minutesServed: 60 })));
  const { text } = await print();
  expect(text).toContain("4 temple visits 4 hours served");
  expect(text).toContain("14, 21, 28 Place t1 1 hour served each day");
});

test("photos keep their shape, a WebP prints, and a missing or damaged one is reported", async () => {
  const addPhoto = (bytes) => app.addPhoto({ bytes, extension: "jpg" });
  const photos = [
    await addPhoto(fakeJpeg(2048, 1024)),
    await addPhoto(Buffer.from("RIFF....WEBPVP8 ")),
    await addPhoto(Buffer.from("half")),
    await addPhoto(fakeJpeg(1, 1)),
  ];
  await app.save(...photos.map((photo, index) => ({ place: "t1", date: `2020-01-0${index + 1}`, photo })));
  storage.files.delete(`${storage.document}/photos/${photos[3]}`);
  const { pages, made, text } = await print();
  expect(pages.flatMap((page) => page.photos)).toEqual([expect.closeTo(2, 3), expect.closeTo(1 / 3, 3)]);
  expect(made.withoutPhoto.map(({ date }) => date)).toEqual(["2020-01-03", "2020-01-04"]);
  expect(text.match(/photo was missing/g)).toHaveLength(2);
});

test("writing that cannot be printed is listed beforehand, and marked", async () => {
  await app.save(...AWKWARD.slice(-1), { place: "t1", notes: "The sign said 神殿 in gold." });
  const { visits } = await tools().findUnprintable(app.getPersonId(), app.WHOLE_JOURNAL);
  expect(visits.map(({ date }) => date)).toEqual(["2020-01-01"]);
  expect(squeeze((await print()).text)).toContain(
    squeeze("The sign said [\ufffd] in gold. [\ufffd] marks writing that this book cannot print.")
  );
});

test("it is found in a title, a name and a place's name too, oldest first", async () => {
  const place = await app.saveOwnPlace({ name: "교회", category: "other" });
  await app.save(
    { place, date: "2003-01-01" },
    { place: "t1", date: "2002-01-01", names: [{ name: "山田", ordinance: null }] },
    { place: "t1", date: "2001-01-01", title: "神殿" },
    { place: "t1", date: "2000-01-01", title: "[Храм] ^*", notes: "Ça – “sí”" }
  );
  const { visits } = await tools().findUnprintable(app.getPersonId(), app.WHOLE_JOURNAL);
  expect(visits.map(({ date }) => date)).toEqual(["2001-01-01", "2002-01-01", "2003-01-01"]);
});

test("a year's book, and one visit's page, hold nothing else", async () => {
  const id = crypto.randomUUID();
  await app.save({ id, place: "t1", date: "2019-05-04", notes: "Lilacs." }, { place: "t1", notes: "Snow." });
  await app.as((await app.addPerson("Ana")).id).save({ place: "t1", notes: "Hers." });
  const year = await print({}, { selection: { ...app.WHOLE_JOURNAL, period: 2020 } });
  expect(year.text.match(/Lilacs|Snow|Hers/g)).toEqual(["Snow"]);
  const { texts } = await print({}, { visitId: id });
  expect(texts).toEqual([expect.stringMatching(/^Saturday,? 4 May 2019 Place t1 Lilacs\./)]);
});

test("a cancelled book leaves no file", async () => {
  await play(app, { import: AWKWARD });
  const cancelLate = async (share) => (share > 0.8 ? Promise.reject(new Error("cancelled")) : undefined);
  await expect(tools().makeBook(app.getPersonId(), { selection: app.WHOLE_JOURNAL }, OPTIONS, cancelLate)).rejects.toThrow("cancelled");
  expect([...storage.files.keys()].filter((uri) => uri.endsWith(".pdf"))).toEqual([]);
});
