import { readFileSync } from "node:fs";
import * as zip from "@zip.js/zip.js/lib/zip-core-native.js";
import { read } from "./support/importFiles";
import { MANTI } from "./support/places";

const readFixture = (name) => readFileSync(`${__dirname}/fixtures/workbooks/${name}.xlsx`);

// XlsxWriter's has inline strings, dates counted from 1904, and a ditto mark where the others merge two cells.
test.each(["libreoffice", "openpyxl", "xlsxwriter"])("a workbook from %s is read", async (name) => {
  expect(await read(readFixture(name))).toMatchObject({
    sheets: [
      { name: "Ruth", rows: 5 },
      { name: "Sam", rows: 1 },
    ],
    visits: [
      { place: MANTI.id, date: "2024-03-16", notes: '"Lovely" she said\n(open house)' },
      { place: "logan-utah-temple", date: "2019-03-09", ordinances: [0, 0, 0, 1, 0], hours: 4.5, notes: "Snow & sun\nall day" },
      { place: "logan-utah-temple", date: "2019-04-02", ordinances: [5, 0, 0, 0, 0] },
      { place: "sao-paulo-brazil-temple", date: "1998-06" },
      { place: null, date: "2020-01-04" },
    ],
    skipped: [],
    ignoredColumns: ["Who"],
  });
  expect((await read(readFixture(name), { sheet: 1 })).visits).toMatchObject([
    { place: "sacred-grove", date: "2021-07-24", starred: true },
  ]);
});

const text = (content) => `<x:c t="inlineStr"><x:is><x:t>${content}</x:t></x:is></x:c>`;
const number = (value, style = 0) => `<x:c s="${style}"><x:v>${value}</x:v></x:c>`;
const [DAY, DAY_WITHOUT_YEAR, WITH_UNIT] = [1, 2, 3];

/** With prefixed tags, absolute paths and no cell references, as some programs write it. */
async function buildWorkbook(headings, cells) {
  const parts = {
    "xl/workbook.xml": '<workbook><sheets><sheet name="One" r:id="a"/></sheets></workbook>',
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="a" Type="x/worksheet" Target="/xl/worksheets/one.xml"/>
      <Relationship Id="b" Type="x/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[Red]0 &quot;days&quot;"/></numFmts>
      <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="16"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    "xl/worksheets/one.xml": `<x:worksheet><x:sheetData><x:row>${["Place", ...headings].map(text).join("")}</x:row>
      <x:row>${text("Manti")}${cells.join("")}</x:row></x:sheetData></x:worksheet>`,
  };
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter());
  for (const [name, xml] of Object.entries(parts)) await writer.add(name, new zip.Uint8ArrayReader(new Uint8Array(Buffer.from(xml))));
  return Buffer.from(await writer.close());
}

const RUNS =
  '<x:c t="inlineStr"><x:is><x:r><x:t>Snow_x000D_\n</x:t></x:r><x:r><x:t>雪</x:t></x:r><x:rPh><x:t>ユキ</x:t></x:rPh></x:is></x:c>';

test.each([
  ["a year typed among dates", ["Date"], [number(1998, DAY)], { date: "1998" }],
  ["a date that lost its format", ["Date"], [number(43533)], { date: "2019-03-09" }],
  ["a date stored as text", ["Date"], ['<x:c t="d"><x:v>2019-03-09T23:00:00Z</x:v></x:c>'], { date: "2019-03-09" }],
  ["a date shown without its year", ["Date"], [number(43533, DAY_WITHOUT_YEAR)], { date: "2019-03-09" }],
  ["the same beside a year", ["Year", "Date"], [number(2004), number(43533, DAY_WITHOUT_YEAR)], { date: "2004-03-09" }],
  ["a count with words in its format", ["Date", "Baptisms"], [number(2019), number(3, WITH_UNIT)], { ordinances: [3, 0, 0, 0, 0] }],
  [
    "a formula's result",
    ["Date", "Baptisms"],
    [number(2019), "<x:c><x:f>1+2</x:f><x:v>2.9999999999999996</x:v></x:c>"],
    { ordinances: [3, 0, 0, 0, 0] },
  ],
  ["a note in several fonts", ["Date", "Notes"], [number(2019), RUNS], { notes: "Snow\n雪" }],
])("%s", async (_, headings, cells, visit) => {
  expect((await read(await buildWorkbook(headings, cells))).visits).toMatchObject([visit]);
});

test("a formula without a result is not taken for zero", async () => {
  const { skipped } = await read(await buildWorkbook(["Date", "Baptisms"], [number(2019), "<x:c><x:f>1+2</x:f><x:v/></x:c>"]));
  expect(skipped).toEqual([{ row: 2, reason: expect.stringContaining("“=1+2”") }]);
});

/** Changes the size that the zip's directory gives for the sheet, which is its last file. */
function declareSize(bytes, size) {
  bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24);
  return bytes;
}

test.each([
  ["cut off or damaged", async () => readFixture("libreoffice").subarray(0, 5000)],
  ["workbook is damaged", () => buildWorkbook(["Date"], ["<x:c>"])],
  ["workbook is damaged", () => buildWorkbook(["Date"], ['<x:c t="s"><x:v>7</x:v></x:c>'])],
  ["workbook is damaged", async () => declareSize(await buildWorkbook(["Date"], [number(2019)]), 50)],
  ["larger than 200 MB", async () => declareSize(await buildWorkbook(["Date"], [number(2019)]), 201e6)],
  ["more than 200 columns", () => buildWorkbook(["Date"], ['<x:c r="XFD2"><x:v>1</x:v></x:c>'])],
])("workbook %# is refused with: %s", async (cause, build) => {
  await expect(read(await build())).rejects.toThrow(cause);
});
