import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { readDate } from "@/import/readDate";
import expected from "./fixtures/import-files/expected.json";
import { read, TODAY } from "./support/importFiles";
import { MANTI } from "./support/places";

const pathOf = (name) => `${__dirname}/fixtures/import-files/${name}`;

test.each(Object.entries(expected).filter(([, visits]) => Array.isArray(visits)))("%s is read", async (name, visits) => {
  expect(await read(readFileSync(pathOf(name)))).toEqual(expect.objectContaining({ visits, skipped: [], ignoredColumns: [] }));
});

test.each([
  [["cut-off.xml"], { status: 1, stdout: "", stderr: expect.stringContaining("cut off") }],
  [["empty.xml"], { status: 1, stderr: expect.stringContaining("empty") }],
  [["ios-day-or-month.csv"], { status: 1, stdout: "", stderr: expect.stringContaining("--dates dmy") }],
  [["ios-day-or-month.csv", "--dates", "dmy"], { status: 0, stdout: expect.stringMatching(/"2025-03-07".*\n.*"2025-04-11"/) }],
])("journal:check %p", ([name, ...options], outcome) => {
  const command = ["node_modules/tsx/dist/cli.mjs", "--tsconfig", "scripts/tsconfig.node.json", "scripts/checkJournalFile.ts"];
  expect(spawnSync(process.execPath, [...command, pathOf(name), ...options], { encoding: "utf8" })).toMatchObject(outcome);
});

test.each(
  "en-US en-GB es-MX pt-BR fr-FR de-DE it-IT nl-NL sv-SE fi-FI es-PE de-AT ru-RU hu-HU pl-PL cs-CZ id-ID th-TH zh-CN ja-JP ko-KR".split(" ")
)("a phone's full date in %s is read, in every month", (locale) => {
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2026, month, 3 + month)));
  const written = days.map((day) => day.toLocaleDateString(locale, { dateStyle: "full", timeZone: "UTC" }));
  expect(written.map((text) => readDate(text, TODAY).mdy ?? text)).toEqual(days.map((day) => day.toISOString().slice(0, 10)));
});

test.each([
  ["2017-09-20 23:04:05 +0000", "2017-09-20"],
  ["2026-03-07T23:30:00.000-07:00", "2026-03-07"],
  ["26. 3. 7.", "2026-03-07"],
  ["Sept. 3rd, '98", "1998-09-03"],
  ["mar., 7 abr. 2026", "2026-04-07"],
  ["junio de 1998", "1998-06"],
  ["1998年6月", "1998-06"],
  ["6/1998", "1998-06"],
  ["Jun-98", "1998-06"],
  ["20260307", "2026-03-07"],
  ["1/1/28", "2028-01-01"],
  ["平成25年5月15日", "2013-05-15"],
  ["令和元年5月15日", "2019-05-15"],
  ["H30/04/12", "2018-04-12"],
  ["March 3, 2019 10am", "2019-03-03"],
  ["3 mars 2019 10h30", "2019-03-03"],
  ["3.3.2019 10.30", "2019-03-03"],
  ["3-Mar-19", "2019-03-03"],
  ["3 March 2019 (Sunday)", "2019-03-03"],
  ["14-15 March", null],
  ["March 14th-15th", null],
  ["14 y 15 de marzo", null],
  ["March 3 10am", null],
  ["Jun-05", null],
  ["June 12-14", null],
  ["7 Machi 2026", null],
  ["Summer 1998", null],
  ["3-5 March 2012", "2012-03-03"],
  ["2021-02-29", null],
])("%p is %p", (written, date) => {
  expect(readDate(written, TODAY)).toEqual({ dmy: date, mdy: date });
});

