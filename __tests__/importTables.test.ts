import * as fc from "fast-check";
import Papa from "papaparse";
import { read } from "./support/importFiles";
import { MANTI } from "./support/places";

const LOGAN = "logan-utah-temple";

const readColumn = async (content, field, answers = {}) => (await read(content, answers)).visits.map((visit) => visit[field]);

const atManti = (...dates) => `Date,Place\n${dates.map((date) => `${date},Manti\n`).join("")}`;

const HOLY_PLACES_2017 = "holyPlace,type,dateVisited,comments,sealings,endowments,initiatories,confirmations,baptisms\n";
const HOLY_PLACES = HOLY_PLACES_2017.replace("sealings", "hoursWorked,sealings").replace("\n", ",isFavorite\n");

describe("day or month first", () => {
  const mistyped = ["3/7/2015", "4/8/2015", "1/2/2016", "13/5/2016"];

  test("one typed date does not decide three others", async () => {
    expect(await read(atManti(...mistyped))).toMatchObject({ question: { written: "3/7/2015" }, visits: [] });
    expect((await read(atManti(...mistyped, "13/5/2016"))).question).toBeDefined();
    const { visits, exceptions } = await read(atManti(...mistyped), { dateOrder: "mdy" });
    expect(visits.map(({ date }) => date)).toEqual(["2015-03-07", "2015-04-08", "2016-01-02", "2016-05-13"]);
    expect(exceptions).toMatchObject([{ written: "13/5/2016" }]);
  });

  test.each([
    ["two dates", atManti(...mistyped, "14/5/2016")],
    ["one date against two", atManti(...mistyped.slice(1))],
    ["one date that a phone wrote", HOLY_PLACES + mistyped.map((date) => `Sacred Grove,H,${date},"",false\n`).join("")],
  ])("%s can settle it, and the user can still change it", async (_, content) => {
    expect((await read(content)).order).toBe("dmy");
    expect(await readColumn(content, "date")).toContain("2015-08-04");
    expect(await readColumn(content, "date", { dateOrder: "mdy" })).toContain("2015-04-08");
  });
});

describe("a file cut off", () => {
  const OWN = "\uFEFFDate,Place,Category,Place ID,Title,Starred,Baptisms,Confirmations,Initiatories,Endowments,Sealings,Hours served,Notes";
  const ownRow = `2020-01-02,Manti Utah Temple,Temple,${MANTI.id},,,12,0,0,0,0,0,`;
  const id = "6f1c0a52-7d0e-4c8b-9b57-3e2a18300406";

  test.each([
    ["the app's, without ids", `${OWN}\r\n`, `${ownRow}Snow all day`, "\r\n"],
    ["the app's", `${OWN},Visit ID\r\n`, `${ownRow}"Snow,\nthen ""sun""",${id}`, "\r\n"],
    ["Holy Places' of 2017", HOLY_PLACES_2017, 'Manti Utah Temple,T,3/17/20,"Snow",0,0,0,0,12', "\n"],
    ["Holy Places'", HOLY_PLACES, 'Manti Utah Temple,T,3/17/20,"A "cold"\nday",0.0,0,0,0,0,12,false', "\n"],
    ["Holy Places', in a short row", HOLY_PLACES, 'Sacred Grove,H,3/17/20,"Snow",true', "\n"],
  ])("is refused wherever the cut falls in a row: %s", async (_, header, row, lineBreak) => {
    const start = header + row + lineBreak;
    expect((await read(start + row + lineBreak)).visits).toHaveLength(2);
    for (let length = 1; length < row.length; length++)
      await expect(read(start + row.slice(0, length))).rejects.toThrow("This file is cut off");
  });

  test.each([
    `${OWN.slice(1)}\r\n${ownRow}Snow`,
    `${OWN},Visit ID\r\n${ownRow},${id}`,
    `${HOLY_PLACES_2017.trim()}\r\nManti Utah Temple,T,3/17/20,Snow,0,0,0,0,12`,
    "Date,Place,Baptisms,Notes\n2020,Manti,12",
  ])("is not suspected in a whole file without its last line break: %#", async (content) => {
    expect(await readColumn(content, "ordinances")).toEqual([[12, 0, 0, 0, 0]]);
  });
});

