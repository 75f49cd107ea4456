import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { EmblemGlyph } from "@/config/emblemDrawings";
import type { Category } from "../places/place";
import { ORDINANCE_NAMES, type OrdinanceType } from "../visits/ordinances";

/** A number that each visit holds. */
export type Amount = OrdinanceType | "ordinances" | "minutesServed";

/** What a metric counts. A place or country counts once, at its first visit; a sum counts in whole units. */
export type Measure =
  { kind: "visits" | "places" | "countries" | "months"; category: Category } | { kind: "sum"; of: Amount; unit: number };

interface MetricRow {
  measure: Measure;
  /** Ascending. A new achievement is one more number; stored ids depend on the existing ones staying. */
  thresholds: number[];
  heading: MessageDescriptor;
  explanation: MessageDescriptor;
  glyph: EmblemGlyph;
  /** The others are folded away until they are begun. */
  alwaysShown?: boolean;
}

function ordinanceMetric(type: OrdinanceType, glyph: EmblemGlyph): MetricRow {
  return {
    measure: { kind: "sum", of: type, unit: 1 },
    thresholds: [10, 50, 100, 250, 500, 1000],
    heading: ORDINANCE_NAMES[type],
    explanation: msg`Ordinances of this kind are added up over all your visits.`,
    glyph,
  };
}

const TABLE = {
  visits: {
    measure: { kind: "visits", category: "temple" },
    thresholds: [1, 10, 25, 50, 100, 200, 300, 400, 500, 750, 1000, 1500, 2000],
    heading: msg`Temple visits`,
    explanation: msg`Every visit to a temple counts, with or without ordinances. Two visits on one day count as two.`,
    glyph: "temple",
    alwaysShown: true,
  },
  temples_distinct: {
    measure: { kind: "places", category: "temple" },
    thresholds: [5, 10, 25, 50, 75, 100, 150, 200],
    heading: msg`Different temples`,
    explanation: msg`Each temple counts once, on the day you first visited it.`,
    glyph: "spires",
    alwaysShown: true,
  },
  ordinances: {
    measure: { kind: "sum", of: "ordinances", unit: 1 },
    thresholds: [100, 500, 1000, 2000, 3000, 5000],
    heading: msg`Ordinances`,
    explanation: msg`Baptisms, confirmations, initiatories, endowments and sealings all count, added up over all your visits.`,
    glyph: "tree",
    alwaysShown: true,
  },
  historic_distinct: {
    measure: { kind: "places", category: "historic" },
    thresholds: [5, 10, 25, 50, 75, 100],
    heading: msg`Historical sites`,
    explanation: msg`Each historical site counts once, on the day you first visited it.`,
    glyph: "wagon",
  },
  centers_distinct: {
    measure: { kind: "places", category: "visitors_center" },
    thresholds: [3, 5, 10],
    heading: msg`Visitors’ centers`,
    explanation: msg`Each visitors’ center counts once, on the day you first visited it.`,
    glyph: "book",
  },
  countries: {
    measure: { kind: "countries", category: "temple" },
    thresholds: [2, 5, 10, 25],
    heading: msg`Countries`,
    explanation: msg`Each country counts once, on the day you first visited a temple there.`,
    glyph: "globe",
  },
  baptisms: ordinanceMetric("baptism", "water"),
  confirmations: ordinanceMetric("confirmation", "dove"),
  initiatories: ordinanceMetric("initiatory", "seedling"),
  endowments: ordinanceMetric("endowment", "mountain"),
  sealings: ordinanceMetric("sealing", "family"),
  hours: {
    measure: { kind: "sum", of: "minutesServed", unit: 60 },
    thresholds: [50, 100, 250, 500, 1000, 2500, 5000],
    heading: msg`Hours served`,
    explanation: msg`The hours that you enter under “More” on a visit, added up over all your visits.`,
    glyph: "hourglass",
  },
  every_month: {
    measure: { kind: "months", category: "temple" },
    thresholds: [12],
    heading: msg`Every month`,
    explanation: msg`One for each calendar year with a temple visit in every month.`,
    glyph: "calendar",
  },
} satisfies Record<string, MetricRow>;

export type Metric = keyof typeof TABLE;

export const METRICS: Record<Metric, MetricRow> = TABLE;

export const METRIC_IDS = Object.keys(TABLE) as Metric[];

export const byMetric = <Value>(valueOf: (metric: Metric) => Value) =>
  Object.fromEntries(METRIC_IDS.map((metric) => [metric, valueOf(metric)])) as Record<Metric, Value>;

export const highestThreshold = (metric: Metric) => Math.max(...METRICS[metric].thresholds);

/** Reached anew in each year, and never shown as progress, which would point out a missed month. */
export const isYearly = (metric: Metric) => METRICS[metric].measure.kind === "months";
