// Made-up visits as the files that people bring, for benchmarks.
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js/lib/zip-core-native.js";
import { DAY_MS } from "@/models/calendar";
import type { Visit } from "@/models/visits/visit";
import catalogue from "../assets/data/catalogue.json";

const names = new Map(catalogue.places.map(({ id, name }) => [id, name]));

export function writeHolyPlacesCsv(visits: Visit[]) {
  const rows = visits.map(({ placeId, date, notes, ordinances: { sealing, endowment, initiatory, confirmation, baptism } }) => {
    const [year = "", month, day] = date.split("-");
    return [
      names.get(placeId),
      "T",
      `${Number(month)}/${Number(day)}/${year.slice(2)}`,
      `"${notes}"`,
      "0.0",
      sealing,
      endowment,
      initiatory,
      confirmation,
      baptism,
      false,
    ];
  });
  return Buffer.from(
    [
      "holyPlace,type,dateVisited,comments,hoursWorked,sealings,endowments,initiatories,confirmations,baptisms,isFavorite",
      ...rows,
      "",
    ].join("\n")
  );
}

const EXCEL_DAY_OF_1970 = 25_569;

/** With shared strings and date cells, as Excel writes it. */
export async function writeWorkbook(visits: Visit[]) {
  const strings = new Map<string, number>();
  const text = (content = "") => `<c t="s"><v>${strings.get(content) ?? strings.set(content, strings.size).size - 1}</v></c>`;
  const rows = [
    ["Date", "Temple", "Notes", "Endowments"].map(text),
    ...visits.map(({ placeId, date, notes, ordinances }) => [
      `<c s="1"><v>${Date.parse(date) / DAY_MS + EXCEL_DAY_OF_1970}</v></c>`,
      text(names.get(placeId)),
      text(notes),
      `<c><v>${ordinances.endowment}</v></c>`,
    ]),
  ];
  const parts = {
    "workbook.xml": '<workbook><sheets><sheet name="Visits" r:id="worksheet"/></sheets></workbook>',
    "_rels/workbook.xml.rels": `<Relationships>${["worksheet", "styles", "sharedStrings"].map((part) => `<Relationship Id="${part}" Type="x/${part}" Target="${part}.xml"/>`).join("")}</Relationships>`,
    "styles.xml": '<styleSheet><cellXfs><xf/><xf numFmtId="14"/></cellXfs></styleSheet>',
    "worksheet.xml": `<worksheet><sheetData>${rows.map((cells) => `<row>${cells.join("")}</row>`).join("")}</sheetData></worksheet>`,
    "sharedStrings.xml": `<sst>${[...strings.keys()].map((content) => `<si><t>${content.replaceAll("&", "&amp;")}</t></si>`).join("")}</sst>`,
  };
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, content] of Object.entries(parts)) await zip.add(`xl/${name}`, new Uint8ArrayReader(new TextEncoder().encode(content)));
  return zip.close();
}
