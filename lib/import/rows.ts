import { UserFacingError } from "@/models/errors";
import { SAVE_AS_CSV } from "@/models/files";
import type { OwnCategory } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import type { OrdinanceType, Visit } from "@/models/visits/visit";
import { formatCount } from "@/models/wording";

export type Field = Exclude<keyof Visit, "ordinances" | "photo"> | OrdinanceType | "place" | "category";

/** One visit as a file writes it. */
export interface Row {
  /** As a spreadsheet program shows it. In XML, the visit's place in the file. */
  number: number;
  cells: Partial<Record<Field, string>>;
  photo?: "readable" | "unreadable";
}

/** A field's usual names, the surest first. A final "s" makes no difference, but that "Hora" is a time of day. */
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
  baptism: "baptisms bautismos batismos baptemes taufen battesimi",
  confirmation: "confirmations confirmaciones confirmacoes konfirmierungen konfirmationen confermazioni",
  initiatory: "initiatories initiatory iniciatorias preliminares preparatoires vorverordnungen iniziatorie",
  endowment: "endowments investiduras dotations investiture",
  sealing: "sealings sellamientos selamentos scellements siegelungen suggellamenti",
};

const keyOf = (heading: string) =>
  toSortKey(heading.replace(/\(.*\)/, ""))
    .replace(/^(number |no )?of |^total | count$/g, "")
    // "Nombre del templo", "Fecha de visita"
    .replace(/^nom(e|bre)? d[aeou]l? | d[aei](lla| la)? visit[ae]$/g, "")
    .replace(/^(hour|hora|heure)$| |s$/g, "");

const keysOf = (names: string) => names.split(" ").map(keyOf);

const FIELD_KEYS = Object.entries(HEADINGS).map(([field, names]) => [field as Field, keysOf(names)] as const);

/** The field under each heading, by its position. Where two headings could be one field, the surer takes it. */
export function fieldsUnder(headings: string[]) {
  const keys = headings.map(keyOf);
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

/** Every column that could hold the place, the surest first. */
export function placeColumnsUnder(headings: string[]) {
  const keys = headings.map(keyOf);
  return keysOf(HEADINGS.place)
    .map((name) => keys.indexOf(name))
    .filter((column) => column >= 0);
}

const CATEGORY_WORDS = Object.entries({
  temple: /^(t|c|a|temple)$/,
  historic: /^(h$|historic)/,
  visitors_center: /^(v$|visitor)/,
  other: /^(o|other)$/,
} satisfies Record<OwnCategory, RegExp>);

export const readCategory = (cell: string) =>
  (CATEGORY_WORDS.find(([, words]) => words.test(toSortKey(cell)))?.[0] ?? null) as OwnCategory | null;

/** As spreadsheet programs write them. */
export const TRUE_WORDS = "true|wahr|vrai|vero|verdadero|verdadeiro";
export const FALSE_WORDS = "false|falsch|faux|falso";

const MOST_ROWS = 200_000;

export function checkRowCount(count: number) {
  if (count > MOST_ROWS) throw new UserFacingError(`This file has more than ${formatCount(MOST_ROWS)} visits.`);
}

/** Returns a function that turns a file's pieces, in order, into text. */
export function createDecoder() {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes: Uint8Array) => {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new UserFacingError(`This file is not UTF-8 text. ${SAVE_AS_CSV}`);
    }
  };
}
