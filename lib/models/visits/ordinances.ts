import { msg, plural, t } from "@lingui/core/macro";
import { z } from "zod";

export const ORDINANCE_TYPES = ["baptism", "confirmation", "initiatory", "endowment", "sealing"] as const;
export type OrdinanceType = (typeof ORDINANCE_TYPES)[number];
export type Ordinances = Record<OrdinanceType, number>;

export const ORDINANCE_NAMES = {
  baptism: msg`Baptisms`,
  confirmation: msg`Confirmations`,
  initiatory: msg`Initiatories`,
  endowment: msg`Endowments`,
  sealing: msg`Sealings`,
};

export const nameOrdinances = (type: OrdinanceType) => t(ORDINANCE_NAMES[type]);

const SINGLE_NAMES = {
  baptism: msg`Baptism`,
  confirmation: msg`Confirmation`,
  initiatory: msg`Initiatory`,
  endowment: msg`Endowment`,
  sealing: msg`Sealing`,
};

export const nameOrdinance = (type: OrdinanceType) => t(SINGLE_NAMES[type]);

export const ORDINANCE_COUNTS: Record<OrdinanceType, (count: number) => string> = {
  baptism: (count) => plural(count, { one: "# baptism", other: "# baptisms" }),
  confirmation: (count) => plural(count, { one: "# confirmation", other: "# confirmations" }),
  initiatory: (count) => plural(count, { one: "# initiatory", other: "# initiatories" }),
  endowment: (count) => plural(count, { one: "# endowment", other: "# endowments" }),
  sealing: (count) => plural(count, { one: "# sealing", other: "# sealings" }),
};

export const MOST_PER_ORDINANCE = 999;

export const byOrdinance = <Value>(valueOf: (type: OrdinanceType) => Value) =>
  Object.fromEntries(ORDINANCE_TYPES.map((type) => [type, valueOf(type)])) as Record<OrdinanceType, Value>;

export const NO_ORDINANCES = byOrdinance(() => 0);

export const isOrdinanceType = (name: string): name is OrdinanceType => name in NO_ORDINANCES;

const COUNT_RULE = { error: () => t`Enter a whole number from 0 to ${MOST_PER_ORDINANCE}.` };
export const ordinanceCountSchema = z.int(COUNT_RULE).min(0, COUNT_RULE).max(MOST_PER_ORDINANCE, COUNT_RULE);

export const sumOfOrdinances = (ordinances: Ordinances) => ORDINANCE_TYPES.reduce((sum, type) => sum + ordinances[type], 0);

export const describeOrdinances = (ordinances: Ordinances) =>
  ORDINANCE_TYPES.filter((type) => ordinances[type] > 0)
    .map((type) => ORDINANCE_COUNTS[type](ordinances[type]))
    .join(", ");