describe("quotation marks", () => {
  const withNotes = (notes, delimiter = ",") =>
    [["Date", "Place", "Notes"], ...notes.map((note) => ["2020-01-02", "Manti", note])].map((row) => row.join(delimiter)).join("\n");

  test.each([",", ";", "\t"])("a ditto mark repeats the cell above, between %p", async (delimiter) => {
    const notes = ["With Ruth", '"', "Alone", '"', '"', '"Snow, then sun"', '"', 'Snow was 6"'];
    expect(await readColumn(withNotes(notes, delimiter), "notes")).toEqual([
      ...["With Ruth", "With Ruth", "Alone", "Alone", "Alone"],
      ...["Snow, then sun", "Snow, then sun", 'Snow was 6"'],
    ]);
  });

  test("ditto marks may stand in any column, and side by side", async () => {
    const { visits } = await read('Place,Date,Notes\nManti,2019,Ruth\n",2020,Ann\n",2021,\nLogan,","\n",2022,"\n"""",2023,〃');
    expect(visits.map(({ place, date }) => [place, date])).toEqual([
      ...["2019", "2020", "2021"].map((date) => [MANTI.id, date]),
      ...["2021", "2022", "2023"].map((date) => [LOGAN, date]),
    ]);
  });

  test.each(['"Lovely" she said', '"Lovely, lovely" she said, twice', '"Go" and "do"'])(
    "a note may start with a quotation: %s",
    async (note) => {
      expect(await readColumn(withNotes([note, "Next"]), "notes")).toEqual([note, "Next"]);
    }
  );

  test("whatever a spreadsheet program quotes is read as it was", async () => {
    const anyNote = fc
      .array(fc.constantFrom('"', ",", "\n", " ", "a", ";"), { maxLength: 6 })
      .chain((signs) => fc.constantFrom(`${signs.join("")}b`, `b${signs.join("")}`));
    await fc.assert(
      fc.asyncProperty(fc.array(anyNote, { minLength: 1, maxLength: 5 }), async (notes) => {
        const csv = Papa.unparse([["Date", "Notes", "Place"], ...notes.map((note) => ["2020-01-02", note, "Manti"])]);
        expect(await readColumn(csv, "notes")).toEqual(notes);
      }),
      { seed: 21, numRuns: 150 }
    );
  });

  test("a long table keeps its rows and their numbers", async () => {
    const notes = Array.from({ length: 2000 }, (_, index) => `Line one\nof visit ${index}`);
    const { visits, skipped } = await read(`${withNotes(notes.map((note) => `"${note}"`))}\n\nsoon,Manti`);
    expect(visits.map((visit) => visit.notes)).toEqual(notes);
    expect(skipped).toMatchObject([{ row: 2003 }]);
  });
});

test("Holy Places' untouched note is no note", async () => {
  const notes = ["Attended with...", "Attended with... Ruth", "Attended with...\n\nVisit Recorded for: Ann"];
  const read = ["", "Attended with... Ruth", "Visit Recorded for: Ann"];
  const toVisit = (note) => `<Visit><holyPlace>Manti</holyPlace><dateVisited>2020</dateVisited><comments>${note}</comments></Visit>`;
  expect(await readColumn(`<Document>${notes.map(toVisit).join("")}</Document>`, "notes")).toEqual(read);
  expect(await readColumn(HOLY_PLACES + notes.map((note) => `Sacred Grove,H,3/17/20,"${note}",false\n`).join(""), "notes")).toEqual(read);
});

