import { highestThreshold, isYearly, METRIC_IDS, METRICS, type Metric } from "./metrics";

export const SEQ_FACTOR = 10_000;

/**
 * Each metric's contributions in journal order, as far as its highest threshold needs them. There are thousands, and SQLite pays for
 * every digit, so each is one number: the visit's seq if it adds 1, as most do, and otherwise -(seq × SEQ_FACTOR + its value).
 * For a yearly metric, the value is the year that the visit completes.
 */
export type Contributions = Record<Metric, number[]>;

const seqOf = (contribution: number) => (contribution > 0 ? contribution : Math.floor(-contribution / SEQ_FACTOR));

const valueOf = (contribution: number) => (contribution > 0 ? 1 : -contribution % SEQ_FACTOR);

export interface AchievementRule {
  id: string;
  metric: Metric;
  threshold: number;
  /** Of a yearly achievement. */
  year?: number;
}

interface AppliedRule extends AchievementRule {
  /** The metric's value, capped at its highest threshold. */
  progress: number;
  /** The order of entry of the visit that reaches the threshold, if the journal has one. */
  crossingSeq: number | undefined;
}

function unitOf(metric: Metric) {
  const { measure } = METRICS[metric];
  return measure.kind === "sum" ? measure.unit : 1;
}

/** How many of these it takes to reach the metric's highest threshold, or 0 if they do not. */
export function countNeeded(metric: Metric, contributions: number[]) {
  let left = highestThreshold(metric) * unitOf(metric);
  let count = 0;
  while (left > 0 && count < contributions.length) left -= valueOf(contributions[count++]!);
  return left > 0 ? 0 : count;
}

function applyThresholds(metric: Metric, contributions: number[]): AppliedRule[] {
  const { thresholds } = METRICS[metric];
  const unit = unitOf(metric);
  let total = 0;
  let taken = 0;
  const crossings = thresholds.map((threshold) => {
    while (total < threshold * unit && taken < contributions.length) total += valueOf(contributions[taken++]!);
    return total >= threshold * unit ? seqOf(contributions[taken - 1]!) : undefined;
  });
  const progress = Math.min(Math.floor(total / unit), highestThreshold(metric));
  return thresholds.map((threshold, index) => ({
    id: `${metric}-${threshold}`,
    metric,
    threshold,
    progress,
    crossingSeq: crossings[index],
  }));
}

/** One for each year that is complete or was once. With none, a single locked one stands for them all. */
function applyYears(metric: Metric, contributions: number[], unlockedIds: string[]): AppliedRule[] {
  const threshold = highestThreshold(metric);
  const complete = new Map(contributions.map((contribution) => [`${metric}-${valueOf(contribution)}`, seqOf(contribution)]));
  const ids = [...new Set([...complete.keys(), ...unlockedIds.filter((id) => id.startsWith(`${metric}-`))])].sort();
  if (ids.length === 0) return [{ id: metric, metric, threshold, progress: 0, crossingSeq: undefined }];
  return ids.map((id) => ({ id, metric, threshold, year: Number(id.slice(-4)), progress: 0, crossingSeq: complete.get(id) }));
}

/** Every rule against the journal, in the table's order. */
export const applyRules = (contributions: Contributions, unlockedIds: string[], metrics = METRIC_IDS) =>
  metrics.flatMap((metric) =>
    isYearly(metric) ? applyYears(metric, contributions[metric], unlockedIds) : applyThresholds(metric, contributions[metric])
  );

const GRADES = 5;
const YEARLY_GRADE = 3;

/** From 1 for a metric's lowest threshold to 5 for its highest. */
export function gradeOf({ metric, threshold }: AchievementRule) {
  const { thresholds } = METRICS[metric];
  return isYearly(metric) ? YEARLY_GRADE : 1 + Math.round(((GRADES - 1) * thresholds.indexOf(threshold)) / (thresholds.length - 1));
}
