import type { Scope } from "@/models/achievements/crossings";
import { byMetric, highestThreshold, METRIC_IDS, METRICS, type Amount, type Metric } from "@/models/achievements/metrics";
import { buildMeasurement, measureCount, offsetsForAmounts, type Measurement, type Measurements } from "@/models/achievements/rules";
import type { PersonId } from "@/models/people/person";
import type { Category } from "@/models/places/place";
import { onRollback, type Sql } from "../sql";
import { selectVisitsPerYear } from "../visits/counts";
import {
  selectAmountsPage,
  selectCompleteYears,
  selectEarliestSeqs,
  selectFirstVisits,
  selectSeqsAtOffsets,
  type FirstVisit,
} from "./metricQueries";

const LARGEST_PAGE = 2500;

async function measureSum(sql: Sql, personId: PersonId, metric: Metric, amount: Amount) {
  const amounts: number[] = [];
  const size = Math.min(highestThreshold(metric), LARGEST_PAGE);
  for (;;) {
    const page = await selectAmountsPage(sql, personId, amount, size, amounts.length);
    amounts.push(...page);
    const { progress, offsets } = offsetsForAmounts(metric, amounts);
    const isDone = page.length < size || progress === highestThreshold(metric);
    if (isDone) return buildMeasurement(metric, progress, await selectSeqsAtOffsets(sql, personId, amount, offsets));
  }
}

function findFirstSeqPerCountry(visits: FirstVisit[]) {
  const seqs = new Map<string, number>();
  for (const { country, seq } of visits) if (country !== "" && !seqs.has(country)) seqs.set(country, seq);
  return [...seqs.values()];
}

async function measureYears(sql: Sql, personId: PersonId, category: Category, years: number[], before: Measurement): Promise<Measurement> {
  const crossings = new Map([...before.crossings].filter(([year]) => !years.includes(year)));
  for (const { year, seq } of await selectCompleteYears(sql, personId, category, years)) crossings.set(year, seq);
  return { progress: 0, crossings };
}

/** Measures what is in scope, and takes the rest from before. */
async function measureScope(sql: Sql, personId: PersonId, { metrics, years }: Scope, before: Measurements) {
  const firstVisits: Partial<Record<Category, Promise<FirstVisit[]>>> = {};

  async function measureMetric(metric: Metric) {
    const { measure } = METRICS[metric];
    switch (measure.kind) {
      case "visits":
        return measureCount(metric, await selectEarliestSeqs(sql, personId, measure.category, highestThreshold(metric)));
      case "places":
      case "countries": {
        const visits = await (firstVisits[measure.category] ??= selectFirstVisits(sql, personId, measure.category));
        return measureCount(metric, measure.kind === "places" ? visits.map(({ seq }) => seq) : findFirstSeqPerCountry(visits));
      }
      case "sum":
        return measureSum(sql, personId, metric, measure.of);
      case "months":
        return measureYears(sql, personId, measure.category, years, before[metric]);
    }
  }

  const measurements = { ...before };
  await Promise.all(metrics.map(async (metric) => (measurements[metric] = await measureMetric(metric))));
  return measurements;
}

const EMPTY_JOURNAL = byMetric((metric) => buildMeasurement(metric, 0, []));

export async function measureEverything(sql: Sql, personId: PersonId) {
  const years = (await selectVisitsPerYear(sql, personId)).map(({ year }) => year);
  return measureScope(sql, personId, { metrics: METRIC_IDS, years }, EMPTY_JOURNAL);
}

/** By connection and person. Every write that can move a metric measures it again, so these stay true until the next. */
const lastMeasured = new WeakMap<Sql, Map<PersonId, Promise<Measurements>>>();

/** For a write, once it has made its changes. Without a scope, anything may have moved. */
export function remeasure(sql: Sql, personId: PersonId, scope?: Scope) {
  const last = lastMeasured.get(sql)?.get(personId);
  const measuring = scope && last ? last.then((before) => measureScope(sql, personId, scope, before)) : measureEverything(sql, personId);
  const forget = () => lastMeasured.delete(sql);
  lastMeasured.set(sql, new Map(lastMeasured.get(sql)).set(personId, measuring));
  onRollback(sql, forget);
  measuring.catch(forget);
  return measuring;
}

/** For a read: what was measured last, if anything was. */
export const loadMeasurements = (sql: Sql, personId: PersonId) => lastMeasured.get(sql)?.get(personId) ?? remeasure(sql, personId);
