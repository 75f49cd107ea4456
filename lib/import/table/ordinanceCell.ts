// One column that names the work done, where other tables have a column of counts for each ordinance.
import { toSortKey } from "@/models/search";
import type { OrdinanceType } from "@/models/visits/ordinances";

const NAMES = Object.entries({
  baptism: /^(baptisms?|baptistry|bautismos?|batismos?|baptemes?|taufen?|battesim[oi])$/,
  confirmation: /^(confirmations?|confirmacion(es)?|confirmac(ao|oes)|konfirm(ierung|ation)(en)?|confermazion[ei])$/,
  initiatory: /^(initiator(y|ies)|iniciatorias?|preliminar(es)?|preparatoires?|vorverordnung(en)?|iniziatori[ae])$/,
  endowment: /^(endowments?|investiduras?|dotations?|investitur[ae])$/,
  sealing: /^(sealings?|sellamientos?|selamentos?|scellements?|siegelung(en)?|suggellament[oi])$/,
} satisfies Record<OrdinanceType, RegExp>) as [OrdinanceType, RegExp][];

const BETWEEN = /[,;/&+\n]| (?:and|y|e|et|und) /i;
const FILLER = /\b(for the dead|by proxy|proxy|sessions?|names?|x)\b|×/g;
const LONGEST_LIST = 200;

/** "Endowment" or "5 baptisms and confirmations x5". A count is null where none is written. Null if the cell says anything else. */
export function readOrdinanceCell(cell: string) {
  if (cell.length > LONGEST_LIST) return null;
  const named: { type: OrdinanceType; count: string | null }[] = [];
  for (const part of cell.split(BETWEEN).filter((one) => one.trim())) {
    const name = toSortKey(part.replace(/\d+/, " ")).replace(FILLER, "").trim();
    const type = NAMES.find(([, names]) => names.test(name))?.[0];
    if (!type || named.some((one) => one.type === type)) return null;
    named.push({ type, count: /\d+/.exec(part)?.[0] ?? null });
  }
  return named.length > 0 ? named : null;
}