describe("columns", () => {
  test.each([
    "Temple,Session date\nManti,2019-03-09",
    "Which one,Date\nManti,2019-03-09",
    "Our temple trips,\n\nWent on;House of the Lord;Miles\nMarch 9, 2019;Manti;1200",
    "2019-03-09,Manti\n2019-04-01,Logan",
    "Temple\tDedicated\tSession date\nManti\t1888-05-21\t2019-03-09",
    "Name,Born,Done at,Completed\nRuth Ann Lee,1850-01-02,Manti,2019-03-09",
    "Day,Session date,Temple\nSaturday,2019-03-09,Manti",
    "Year,Session date,Temple\n2019,2019-03-09,Manti",
    "Year,Date,Temple\n2019,March 9,Manti",
    "Year,Date,Temple\n2019,9-Mar,Manti",
    "Year,Date,Temple\n2019,March 9-11,Manti",
    "Year,Date,Temple\n2019,3/9,Manti\n2019,3/19,Manti",
    "Year,Date,Temple\n2018,2019-03-09,Manti",
    "Year,Month,Day,Temple\n2019,3,9,Manti",
    "Year,Month,Day,Temple\n19,3,9-11,Manti",
    "Month,Date,Year,Temple\nMar,9,2019,Manti",
    "Año,Mes,Día,Templo\n2019,marzo,9,Manti",
  ])("%p is Manti on 9 March 2019", async (content) => {
    const { visits, skipped } = await read(content);
    expect([visits[0], skipped]).toMatchObject([{ place: MANTI.id, date: "2019-03-09" }, []]);
  });

  test("a date in parts is as exact as its parts", async () => {
    const { visits, skipped } = await read(
      "Year,Month,Day,Temple\n1998,,,Manti\n1998,June,,Manti\n1998,6,,Manti\n1998,,6,Manti\n,6,12,Manti"
    );
    expect(visits.map(({ date }) => date)).toEqual(["1998", "1998-06", "1998-06"]);
    expect(skipped.map(({ row }) => row)).toEqual([5, 6]);
    expect(await readColumn("Temple,Dedicated,Year\nManti,1888-05-21,1998", "date")).toEqual(["1998"]);
  });

  test("without a header, a first row that cannot be read is still accounted for", async () => {
    expect(await read("Summer 1998,Manti\n2019-03-09,Logan")).toMatchObject({ visits: [{ place: LOGAN }], skipped: [{ row: 1 }] });
  });

  test.each([
    ["Endowment,", [0, 0, 0, 1, 0], ""],
    ["Baptisms for the dead,5", [5, 0, 0, 0, 0], ""],
    ["3 initiatories & endowment session,", [0, 0, 3, 1, 0], ""],
    ["Baptisms and confirmations,10", [1, 1, 0, 0, 0], "Baptisms and confirmations: 10"],
    ["Watched Ann's sealing,", [0, 0, 0, 0, 0], "Watched Ann's sealing"],
  ])("an Ordinance column holding %p", async (cells, ordinances, notes) => {
    const { visits } = await read(`Date,Temple,Ordinance,Count\n2019,Manti,${cells}\n2020,Manti,Sealings x2`);
    expect(visits).toMatchObject([{ ordinances, notes }, { ordinances: [0, 0, 0, 0, 2] }]);
  });

  test("the user can say what a column is, or add it to the notes", async () => {
    const content = "Date,Temple,Who,Names,Notes\n2019,Manti,Ruth,4,Snow\n2020,Manti,,,";
    const uses = { Who: "addedNotes", Names: "baptism" };
    const columns = (await read(content)).columns.map((column) => ({ ...column, use: uses[column.heading] ?? column.use }));
    expect((await read(content, { columns })).visits).toMatchObject([
      { notes: "Snow\nWho: Ruth", ordinances: [4, 0, 0, 0, 0] },
      { notes: "" },
    ]);
  });
});

test.each([
  ["Manti Utah Temple (open house)", MANTI.id, "(open house)"],
  ["Logan [with the family]", LOGAN, "[with the family]"],
  ["Manti (Utah)", MANTI.id, ""],
  ["Paris (Idaho)", null, ""],
  ["Grandma's house (the old one)", null, ""],
])("a bracket after the name: %s", async (name, place, notes) => {
  expect((await read(`Date,Place\n2024,${name}`)).visits).toMatchObject([{ place, notes }]);
});

test.each([
  ["not a journal file", Buffer.from("ffd8ffe000104a46494600", "hex")],
  ["not a journal file", Buffer.from("%PDF-1.7\n%âãÏÓ\n", "latin1")],
  ["as an Excel workbook (.xlsx)", Buffer.from("d0cf11e0a1b11ae100", "hex")],
  ["No table of visits", "Bought,Item\n2020-01-02,Flour"],
  ["more than 2,000,000 lines", `Date,Place${"\n".repeat(2_000_001)}`],
  ["more than 200,000 visits", `Date,Place\n${"1,a\n".repeat(200_001)}`],
  ["more than 200 columns", `Date,Place\n2020,Manti${",x".repeat(199)}`],
  ["One row in this file is larger than 10 MB", `Date,Place\n${",".repeat(10_000_001)}`],
])("a file is refused with: %s", async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause);
});