test("every row of a table is accounted for, and ignored columns are named", async () => {
  const rows = [
    "Who\tHours\tPlace\tDate\t# of Sealings",
    "Ruth\t4,5\tManti\t13/4/2020\tx",
    "",
    "\t\tManti\t1/1/2030",
    "\t\tManti\tsoon",
    "\t\t\t2020",
    "\t\tManti\t2020\t1000",
    "\t25\tManti\t2020",
  ];
  const { visits, skipped, ignoredColumns } = await read(rows.join("\r\n"));
  expect(visits).toMatchObject([{ place: MANTI.id, date: "2020-04-13", hours: 4.5, ordinances: [0, 0, 0, 0, 1] }]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`).join()).toMatch(
    /^4.*future.*5.*“soon”.*6.*no place.*7 Sealings.*8.*24 hours/
  );
  expect(ignoredColumns).toEqual(["Who"]);
});

test.each([
  ['Date,Name,Location\n2020,Sacred Grove,"Palmyra, New York"', { place: "sacred-grove" }, ["Location"]],
  ["Date,Name,Location\n2020,Ruth Ann Lee,Manti", { place: MANTI.id }, ["Name"]],
  ["Fecha,Hora,Templo\n15/03/2020,18:30,Madrid", { hours: 0 }, ["Hora"]],
  ["Date,Temple,Type\n2020,Manti,Endowment", { place: MANTI.id, ordinances: [0, 0, 0, 1, 0] }, []],
  ["Date,Temple,Type\n2020,Manti,Ward trip", { place: MANTI.id }, ["Type"]],
  ["Date,Temple,Time served (minutes)\n2020,Manti,20", { hours: 1 / 3 }, []],
  ["Date,Temple,Total baptisms,Baptisms\n2020,Manti,10,5", { ordinances: [5, 0, 0, 0, 0] }, ["Total baptisms"]],
  ["日付,神殿\n24/03/07,Tokyo", { date: "2024-03-07" }, []],
])("a heading's meaning is not taken on trust: %p", async (content, visit, ignoredColumns) => {
  expect(await read(content)).toMatchObject({ visits: [visit], ignoredColumns });
});

test("Holy Places' CSV, saved again with a cleared row, loses no visit", async () => {
  const header = "holyPlace,type,dateVisited,comments,sealings,endowments,initiatories,confirmations,baptisms";
  const row = 'Manti Utah Temple,T,3/17/20,"a, b",0,1,0,0,0';
  expect((await read([header, row, ",,,,,,,,", row].join("\r\n"))).visits).toMatchObject([{ notes: "a, b" }, { notes: "a, b" }]);
});

const HOLY_PLACES = "holyPlace,type,dateVisited,comments,hoursWorked,sealings,endowments,initiatories,confirmations,baptisms,isFavorite";

test.each([
  ["Fecha de visita,Nombre del templo,Bautismos,Investiduras\n2020,Manti,FALSO,VERDADERO", { ordinances: [0, 0, 0, 1, 0] }],
  ["Date de la visite;Temple;Heures;Baptêmes\n2020;Paris;4h30;non", { hours: 4.5 }],
  ["Timestamp,Temple\n3/15/2019 10:04:11,Manti", { date: "2019-03-15" }],
  ['Date\tTemple\tNotes\n2020\tManti\t"Be still" was the theme', { notes: '"Be still" was the theme' }],
  ['Date\tTemple\tNotes\n2020\tManti\t"He said ""go"" twice"', { notes: 'He said "go" twice' }],
  [`${HOLY_PLACES}\nManti Utah Temple,T,3/15/19,"Snow was 6", so cold",0.0,2,1,0,0,0,false`, { notes: 'Snow was 6", so cold' }],
  [`${HOLY_PLACES}\nManti Utah Temple,T,7/3/69,"",0.0,0,1,0,0,0,false`, { date: "2026-03-07" }],
  [`${HOLY_PLACES}\nSacred Grove,H,17/3/69,"",false\nSacred Grove,H,17/3/19,"",false`, { date: "1969-03-17" }],
  [`${HOLY_PLACES.replaceAll(",", ";")}\nSacred Grove;H;17.03.2019;;WAHR;;;;;;`, { starred: true }],
])("as people save it, table %# is read", async (content, visit) => {
  expect((await read(content)).visits[0]).toMatchObject(visit);
});

test("a space after each comma changes nothing", async () => {
  expect((await read('Date, Notes, Place\n2020, "Snow, then sun", Manti')).visits).toEqual(
    (await read('Date,Notes,Place\n2020,"Snow, then sun",Manti')).visits
  );
});

test("dates that prove both orders settle nothing", async () => {
  expect((await read("Date,Place\n13/4/2020,Manti\n4/13/2020,Manti\n4/5/2020,Manti")).question.written).toBe("4/5/2020");
});

test("Holy Places' CSV may have a comma in a name, and quotes at the ends of a note's lines", async () => {
  const header = "holyPlace,type,dateVisited,comments,sealings,endowments,initiatories,confirmations,baptisms";
  const notes = '"Yes",\nshe said "go"\nand "went"';
  const { visits } = await read(`${header}\nQuito, Ecuador Temple,C,2018-03-07,"${notes}"\nManti Utah Temple,T,2018-03-08,"",1,0,0,0,0\n`);
  expect(visits).toMatchObject([{ place: "quito-ecuador-temple", notes }, { ordinances: [0, 0, 0, 0, 1] }]);
});

test.each([
  ["1 < 2 & <b>so</b>", "1 < 2 & <b>so</b>"],
  ["<![CDATA[a ]]> b & <c]]>", "a ]]> b & <c"],
  ["<![CDATA[</comments></Visit></Document>]]>", "</comments></Visit></Document>"],
  ["<![CDATA[é]]>".replace("é", "é".repeat(600_000)), "é".repeat(600_000)],
])("XML note %# is read whole, before a tail that starts within a letter", async (written, notes) => {
  const xml = `<Document><Visits><Visit><holyPlace>Manti Utah Temple</holyPlace><dateVisited>2020-01-01</dateVisited><comments>${written}</comments></Visit></Visits></Document>`;
  expect((await read(Buffer.concat([Buffer.from(xml), Buffer.from([0xa9])]))).visits).toMatchObject([{ notes }]);
});

test.each([
  ["CSV UTF-8", Buffer.from("Date,Place\n2020,São Paulo", "latin1")],
  ["CSV UTF-8", Buffer.from("\uFEFFDate,Place", "utf16le")],
  ["headings such as", "Just some words"],
  ["holds no visits", "Date,Place\n"],
  ["Row 2 has a quotation mark", 'Date,Place,Notes\n2020,Manti,"Open\n2021,Manti,'],
])("a file is refused with: %s", async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test("a note that never closes is refused as cut off, however many visits follow it", async () => {
  const visits = "<Visit><holyPlace>Manti</holyPlace><dateVisited>2020</dateVisited></Visit>".repeat(50_000);
  await expect(read(`<Document><Visits><Visit><comments>${visits}</Visits></Document>`)).rejects.toThrow("cut off");
});

test.each(["Categoría\nTemplo", "Categoria\nLocal histórico", "Catégorie\nCentre d’accueil"])(
  "a kind of place is read from %j",
  async (column) => {
    const [heading, cell] = column.split("\n");
    const { readVisits } = await read(`Date,Place,${heading}\n2020,Zarahemla,${cell}`);
    expect(readVisits[0].place.category).toBe({ T: "temple", L: "historic", C: "visitors_center" }[cell[0]]);
  }
);
