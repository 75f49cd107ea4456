// Those for whom a visit's work was done.
import { t } from "@lingui/core/macro";
import { z } from "zod";
import { tidyName } from "../people/person";
import { toSortKey } from "../search";
import { nameOrdinance, ORDINANCE_TYPES, type Ordinances } from "../visits/ordinances";
import { formatList } from "../wording";

export const visitNameSchema = z.object({ name: z.string(), ordinance: z.enum(ORDINANCE_TYPES).nullable() });

export type VisitName = z.infer<typeof visitNameSchema>;

/** Spellings that differ only in case, accents or punctuation are one name. */
export const toNameKey = (name: string) => toSortKey(name) || name;

/** A pasted list becomes several names, and empty and repeated ones go. */
export function tidyNames(names: VisitName[]) {
  const single = names.flatMap(({ name, ordinance }) => name.split(/[;\n]/).map((part) => ({ name: tidyName(part), ordinance })));
  return [...new Map(single.map((one) => [`${one.ordinance} ${one.name}`, one])).values()].filter(({ name }) => name !== "");
}

/** A name needs no ordinance of its own where the visit has only one kind. */
export function findOrdinance({ ordinance }: VisitName, ordinances: Ordinances) {
  const [only, another] = ORDINANCE_TYPES.filter((type) => ordinances[type] > 0);
  return ordinance ?? (another ? null : (only ?? null));
}

export const NAME_SEPARATOR = "; ";

/** As a spreadsheet's cell holds them, in any language: "Karen Hansen (endowment); Ole Hansen". */
export const writeNames = (names: VisitName[]) =>
  names.map(({ name, ordinance }) => (ordinance ? `${name} (${ordinance})` : name)).join(NAME_SEPARATOR);

export const readNames = (cell: string) =>
  tidyNames(
    cell.split(/[;\n]/).map((written) => {
      const [, name = "", bracket = ""] = /^(.*\S)\s*\((\w+)\)\s*$/.exec(written) ?? [];
      const ordinance = ORDINANCE_TYPES.find((type) => type === bracket.toLowerCase()) ?? null;
      return { name: ordinance ? name : written, ordinance };
    })
  );

/** "For Karen Hansen (Endowment) and Ole Hansen", or nothing. */
export function describeNames(visitNames: VisitName[]) {
  if (visitNames.length === 0) return "";
  const names = formatList(visitNames.map(({ name, ordinance }) => (ordinance ? `${name} (${nameOrdinance(ordinance)})` : name)));
  return t`For ${names}`;
}
