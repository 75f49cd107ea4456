import { toSortKey } from "@/models/search";
import type { Field } from "../rows";
import { LAST_HEADER_LINE, type Line } from "./sheet";

/**
 * A field's usual names, the surest first. A final "s" makes no difference, but that "Hora" is a time of day.
 * A file that version 2.0.0 imported is recognised by reading it with these alone, so add no name to a field that it knew.
 */
const HEADINGS: Record<Field, string> = {
  date: "datevisited visitdate dateofvisit dateattended date fecha data datum 日付 日期 날짜 besuchsdatum when visited visitedon day year timestamp",
  place:
    "holyplace place placename temple templename templevisited templeattended templo tempel tempio lugar lieu ort luogo local 神殿 圣殿 聖殿 성전 場所 地点 장소 site sitename location where name",
  id: "visitid",
  placeId: "placeid",
  category: "category placetype type",
  title: "title occasion event titulo titre titel titolo",
  starred: "starred star isfavorite favorite favourite favorito favori favorit",
  minutesServed: "hoursserved hoursworked timeserved shifthours hours hrs horas heures stunden ore",
  notes:
    "notes comments remarks journal memo description thoughts notas comentarios observaciones observacoes remarques commentaires notizen notiz bemerkungen commenti メモ 备注 메모",
  names: "for ancestor ancestorname proxyfor onbehalfof donefor familynames para antepasado antepassado pour ancetre",
  baptism: "baptisms bautismos batismos baptemes taufen battesimi",
  confirmation: "confirmations confirmaciones confirmacoes konfirmierungen konfirmationen confermazioni",
  initiatory: "initiatories initiatory iniciatorias preliminares preparatoires vorverordnungen iniziatorie",
  endowment: "endowments investiduras dotations investiture",
  sealing: "sealings sellamientos selamentos scellements siegelungen suggellamenti",
};

const LONGEST_HEADING = 300;

const toKey = (heading: string) =>
  toSortKey(heading.slice(0, LONGEST_HEADING).replace(/\(.*\)/, ""))
    .replace(/^(number |no )?of |^total | count$/g, "")
    // "Nombre del templo", "Fecha de visita"
    .replace(/^nom(e|bre)? d[aeou]l? | d[aei](lla| la)? visit[ae]$/g, "")
    .replace(/^(hour|hora|heure)$| |s$/g, "");

const toKeys = (names: string) => names.split(" ").map(toKey);

const FIELD_KEYS = Object.entries(HEADINGS).map(([field, names]) => [field as Field, toKeys(names)] as const);

/** The field under each heading, by its position. Where two headings could be one field, the surer takes it. */
export function findFields(headings: string[]) {
  const keys = headings.map(toKey);
  const fields = new Map<number, Field>();
  for (const [field, names] of FIELD_KEYS) {
    const name = names.find((one) => keys.includes(one));
    const columns = [...keys.keys()].filter((column) => keys[column] === name);
    // Beside "Baptisms", "Total baptisms" is a running total.
    const column = columns.find((one) => !/total/i.test(headings[one] ?? "")) ?? columns[0];
    if (column !== undefined) fields.set(column, field);
  }
  return fields;
}

const MORE_HEADINGS = {
  place: HEADINGS.place,
  category: "categoria categorie tipo tipodelugar tipodelocal typedelieu",
  year: "year yr yearvisited ano annee jahr anno 年 연도 년",
  month: "month mo mes mois monat mese 月 월",
  day: "day dia jour tag giorno 日 일",
  amount: "count number quantity qty howmany names cantidad quantidade anzahl",
};

/** Every column whose heading could mean this, the surest first. */
export function findHeaded(headings: string[], use: keyof typeof MORE_HEADINGS) {
  const keys = headings.map(toKey);
  return toKeys(MORE_HEADINGS[use])
    .map((name) => keys.indexOf(name))
    .filter((column) => column >= 0);
}

/** The first line that names both the date and the place. */
export const findNamedHeader = (lines: Line[]) =>
  lines.slice(0, LAST_HEADER_LINE).find(({ cells }) => {
    const found = [...findFields(cells).values()];
    return found.includes("date") && found.includes("place");
  });

const OF_THE_VISIT = /visit|session|sesion|attend|went|complet|done|trip/;
const OF_SOMETHING_ELSE = /birth|born|death|died|dedic|announc|ground|built|nacim|nascim/;

/** Above 0 if a heading says that its dates are the visits', and below 0 if it says that they are not. */
export function rankDateHeading(heading: string) {
  const key = toKey(heading);
  return OF_SOMETHING_ELSE.test(key) ? -1 : Number(OF_THE_VISIT.test(key));
}

export type Writer = "app" | "holyPlaces" | "person";

export function findWriter(headings: string[]): Writer {
  if (headings[0] === "holyPlace") return "holyPlaces";
  return String(headings.slice(0, 4)) === "Date,Place,Category,Place ID" ? "app" : "person";
}
