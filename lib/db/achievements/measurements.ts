import { EVERYTHING, type Scope } from "@/models/achievements/crossings";
import { byMetric, highestThreshold, isYearly, METRICS, type Metric } from "@/models/achievements/metrics";
import { offsetsForAmounts, offsetsForCount, type Measurement, type Measurements, type CrossingOffsets } from "@/models/achievements/rules";
import type { Sql } from "../sql";
import { FOUND_BY_OFFSET, METRIC_LISTS, SEQS_BY_OFFSET } from "./metricQueries";

type Reading = CrossingOffsets & { list: number[] };

function readingOf(metric: Metric, list: number[]): Reading {
  const { kind } = METRICS[metric].measure;
  return {
    list,
    ...(kind === "sum" ? offsetsForAmounts(metric, list) : offsetsForCount(metric, kind === "visits" ? (list[0] ?? 0) : list.length)),
  };
}

const MARGIN = 50;

/** How long a list each metric needed last time. Only a guess: a read that falls short is repeated, further. */
const guesses = byMetric(highestThreshold);

async function selectReadings(sql: Sql, { metrics, years }: Scope) {
  const readings = byMetric((metric) => readingOf(metric, []));
  for (let wanted = metrics; wanted.length > 0;) {
    const limits = byMetric((metric) => (!wanted.includes(metric) ? 0 : isYearly(metric) ? -1 : guesses[metric] + MARGIN));
    const [lists] = await sql.all<Record<Metric, string | null>>(METRIC_LISTS, years.join(), ...Object.values(limits));
    wanted = wanted.filter((metric) => {
      const { list, offsets } = (readings[metric] = readingOf(metric, JSON.parse(`[${lists?.[metric] ?? ""}]`)));
      const needed = offsets[METRICS[metric].thresholds.length - 1];
      const fellShort = needed === undefined && list.length === limits[metric];
      guesses[metric] = needed ?? guesses[metric] * (fellShort ? 4 : 1);
      return fellShort;
    });
  }
  return readings;
}

async function selectSeqsByOffset(sql: Sql, readings: Record<Metric, Reading>) {
  const offsets = FOUND_BY_OFFSET.flatMap((metric) => METRICS[metric].thresholds.map((_, rank) => readings[metric].offsets[rank]));
  if (offsets.every((offset) => offset === undefined)) return {};
  const parameters = offsets.flatMap((offset) => (offset === undefined ? [0, 0] : [1, offset]));
  return (await sql.all<Partial<Record<Metric, string>>>(SEQS_BY_OFFSET, ...parameters))[0] ?? {};
}

function measurementOf(metric: Metric, { list, progress, offsets }: Reading, seqsJson: string | undefined): Measurement {
  if (isYearly(metric)) return { progress: 0, crossings: new Map(list.flatMap((year, at) => (at % 2 ? [] : [[year, list[at + 1]!]]))) };
  const seqs: number[] = seqsJson ? JSON.parse(seqsJson) : offsets.map((offset) => list[offset]);
  return { progress, crossings: new Map(offsets.map((_, rank) => [METRICS[metric].thresholds[rank]!, seqs[rank]!])) };
}

/** What is out of scope is left at nothing. */
export async function selectMeasurements(sql: Sql, scope = EVERYTHING): Promise<Measurements> {
  const readings = await selectReadings(sql, scope);
  const seqs = await selectSeqsByOffset(sql, readings);
  return byMetric((metric) => measurementOf(metric, readings[metric], seqs[metric]));
}
